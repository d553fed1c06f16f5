import { useEffect, useMemo, useState } from 'react';
import { useApp } from '../../../context/AppContext';
import type { Quiz } from '../../../domain/records';

/** A finished quiz without its removed questions: undefined while loading, null if unreadable. */
export function useAttempt(id: string): Quiz | null | undefined {
  const { bank, history, quiz } = useApp();
  // The quiz that has just ended is in memory, so its results wait for no storage.
  const [found, setFound] = useState<Quiz | null | undefined>(() => {
    const live = quiz.getState().quiz;
    return live?.session.id === id ? live : undefined;
  });

  useEffect(() => {
    if (found === undefined) history.open(id).then(setFound);
  }, [history, id, found]);

  return useMemo(
    () =>
      found && {
        ...found,
        answers: found.answers.filter(({ questionId }) =>
          bank.catalog.has(questionId),
        ),
      },
    [bank, found],
  );
}
