import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, type ToneName } from '@/constants/theme';
import { useLook } from '@/lib/theme/useLook';

import { Text } from './Text';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: ToneName }): ReactNode {
  const backgroundColor = useLook().colors.tones[tone].fill;
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Text size="caption" weight="semibold" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: SPACE.sm, paddingVertical: 2, borderRadius: RADIUS.pill },
});
