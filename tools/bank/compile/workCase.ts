import { placeholdersIn } from '../calc/fill';
import { evaluate, type Scope } from '../calc/formula';
import type { Functions } from '../calc/functions';
import { parseGiven } from '../calc/given';
import { parseStep, present, unrounded } from '../calc/step';
import type { Faults } from '../fault';
import type { Locate } from '../model';
import { checkExactInStem } from '../rules/formula/roundedStem';
import { checkReproduces } from '../rules/formula/stepsReproduce';
import type { Calculation } from '../source/skillSchema';

export interface CaseContext {
  source: Calculation;
  /** The case's key under `cases`. */
  number: string;
  functions: Functions;
  at: Locate;
  faults: Faults;
}

function readGivens({
  source,
  number,
  at,
  faults,
}: CaseContext): Scope | undefined {
  const scope: Scope = new Map();
  const sections = [
    { givens: source.const ?? {}, keys: ['const'] },
    { givens: source.cases[number], keys: ['cases', number] },
  ];
  for (const { givens, keys } of sections) {
    for (const [name, typed] of Object.entries(givens)) {
      if (scope.has(name) || Object.hasOwn(source.work, name)) {
        faults.add(
          at(...keys),
          'declared-names',
          `"${name}" is declared twice. Rename one.`,
        );
      }
      const value = faults.attempt(at(...keys), () => parseGiven(typed));
      if (!value) return undefined;
      scope.set(name, value);
    }
  }
  return scope;
}

/**
 * Works one case as a student would, each step from the rounded values printed
 * before it. The exact chain runs beside it to measure what rounding costs.
 */
export function workCase(context: CaseContext): Scope | undefined {
  const { source, number, functions, at, faults } = context;
  const printed = readGivens(context);
  if (!printed) return undefined;
  const exact = new Map(printed);
  const inStem = placeholdersIn(source.stem);
  const shown = ['answer', ...inStem, ...placeholdersIn(source.explain)];

  for (const [name, line] of Object.entries(source.work)) {
    const worked = faults.attempt(
      at('work', name),
      () => {
        const step = parseStep(line);
        const result = evaluate(step.formula, printed, functions);
        const rounded = present(result, step);
        const whole = present(result, unrounded(step));
        const truth = present(
          evaluate(step.formula, exact, functions),
          unrounded(step),
        );
        if (inStem.includes(name)) checkExactInStem(name, rounded, truth);
        if (name === 'answer')
          checkReproduces(step.precision ? whole : rounded, truth);
        exact.set(name, truth);
        return shown.includes(name)
          ? rounded
          : { ...whole, text: rounded.text };
      },
      `Case ${number}: `,
    );
    if (!worked) return undefined;
    printed.set(name, worked);
  }
  return printed;
}
