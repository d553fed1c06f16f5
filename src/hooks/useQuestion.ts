import { useEffect, useState } from 'react';
import { useApp } from '../context/AppContext';
import type { Question } from '../domain/bank';

export interface QuestionLoad {
  question: Question | undefined;
  hasFailed: boolean;
  retry(): void;
}

/** A question: at once if its topic is loaded, and otherwise as soon as it is. */
export function useQuestion(id: string): QuestionLoad {
  const { bank } = useApp();
  const [outcome, setOutcome] = useState<{ id: string; hasFailed: boolean }>();
  const question = bank.peek(id);
  const hasFailed = !question && outcome?.id === id && outcome.hasFailed;

  useEffect(() => {
    if (question || hasFailed) return;
    bank.load(id).then(
      () => setOutcome({ id, hasFailed: false }),
      () => setOutcome({ id, hasFailed: true }),
    );
  }, [bank, id, question, hasFailed]);

  return { question, hasFailed, retry: () => setOutcome(undefined) };
}
