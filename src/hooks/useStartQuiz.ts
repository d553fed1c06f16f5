import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useApp } from '../context/AppContext';
import { isOpen } from '../domain/quiz';
import type { QuizRequest } from '../domain/records';
import { summaryOf } from '../domain/wording';
import { useConfirm } from './useConfirm';

const ONLY_ONE =
  'Only one quiz can be paused at a time. To finish this one, cancel and continue it from Home.';
const MAY_BE_PAUSED =
  'Some saved data could not be read yet. If you have a paused quiz, starting a new one discards it.';

/** The one way to start a quiz. With `replace`, it takes the place of the current screen. */
export function useStartQuiz(
  how: 'push' | 'replace' = 'push',
): (request: QuizRequest) => Promise<void> {
  const { bank, quiz, shell } = useApp();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isStarting = useRef(false);

  async function mayDiscardPaused(): Promise<boolean> {
    const session = quiz.getState().quiz?.session;
    const ask = (message: string) =>
      confirm({
        title: 'Discard the paused quiz?',
        message,
        action: 'Discard and start',
      });
    if (!session) return !shell.getState().hasUnreadData || ask(MAY_BE_PAUSED);
    return (
      !isOpen(session) ||
      ask(`${summaryOf(session, bank.catalog)}\n\n${ONLY_ONE}`)
    );
  }

  async function start(request: QuizRequest): Promise<void> {
    const drawn = quiz.draw(request);
    if (!drawn) return shell.showToast('No questions are left for this quiz.');
    const first = await bank
      .load(drawn.session.questionIds[0])
      .catch(() => null);
    if (!first)
      return shell.showToast('These questions could not be opened. Try again.');

    if (!navigation.isFocused() || !(await mayDiscardPaused())) return;
    quiz.begin(drawn);
    navigation.dispatch(StackActions[how]('Quiz'));
  }

  return async request => {
    if (isStarting.current) return;
    isStarting.current = true;
    await start(request).finally(() => (isStarting.current = false));
  };
}
