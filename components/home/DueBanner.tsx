import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { goTo } from '@/hooks/navigation/go';
import { useDueGroups } from '@/hooks/returnVisits/useDueGroups';
import { formatCount } from '@/lib/format/words';
import { showSegment } from '@/lib/stores/returnVisits.store';

function openDueList(): void {
  showSegment('due');
  goTo('/return-visits');
}

export function DueBanner(): ReactNode {
  const count = useDueGroups().due.length;
  return (
    <Card onPress={openDueList}>
      <Row gap="md">
        <IconTile glyph="bell" />
        <Column fill>
          <Text weight="semibold">Due return visits</Text>
        </Column>
        <Badge label={formatCount(count)} tone={count > 0 ? 'brand' : 'neutral'} />
        <Icon glyph="next" />
      </Row>
    </Card>
  );
}
