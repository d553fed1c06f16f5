import { useEffect } from 'react';
import { useApp } from '../context/AppContext';

/** Loads a question's topic before it is needed, redrawing nothing. Whatever then needs it reports a failure. */
export function useLoadAhead(questionId: string | undefined): void {
  const { bank } = useApp();
  useEffect(() => {
    if (questionId) bank.load(questionId).catch(() => {});
  }, [bank, questionId]);
}
