import { gap } from '../../calc/gap';
import type { Value } from '../../calc/math';
import { Refusal } from '../../fault';

export interface Mistake {
  value: Value;
  note: string;
}

const FROM_KEY = 0.02;
const FROM_EACH_OTHER = 0.005;

const collide = (a: Value, b: Value, within: number): boolean =>
  a.text === b.text ||
  (Math.sign(a.angle ?? 0) === Math.sign(b.angle ?? 0) &&
    gap(a.numeral, b.numeral) <= within);

/** Drops mistakes that collide with the key or an earlier one, as 2 + 2 does with 2 × 2. */
export function usableMistakes(
  key: Value,
  mistakes: Mistake[],
  close: boolean,
): Mistake[] {
  const usable: Mistake[] = [];
  for (const mistake of mistakes) {
    const isTaken =
      collide(mistake.value, key, close ? 0 : FROM_KEY) ||
      usable.some(({ value }) =>
        collide(mistake.value, value, close ? 0 : FROM_EACH_OTHER),
      );
    if (!isTaken) usable.push(mistake);
  }
  if (usable[0] === mistakes[0] && usable.length >= 3) return usable;
  const results = mistakes.map(({ value }) => value.text).join('; ');
  throw new Refusal(
    'distinct-mistakes',
    `The key is ${key.text} and the mistakes give ${results}. The first and two more must differ from each other and lie over 2% from the key. Change the numbers or add a mistake.`,
  );
}
