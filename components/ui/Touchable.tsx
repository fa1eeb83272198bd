import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH_TARGET } from '@/constants/theme';
import { ignoreSecondTap } from '@/lib/stores/overlay.store';

/** A control that goes this soon after a press was taken away by it. */
const JUST_PRESSED_MS = 300;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/**
 * The base of every control: big enough for a thumb, and dimmed while pressed. If pressing it removes it,
 * whatever takes its place is spared the second half of a double tap.
 */
export function Touchable({ onPress, style, ...rest }: TouchableProps): ReactNode {
  const pressedAt = useRef(0);
  useLayoutEffect(
    () => () => {
      if (Date.now() - pressedAt.current < JUST_PRESSED_MS) ignoreSecondTap();
    },
    [],
  );

  const press = (): void => {
    pressedAt.current = Date.now();
    onPress();
  };
  return (
    <Pressable
      role="button"
      onPress={press}
      style={({ pressed }) => [styles.target, style, (pressed || rest.disabled) && styles.dimmed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  dimmed: { opacity: 0.5 },
});
