import { nextQuestion, startQuiz } from '../../src/domain/quiz';
import { answered, contextWith, topicRequest } from '../fixtures/quizzes';

const context = contextWith({ seed: 99 });

/** Starts a quiz as long as its marks, unless told otherwise, and saves each answer as the app does. */
export async function saveQuiz(
  repository,
  marks,
  { topicId = 'ME-FEW', ...request } = {},
) {
  let quiz = startQuiz(
    topicRequest(topicId, { requestedCount: marks.length, ...request }),
    context,
  );
  await repository.saveSession(quiz);
  for (const mark of marks) {
    quiz = answered(nextQuestion(quiz, context), mark, context);
    await repository[
      quiz.session.status === 'finished' ? 'finishSession' : 'recordAnswer'
    ](quiz, quiz.answers.at(-1));
  }
  return quiz;
}
