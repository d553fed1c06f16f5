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

export const decodeStats = (json: unknown): TopicStats =>
  stored.parse(json).map(row => ({
    questionId: row[0],
    timesSeen: row[1],
    timesCorrect: row[2],
    lastWrongAt: row[3],
    lastCorrect: row[4],
    lastChosenIndex: row[5],
  }));

export const encodeStats = (stats: TopicStats): z.infer<typeof stored> =>
  stats.map(stat => [
    stat.questionId,
    stat.timesSeen,
    stat.timesCorrect,
    stat.lastWrongAt,
    stat.lastCorrect,
    stat.lastChosenIndex,
  ]);
