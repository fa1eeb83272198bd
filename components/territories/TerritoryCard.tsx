import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { VisitedBar } from '@/components/progress/VisitedBar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/clock/useClock';
import { goTo } from '@/hooks/navigation/go';
import { useTerritoryProgress } from '@/hooks/territories/useTerritoryProgress';
import { percentVisited } from '@/lib/doors/progress';
import { formatNearDate } from '@/lib/format/dates';
import { counted, countedRecords, formatCount } from '@/lib/format/words';
import { numberLabel } from '@/lib/places/address';
import { isOtherCalls } from '@/lib/places/otherCalls';
import type { Territory, Visit } from '@/lib/records/types';
import { describeHolding, isOverdue } from '@/lib/territories/holding';

function Dates({
  territory,
  lastWorked,
}: {
  territory: Territory;
  lastWorked: Visit | undefined;
}): ReactNode {
  const today = useToday();
  const ending = describeHolding(territory, today, [territory.returnedAt ? 'returnedAt' : 'dueBackAt']);
  const isLate = isOverdue(territory, today);
  return (
    <Row spread wrap gap="xs">
      <Text size="caption" color="quiet">
        {lastWorked ? `Last worked ${formatNearDate(lastWorked.at, today)}` : 'Not worked yet'}
      </Text>
      {ending !== '' && (
        <Text size="caption" weight={isLate ? 'semibold' : 'regular'} color={isLate ? 'danger' : 'quiet'}>
          {ending}
        </Text>
      )}
    </Row>
  );
}

export const TerritoryCard = memo(function TerritoryCard({ territory }: { territory: Territory }): ReactNode {
  const { id, name } = territory;
  const number = numberLabel(territory);
  const progress = useTerritoryProgress(id);
  const isWorkable = !isOtherCalls(territory);

  return (
    <Card onPress={() => goTo('/territory/[id]', { id })}>
      <View>
        <Row spread wrap gap="xs">
          <Text size="heading" weight="semibold">
            {name}
          </Text>
          {number !== undefined && <Badge label={number} />}
        </Row>
        <Row spread wrap gap="xs">
          <Text size="small" color="secondary">
            {isWorkable
              ? `${countedRecords(progress.streets, 'streets')} · ${formatCount(progress.notAtHome)} not at home`
              : `${counted(progress.houses, 'household')} outside your territories`}
          </Text>
          {isWorkable && (
            <Text size="small" color="secondary">
              {percentVisited(progress)}%
            </Text>
          )}
        </Row>
      </View>
      {isWorkable && (
        <>
          <VisitedBar progress={progress} />
          <Dates territory={territory} lastWorked={progress.lastWorked} />
        </>
      )}
    </Card>
  );
});
