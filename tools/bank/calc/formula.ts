import type { MathNode } from 'mathjs';
import { Refusal } from '../fault';
import { checkDeclaredNames } from '../rules/formula/declaredNames';
import type { Functions } from './functions';
import { type Amount, DEGREE, math, type Value } from './math';

export type Scope = Map<string, Value>;

export interface Formula {
  node: MathNode;
  /** `bare(…)` works on printed numbers without units, as a calculator does. */
  isBare: boolean;
}

const CONSTANTS = {
  pi: Math.PI,
  e: Math.E,
  j: math.complex(0, 1),
  deg: DEGREE,
};

function refusing<T>(text: string | MathNode, work: () => T): T {
  try {
    return work();
  } catch (error) {
    const { message } = error as Error;
    throw /unit/i.test(message)
      ? new Refusal(
          'dimensions',
          `"${text}" mixes units (${message}). Mend the formula, or declare its constant with a unit under const.`,
        )
      : new Refusal(
          'formula',
          `"${text}" cannot be worked out (${message}). Mend the formula.`,
        );
  }
}

export function parseFormula(text: string): Formula {
  const node = refusing(text, () => math.parse(text));
  const isBare = math.isFunctionNode(node) && node.fn.name === 'bare';
  return { node: isBare ? node.args[0] : node, isBare };
}

export function evaluate(
  { node, isBare }: Formula,
  scope: Scope,
  functions: Functions,
): Amount {
  const names = new Map<string, unknown>(Object.entries(CONSTANTS));
  for (const [name, value] of scope) {
    names.set(name, isBare ? value.numeral : value.amount);
    if (value.angle !== undefined) names.set(`${name}_angle`, value.angle);
  }
  const called = checkDeclaredNames(node, new Set(names.keys()), functions);
  called.forEach(name => names.set(name, functions[name]));
  return refusing(node, () => node.evaluate(names));
}
