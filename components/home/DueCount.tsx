import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { openList } from '@/hooks/returnVisits/open';
import { useDueGroups } from '@/hooks/returnVisits/useDueGroups';
import { formatCount } from '@/lib/format/words';

export function DueCount(): ReactNode {
  const count = useDueGroups().due.length;
  return (
    <Touchable onPress={() => openList('due')} style={styles.line}>
      <Text size="small" color="secondary">
        Due return visits
      </Text>
      <Badge label={formatCount(count)} tone={count > 0 ? 'danger' : 'neutral'} />
      <Icon glyph="next" color="quiet" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, maxWidth: '100%' },
});
