import type { Bests, BestScore, QuizSession } from './records';

export const beatsBest = (
  bests: Bests,
  topicId: string,
  score: number,
): boolean => score > (bests[topicId]?.vitali3Best ?? 0);

export const withBest = (bests: Bests, best: BestScore | null): Bests =>
  best && beatsBest(bests, best.topicId, best.vitali3Best)
    ? { ...bests, [best.topicId]: best }
    : bests;

/** The score that a session puts up for best. Only a finished Vitali-3 run has one. */
export const bestOf = ({
  mode,
  topicId,
  score,
  finishedAt,
}: Pick<
  QuizSession,
  'mode' | 'topicId' | 'score' | 'finishedAt'
>): BestScore | null =>
  mode === 'vitali3' && topicId && finishedAt
    ? { topicId, vitali3Best: score, achievedAt: finishedAt }
    : null;
