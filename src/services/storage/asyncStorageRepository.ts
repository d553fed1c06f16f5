import { bestOf, withBest } from '../../domain/bests';
import { withBookmark } from '../../domain/bookmarks';
import type { Answer, BestScore, Quiz, Stats } from '../../domain/records';
import type { Clock } from '../clock';
import { Database } from './Database';
import { startNewEra, sweepPastEras } from './eras';
import { bookmarksDoc, settingsDoc } from './format/layout';
import { purgeRemoved } from './purge';
import { deleteQuiz, getQuiz, listAttempts, putQuiz } from './quizzes';
import type { KeyValueStore, Repository, StoredProgress } from './types';

async function readProgress(
  { docs, history }: Database,
  topicIds: string[],
): Promise<StoredProgress> {
  await docs.load([
    bookmarksDoc,
    history.bests,
    ...topicIds.map(history.stats),
  ]);
  const stats: Stats = {};
  for (const topicId of topicIds) {
    const known = docs.peek(history.stats(topicId));
    if (known) stats[topicId] = known;
  }
  return {
    stats,
    bests: docs.peek(history.bests),
    bookmarks: docs.peek(bookmarksDoc),
  };
}

export function createAsyncStorageRepository(
  store: KeyValueStore,
  clock: Clock,
): Repository {
  const db = new Database(store, clock.now);
  const offerBest = (best: BestScore | null) =>
    best && db.docs.edit(db.history.bests, bests => withBest(bests, best));
  function saveQuiz(quiz: Quiz, answer?: Answer): Promise<void> {
    const put = () => putQuiz(db, quiz, answer);
    return quiz.session.status === 'in_progress'
      ? db.changeAfterDrawing(put)
      : db.change(put);
  }
  const sweep = () => db.run(undefined, () => sweepPastEras(db));

  return {
    onTrouble: listener => db.listen(listener),

    loadSettings: () => db.run(undefined, () => db.docs.get(settingsDoc)),
    saveSettings: changes =>
      db.change(() =>
        db.docs.edit(settingsDoc, settings => ({ ...settings, ...changes })),
      ),
    loadProgress: topicIds =>
      db.run({ stats: {} }, () => readProgress(db, topicIds)),

    saveSession: saveQuiz,
    getPausedSession: () => db.run(null, () => getQuiz(db, db.head.openQuizId)),
    recordAnswer: saveQuiz,
    finishSession: (quiz, lastAnswer) =>
      db.change(() => {
        putQuiz(db, quiz, lastAnswer);
        offerBest(bestOf(quiz.session));
      }),
    setBest: best => db.change(() => offerBest(best)),

    toggleBookmark: (bookmark, isOn) =>
      db.change(() =>
        db.docs.edit(bookmarksDoc, bookmarks =>
          withBookmark(bookmarks, bookmark, isOn),
        ),
      ),
    clearBookmarks: () => db.change(() => db.docs.edit(bookmarksDoc, () => [])),

    listAttempts: cursor =>
      db.run({ attempts: [], next: null }, () => listAttempts(db, cursor)),
    getAttempt: id => db.run(null, () => getQuiz(db, id)),
    deleteAttempt: id =>
      db.run(false, () => deleteQuiz(db, id).then(() => true)),
    clearHistory: () => db.change(() => startNewEra(db)).then(sweep),

    adoptBank: bank =>
      db.run(undefined, () => purgeRemoved(db, bank)).then(sweep),
  };
}
