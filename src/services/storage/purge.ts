import type { Database } from './Database';
import { bookmarksDoc, namesIn } from './format/layout';
import { quizIdsIn } from './quizzes';
import type { InstalledBank } from './types';

/** Drops the answers, stats and bookmarks of questions that the newest bank has removed. */
export async function purgeRemoved(
  db: Database,
  bank: InstalledBank,
): Promise<void> {
  const seen = db.head.bankVersion;
  // With no version on record this could be a downgrade, so nothing is purged.
  if (seen === null || bank.version > seen)
    db.updateHead({ bankVersion: bank.version, needsPurge: seen !== null });
  if (
    !db.head.needsPurge ||
    bank.version !== db.head.bankVersion ||
    !(await bank.opensWhole())
  )
    return;

  const { docs, history } = db;
  const stays = ({ questionId }: { questionId: string }) =>
    bank.has(questionId);
  const topicIds: string[] = [];
  for (const topicId of namesIn(await docs.keys(), db.head.era, 'stats')) {
    if (!(await docs.get(history.stats(topicId))).every(stays))
      topicIds.push(topicId);
  }

  // Stats go last: until then they show a later start which topics still need this.
  let isSaved = true;
  await docs.scan(
    (await quizIdsIn(db, topicIds)).map(history.quiz),
    async quizzes => {
      if (!isSaved) return;
      for (const quiz of quizzes) {
        if (quiz && !quiz.answers.every(stays))
          docs.put(history.quiz(quiz.session.id), {
            ...quiz,
            answers: quiz.answers.filter(stays),
          });
      }
      isSaved = await db.commit();
    },
  );
  // Damage may have hidden some quizzes from this pass. It runs again after the rebuild.
  if (!isSaved || db.head.needsRebuild) return;

  docs.put(bookmarksDoc, (await docs.get(bookmarksDoc)).filter(stays));
  topicIds.forEach(topicId =>
    docs.edit(history.stats(topicId), stats => stats.filter(stays)),
  );
  db.updateHead({ needsPurge: false });
}
