import fc from 'fast-check';
import {
  answered,
  catalogOf,
  contextWith,
  played,
  topicRequest,
} from '../../test/fixtures/quizzes';
import { withTimeSpent } from './clock';
import { fitToBank } from './fitToBank';
import { nextQuestion, startQuiz, withStatus } from './quiz';

const context = contextWith();
const start = (mode, topicId = 'ME-FEW') =>
  startQuiz(topicRequest(topicId, { mode }), context);
const after = (ms, quiz) => ({
  ...quiz,
  session: withTimeSpent(quiz.session, ms),
});

test('a position takes one answer, and Next never skips one', () => {
  const quiz = start('normal');
  expect(nextQuestion(quiz, context)).toBe(quiz);
  const once = answered(quiz, '-', context);
  expect(answered(once, '+', context)).toBe(once);
});

test('a tap before the deadline counts, and one after it is a timeout', () => {
  expect(
    answered(after(29_999, start('timed')), '+', context).answers,
  ).toMatchObject([{ isCorrect: true }]);
  expect(
    answered(after(31_000, start('timed')), '+', context).answers,
  ).toMatchObject([{ isCorrect: false, chosenIndex: null, msTaken: 30_000 }]);
  expect(
    answered(after(3_600_000, start('normal')), '+', context).answers,
  ).toMatchObject([{ isCorrect: true }]);
});

test('the last answer finishes the quiz, which then cannot be paused or discarded', () => {
  const quiz = answered(played(start('normal'), '++--+'), '+', context);
  expect(quiz.session).toMatchObject({
    status: 'finished',
    score: 4,
    currentIndex: 5,
  });
  expect(withStatus(quiz, 'abandoned')).toBe(quiz);
});

test.each([
  ['---', undefined, false],
  ['+---', undefined, true],
  ['++---', 2, false],
  ['+++---', 2, true],
])(
  'a Vitali-3 run of %s against a best of %s is a new best: %s',
  (marks, vitali3Best, isNewBest) => {
    const bests = vitali3Best ? { 'ME-FEW': { vitali3Best } } : {};
    expect(
      played(start('vitali3'), marks, contextWith({ bests })).session,
    ).toMatchObject({ status: 'finished', isNewBest });
  },
);

test('Vitali-3 goes through the topic again and again, never asking one question twice in a row', () => {
  fc.assert(
    fc.property(fc.nat(), seed => {
      const { session, answers } = played(
        start('vitali3'),
        '+'.repeat(60),
        contextWith({ seed }),
      );
      const ids = answers.map(answer => answer.questionId);
      expect(ids.filter((id, index) => id === ids[index - 1])).toEqual([]);
      expect(new Set(ids.slice(54)).size).toBe(6);
      const orders = session.choiceOrders.filter(
        (_, position) => ids[position] === ids[0],
      );
      expect(new Set(orders.map(String)).size).toBeGreaterThan(1);
    }),
    { seed: 2, numRuns: 40 },
  );
});

describe('a bank update under a paused quiz', () => {
  const without = (quiz, ...positions) =>
    fitToBank(
      quiz,
      contextWith({
        catalog: catalogOf({
          without: positions.map(
            position => quiz.session.questionIds[position],
          ),
        }),
      }),
    ).session;

  test('drops removed questions, and keeps position and score', () => {
    const quiz = after(9000, played(start('timed'), '+-'));
    const { questionIds, choiceOrders } = quiz.session;
    const session = without(quiz, 0, 2, 4);
    expect(session).toMatchObject({
      currentIndex: 2,
      score: 1,
      mistakes: 1,
      questionElapsedMs: 0,
    });
    expect(session.questionIds.slice(2)).toEqual([
      questionIds[3],
      questionIds[5],
    ]);
    expect(session.choiceOrders.slice(2)).toEqual([
      choiceOrders[3],
      choiceOrders[5],
    ]);
    expect(without(quiz, 4).questionElapsedMs).toBe(9000);
  });

  test('moves on from the feedback of a removed question', () => {
    expect(without(answered(start('normal'), '+', context), 0)).toMatchObject({
      currentIndex: 1,
      score: 1,
    });
  });

  test('ends a quiz with nothing left to answer', () => {
    expect(without(played(start('normal'), '++++'), 4, 5)).toMatchObject({
      status: 'finished',
      score: 4,
    });
    expect(without(start('normal'), 0, 1, 2, 3, 4, 5).status).toBe('abandoned');
  });

  test('lets a Vitali-3 run carry on with its hearts', () => {
    const session = without(played(start('vitali3'), '+-++'), 4, 5);
    expect(session).toMatchObject({
      status: 'in_progress',
      score: 3,
      mistakes: 1,
    });
    expect(session.questionIds).toHaveLength(8);
  });
});
