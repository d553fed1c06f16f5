import { useEffect } from 'react';
import { useApp } from '../../../context/AppContext';
import type { QuizSession } from '../../../domain/records';

const SAVE_EVERY_MS = 1000;

/** Times the question on screen. In Timed mode it also saves the clock and calls time. */
export function useQuestionClock(
  session: QuizSession,
  isRunning: boolean,
): void {
  const { quiz } = useApp();
  useEffect(() => {
    if (!isRunning) return;
    quiz.startClock();
    if (session.mode !== 'timed') return;

    // Each wait is worked out from the deadline, so late timers add no time.
    let timer: ReturnType<typeof setTimeout>;
    const wait = () => {
      timer = setTimeout(
        () => {
          if (quiz.remainingMs() <= 0)
            return quiz.answer(session.currentIndex, null);
          quiz.saveClock();
          wait();
        },
        quiz.remainingMs() % SAVE_EVERY_MS ||
          Math.min(SAVE_EVERY_MS, quiz.remainingMs()),
      );
    };
    wait();
    return () => clearTimeout(timer);
  }, [quiz, session, isRunning]);
}
