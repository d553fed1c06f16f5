import { secondsToHours } from 'date-fns/secondsToHours';
import { secondsToMinutes } from 'date-fns/secondsToMinutes';

/** A duration in its two largest units: "42 s", "12 min 5 s", "1 h 3 min". */
export function formatElapsed(ms: number): string {
  const seconds = Math.round(ms / 1000);
  const minutes = secondsToMinutes(seconds);
  const hours = secondsToHours(seconds);
  if (hours > 0) return `${hours} h ${minutes % 60} min`;
  return minutes > 0 ? `${minutes} min ${seconds % 60} s` : `${seconds} s`;
}
