import { useEffect, useState } from 'react';
import { useApp } from '../../../context/AppContext';
import type { Question } from '../../../domain/bank';
import { spokenText } from '../../../domain/markup';
import type { Answer, QuizSession } from '../../../domain/records';
import { positionOf, verdictOf } from '../../../domain/wording';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

function speechFor(
  session: QuizSession,
  question: Question,
  answer?: Answer,
): string {
  if (!answer) return `${positionOf(session)}. ${spokenText(question.stem)}`;
  const key = spokenText(question.choices[question.correctIndex]);
  return answer.isCorrect
    ? verdictOf(answer)
    : `${verdictOf(answer)}. The answer is ${key}`;
}

/** What is heard and felt: each question and verdict spoken, and the answer's sound and vibration. */
export function useAnswerSignals(
  session: QuizSession,
  question?: Question,
  answer?: Answer,
): void {
  const { device, settings } = useApp();
  const [resumedAt] = useState(answer);

  useAnnouncement(question ? speechFor(session, question, answer) : null);
  useEffect(() => {
    if (!answer || answer === resumedAt || !settings.getState().feedbackEffects)
      return;
    device.vibrate(answer.isCorrect);
    device.playSound(answer.isCorrect);
  }, [device, settings, answer, resumedAt]);
}
