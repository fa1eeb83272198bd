import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Icon, type Glyph } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE, TYPE } from '@/constants/theme';
import { useTextScale } from '@/hooks/layout/useTextScale';
import { ignoreSecondTap } from '@/lib/stores/overlay.store';
import { themedStyles } from '@/lib/theme/themedStyles';

import type { RowShape } from './rowShape';

export interface ButtonsLayout {
  shape: RowShape;
  /** In a bar, where after a tap they stand for the next door. */
  isChrome?: boolean;
}

interface DoorButtonsProps extends ButtonsLayout {
  /** Names the door for a screen reader. */
  door: string;
  /** At a door that needs nothing more. */
  isQuiet?: boolean;
  onNotAtHome: () => unknown;
  onAnswered: () => unknown;
}

const PAIR_WIDTHS = { inline: 162, narrow: 136 };
const HEIGHT_WITHOUT_LABEL = 40;

/** Whatever stands in for the buttons takes this size too, so that a row never changes. */
export function useButtonsSize({ shape, isChrome }: ButtonsLayout): ViewStyle {
  const scale = useTextScale({ isChrome });
  return {
    width: shape === 'stacked' ? undefined : PAIR_WIDTHS[shape] * scale,
    height: HEIGHT_WITHOUT_LABEL + TYPE.caption.lineHeight * scale,
  };
}

interface DoorButtonProps extends Omit<DoorButtonsProps, 'onNotAtHome' | 'onAnswered'> {
  label: string;
  glyph: Glyph;
  color: 'text' | 'brand';
  onPress: () => unknown;
}

function DoorButton({
  label,
  glyph,
  color,
  onPress,
  door,
  isQuiet,
  shape,
  isChrome,
}: DoorButtonProps): ReactNode {
  const styles = useStyles();
  const isNarrow = shape === 'narrow';
  const ink = isQuiet ? 'quiet' : color;
  return (
    <Touchable
      aria-label={door ? `${label}, ${door}` : label}
      onPress={onPress}
      style={[styles.button, isNarrow && styles.narrow, !isQuiet && styles[color]]}
    >
      {!isNarrow && <Icon glyph={glyph} color={ink} />}
      <Text centered size="caption" weight="semibold" color={ink} isChrome={isChrome}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The two ways to log a door. */
export function DoorButtons({
  door,
  isQuiet,
  onNotAtHome,
  onAnswered,
  ...layout
}: DoorButtonsProps): ReactNode {
  const styles = useStyles();
  const wasPressed = useRef(false);
  useLayoutEffect(() => {
    if (wasPressed.current && layout.isChrome) ignoreSecondTap();
    wasPressed.current = false;
  }, [door, layout.isChrome]);

  const logNotAtHome = (): void => {
    wasPressed.current = true;
    onNotAtHome();
  };

  const shared = { door, isQuiet, ...layout };
  return (
    <View style={[styles.pair, useButtonsSize(layout)]}>
      <DoorButton label="Not at home" glyph="notAtHome" color="text" onPress={logNotAtHome} {...shared} />
      <DoorButton label="Answered" glyph="conversation" color="brand" onPress={onAnswered} {...shared} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pair: { flexDirection: 'row', gap: SPACE.xs },
  button: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, borderRadius: RADIUS.control },
  narrow: { flexBasis: 0 },
  text: { backgroundColor: colors.tones.neutral.fill },
  brand: { backgroundColor: colors.isDark ? colors.tones.brand.fill : colors.tint },
}));
