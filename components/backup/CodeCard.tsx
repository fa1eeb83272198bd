import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { groupsOf } from '@/lib/locks/backupCode';

export function CodeCard({ code }: { code: string }): ReactNode {
  // Two groups to a line fit the narrowest phone at the largest text.
  const lines = groupsOf(code, 8).map((line) => groupsOf(line).join(' '));
  return (
    <Card variant="selected">
      <Text testID="backup-code" selectable centered size="title" weight="bold" isChrome style={styles.code}>
        {lines.join('\n')}
      </Text>
      <Text centered size="caption" color="secondary">
        0 and 1 are always digits.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 3, lineHeight: 38, paddingVertical: SPACE.xs, fontVariant: ['tabular-nums'] },
});
