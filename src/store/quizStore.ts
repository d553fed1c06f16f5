import { createStore, type StoreApi } from 'zustand';
import { remainingMs, withTimeSpent } from '../domain/clock';
import { fitToBank } from '../domain/fitToBank';
import {
  answerQuestion,
  awaitsAnswer,
  currentAnswer,
  isOpen,
  nextQuestion,
  type QuizContext,
  startQuiz,
  withStatus,
} from '../domain/quiz';
import type { Quiz, QuizRequest } from '../domain/records';
import type { Bank } from '../services/bank/Bank';
import type { Services } from '../services/types';
import type { ProgressStore } from './progressStore';

export interface QuizState {
  /** The quiz being taken, paused or just finished. */
  quiz: Quiz | null;
}

export interface QuizStore extends StoreApi<QuizState> {
  reload(): Promise<void>;
  /** Draws a quiz and changes nothing. Null when its pool is empty. */
  draw(request: QuizRequest): Quiz | null;
  /** Makes a drawn quiz the live one, and abandons any that was paused. */
  begin(quiz: Quiz): void;
  /** `position` is the one that the student saw, so a late tap cannot answer another. */
  answer(position: number, chosenIndex: number | null): void;
  next(): void;
  pause(): void;
  resume(): void;
  discard(): void;
  /** Starts timing the current question, once the student can see it. */
  startClock(): void;
  /** Saves the running clock without redrawing anything. */
  saveClock(): void;
  remainingMs(): number;
}

export function createQuizStore(
  { repository, clock, random }: Services,
  bank: Bank,
  progress: ProgressStore,
): QuizStore {
  const store = createStore<QuizState>(() => ({ quiz: null }));
  let runningSince: number | null = null;

  const context = (): QuizContext => ({
    ...progress.getState(),
    catalog: bank.catalog,
    random,
    now: clock.now(),
  });

  /** The live quiz, with the running clock's time charged to it. */
  function upToDate(): Quiz | null {
    const { quiz } = store.getState();
    if (!quiz || runningSince === null) return quiz;
    return {
      ...quiz,
      session: withTimeSpent(quiz.session, clock.monotonic() - runningSince),
    };
  }

  /** Applies a rule. If it changes the quiz, the clock stops and the change is saved. */
  function apply(rule: (quiz: Quiz) => Quiz): void {
    const before = upToDate();
    const quiz = before && rule(before);
    if (!quiz || quiz === before) return;
    runningSince = null;
    store.setState({ quiz });
    progress.record(
      quiz,
      quiz.answers === before.answers ? undefined : currentAnswer(quiz),
    );
  }

  const discard = () => apply(quiz => withStatus(quiz, 'abandoned'));

  return {
    ...store,

    async reload() {
      const before = store.getState();
      const stored = before.quiz ? null : await repository.getPausedSession();
      if (!stored || store.getState() !== before) return;
      const quiz = fitToBank(withStatus(stored, 'paused'), context());
      store.setState({ quiz });
      // Trimming is saved only on resuming, so a passing downgrade costs the quiz nothing.
      if (!isOpen(quiz.session)) progress.record(quiz);
    },

    draw: request => startQuiz(request, context()),

    begin(quiz) {
      discard();
      store.setState({ quiz });
      progress.record(quiz);
    },

    answer: (position, chosenIndex) =>
      apply(quiz => {
        const { currentIndex, questionIds } = quiz.session;
        const question =
          position === currentIndex && bank.peek(questionIds[position]);
        return question
          ? answerQuestion(quiz, chosenIndex, question.correctIndex, context())
          : quiz;
      }),

    next: () => apply(quiz => nextQuestion(quiz, context())),
    pause: () => apply(quiz => withStatus(quiz, 'paused')),
    resume: () => apply(quiz => withStatus(quiz, 'in_progress')),
    discard,

    startClock() {
      const session = store.getState().quiz?.session;
      if (session?.status === 'in_progress' && awaitsAnswer(session))
        runningSince ??= clock.monotonic();
    },

    saveClock() {
      const quiz = upToDate();
      if (quiz && runningSince !== null) progress.record(quiz);
    },

    remainingMs() {
      const quiz = upToDate();
      return quiz ? remainingMs(quiz.session) : 0;
    },
  };
}
