import { catalog, statsAfter } from '../../test/fixtures/quizzes';
import {
  accuracyOf,
  bandOf,
  missedByTopic,
  standingOf,
  tallyOf,
  trendOf,
  weakestSkills,
} from './progress';

const topics = catalog.topicsOf('EE');
const [BIG, MID] = topics.map(({ id }) => catalog.idsOf(id));

test('accuracy counts every answer, and the tally only the last of each question', () => {
  const stats = statsAfter({ right: BIG.slice(0, 3), wrong: [BIG[0]] });
  expect(accuracyOf(topics[0], stats)).toBe(75);
  expect(accuracyOf(topics[1], stats)).toBeNull();
  expect(tallyOf(topics, stats)).toEqual({
    total: 237,
    attempted: 3,
    right: 2,
    missed: 1,
  });
});

test('a standing needs 20 answered questions', () => {
  expect(standingOf({ attempted: 19, right: 19 })).toBeNull();
  expect(standingOf({ attempted: 20, right: 13 })).toBe(65);
  expect([49, 50, 69, 70].map(bandOf)).toEqual([
    'belowFloor',
    'belowPass',
    'belowPass',
    'passing',
  ]);
});

test('a weak skill has five answered questions and a miss', () => {
  const stats = statsAfter({
    right: [...BIG.slice(0, 4), ...BIG.slice(-9), MID[0]],
    wrong: [BIG[4], ...MID.slice(1, 5), ...MID.slice(-4)],
  });
  expect(weakestSkills(topics, stats, catalog)).toMatchObject([
    { topic: { id: 'EE-MID' }, skill: 'Calculating', right: 1, attempted: 5 },
    { topic: { id: 'EE-BIG' }, skill: 'Calculating', right: 4, attempted: 5 },
  ]);
});

test('missed questions come most missed first', () => {
  const groups = missedByTopic(
    topics,
    statsAfter({ wrong: [BIG[0], MID[0], MID[1], MID[1]] }),
  );
  expect(
    groups.map(({ missed }) => missed.map(stat => stat.questionId)),
  ).toEqual([[MID[1], MID[0]], [BIG[0]]]);
});

test('the trend is the last 20 quizzes, oldest first', () => {
  const newestFirst = Array.from({ length: 30 }, (_, age) => ({
    score: 100 - age,
    total: 100,
  }));
  expect(trendOf(newestFirst)).toEqual(
    Array.from({ length: 20 }, (_, index) => 81 + index),
  );
});
