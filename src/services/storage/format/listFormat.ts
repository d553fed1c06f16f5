import * as z from 'zod/mini';
import { topicIdOf } from '../../../domain/bank';
import { distinct } from '../../../domain/collections';
import type { Attempt, QuizSession } from '../../../domain/records';
import { attemptOf } from '../../../domain/results';
import { headlineFields } from './quizFormat';

/** A quiz's line in the list. Unfinished ones have a line too, since their answers count. */
export interface ListEntry {
  id: string;
  topicIds: string[];
  attempt: Attempt | null;
}

const PAGE_SIZE = 50;

export const pageOf = (sequence: number): number =>
  Math.floor(sequence / PAGE_SIZE);

export const entryOf = (session: QuizSession): ListEntry => ({
  id: session.id,
  topicIds: distinct(session.questionIds.map(topicIdOf)),
  attempt: session.status === 'finished' ? attemptOf(session) : null,
});

const attempt = z.object({
  ...headlineFields,
  sourceKind: z.enum([
    'topic',
    'skill',
    'examMissed',
    'bookmarks',
    'retryMissed',
    'newNumbers',
  ]),
  skill: z.nullable(z.string()),
  total: z.number(),
  finishedAt: z.iso.datetime(),
});

const page = z.array(
  z.object({
    id: z.string(),
    topicIds: z.array(z.string()),
    attempt: z.nullable(attempt),
  }),
);

export const decodePage = (json: unknown): ListEntry[] => page.parse(json);
