import type { ReactNode } from 'react';

import { RADIUS, SPACE, type ColorName } from '@/constants/theme';
import { themedStyles } from '@/lib/theme/themedStyles';

import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: 'filled' | 'tinted' | 'outlined' | 'quiet' | 'bare';
  glyph?: Glyph;
  destructive?: boolean;
  /** Shares a wrapping row with its neighbours. */
  grow?: boolean;
  isChrome?: boolean;
}

const LABEL_COLORS = {
  filled: 'onBrand',
  tinted: 'brand',
  outlined: 'brand',
  quiet: 'text',
  bare: 'brand',
} as const;

export function Button({
  label,
  onPress,
  variant = 'filled',
  glyph,
  destructive,
  grow,
  isChrome,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color: ColorName = destructive && variant !== 'filled' ? 'danger' : LABEL_COLORS[variant];
  return (
    <Touchable
      meaning={label}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        destructive && variant === 'filled' && styles.dangerFill,
        destructive && variant === 'outlined' && styles.dangerOutline,
        grow && styles.grow,
      ]}
    >
      {glyph && <Icon glyph={glyph} size={18} color={color} />}
      <Text
        centered
        size={variant === 'quiet' || (variant === 'tinted' && grow && !isChrome) ? 'small' : 'body'}
        weight="semibold"
        color={color}
        isChrome={isChrome}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  filled: { backgroundColor: colors.brandFill },
  tinted: { backgroundColor: colors.tint },
  outlined: { borderWidth: 1.5, borderColor: colors.brand },
  quiet: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  bare: {},
  dangerFill: { backgroundColor: colors.dangerFill },
  dangerOutline: { borderColor: colors.danger },
  grow: { flexGrow: 1, minWidth: 126 },
}));
