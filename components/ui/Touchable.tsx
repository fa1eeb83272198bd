import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH_TARGET } from '@/constants/theme';
import { ignoreSecondTap } from '@/lib/stores/overlay.store';

/** A control that goes this soon after a press was taken away by it. */
const JUST_PRESSED_MS = 300;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  /** Names the action of a control that can turn into another, as "Select all" does. */
  meaning?: string;
  style?: StyleProp<ViewStyle>;
}

/**
 * The base of every control: big enough for a thumb, and dimmed while pressed. If pressing it removes or changes it,
 * whatever takes its place is spared the second half of a double tap.
 */
export function Touchable({ onPress, meaning, style, ...rest }: TouchableProps): ReactNode {
  const pressedAt = useRef(0);
  useLayoutEffect(
    () => () => {
      if (Date.now() - pressedAt.current < JUST_PRESSED_MS) ignoreSecondTap();
    },
    [meaning],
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
