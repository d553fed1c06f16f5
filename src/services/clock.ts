export interface Clock {
  /** The date and time, as ISO text. The user can change it at any moment. */
  now(): string;
  /** Milliseconds that only go forward, for every duration. */
  monotonic(): number;
}

declare const performance: { now(): number };

export const systemClock: Clock = {
  now: () => new Date().toISOString(),
  monotonic: () => performance.now(),
};
