import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { space } from '../theme';

/** Whether a scroll view hides content below its edge, and the props that keep watch. */
export function useMoreBelow(isWanted: boolean): [boolean, ScrollViewProps] {
  const [hasMore, setHasMore] = useState(false);
  const heights = useRef({ content: 0, view: Infinity, scrolled: 0 });

  function note(change: Partial<typeof heights.current>): void {
    const { content, view, scrolled } = Object.assign(heights.current, change);
    if (isWanted) setHasMore(content - view - scrolled > space.xl);
  }

  return [
    hasMore,
    {
      onContentSizeChange: (_, content) => note({ content }),
      onLayout: ({ nativeEvent }) => note({ view: nativeEvent.layout.height }),
      onScroll: ({ nativeEvent }) =>
        note({ scrolled: nativeEvent.contentOffset.y }),
      scrollEventThrottle: 16,
    },
  ];
}
