import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { space } from '../../../theme';

interface FeedbackScroll {
  scrollRef: RefObject<ScrollView | null>;
  onFeedbackLayout(event: LayoutChangeEvent): void;
}

/** Brings the feedback into view, once for each question's scroll view. */
export function useFeedbackScroll(): FeedbackScroll {
  const scrollRef = useRef<ScrollView>(null);
  const scrolled = useRef<ScrollView>(null);
  const isReduced = useReducedMotion();

  return {
    scrollRef,
    onFeedbackLayout({ nativeEvent }) {
      const view = scrollRef.current;
      if (view === scrolled.current) return;
      scrolled.current = view;
      // Scrolling stops at the end of the content, so short feedback leaves the choices in view.
      const y = nativeEvent.layout.y - space.md;
      // The scroll view needs a frame to learn that its content has grown.
      requestAnimationFrame(() => {
        if (view === scrollRef.current)
          view?.scrollTo({ y, animated: !isReduced });
      });
    },
  };
}
