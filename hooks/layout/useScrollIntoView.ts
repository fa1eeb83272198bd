import { useMemo, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

import { SPACE } from '@/constants/theme';

interface ScrollIntoView {
  scrollIntoView: (part: View) => void;
  /** For the scroll view, to tell how much of it is in view. */
  tracking: Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'scrollEventThrottle'>;
}

/** Scrolls just far enough to show a part of `content`, or its top if it is too tall. */
export function useScrollIntoView(
  scroller: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
  content: RefObject<View | null>,
): ScrollIntoView {
  const shown = useRef({ top: 0, height: 0 });
  return useMemo(
    () => ({
      scrollIntoView: (part) => {
        if (!content.current) return;
        part.measureLayout(content.current, (_x, top, _width, height) => {
          const toShowFoot = top + height + SPACE.md - shown.current.height;
          const y = Math.min(top - SPACE.sm, Math.max(shown.current.top, toShowFoot));
          if (y !== shown.current.top) scroller.current?.scrollTo({ y });
        });
      },
      tracking: {
        scrollEventThrottle: 16,
        onLayout: ({ nativeEvent }) => void (shown.current.height = nativeEvent.layout.height),
        onScroll: ({ nativeEvent }) => void (shown.current.top = nativeEvent.contentOffset.y),
      },
    }),
    [scroller, content],
  );
}
