import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { PIN_COLORS, RADIUS, SPACE } from '@/constants/theme';
import { PINNED_STATES } from '@/lib/map/pins';

const LABELS = { due: 'Due', upcoming: 'Upcoming', no_date: 'No date' };

export function PinLegend(): ReactNode {
  return (
    <Row wrap gap="md" style={styles.legend}>
      {PINNED_STATES.map((state) => (
        <Row key={state} gap="xs">
          <View style={[styles.dot, { backgroundColor: PIN_COLORS[state] }]} />
          <Text size="caption" color="secondary" isChrome>
            {LABELS[state]}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { flex: 1, justifyContent: 'flex-end', rowGap: 0, marginRight: SPACE.md },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
});
