import fc from 'fast-check';
import {
  catalog,
  contextWith,
  statsAfter,
  topicRequest,
} from '../../test/fixtures/quizzes';
import { countStops } from './count';
import { draw, quickQuiz } from './draw';

const IDS = catalog.idsOf('EE-MID');
const problemsIn = ids => new Set(ids.map(id => catalog.casesOf(id)[0])).size;

test('a request for 40 from a topic of 37 gives all 37', () => {
  expect(
    draw(topicRequest('EE-MID', { requestedCount: 40 }), contextWith()).sort(),
  ).toEqual(IDS);
});

test.each([
  [37, [20, 25, 30, 35, 37]],
  [30, [20, 25, 30]],
  [6, [6]],
])('the slider stops for a topic of %i', (size, stops) => {
  expect(countStops(size)).toEqual(stops);
});

test('any draw is without repeats, unseen first, and as varied in problems as it can be', () => {
  fc.assert(
    fc.property(
      fc.subarray(IDS),
      fc.integer({ min: 1, max: 50 }),
      fc.nat(),
      (seen, requestedCount, seed) => {
        const drawn = draw(
          topicRequest('EE-MID', { requestedCount }),
          contextWith({ seed, stats: statsAfter({ right: seen }) }),
        );
        const unseen = IDS.filter(id => !seen.includes(id));
        const [first, rest] = [
          drawn.slice(0, unseen.length),
          drawn.slice(unseen.length),
        ];

        expect(new Set(drawn).size).toBe(Math.min(requestedCount, IDS.length));
        expect(unseen).toEqual(expect.arrayContaining(first));
        expect(problemsIn(first)).toBe(
          Math.min(first.length, problemsIn(unseen)),
        );
        expect(problemsIn(drawn)).toBe(
          Math.min(problemsIn(first) + rest.length, problemsIn(IDS)),
        );
      },
    ),
    { seed: 1 },
  );
});

test('Missed only draws the questions whose last answer was wrong', () => {
  const stats = statsAfter({ right: IDS.slice(0, 5), wrong: IDS.slice(3, 7) });
  expect(
    draw(
      topicRequest('EE-MID', { missedOnly: true }),
      contextWith({ stats }),
    ).sort(),
  ).toEqual(IDS.slice(3, 7));
});

test('Vitali-3 with Missed only deals the misses first, then the rest of the topic', () => {
  const wrong = IDS.slice(30, 32);
  const request = topicRequest('EE-MID', { mode: 'vitali3', missedOnly: true });
  const drawn = draw(request, contextWith({ stats: statsAfter({ wrong }) }));
  expect(drawn.slice(0, 2).sort()).toEqual(wrong);
  expect(drawn.sort()).toEqual(IDS);
  expect(draw(request, contextWith())).toEqual([]);
});

test('a skill quiz takes up to 20 of the skill, and a missed quiz up to 100 of the exam', () => {
  const context = contextWith({
    stats: statsAfter({
      wrong: [...catalog.idsOf('EE-BIG'), ...catalog.idsOf('ME-FEW')],
    }),
  });
  const skill = draw(
    quickQuiz({ kind: 'skill', topicId: 'EE-BIG', skill: 'Recalling' }),
    context,
  );
  expect(skill.map(catalog.skillOf)).toEqual(Array(20).fill('Recalling'));
  expect(
    draw(quickQuiz({ kind: 'examMissed', examId: 'EE' }), context).map(id =>
      id.slice(0, 2),
    ),
  ).toEqual(Array(100).fill('EE'));
});

test('new numbers gives one other case of each missed calculation, unseen if it can', () => {
  const questionIds = [
    'EE-MID-0001',
    'EE-MID-0002',
    'EE-MID-0004',
    'EE-MID-0030',
  ];
  const stats = statsAfter({ right: ['EE-MID-0005'], wrong: questionIds });
  expect(
    draw(
      quickQuiz({ kind: 'newNumbers', questionIds }),
      contextWith({ stats }),
    ).sort(),
  ).toEqual(['EE-MID-0003', 'EE-MID-0006']);
});
