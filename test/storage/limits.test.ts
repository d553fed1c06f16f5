import { contentsOf, reopen } from './reopen';
import { saveQuiz } from './saveQuiz';

test('no value nears 1 MB in a Vitali-3 run of 2,000', async () => {
  const { store, repository } = reopen();
  const quiz = await saveQuiz(repository, `${'+'.repeat(2000)}---`, {
    topicId: 'EE-BIG',
    mode: 'vitali3',
  });
  expect(
    Math.max(...Object.values(store.rows).map(text => text.length)),
  ).toBeLessThan(250_000);
  expect(
    await reopen(store.rows).repository.getAttempt(quiz.session.id),
  ).toEqual(quiz);
});

describe('with more quizzes than a batch can hold', () => {
  let rows;
  beforeAll(async () => {
    const { store, repository } = reopen();
    for (let count = 0; count < 1100; count++) await saveQuiz(repository, '+-');
    rows = store.rows;
  });

  test('an answer is still one small write', async () => {
    const { store, repository } = reopen(rows);
    const writes = [];
    store.onWrite = entries => writes.push(JSON.stringify(entries).length);
    await saveQuiz(repository, '+', { requestedCount: 6 });
    expect(writes).toHaveLength(2);
    expect(writes[1]).toBeLessThan(2000);
  });

  test('everything can be rebuilt, one deleted and all cleared', async () => {
    const { store, repository } = reopen({ ...rows, head: '{' });
    const { attempts } = await contentsOf(repository);
    expect(attempts).toHaveLength(1100);
    expect(await repository.deleteAttempt(attempts[500].id)).toBe(true);
    await repository.clearHistory();
    expect(
      Object.keys(store.rows).filter(key => key.startsWith('history')),
    ).toEqual([]);
  });
});
