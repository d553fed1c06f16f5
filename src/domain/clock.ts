import type { QuizSession } from './records';

/** The time that a question allows: unlimited outside Timed mode. */
export const limitMs = ({ secondsPerQuestion }: QuizSession): number =>
  (secondsPerQuestion ?? Infinity) * 1000;

export const remainingMs = (session: QuizSession): number =>
  limitMs(session) - session.questionElapsedMs;

/** Charges the current question for a stretch of time, up to its limit. */
export const withTimeSpent = (
  session: QuizSession,
  ms: number,
): QuizSession => ({
  ...session,
  questionElapsedMs: Math.min(
    limitMs(session),
    session.questionElapsedMs + Math.round(ms),
  ),
});
