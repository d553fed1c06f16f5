import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useApp } from '../../../context/AppContext';
import { useAsk } from '../../../hooks/useConfirm';
import { usePauseWhileAway } from './usePauseWhileAway';

/** What the Pause button and the system's Back both do: ask, or open Results once it is over. */
export function useLeaving(): () => Promise<void> {
  const { quiz } = useApp();
  const navigation = useNavigation();
  const ask = useAsk();
  const [isAsking, setAsking] = useState(false);
  const [exit, setExit] = useState<NavigationAction>();

  async function leave(): Promise<void> {
    const session = quiz.getState().quiz?.session;
    if (isAsking || exit) return;
    if (session?.status === 'finished')
      return setExit(
        StackActions.replace('Results', { attemptId: session.id }),
      );

    setAsking(true);
    const choice = await ask({
      title: 'Quiz paused',
      message:
        'Save it to continue later from Home. If you discard it, your answers so far stay in your statistics.',
      buttons: [
        { label: 'Keep going', style: 'cancel' },
        { label: 'Discard', style: 'destructive' },
        { label: 'Save as paused' },
      ],
    });
    if (choice === 'Discard') quiz.discard();
    if (choice === 'Discard' || choice === 'Save as paused')
      setExit(StackActions.popToTop());
    setAsking(false);
  }

  usePauseWhileAway(isAsking || exit !== undefined);
  // The guard would block the app's own move too, so the move waits until it is down.
  usePreventRemove(!exit, leave);
  useEffect(() => {
    if (exit) navigation.dispatch(exit);
  }, [navigation, exit]);

  return leave;
}
