import { topicIdOf } from '../../domain/bank';
import { isOpen } from '../../domain/quiz';
import type { Answer, Quiz } from '../../domain/records';
import { withAnswer } from '../../domain/stats';
import type { Database } from './Database';
import { entryOf, pageOf } from './format/listFormat';
import { recountQuizzes } from './rebuild';
import type { AttemptPage } from './types';

/** Stores a new quiz or the open one. The list changes only when a quiz starts or ends. */
export function putQuiz(db: Database, quiz: Quiz, answer?: Answer): void {
  const { docs, history, head } = db;
  const { session } = quiz;
  const before = docs.peek(history.quiz(session.id));
  const sequence = before?.sequence ?? head.quizCount;

  // Answers are only ever added, so a live quiz cannot bring back one that was purged.
  const answers = before?.answers.concat(answer ?? []) ?? quiz.answers;

  docs.put(history.quiz(session.id), { session, answers, sequence });
  if (answer)
    docs.edit(history.stats(topicIdOf(answer.questionId)), stats =>
      withAnswer(stats, answer),
    );
  if (!before || !isOpen(session)) {
    db.updateHead({
      quizCount: sequence + 1,
      openQuizId: isOpen(session) ? session.id : null,
    });
    docs.edit(history.page(pageOf(sequence)), entries => [
      ...entries.filter(({ id }) => id !== session.id),
      entryOf(session),
    ]);
  }
}

export async function getQuiz(
  { docs, history }: Database,
  id: string | null,
): Promise<Quiz | null> {
  const stored = id === null ? null : await docs.get(history.quiz(id));
  return stored && { session: stored.session, answers: stored.answers };
}

export async function listAttempts(
  { docs, history, head }: Database,
  page = pageOf(head.quizCount - 1),
): Promise<AttemptPage> {
  if (page < 0) return { attempts: [], next: null };
  await docs.load([history.page(page)]);
  const entries = docs.peek(history.page(page)) ?? [];
  return {
    attempts: entries.flatMap(({ attempt }) => attempt ?? []).reverse(),
    next: page > 0 ? page - 1 : null,
  };
}

/** The ids of the quizzes that hold any of these topics, oldest first. */
export async function quizIdsIn(
  { docs, history, head }: Database,
  topicIds: string[],
): Promise<string[]> {
  const ids: string[] = [];
  const pages = Array.from(
    { length: pageOf(head.quizCount - 1) + 1 },
    (_, page) => history.page(page),
  );
  await docs.scan(pages, batch => {
    for (const entry of batch.flat()) {
      if (entry.topicIds.some(topicId => topicIds.includes(topicId)))
        ids.push(entry.id);
    }
  });
  return ids;
}

/** Removes a quiz, and recounts only the topics that it touched. */
export async function deleteQuiz(db: Database, id: string): Promise<void> {
  const { docs, history } = db;
  const quiz = await docs.get(history.quiz(id));
  if (!quiz) return;

  const { topicIds } = entryOf(quiz.session);
  const remaining = (await quizIdsIn(db, topicIds)).filter(
    other => other !== id,
  );
  const stats = await recountQuizzes(docs, history, remaining);
  topicIds.forEach(topicId =>
    docs.edit(history.stats(topicId), () => stats[topicId] ?? []),
  );
  docs.edit(history.page(pageOf(quiz.sequence)), entries =>
    entries.filter(entry => entry.id !== id),
  );
  docs.remove(history.quiz(id));
}
