import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/clock/useClock';
import { goTo } from '@/hooks/navigation/go';
import { useRecords } from '@/hooks/records/useRecords';
import { percentVisited, territoryProgress } from '@/lib/doors/progress';
import { formatNearDate } from '@/lib/format/dates';
import { countedRecords, formatCount } from '@/lib/format/words';
import type { Territory } from '@/lib/records/types';

export const TerritoryCard = memo(function TerritoryCard({ territory }: { territory: Territory }): ReactNode {
  const { id, name, number, archived } = territory;
  const progress = useRecords((records) => territoryProgress(records, id));
  const streetCount = useRecords((records) => records.childrenOf('streets', id).length);
  const today = useToday();
  const percent = percentVisited(progress);

  return (
    <Card onPress={() => goTo('/territory/[id]', { id })}>
      <View>
        <Row spread wrap gap="xs">
          <Text size="heading" weight="semibold">
            {name}
          </Text>
          {number !== undefined && <Badge label={`No. ${number}`} />}
        </Row>
        <Text size="small" color="secondary">
          {archived && 'Archived · '}
          {countedRecords(streetCount, 'streets')} · {formatCount(progress.notAtHome)} not at home
        </Text>
      </View>
      <ProgressBar label="Visited" percent={percent} />
      <Row spread wrap>
        <Text size="caption" color="quiet">
          {progress.lastWorked
            ? `Last worked ${formatNearDate(progress.lastWorked.at, today)}`
            : 'Not worked yet'}
        </Text>
        <Text size="caption" color="quiet">
          {percent}%
        </Text>
      </Row>
    </Card>
  );
});
