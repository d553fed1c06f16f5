import { startTransition, useEffect, useState } from 'react';

/**
 * How many of a screen's parts to draw: `first` as it opens, then `step` more
 * at a time. Drawn in one go, the rest would stay blank until the last was
 * ready, and any tap would make React start over.
 */
export function useGradualCount(
  total: number,
  first: number,
  step = 1,
): number {
  const [count, setCount] = useState(first);
  useEffect(() => {
    if (count < total)
      startTransition(() =>
        setCount(count + step < total ? count + step : Infinity),
      );
  }, [count, step, total]);
  return Math.min(count, total);
}
