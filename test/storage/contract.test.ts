import fc from 'fast-check';
import { memoryRepository } from '../fixtures/memoryRepository';
import { contentsOf, reopen } from './reopen';
import { saveQuiz } from './saveQuiz';
import { anySteps, takeSteps } from './studentRuns';

const bookmarkOf = questionId => ({
  questionId,
  createdAt: '2027-01-08T08:00:00.000Z',
});
const bank = (version, removedId, isWhole = true) => ({
  version,
  has: id => id !== removedId,
  opensWhole: async () => isWhole,
});

describe.each([
  ['in memory', memoryRepository],
  ['on AsyncStorage', () => reopen().repository],
])('the repository %s', (_, create) => {
  test('writes a best only when it is higher', async () => {
    const repository = create();
    for (const [vitali3Best, achievedAt] of [
      [0, 'a'],
      [5, 'b'],
      [5, 'c'],
      [2, 'd'],
    ])
      await repository.setBest({ topicId: 'ME-FEW', vitali3Best, achievedAt });
    expect((await contentsOf(repository)).bests).toEqual({
      'ME-FEW': { topicId: 'ME-FEW', vitali3Best: 5, achievedAt: 'b' },
    });
  });

  test('lists finished quizzes newest first, across pages', async () => {
    const repository = create();
    const ids = [];
    for (let count = 0; count < 120; count++)
      ids.unshift((await saveQuiz(repository, '+')).session.id);
    const paused = await saveQuiz(repository, '+', { requestedCount: 3 });
    expect(await contentsOf(repository)).toMatchObject({
      paused,
      attempts: ids.map(id => ({ id })),
    });
  });

  test('recounts after a deletion, from paused quizzes too', async () => {
    const repository = create();
    await saveQuiz(repository, '------');
    const fixed = await saveQuiz(repository, '++++++');
    await saveQuiz(repository, '+', { requestedCount: 3 });
    await repository.deleteAttempt(fixed.session.id);
    const stats = (await contentsOf(repository)).stats['ME-FEW'];
    expect(stats.filter(stat => stat.lastCorrect)).toMatchObject([
      { timesSeen: 2, timesCorrect: 1 },
    ]);
  });

  test.each([
    ['a newer bank', 6, true, true],
    ['a newer bank that does not open whole', 6, false, false],
    ['the same bank', 5, true, false],
    ['an older bank', 4, true, false],
  ])(
    'purges only against a newer bank that opens whole: %s',
    async (_name, version, isWhole, isPurged) => {
      const repository = create();
      await repository.adoptBank(bank(5));
      await saveQuiz(repository, '++++++');
      await repository.toggleBookmark(bookmarkOf('ME-FEW-0002'), true);
      await repository.adoptBank(bank(version, 'ME-FEW-0002', isWhole));

      const { attempts, quizzes, stats, bookmarks } =
        await contentsOf(repository);
      expect(attempts).toMatchObject([{ score: 6, total: 6 }]);
      expect(
        [quizzes[0].answers, stats['ME-FEW'], bookmarks].map(
          list => list.length,
        ),
      ).toEqual(isPurged ? [5, 5, 0] : [6, 6, 1]);
    },
  );
});

test('both repositories hold the same after any run', async () => {
  await fc.assert(
    fc.asyncProperty(anySteps, async steps => {
      const simple = memoryRepository();
      const { store, repository } = reopen();
      await takeSteps(steps, simple);
      await takeSteps(steps, repository);
      expect(await contentsOf(repository)).toEqual(await contentsOf(simple));
      expect(await contentsOf(reopen(store.rows).repository)).toEqual(
        await contentsOf(simple),
      );
    }),
    { seed: 5, numRuns: 60 },
  );
});
