import { memo, type ReactNode } from 'react';

import { DueLine } from '@/components/schedule/DueLine';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { goTo } from '@/hooks/navigation/go';
import { useRecords } from '@/hooks/records/useRecords';
import { STATUS_LABELS } from '@/lib/format/words';
import { addressOf } from '@/lib/places/address';
import type { ReturnVisit } from '@/lib/records/types';

interface ReturnVisitCardProps {
  person: ReturnVisit;
  hidesAddress?: boolean;
}

export const ReturnVisitCard = memo(function ReturnVisitCard({
  person,
  hidesAddress,
}: ReturnVisitCardProps): ReactNode {
  const address = useRecords(
    (records) => records.get('houses', person.houseId) && addressOf(records, person.houseId),
  );
  const isFlagged = useRecords((records) => records.get('houses', person.houseId)?.doNotCall);
  return (
    <Card onPress={() => goTo('/return-visit/[id]', { id: person.id })}>
      <Row>
        <Column fill gap="xs">
          <Text weight="semibold">{person.personLabel}</Text>
          {!hidesAddress && (
            <Text size="small" color="secondary">
              {address}
            </Text>
          )}
          <DueLine person={person} />
          {isFlagged && !hidesAddress && (
            <Row>
              <Badge label={STATUS_LABELS.do_not_call} tone="danger" />
            </Row>
          )}
        </Column>
        <Icon glyph="next" color="quiet" />
      </Row>
    </Card>
  );
});
