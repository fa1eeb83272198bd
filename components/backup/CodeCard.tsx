import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { groupsOf } from '@/lib/locks/backupCode';

export function CodeCard({ code }: { code: string }): ReactNode {
  const groups = groupsOf(code);
  const half = groups.length / 2;
  return (
    <Card variant="selected">
      <Text testID="backup-code" selectable centered size="title" weight="bold" isChrome style={styles.code}>
        {`${groups.slice(0, half).join(' ')}\n${groups.slice(half).join(' ')}`}
      </Text>
      <Text centered size="caption" color="secondary">
        It has no letters O, I or L, only the digits 0 and 1.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 2, lineHeight: 40, paddingVertical: SPACE.xs, fontVariant: ['tabular-nums'] },
});
