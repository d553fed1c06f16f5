import { gap } from '../../calc/gap';
import type { Value } from '../../calc/math';
import { Refusal } from '../../fault';

/** A student can only work from what the stem prints. */
export function checkExactInStem(
  name: string,
  printed: Value,
  exact: Value,
): void {
  if (gap(printed.numeral, exact.numeral) < 1e-9) return;
  throw new Refusal(
    'rounded-stem',
    `The stem prints {${name}} as ${printed.text}, but it is ${exact.text}. Make it a given, or choose numbers that make it exact.`,
  );
}
