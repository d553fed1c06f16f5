export const distinct = <T>(items: T[]): T[] => [...new Set(items)];

/** The value that every item is, or null. */
export const soleOf = <T>(items: T[]): T | null =>
  distinct(items).length === 1 ? items[0] : null;

export const chunksOf = <T>(items: T[], size: number): T[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

export const mapValues = <Key extends string, From, To>(
  record: Record<Key, From>,
  change: (value: From) => To,
): Record<Key, To> =>
  Object.fromEntries(
    Object.entries<From>(record).map(([key, value]) => [key, change(value)]),
  ) as Record<Key, To>;
