import { createHash } from 'node:crypto';
import type { Random } from '../../src/domain/random';

export const hash = (value: unknown): string =>
  createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 12);

/** The same sequence for the same seed, on every machine. */
export function seededBy(seed: string): Random {
  let draws = 0;
  return () => parseInt(hash([seed, draws++]), 16) / 16 ** 12;
}
