import { createContext, useContext, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** A scrolling form gives the means to show any part of itself. */
export const ScrollIntoViewContext = createContext<((part: View) => void) | undefined>(undefined);

interface InViewProps extends Pick<ViewProps, 'style' | 'children'> {
  /** It is scrolled to again whenever this changes. */
  cue?: unknown;
  /** False while it is not the answer, and the form should stay where it is. */
  isWanted?: boolean;
}

/** For an answer to a tap, which may appear below the fold: the form scrolls to it as it appears or grows. */
export function InView({ cue, isWanted = true, ...rest }: InViewProps): ReactNode {
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const view = useRef<View>(null);
  const height = useRef(0);
  const show = (): void => {
    if (isWanted && view.current) scrollIntoView?.(view.current);
  };
  const showOnCue = useEffectEvent(show);
  useEffect(() => showOnCue(), [cue]);

  return (
    <View
      ref={view}
      collapsable={false}
      onLayout={({ nativeEvent: { layout } }) => {
        // Being pushed down by a note that grows above must not take the user away from that note.
        if (layout.height > height.current + 1) show();
        height.current = layout.height;
      }}
      {...rest}
    />
  );
}
