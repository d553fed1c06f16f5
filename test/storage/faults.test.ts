import { countStats } from '../fixtures/memoryRepository';
import sample from './formats/format-1.json';
import { contentsOf, reopen } from './reopen';
import { saveQuiz } from './saveQuiz';
import { TOPIC_IDS } from './studentRuns';

const KEYS = Object.keys(sample.rows);
const recountOf = store =>
  countStats(
    store.quizzes().flatMap(quiz => quiz.answers),
    TOPIC_IDS,
  );

test('what the first release stored opens whole', async () => {
  const { repository, troubles } = reopen(sample.rows);
  expect(await contentsOf(repository)).toEqual(sample.contents);
  expect(troubles).toEqual([]);
});

describe.each([
  ['cut-off JSON', text => text.slice(0, text.length / 2)],
  ['null', () => 'null'],
  ['the wrong shape', () => '[{"wrong":"shape"}]'],
])('a value that holds %s', (_, damage) => {
  test.each(KEYS)(
    'at %s is set aside, and everything else survives',
    async key => {
      const text = damage(sample.rows[key]);
      const { store, repository } = reopen({ ...sample.rows, [key]: text });
      await contentsOf(repository);
      // An abandoned quiz is read only when something asks for it.
      await repository.getAttempt(key.split('/').at(-1));

      const { attempts, quizzes, paused, settings, bookmarks } =
        sample.contents;
      const survives = ({ id, session }) => !key.endsWith(id ?? session.id);
      const restarted = reopen(store.rows);
      expect(await contentsOf(restarted.repository)).toEqual({
        ...sample.contents,
        attempts: attempts.filter(survives),
        quizzes: quizzes.filter(survives),
        paused: survives(paused) ? paused : null,
        settings:
          key === 'settings'
            ? expect.objectContaining({ theme: 'light' })
            : settings,
        bookmarks: key === 'bookmarks' ? [] : bookmarks,
        stats: key.includes('/quiz/')
          ? recountOf(store)
          : sample.contents.stats,
      });
      expect(restarted.troubles).toEqual([]);
      expect(
        Object.entries(store.rows).filter(([name]) =>
          name.startsWith(`${key}/damaged/`),
        ),
      ).toEqual([[expect.any(String), text]]);
    },
  );
});

describe.each(KEYS)('while %s cannot be read', key => {
  async function studyWithout() {
    const opened = reopen(sample.rows);
    const { store, repository } = opened;
    store.isUnreadable = name => name === key;
    await contentsOf(repository);
    await repository.saveSettings({ defaultSecondsPerQuestion: 30 });
    await repository.toggleBookmark(
      { questionId: 'EE-BIG-0200', createdAt: 'today' },
      true,
    );
    const quiz = await saveQuiz(repository, `${'+'.repeat(12)}---`, {
      mode: 'vitali3',
    });
    expect(store.rows[key]).toBe(sample.rows[key]);
    return { ...opened, quiz };
  }

  test('it is not written over, and all is merged once it can be', async () => {
    const { store, repository, quiz } = await studyWithout();
    store.isUnreadable = () => false;
    await repository.loadSettings();
    expect(await contentsOf(reopen(store.rows).repository)).toMatchObject({
      quizzes: [quiz, ...sample.contents.quizzes],
      settings: { ...sample.contents.settings, defaultSecondsPerQuestion: 30 },
      bookmarks: [{ questionId: 'EE-BIG-0200' }, ...sample.contents.bookmarks],
      bests: { 'ME-FEW': { vitali3Best: 12 } },
      stats: recountOf(store),
    });
  });

  test('a kill loses nothing that was stored, and stats catch up', async () => {
    const { store, quiz } = await studyWithout();
    const { quizzes, stats } = await contentsOf(reopen(store.rows).repository);
    // Without these two it is unknown what may be written, so nothing is.
    const saved = ['format', 'head'].includes(key) ? [] : [quiz];
    expect(quizzes).toEqual([...saved, ...sample.contents.quizzes]);
    expect(stats).toEqual(recountOf(store));
  });
});

test('a deletion that cannot recount changes nothing', async () => {
  const { store, repository } = reopen(sample.rows);
  const { id } = sample.contents.attempts[0];
  store.isUnreadable = key => key.includes('/quiz/') && !key.endsWith(id);
  expect(await repository.deleteAttempt(id)).toBe(false);
  expect(store.rows).toEqual(sample.rows);
});

test('data from a newer version is left untouched, even by Clear', async () => {
  const rows = { ...sample.rows, format: '2', head: 'of another shape' };
  const { store, repository, troubles } = reopen(rows);
  await saveQuiz(repository, '+-');
  await repository.clearHistory();
  await repository.clearBookmarks();
  expect(store.rows).toEqual(rows);
  expect(troubles).toEqual(['newerData']);
});

test('a damaged head, a damaged quiz and a failed read together cost only that quiz', async () => {
  const [damaged, unreadable] = sample.contents.attempts.map(
    ({ id }) => `history/0/quiz/${id}`,
  );
  const { store, repository } = reopen({
    ...sample.rows,
    head: '{',
    [damaged]: '{',
  });
  store.isUnreadable = key => key === unreadable;
  await contentsOf(repository);
  store.isUnreadable = () => false;
  expect((await contentsOf(repository)).attempts).toEqual(
    sample.contents.attempts.slice(1),
  );
});

test('a purge that meets a damaged list still purges', async () => {
  const { store, repository } = reopen({
    ...sample.rows,
    'history/0/list/0': '{',
  });
  await repository.adoptBank({
    version: 2,
    has: id => id.startsWith('EE'),
    opensWhole: async () => true,
  });
  expect(recountOf(store)).toEqual({ ...sample.contents.stats, 'ME-FEW': [] });
});
