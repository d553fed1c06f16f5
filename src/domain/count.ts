export const MIN_COUNT = 20;
export const MAX_COUNT = 100;
const STEP = 5;

/** The counts that the slider offers. A small topic's size is its last stop. */
export function countStops(topicSize: number): number[] {
  const top = Math.min(MAX_COUNT, topicSize);
  const stops: number[] = [];
  for (let count = MIN_COUNT; count < top; count += STEP) stops.push(count);
  return [...stops, top];
}

/** Whether the pool, and not the student, sets the length of the quiz. */
export const isLimitedByPool = (poolSize: number, count: number): boolean =>
  poolSize < MAX_COUNT && poolSize <= count;
