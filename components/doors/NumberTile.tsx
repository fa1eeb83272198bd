import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type Glyph } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, type ToneName } from '@/constants/theme';
import { useTextScale } from '@/hooks/layout/useTextScale';
import { useLook } from '@/lib/theme/useLook';

const SIDE = 44;
const ICON = 20;
/** What each gains when the text doubles. */
const GROWTH = { width: 36, height: 24, icon: 12 };
const SIZE_BY_LENGTH = ['heading', 'heading', 'heading', 'body', 'caption'] as const;

/** Anything longer, and any name, is written beside the tile instead. */
export function fitsOnTile(number: string): boolean {
  return number.length <= 2 || (number.length < SIZE_BY_LENGTH.length && /\d/.test(number));
}

interface NumberTileProps {
  number: string;
  /** Stands in for a number that does not fit. */
  glyph: Glyph;
  tone: ToneName;
}

/** Every tile is one width, so that the chips beside them line up. */
export function NumberTile({ number, glyph, tone }: NumberTileProps): ReactNode {
  const grown = useTextScale() - 1;
  const look = {
    width: SIDE + GROWTH.width * grown,
    height: SIDE + GROWTH.height * grown,
    backgroundColor: useLook().colors.tones[tone].fill,
  };
  return (
    <View style={[styles.tile, look]}>
      {fitsOnTile(number) ? (
        <Text size={SIZE_BY_LENGTH[number.length]} weight="bold" tone={tone}>
          {number}
        </Text>
      ) : (
        <Icon glyph={glyph} size={ICON + GROWTH.icon * grown} tone={tone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
