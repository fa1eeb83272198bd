import type { ReactNode } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { FONTS, MAX_CHROME_SCALE, TYPE, type ColorName, type ToneName } from '@/constants/theme';
import { useLook } from '@/lib/theme/useLook';

interface Typography {
  size?: keyof typeof TYPE;
  weight?: keyof typeof FONTS;
  color?: ColorName;
  /** Takes the place of `color`, for text on that tone's fill. */
  tone?: ToneName;
  /** For bars that never scroll away, whose text grows less. */
  isChrome?: boolean;
}

/** Applies the system's text size itself, so that layouts can reserve exactly the room that text takes. */
export function useTypography({
  size = 'body',
  weight = 'regular',
  color = 'text',
  tone,
  isChrome,
}: Typography): TextStyle {
  const { colors, fontScale } = useLook();
  const scale = isChrome ? Math.min(fontScale, MAX_CHROME_SCALE) : fontScale;
  return {
    fontFamily: FONTS[weight],
    fontSize: TYPE[size].fontSize * scale,
    lineHeight: TYPE[size].lineHeight * scale,
    color: tone ? colors.tones[tone].text : colors[color],
  };
}

interface TextProps extends Typography, NativeTextProps {
  centered?: boolean;
}

export function Text({
  size,
  weight,
  color,
  tone,
  isChrome,
  centered,
  style,
  ...rest
}: TextProps): ReactNode {
  const typography = useTypography({ size, weight, color, tone, isChrome });
  return (
    <NativeText
      allowFontScaling={false}
      style={[styles.text, centered && styles.centered, typography, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
