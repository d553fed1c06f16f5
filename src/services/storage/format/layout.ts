import * as z from 'zod/mini';
import {
  type Bests,
  type Bookmark,
  DEFAULT_SETTINGS,
  type Settings,
  THEME_NAMES,
  TIMER_SECONDS,
  type TopicStats,
} from '../../../domain/records';
import type { Doc } from '../DocumentStore';
import { decodePage, type ListEntry } from './listFormat';
import { decodeQuiz, encodeQuiz, type StoredQuiz } from './quizFormat';
import { decodeStats, encodeStats } from './statsFormat';

// docs/stored-data.md describes this format. Changing it needs a migration.
export const DATABASE_NAME = 'ohmstretch';
export const FORMAT = 1;

const plainDoc = <T>(
  key: string,
  empty: T,
  schema: z.ZodMiniType<T>,
): Doc<T> => ({ key, empty, decode: json => schema.parse(json) });

const head = z.object({
  /** Clearing history starts a new era, which makes it one write however long the history. */
  era: z.number(),
  quizCount: z.number(),
  openQuizId: z.nullable(z.string()),
  /** The newest bank seen. */
  bankVersion: z.nullable(z.number()),
  // Work that takes several writes is noted first, so that a later start can finish it.
  needsRebuild: z.boolean(),
  needsPurge: z.boolean(),
  needsSweep: z.boolean(),
});
export type Head = z.infer<typeof head>;

export const formatDoc = plainDoc<number | null>('format', null, z.number());
export const headDoc = plainDoc<Head | null>('head', null, head);

export const settingsDoc = plainDoc<Settings>(
  'settings',
  DEFAULT_SETTINGS,
  z.object({
    theme: z.enum(THEME_NAMES),
    defaultSecondsPerQuestion: z.literal(TIMER_SECONDS),
    feedbackEffects: z.boolean(),
  }),
);

export const bookmarksDoc = plainDoc<Bookmark[]>(
  'bookmarks',
  [],
  z.array(z.object({ questionId: z.string(), createdAt: z.string() })),
);

const bests = z.record(
  z.string(),
  z.object({
    topicId: z.string(),
    vitali3Best: z.number(),
    achievedAt: z.string(),
  }),
);

/** The values that "Clear history" empties. */
export interface HistoryDocs {
  bests: Doc<Bests>;
  quiz(id: string): Doc<StoredQuiz | null>;
  page(number: number): Doc<ListEntry[]>;
  stats(topicId: string): Doc<TopicStats>;
}

export const historyDocs = (era: number): HistoryDocs => ({
  bests: plainDoc<Bests>(`history/${era}/bests`, {}, bests),
  quiz: id => ({
    key: `history/${era}/quiz/${id}`,
    empty: null,
    decode: decodeQuiz,
    encode: encodeQuiz,
  }),
  page: number => ({
    key: `history/${era}/list/${number}`,
    empty: [],
    decode: decodePage,
  }),
  stats: topicId => ({
    key: `history/${era}/stats/${topicId}`,
    empty: [],
    decode: decodeStats,
    encode: encodeStats,
  }),
});

export const isHistoryKey = (key: string): boolean =>
  key.startsWith('history/');

export const eraOf = (historyKey: string): number =>
  Number(historyKey.split('/')[1]);

/** The quiz ids, page numbers or topic ids that an era has keys for. */
export const namesIn = (
  keys: string[],
  era: number,
  kind: 'quiz' | 'list' | 'stats',
): string[] => {
  const pattern = new RegExp(`^history/${era}/${kind}/([^/]+)$`);
  return keys.flatMap(key => pattern.exec(key)?.[1] ?? []);
};
