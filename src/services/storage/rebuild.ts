import { bestOf, withBest } from '../../domain/bests';
import { distinct } from '../../domain/collections';
import { isOpen } from '../../domain/quiz';
import type { Stats } from '../../domain/records';
import { Recount } from '../../domain/stats';
import type { DocumentStore } from './DocumentStore';
import {
  eraOf,
  type Head,
  headDoc,
  type HistoryDocs,
  historyDocs,
  isHistoryKey,
  namesIn,
} from './format/layout';
import { entryOf, type ListEntry, pageOf } from './format/listFormat';

/** The stats that these quizzes, oldest first, add up to. */
export async function recountQuizzes(
  docs: DocumentStore,
  history: HistoryDocs,
  ids: string[],
): Promise<Stats> {
  const recount = new Recount();
  await docs.scan(ids.map(history.quiz), quizzes =>
    quizzes.forEach(quiz => recount.add(quiz?.answers ?? [])),
  );
  return recount.stats();
}

/** Works the head, list, stats and bests out from the quizzes, which are the truth. */
export async function rebuild(
  docs: DocumentStore,
  known: Head | null,
): Promise<void> {
  const keys = await docs.keys();
  const eras = distinct(keys.filter(isHistoryKey).map(eraOf));
  const era = known?.era ?? Math.max(0, ...eras);
  const history = historyDocs(era);

  const found: { sequence: number; isOpen: boolean; entry: ListEntry }[] = [];
  await docs.scan(namesIn(keys, era, 'quiz').map(history.quiz), quizzes => {
    for (const quiz of quizzes) {
      if (quiz)
        found.push({
          sequence: quiz.sequence,
          isOpen: isOpen(quiz.session),
          entry: entryOf(quiz.session),
        });
    }
  });
  found.sort((a, b) => a.sequence - b.sequence);
  const stats = await recountQuizzes(
    docs,
    history,
    found.map(({ entry }) => entry.id),
  );

  for (const topicId of distinct([
    ...namesIn(keys, era, 'stats'),
    ...Object.keys(stats),
  ])) {
    docs.edit(history.stats(topicId), () => stats[topicId] ?? []);
  }
  for (const page of distinct([
    ...namesIn(keys, era, 'list').map(Number),
    ...found.map(({ sequence }) => pageOf(sequence)),
  ])) {
    docs.edit(history.page(page), () =>
      found
        .filter(({ sequence }) => pageOf(sequence) === page)
        .map(({ entry }) => entry),
    );
  }
  docs.edit(history.bests, bests =>
    found
      .map(({ entry }) => entry.attempt && bestOf(entry.attempt))
      .reduce(withBest, bests),
  );

  const last = found.at(-1);
  docs.put(headDoc, {
    bankVersion: null,
    needsPurge: false,
    needsSweep: eras.length > 1,
    ...known,
    era,
    quizCount: last ? last.sequence + 1 : 0,
    openQuizId:
      last?.isOpen && (!known || known.openQuizId === last.entry.id)
        ? last.entry.id
        : null,
    needsRebuild: false,
  });
}
