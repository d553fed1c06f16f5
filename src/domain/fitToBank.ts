import {
  answeredCount,
  finish,
  type QuizContext,
  topUp,
  withStatus,
} from './quiz';
import type { Quiz } from './records';

/**
 * Carries a paused quiz over a bank update. Removed questions that are still to
 * come drop out; answered positions stay, so the count and score carry on.
 */
export function fitToBank(quiz: Quiz, context: QuizContext): Quiz {
  const { questionIds, choiceOrders, currentIndex } = quiz.session;
  const { has } = context.catalog;
  if (questionIds.slice(currentIndex).every(has)) return quiz;

  const answered = answeredCount(quiz.session);
  const stays = (_: unknown, position: number) =>
    position < answered || has(questionIds[position]);
  const session = topUp(
    {
      ...quiz.session,
      questionIds: questionIds.filter(stays),
      choiceOrders: choiceOrders.filter(stays),
      ...(!has(questionIds[currentIndex]) && {
        currentIndex: answered,
        questionElapsedMs: 0,
      }),
    },
    context,
  );
  if (session.questionIds.length > answered) return { ...quiz, session };
  return answered > 0
    ? { ...quiz, session: finish(session, context) }
    : withStatus(quiz, 'abandoned');
}
