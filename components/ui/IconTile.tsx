import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '@/constants/theme';
import { useLook } from '@/lib/theme/useLook';

import { Icon, type Glyph } from './Icon';

export interface IconTileProps {
  glyph: Glyph;
  tone?: ToneName;
  size?: number;
}

export function IconTile({ glyph, tone = 'brand', size = 40 }: IconTileProps): ReactNode {
  const backgroundColor = useLook().colors.tones[tone].fill;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor }]}>
      <Icon glyph={glyph} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
