import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';

/** A top bar's action that has no icon of its own. */
export function BarWord({ label, onPress }: { label: string; onPress: () => unknown }): ReactNode {
  return (
    // A new word is a new control, which the second half of a double tap must not press.
    <Touchable key={label} onPress={onPress} style={styles.word}>
      <Text size="small" weight="semibold" color="brand" isChrome>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ word: { paddingHorizontal: SPACE.sm } });
