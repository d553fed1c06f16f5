import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';
import { useApp } from '../context/AppContext';
import type { Progress } from '../store/progressStore';

/**
 * Like zustand's `useStore`, but a covered screen catches up only when it is
 * shown again, so an answer redraws the quiz and nothing beneath it.
 */
export function useScreenStore<State, Slice>(
  store: StoreApi<State>,
  select: (state: State) => Slice,
): Slice {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [
        store.subscribe(() => navigation.isFocused() && notify()),
        navigation.addListener('focus', notify),
      ];
      return () => stops.forEach(stop => stop());
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}

export function useProgress<Slice>(
  select: (progress: Progress) => Slice,
): Slice {
  return useScreenStore(useApp().progress, select);
}
