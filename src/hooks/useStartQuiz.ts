import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useApp } from '../context/AppContext';
import type { Catalog } from '../domain/catalog';
import { isOpen } from '../domain/quiz';
import type { QuizRequest, QuizSession } from '../domain/records';
import { summaryOf } from '../domain/wording';
import { useConfirm } from './useConfirm';

const discardWarning = (session: QuizSession, catalog: Catalog) => ({
  title: 'Discard the paused quiz?',
  message: `${summaryOf(session, catalog)}\n\nOnly one quiz can be paused at a time. To finish this one, cancel and continue it from Home.`,
  action: 'Discard and start',
});

/** The one way to start a quiz. With `replace`, it takes the place of the current screen. */
export function useStartQuiz(
  how: 'push' | 'replace' = 'push',
): (request: QuizRequest) => Promise<void> {
  const { bank, quiz, shell } = useApp();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isStarting = useRef(false);

  async function start(request: QuizRequest): Promise<void> {
    const drawn = quiz.draw(request);
    if (!drawn) return shell.showToast('No questions are left for this quiz.');
    const first = await bank
      .load(drawn.session.questionIds[0])
      .catch(() => null);
    if (!first)
      return shell.showToast('These questions could not be opened. Try again.');

    const live = quiz.getState().quiz;
    if (
      !navigation.isFocused() ||
      (live &&
        isOpen(live.session) &&
        !(await confirm(discardWarning(live.session, bank.catalog))))
    )
      return;
    quiz.begin(drawn);
    navigation.dispatch(StackActions[how]('Quiz'));
  }

  return async request => {
    if (isStarting.current) return;
    isStarting.current = true;
    await start(request).finally(() => (isStarting.current = false));
  };
}
