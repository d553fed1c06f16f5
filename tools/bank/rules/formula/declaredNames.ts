import type { MathNode } from 'mathjs';
import { BUILT_IN, type Functions } from '../../calc/functions';
import { math } from '../../calc/math';
import { Refusal } from '../../fault';

const refusal = (message: string) => new Refusal('declared-names', message);

/**
 * mathjs reads an unknown name as a unit, and `230 V` as 230 times a given V.
 * Returns the names of the functions of ours that the formula calls.
 */
export function checkDeclaredNames(
  formula: MathNode,
  declared: Set<string>,
  functions: Functions,
): string[] {
  const called: string[] = [];
  formula.traverse((node, role) => {
    if (math.isFunctionAssignmentNode(node))
      node.params.forEach(name => declared.add(name));
    if (math.isOperatorNode(node) && node.implicit) {
      throw refusal(
        `"${node}" has no operator. Write * to multiply, and put constants with units under const.`,
      );
    }
    if (!math.isSymbolNode(node)) return;
    const { name } = node;
    if (role !== 'fn') {
      if (!declared.has(name))
        throw refusal(
          `"${name}" is not declared. Add it to cases, const or an earlier step.`,
        );
    } else if (declared.has(name)) {
      throw refusal(
        `"${name}" is a value here, not a function. Write * to multiply, or rename it.`,
      );
    } else if (Object.hasOwn(functions, name)) {
      called.push(name);
    } else if (!BUILT_IN.has(name)) {
      throw refusal(
        `"${name}" is not a known function. Use one from docs/writing-questions.md; bare() must wrap the whole formula.`,
      );
    }
  });
  return called;
}
