import { subMinutes } from 'date-fns/subMinutes';
import { isOpen } from '../src/domain/quiz';
import type { Mode } from '../src/domain/records';
import type { Services } from '../src/services/types';
import { createAppModel } from '../src/store';
import { seededRandom } from './seededRandom';

interface Season {
  answers: number;
  days: number;
  seed?: number;
}

const MODE_MIX: Mode[] = ['normal', 'normal', 'normal', 'timed', 'vitali3'];
const BOOKMARK_SHARE = 0.01;

/** Plays quizzes through the app's own stores, as a student who improves over the days up to today. */
export async function playHistory(
  services: Services,
  { answers, days, seed = 1 }: Season,
): Promise<void> {
  const random = seededRandom(seed);
  const pick = <T>(items: T[]): T => items[Math.floor(random() * items.length)];
  const today = services.clock.now();
  let answered = 0;
  let thinkingMs = 0;
  const clock = {
    now: () =>
      subMinutes(
        today,
        Math.max(0, 1 - answered / answers) * days * 24 * 60,
      ).toISOString(),
    monotonic: () => thinkingMs,
  };
  const { bank, quiz, progress, launch } = createAppModel({
    ...services,
    clock,
    random,
  });
  await launch();

  while (answered < answers) {
    const source = {
      kind: 'topic',
      topicId: pick(bank.catalog.topics).id,
      missedOnly: random() < 0.15,
    } as const;
    const drawn = quiz.draw({
      source,
      mode: pick(MODE_MIX),
      requestedCount: pick([20, 20, 25, 30, 50]),
      secondsPerQuestion: 60,
    });
    if (!drawn) continue;
    quiz.begin(drawn);

    for (
      let live = quiz.getState().quiz;
      live && isOpen(live.session);
      live = quiz.getState().quiz
    ) {
      const { questionIds, currentIndex } = live.session;
      const id = questionIds[currentIndex];
      const { correctIndex, skill } = bank.peek(id) ?? (await bank.load(id));
      // The length of a skill's name stands in for how hard this student finds it.
      const chance =
        0.6 + (0.3 * answered++) / answers - 0.06 * (skill.length % 5);
      quiz.startClock();
      thinkingMs += 8000 + random() * 55_000;
      quiz.answer(
        currentIndex,
        random() < chance ? correctIndex : (correctIndex + pick([1, 2, 3])) % 4,
      );
      if (random() < BOOKMARK_SHARE) progress.setBookmark(id, true);
      quiz.next();
    }
    await services.repository.getPausedSession(); // Calls take turns, so this waits for the writes.
  }
}
