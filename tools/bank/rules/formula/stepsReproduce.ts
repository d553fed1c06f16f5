import { gap } from '../../calc/gap';
import type { Value } from '../../calc/math';
import { Refusal } from '../../fault';

const MOST_DRIFT = 0.002;

/** Rounded steps may not carry the key away from the exact answer. */
export function checkReproduces(key: Value, exact: Value): void {
  if (gap(key.numeral, exact.numeral) <= MOST_DRIFT) return;
  throw new Refusal(
    'steps-reproduce',
    `Rounding gives ${key.text}, over 0.2% from the exact ${exact.text}. Give a step more digits, as in "| 6sf" or "| 2dp".`,
  );
}
