import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { useScrollReset } from '../../../hooks/useScrollReset';
import { space } from '../../../theme';

interface FeedbackScroll {
  scrollRef: RefObject<ScrollView | null>;
  onFeedbackLayout(event: LayoutChangeEvent): void;
}

/** Opens each question at its top, and brings its feedback into view once. */
export function useFeedbackScroll(position: number): FeedbackScroll {
  const ref = useScrollReset(position);
  const shownAt = useRef<number>(undefined);
  const isReduced = useReducedMotion();

  return {
    scrollRef: ref,
    onFeedbackLayout({ nativeEvent }) {
      if (shownAt.current === position) return;
      shownAt.current = position;
      // Scrolling stops at the end of the content, so short feedback leaves the choices in view.
      // It waits a frame for the scroll view to learn that the content has grown.
      const y = nativeEvent.layout.y - space.md;
      requestAnimationFrame(() =>
        ref.current?.scrollTo({ y, animated: !isReduced }),
      );
    },
  };
}
