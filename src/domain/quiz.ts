import { topicIdOf } from './bank';
import { beatsBest } from './bests';
import { remainingMs } from './clock';
import { soleOf } from './collections';
import { draw, type DrawContext, reshuffle } from './draw';
import { type Random, shuffle, uuid } from './random';
import type { Answer, Bests, Quiz, QuizRequest, QuizSession } from './records';
import { isMissed } from './stats';

export const HEARTS = 3;
export const BANK_ORDER = [0, 1, 2, 3];

export interface QuizContext extends DrawContext {
  bests: Bests;
  /** The date and time, for labels only: nothing is ordered or timed by it. */
  now: string;
}

export const isOpen = ({ status }: QuizSession): boolean =>
  status === 'in_progress' || status === 'paused';

/** Counted from the score, so it holds after answers to removed questions are purged. */
export const answeredCount = ({ score, mistakes }: QuizSession): number =>
  score + mistakes;

export const awaitsAnswer = (session: QuizSession): boolean =>
  isOpen(session) && answeredCount(session) === session.currentIndex;

/** The answer whose feedback is showing. */
export function currentAnswer({ session, answers }: Quiz): Answer | undefined {
  const last = answers.at(-1);
  return last?.position === session.currentIndex ? last : undefined;
}

const ordersFor = (ids: string[], random: Random): number[][] =>
  ids.map(() => shuffle(BANK_ORDER, random));

/** A new quiz, or null when its pool is empty. */
export function startQuiz(
  request: QuizRequest,
  context: QuizContext,
): Quiz | null {
  const questionIds = draw(request, context);
  if (questionIds.length === 0) return null;
  const { source, mode, requestedCount, secondsPerQuestion } = request;
  const topicIds = questionIds.map(topicIdOf);
  const session: QuizSession = {
    id: uuid(context.random),
    examId: soleOf(
      topicIds.map(id => context.catalog.topic(id)?.examId ?? null),
    ),
    topicId: source.kind === 'bookmarks' ? null : soleOf(topicIds),
    source,
    mode,
    requestedCount,
    secondsPerQuestion: mode === 'timed' ? secondsPerQuestion : null,
    questionIds,
    choiceOrders: ordersFor(questionIds, context.random),
    status: 'in_progress',
    currentIndex: 0,
    score: 0,
    mistakes: 0,
    startedAt: context.now,
    finishedAt: null,
    elapsedMs: 0,
    questionElapsedMs: 0,
    isNewBest: false,
  };
  return { session, answers: [] };
}

export const finish = (
  session: QuizSession,
  { bests, now }: QuizContext,
): QuizSession => ({
  ...session,
  status: 'finished',
  finishedAt: now,
  isNewBest:
    session.mode === 'vitali3' &&
    session.topicId !== null &&
    beatsBest(bests, session.topicId, session.score),
  questionIds: session.questionIds.slice(0, answeredCount(session)),
  choiceOrders: session.choiceOrders.slice(0, answeredCount(session)),
});

/** Locks in the current question's answer. A tap after the deadline is a timeout. */
export function answerQuestion(
  quiz: Quiz,
  tappedIndex: number | null,
  correctIndex: number,
  context: QuizContext,
): Quiz {
  const { session } = quiz;
  if (!awaitsAnswer(session)) return quiz;

  const questionId = session.questionIds[session.currentIndex];
  const chosenIndex = remainingMs(session) > 0 ? tappedIndex : null;
  const isCorrect = chosenIndex === correctIndex;
  const answer: Answer = {
    sessionId: session.id,
    questionId,
    position: session.currentIndex,
    chosenIndex,
    isCorrect,
    wasMissed: isMissed(context.stats, questionId),
    answeredAt: context.now,
    msTaken: session.questionElapsedMs,
  };
  const scored: QuizSession = {
    ...session,
    score: session.score + Number(isCorrect),
    mistakes: session.mistakes + Number(!isCorrect),
    elapsedMs: session.elapsedMs + answer.msTaken,
  };
  const isOver =
    scored.mode === 'vitali3'
      ? scored.mistakes >= HEARTS
      : answeredCount(scored) === scored.questionIds.length;
  return {
    session: isOver ? finish(scored, context) : scored,
    answers: [...quiz.answers, answer],
  };
}

/** Deals the topic again when a Vitali-3 run has used it up. */
export function topUp(session: QuizSession, context: QuizContext): QuizSession {
  const { mode, topicId, questionIds, choiceOrders } = session;
  if (
    mode !== 'vitali3' ||
    !topicId ||
    answeredCount(session) < questionIds.length
  )
    return session;
  const more = reshuffle(topicId, questionIds.at(-1), context);
  return {
    ...session,
    questionIds: [...questionIds, ...more],
    choiceOrders: [...choiceOrders, ...ordersFor(more, context.random)],
  };
}

/** Moves on from feedback. It never skips an unanswered question. */
export function nextQuestion(quiz: Quiz, context: QuizContext): Quiz {
  const { session } = quiz;
  if (!isOpen(session) || awaitsAnswer(session)) return quiz;
  return {
    ...quiz,
    session: {
      ...topUp(session, context),
      currentIndex: session.currentIndex + 1,
      questionElapsedMs: 0,
    },
  };
}

export const withStatus = (
  quiz: Quiz,
  status: 'in_progress' | 'paused' | 'abandoned',
): Quiz =>
  isOpen(quiz.session) && quiz.session.status !== status
    ? { ...quiz, session: { ...quiz.session, status } }
    : quiz;
