import * as z from 'zod/mini';
import type { TopicStats } from '../../../domain/records';

// Rows, not objects: every topic's stats are read at each start.
const stored = z.array(
  z.tuple([
    z.string(),
    z.number(),
    z.number(),
    z.nullable(z.string()),
    z.boolean(),
    z.nullable(z.number()),
  ]),
);

export function decodeStats(json: unknown): TopicStats {
  const stats: TopicStats = {};
  for (const [
    questionId,
    timesSeen,
    timesCorrect,
    lastWrongAt,
    lastCorrect,
    lastChosenIndex,
  ] of stored.parse(json)) {
    stats[questionId] = {
      questionId,
      timesSeen,
      timesCorrect,
      lastWrongAt,
      lastCorrect,
      lastChosenIndex,
    };
  }
  return stats;
}

export const encodeStats = (stats: TopicStats): z.infer<typeof stored> =>
  Object.values(stats).map(stat => [
    stat.questionId,
    stat.timesSeen,
    stat.timesCorrect,
    stat.lastWrongAt,
    stat.lastCorrect,
    stat.lastChosenIndex,
  ]);
