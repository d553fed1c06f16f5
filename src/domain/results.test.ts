import {
  catalog,
  contextWith,
  played,
  topicRequest,
} from '../../test/fixtures/quizzes';
import { startQuiz } from './quiz';
import {
  changesOf,
  costlySkills,
  newNumbersRequest,
  retryMissedRequest,
} from './results';

const answer = (number, isCorrect, wasMissed = false) => ({
  questionId: `ME-FEW-000${number}`,
  isCorrect,
  wasMissed,
});

test('fixed and newly missed compare each question before and after the quiz', () => {
  const missedThenFixed = [answer(5, false), answer(5, true, true)];
  expect(
    changesOf([
      answer(1, true, true),
      answer(2, false),
      answer(3, false, true),
      answer(4, true),
      ...missedThenFixed,
    ]),
  ).toEqual({ fixed: 1, newlyMissed: 1 });
});

test('the skills that cost marks come dearest first', () => {
  expect(
    costlySkills(
      [answer(1, false), answer(2, true), answer(4, false), answer(5, false)],
      catalog,
    ),
  ).toMatchObject([
    { skill: 'Recalling', lost: 2, asked: 2 },
    { skill: 'Calculating', lost: 1, asked: 2 },
  ]);
  expect(costlySkills([answer(1, true)], catalog)).toEqual([]);
});

test.each([
  ['normal', 'normal', null],
  ['timed', 'timed', 30],
  ['vitali3', 'normal', null],
])(
  'retrying the misses of a %s quiz is a %s quiz',
  (from, mode, secondsPerQuestion) => {
    const quiz = played(
      startQuiz(topicRequest('ME-FEW', { mode: from }), contextWith()),
      '+++---',
    );
    expect(retryMissedRequest(quiz)).toMatchObject({
      mode,
      secondsPerQuestion,
      source: { questionIds: quiz.session.questionIds.slice(3) },
    });
  },
);

test('new numbers is offered only for a missed calculation with another case', () => {
  expect(newNumbersRequest([answer(1, false)], catalog)).not.toBeNull();
  expect(
    newNumbersRequest([answer(1, true), answer(4, false)], catalog),
  ).toBeNull();
  expect(
    newNumbersRequest(
      [1, 2, 3].map(number => answer(number, false)),
      catalog,
    ),
  ).toBeNull();
});
