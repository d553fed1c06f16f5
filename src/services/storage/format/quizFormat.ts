import * as z from 'zod/mini';
import { EXAM_IDS } from '../../../domain/bank';
import { MODES, type Quiz, STATUSES } from '../../../domain/records';

/** `sequence` orders quizzes by when they started, whatever the phone's clock said. */
export interface StoredQuiz extends Quiz {
  sequence: number;
}

const examId = z.enum(EXAM_IDS);

const source = z.union([
  z.object({
    kind: z.literal('topic'),
    topicId: z.string(),
    missedOnly: z.boolean(),
  }),
  z.object({
    kind: z.literal('skill'),
    topicId: z.string(),
    skill: z.string(),
  }),
  z.object({ kind: z.literal('examMissed'), examId }),
  z.object({ kind: z.literal('bookmarks'), examId: z.nullable(examId) }),
  z.object({
    kind: z.enum(['retryMissed', 'newNumbers']),
    questionIds: z.array(z.string()),
  }),
]);

/** The fields that a session shares with its line in History. */
export const headlineFields = {
  id: z.string(),
  examId: z.nullable(examId),
  topicId: z.nullable(z.string()),
  mode: z.enum(MODES),
  score: z.number(),
};

const session = z
  .object({
    ...headlineFields,
    source,
    requestedCount: z.number(),
    secondsPerQuestion: z.nullable(z.number()),
    questionIds: z.array(z.string()),
    choiceOrders: z.array(z.array(z.number())),
    status: z.enum(STATUSES),
    currentIndex: z.number(),
    mistakes: z.number(),
    startedAt: z.string(),
    finishedAt: z.nullable(z.string()),
    elapsedMs: z.number(),
    questionElapsedMs: z.number(),
    isNewBest: z.boolean(),
  })
  .check(
    z.refine(
      ({ questionIds, choiceOrders, currentIndex }) =>
        choiceOrders.length === questionIds.length &&
        currentIndex <= questionIds.length,
    ),
  );

// An answer is a row, not an object, which keeps the longest run far below Android's row limit.
const answerRow = z.tuple([
  z.number(),
  z.nullable(z.number()),
  z.boolean(),
  z.boolean(),
  z.string(),
  z.number(),
]);

const stored = z
  .object({ sequence: z.number(), session, answers: z.array(answerRow) })
  .check(
    z.refine(quiz =>
      quiz.answers.every(([position]) => position in quiz.session.questionIds),
    ),
  );

export function decodeQuiz(json: unknown): StoredQuiz {
  const quiz = stored.parse(json);
  const { id: sessionId, questionIds } = quiz.session;
  return {
    ...quiz,
    answers: quiz.answers.map(
      ([position, chosenIndex, isCorrect, wasMissed, answeredAt, msTaken]) => ({
        sessionId,
        questionId: questionIds[position],
        position,
        chosenIndex,
        isCorrect,
        wasMissed,
        answeredAt,
        msTaken,
      }),
    ),
  };
}

export const encodeQuiz = (quiz: StoredQuiz): z.infer<typeof stored> => ({
  ...quiz,
  answers: quiz.answers.map(answer => [
    answer.position,
    answer.chosenIndex,
    answer.isCorrect,
    answer.wasMissed,
    answer.answeredAt,
    answer.msTaken,
  ]),
});
