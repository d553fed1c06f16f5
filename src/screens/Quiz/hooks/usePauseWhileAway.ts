import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { useApp } from '../../../context/AppContext';

/** Runs the quiz only while its screen exists, the app is in front and nothing holds it. */
export function usePauseWhileAway(isHeld: boolean): void {
  const { quiz } = useApp();
  useEffect(() => {
    if (isHeld) return;
    const follow = (state: AppStateStatus) =>
      state === 'active' ? quiz.resume() : quiz.pause();
    follow(AppState.currentState);
    const subscription = AppState.addEventListener('change', follow);
    return () => {
      subscription.remove();
      quiz.pause();
    };
  }, [quiz, isHeld]);
}
