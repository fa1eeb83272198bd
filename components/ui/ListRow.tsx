import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useLook } from '@/lib/theme/useLook';

import { Icon, type Glyph } from './Icon';
import { IconTile, type IconTileProps } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Above this text size, a long word needs the arrow's room on a small phone. */
const MAX_SCALE_WITH_ARROW = 1.7;

export interface ListRowProps extends Pick<IconTileProps, 'glyph' | 'tone'> {
  label: string;
  detail?: string;
  trailing?: Glyph;
  onPress: () => unknown;
}

export function ListRow({ glyph, tone, label, detail, trailing, onPress }: ListRowProps): ReactNode {
  const isCrowded = useLook().fontScale > MAX_SCALE_WITH_ARROW && trailing === 'next';
  return (
    <Touchable aria-label={label} accessibilityHint={detail} onPress={onPress} style={styles.row}>
      <IconTile glyph={glyph} tone={tone} />
      <Column fill>
        <Text weight="semibold">{label}</Text>
        {detail !== undefined && (
          <Text size="small" color="quiet">
            {detail}
          </Text>
        )}
      </Column>
      {trailing && !isCrowded && <Icon glyph={trailing} color="quiet" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
});
