import { Refusal } from '../fault';
import { inUnit } from '../rules/formula/dimensions';
import { checkFinite } from '../rules/formula/finiteResult';
import type { Precision } from './digits';
import { type Formula, parseFormula } from './formula';
import { listOf, measured } from './given';
import type { Amount, Value } from './math';
import { NOTATIONS } from './notations';
import { oneOf } from './units';

/** A line of `work`: `formula | unit | notation | 5sf`. */
export interface Step {
  formula: Formula;
  unit: string;
  notation: string;
  precision?: Precision;
}

export function parseStep(line: string): Step {
  const [formula, ...options] = line.split('|').map(part => part.trim());
  const step: Step = {
    formula: parseFormula(formula),
    unit: '',
    notation: 'plain',
  };
  for (const option of options) {
    if (/^[1-9]\d?sf$/.test(option))
      step.precision = { figures: parseInt(option, 10) };
    else if (/^\ddp$/.test(option))
      step.precision = { decimals: parseInt(option, 10) };
    else if (Object.hasOwn(NOTATIONS, option)) step.notation = option;
    else if (oneOf(option) !== undefined) step.unit = option;
    else
      throw new Refusal(
        'known-unit',
        `"${option}" is not a unit, notation or precision. For a plain word, write choice: "{answer} ${option}".`,
      );
  }
  return step;
}

/** A result as the step prints it. Its amount is the rounded one. */
export function present(result: Amount, step: Step): Value {
  if (Array.isArray(result))
    return listOf(result.map(item => present(item, step)));
  if (typeof result === 'string' || typeof result === 'boolean') {
    return { amount: result, numeral: result, text: String(result) };
  }
  const number = checkFinite(
    inUnit(result, step.formula.isBare ? '' : step.unit),
  );
  const { value, text, angle } = NOTATIONS[step.notation](
    number,
    step.precision,
    step.unit,
  );
  return { ...measured(value, text, step.unit), angle };
}

/** The same step with nothing lost to printing. */
export const unrounded = (step: Step): Step => ({
  ...step,
  notation: step.notation === 'polar' ? 'rect' : step.notation,
  precision: { figures: 15 },
});
