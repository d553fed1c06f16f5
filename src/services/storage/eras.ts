import type { Database } from './Database';
import { eraOf, isHistoryKey } from './format/layout';

/** Clears history in one write, by leaving its keys behind. */
export function startNewEra(db: Database): void {
  db.docs.forget(isHistoryKey);
  db.updateHead({
    era: db.head.era + 1,
    quizCount: 0,
    openQuizId: null,
    needsRebuild: false,
    needsSweep: true,
  });
}

/** Erases what past eras left behind, once the new era is safely stored. */
export async function sweepPastEras(db: Database): Promise<void> {
  if (!db.head.needsSweep || !(await db.commit())) return;
  const past = (await db.docs.keys()).filter(
    key => isHistoryKey(key) && eraOf(key) < db.head.era,
  );
  if (await db.docs.erase(past)) db.updateHead({ needsSweep: false });
}
