import { createAsyncStorageRepository } from '../../src/services/storage/asyncStorageRepository';
import { FaultyStore } from './FaultyStore';
import { tickingClock, TOPIC_IDS } from './studentRuns';

/** The real repository over a copy of these rows, as after a restart. */
export function reopen(rows) {
  const store = new FaultyStore(rows);
  const repository = createAsyncStorageRepository(store, tickingClock());
  const troubles = [];
  repository.onTrouble(trouble => troubles.push(trouble));
  return { store, repository, troubles };
}

/** Everything that a repository will tell. */
export async function contentsOf(repository) {
  const attempts = [];
  for (let cursor; cursor !== null;) {
    const page = await repository.listAttempts(cursor);
    attempts.push(...page.attempts);
    cursor = page.next;
  }
  return {
    attempts,
    quizzes: await Promise.all(
      attempts.map(({ id }) => repository.getAttempt(id)),
    ),
    paused: await repository.getPausedSession(),
    settings: await repository.loadSettings(),
    ...(await repository.loadProgress(TOPIC_IDS)),
  };
}
