import { type RefObject, useLayoutEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

/** A ref for a scroll view that goes back to its top whenever `page` changes. */
export function useScrollReset(page: number): RefObject<ScrollView | null> {
  const ref = useRef<ScrollView>(null);
  useLayoutEffect(() => {
    ref.current?.scrollTo({ y: 0, animated: false });
  }, [page]);
  return ref;
}
