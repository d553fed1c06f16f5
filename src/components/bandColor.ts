import { type Band, bandOf } from '../domain/progress';
import type { ColorRole } from '../theme';

const COLORS: Record<Band, ColorRole> = {
  passing: 'correct',
  belowPass: 'warning',
  belowFloor: 'wrong',
};

/** The colour of a percent against the pass mark and the floor. */
export const bandColor = (percent: number | null): ColorRole =>
  percent === null ? 'outline' : COLORS[bandOf(percent)];
