import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useApp } from '../context/AppContext';
import { isOpen } from '../domain/quiz';
import type { QuizRequest } from '../domain/records';
import { useConfirm } from './useConfirm';

const DISCARD_PAUSED = {
  title: 'Discard the paused quiz?',
  message:
    'Only one quiz can be paused at a time. The answers you gave in it stay in your statistics.',
  action: 'Discard and start',
};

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
      (live && isOpen(live.session) && !(await confirm(DISCARD_PAUSED)))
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
