import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPLIT_WIDTH } from '@/constants/theme';
import { useSafeWidth } from '@/hooks/layout/useSafeWidth';
import { goTo } from '@/hooks/navigation/go';
import { useRecords } from '@/hooks/records/useRecords';
import { lastWorkedVisit, streetProgress } from '@/lib/doors/progress';
import { formatCount } from '@/lib/format/words';
import { houseLabel, placeOf } from '@/lib/places/address';

export function ContinueCard(): ReactNode {
  const resume = useRecords((records) => {
    const visit = lastWorkedVisit(records);
    const place = visit && placeOf(records, visit.houseId);
    return place && { ...place, toDo: streetProgress(records, place.street.id).toDo };
  });
  const isSplit = useSafeWidth() >= SPLIT_WIDTH;
  if (!resume) return null;

  const { house, street, territory, toDo } = resume;
  const open = (): void =>
    isSplit
      ? goTo('/territory/[id]', { id: territory.id, streetId: street.id, resumeAt: house.id })
      : goTo('/street/[id]', { id: street.id, resumeAt: house.id });
  return (
    <Card variant="brand" onPress={open}>
      <Row>
        <Column fill>
          <Text size="small" color="onBrand">
            Continue
          </Text>
          <Text size="heading" weight="semibold" color="onBrand">
            {street.name}, at {houseLabel(house)}
          </Text>
          <Text size="small" color="onBrand">
            {territory.name} · {formatCount(toDo)} to do
          </Text>
        </Column>
        <Icon glyph="forward" size={24} color="onBrand" />
      </Row>
    </Card>
  );
}
