import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/lib/theme/themedStyles';

import { Touchable } from './Touchable';

interface CardProps {
  /** `rows` is for children that bring their own padding. */
  variant?: 'plain' | 'rows' | 'selected' | 'brand';
  onPress?: () => unknown;
  children: ReactNode;
}

export function Card({ variant = 'plain', onPress, children }: CardProps): ReactNode {
  const styles = useStyles();
  const style = [styles.card, styles[variant]];
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {children}
    </Touchable>
  ) : (
    <View style={style}>{children}</View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: SPACE.sm,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: colors.cardShadow,
  },
  plain: { backgroundColor: colors.surface, borderColor: colors.border },
  rows: { gap: 0, paddingVertical: SPACE.sm, backgroundColor: colors.surface, borderColor: colors.border },
  selected: { backgroundColor: colors.tint, borderColor: colors.brand },
  brand: { backgroundColor: colors.brandFill, borderColor: colors.brandFill },
}));
