declare module 'bisect' {
  /** Finds where `isPast` turns from false to true between `low` and `high`. */
  export default function bisect(
    isPast: (x: number) => boolean,
    low: number,
    high: number,
    tolerance?: number,
  ): number;
}
