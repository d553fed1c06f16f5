import * as z from 'zod/mini';
import type { TopicStats } from '../../../domain/records';

type Row = [
  id: string,
  seen: number,
  right: number,
  lastWrongAt: string | null,
  lastCorrect: boolean,
  lastChosenIndex: number | null,
];

const isRow = (row: unknown): boolean =>
  Array.isArray(row) &&
  typeof row[0] === 'string' &&
  typeof row[1] === 'number' &&
  typeof row[2] === 'number' &&
  (row[3] === null || typeof row[3] === 'string') &&
  typeof row[4] === 'boolean' &&
  (row[5] === null || typeof row[5] === 'number');

// Every topic's stats are read at each start. A tuple schema would copy ten thousand rows.
const stored = z.custom<Row[]>(
  rows => Array.isArray(rows) && rows.every(isRow),
);

export function decodeStats(json: unknown): TopicStats {
  // Without a prototype, engines make it a hash table at once, not a new shape for each key.
  const stats: TopicStats = Object.create(null);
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
