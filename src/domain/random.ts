/** A number from 0 up to, but not including, 1. */
export type Random = () => number;

export function shuffle<T>(items: readonly T[], random: Random): T[] {
  const result = [...items];
  for (let last = result.length - 1; last > 0; last--) {
    const pick = Math.floor(random() * (last + 1));
    const picked = result[pick];
    result[pick] = result[last];
    result[last] = picked;
  }
  return result;
}

/** A version 4 UUID. Hermes has no `crypto`, and these ids guard nothing. */
export const uuid = (random: Random): string =>
  'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, digit =>
    Math.floor(digit === 'x' ? random() * 16 : 8 + random() * 4).toString(16),
  );
