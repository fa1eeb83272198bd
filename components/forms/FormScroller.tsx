import { useCallback, useRef, type ComponentRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { readable } from '@/components/layout/readable';
import { RevealContext } from '@/components/ui/Field';
import { ScrollIntoViewContext } from '@/components/ui/InView';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/lib/theme/themedStyles';

interface FormScrollerProps {
  /** The height of the bars that ride on top of the keyboard. */
  barsHeight: number;
  /** Each time that this goes up, the first field at fault is brought into view. */
  refusals: number;
  children: ReactNode;
}

/** A form's fields, scrolled so that whichever matters now is clear of the keyboard and the buttons. */
export function FormScroller({ barsHeight, refusals, children }: FormScrollerProps): ReactNode {
  const styles = useStyles();
  const scroller = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const frame = useRef<View>(null);
  const content = useRef<View>(null);
  const scrolled = useRef(0);
  const lastRevealed = useRef(0);

  /** Of a part too tall to fit, `end` is the end to show. */
  const bringIntoView = useCallback((part: View, end: 'top' | 'bottom' = 'top') => {
    const scrollWithin = (frameHeight: number, y: number, height: number): void => {
      const room = frameHeight - (Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0);
      const topShows = y - SPACE.lg;
      const bottomShows = y + height + SPACE.lg - room;
      const target =
        end === 'top'
          ? Math.min(Math.max(scrolled.current, bottomShows), topShows)
          : Math.max(Math.min(scrolled.current, topShows), bottomShows);
      scroller.current?.scrollTo({ y: target });
    };
    // By the next frame, the part and the bar have the sizes that this change gave them.
    requestAnimationFrame(() =>
      frame.current?.measure((_left, _top, _frameWidth, frameHeight) => {
        if (content.current)
          part.measureLayout(content.current, (_x, y, _width, height) =>
            scrollWithin(frameHeight, y, height),
          );
      }),
    );
  }, []);

  const revealFirst = useCallback(
    (field: View) => {
      if (lastRevealed.current === refusals) return;
      lastRevealed.current = refusals;
      bringIntoView(field, 'bottom');
    },
    [refusals, bringIntoView],
  );

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <KeyboardAwareScrollView
        ref={scroller}
        tabIndex={0}
        bottomOffset={barsHeight + SPACE.xl}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => {
          scrolled.current = nativeEvent.contentOffset.y;
        }}
      >
        <View ref={content} collapsable={false} style={[readable, styles.content]}>
          <ScrollIntoViewContext value={bringIntoView}>
            <RevealContext value={revealFirst}>{children}</RevealContext>
          </ScrollIntoViewContext>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.surface },
  content: { gap: SPACE.lg, paddingVertical: SPACE.lg },
}));
