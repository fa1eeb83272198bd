import type { ReactNode } from 'react';

import { Icon, type Glyph } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/lib/theme/themedStyles';
import { useLook } from '@/lib/theme/useLook';

export interface DateTileProps {
  label: string;
  detail?: string;
  warning?: string;
  glyph?: Glyph;
  /** The likeliest answer: filled, and on a line of its own. */
  isMain?: boolean;
  onPress: () => unknown;
}

/** One choice of date, for a wrapping row. They go two to a line while the text is of ordinary size. */
export function DateTile({ label, detail, warning, glyph, isMain, onPress }: DateTileProps): ReactNode {
  const styles = useStyles();
  const isWide = useLook().fontScale > 1.2 || isMain;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={[detail, warning].filter(Boolean).join('. ')}
      onPress={onPress}
      style={[styles.tile, isWide ? styles.wide : styles.half, isMain && styles.main]}
    >
      {isMain && glyph && <Icon glyph={glyph} color="onBrand" />}
      <Column fill>
        <Text size={isMain ? 'body' : 'small'} weight="semibold" color={isMain ? 'onBrand' : 'text'}>
          {label}
        </Text>
        <Text size={isMain ? 'small' : 'caption'} color={isMain ? 'onBrand' : 'secondary'}>
          {detail}
        </Text>
        {warning !== undefined && (
          <Text size="caption" weight="medium" tone="warning">
            {warning}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.tones.neutral.fill,
  },
  half: { flexGrow: 1, width: '40%' },
  wide: { width: '100%' },
  main: { backgroundColor: colors.brandFill },
}));
