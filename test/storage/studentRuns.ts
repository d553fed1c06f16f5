import fc from 'fast-check';
import { seededRandom } from '../../dev/seededRandom';
import { quickQuiz } from '../../src/domain/draw';
import { isOpen } from '../../src/domain/quiz';
import { createAppModel } from '../../src/store';
import { fixtureBank } from '../fixtures/fixtureBank';
import { catalog, choiceFor, topicRequest } from '../fixtures/quizzes';

export const TOPIC_IDS = catalog.topics.map(({ id }) => id);

// Each version of the bank removes more questions.
const REMOVED = [
  'ME-FEW-0001',
  'EE-MID-0020',
  'ME-FEW-0005',
  'EE-MID-0021',
  'ME-FEW-0003',
  'EE-MID-0002',
];
export const BANKS = [0, 1, 2, 3].map(age =>
  fixtureBank({ version: age + 1, without: REMOVED.slice(0, 2 * age) }),
);

export function tickingClock() {
  let ticks = 0;
  // The date jumps about, as on a phone whose clock is reset. Nothing may be ordered by it.
  return {
    now: () =>
      new Date(1.8e12 + ((ticks++ * 7919) % 1009) * 60_000).toISOString(),
    monotonic: () => ticks * 100,
  };
}

const REQUESTS = [
  topicRequest('ME-FEW', { requestedCount: 2 }),
  topicRequest('ME-FEW', { mode: 'vitali3' }),
  topicRequest('EE-MID', { mode: 'timed', requestedCount: 3 }),
  quickQuiz({ kind: 'bookmarks', examId: null }),
  quickQuiz({ kind: 'examMissed', examId: 'ME' }),
];

const liveSession = ({ quiz }) => {
  const session = quiz.getState().quiz?.session;
  return session && isOpen(session) ? session : undefined;
};

const ACTIONS = {
  start({ app }, pick) {
    const drawn = app.quiz.draw(REQUESTS[pick % REQUESTS.length]);
    if (drawn) app.quiz.begin(drawn);
  },
  async answer(run, pick) {
    const { app } = run;
    if (!liveSession(app)) ACTIONS.start(run, pick);
    app.quiz.resume();
    app.quiz.next();
    const session = liveSession(app);
    if (!session) return;
    await app.bank.load(session.questionIds[session.currentIndex]);
    app.quiz.answer(session.currentIndex, choiceFor('+-'[pick % 2], session));
  },
  pause: ({ app }) => app.quiz.pause(),
  discard: ({ app }) => app.quiz.discard(),
  bookmark({ app }, pick) {
    const session = liveSession(app);
    if (session)
      app.progress.setBookmark(
        session.questionIds[session.currentIndex],
        pick % 4 > 0,
      );
  },
  async delete({ app }, pick) {
    const { attempts } = await app.history.find(Infinity);
    if (attempts.length > 0)
      await app.history.remove(attempts[pick % attempts.length].id);
  },
  clear: ({ app }) => app.history.clear(),
  restart: run => run.launch(),
  update: run => run.launch(1),
};

const WEIGHTS = {
  answer: 22,
  start: 2,
  pause: 1,
  discard: 1,
  bookmark: 4,
  delete: 4,
  clear: 1,
  restart: 1,
  update: 2,
};

/** Any run of what a student does over the life of the app. */
export const anySteps = fc.array(
  fc.tuple(
    fc.constantFrom(
      ...Object.entries(WEIGHTS).flatMap(([name, weight]) =>
        Array(weight).fill(name),
      ),
    ),
    fc.nat(999),
  ),
  { minLength: 20, maxLength: 50 },
);

/** Takes the steps through the app's own stores. */
export async function takeSteps(steps, repository, afterEach = () => {}) {
  const services = {
    repository,
    clock: tickingClock(),
    random: seededRandom(steps.length),
  };
  let age = 0;
  const run = {
    async launch(updates = 0) {
      age = Math.min(age + updates, BANKS.length - 1);
      run.app = createAppModel({ ...services, bankSource: BANKS[age] });
      await run.app.launch();
    },
  };
  await run.launch();
  for (const [name, pick] of steps) {
    await ACTIONS[name](run, pick);
    await afterEach(run.app);
  }
  return run.app;
}
