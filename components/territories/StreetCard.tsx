import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useRecords } from '@/hooks/records/useRecords';
import { percentVisited, streetProgress } from '@/lib/doors/progress';
import { countedRecords, formatCount } from '@/lib/format/words';
import type { Street } from '@/lib/records/types';

interface StreetCardProps {
  street: Street;
  isChosen: boolean;
  onChoose: (streetId: string) => void;
}

export function StreetCard({ street, isChosen, onChoose }: StreetCardProps): ReactNode {
  const progress = useRecords((records) => streetProgress(records, street.id));
  const percent = percentVisited(progress);
  return (
    <Card variant={isChosen ? 'selected' : 'plain'} onPress={() => onChoose(street.id)}>
      <View>
        <Row>
          <Column fill>
            <Text size="heading" weight="semibold">
              {street.name}
            </Text>
          </Column>
          <Text size="small" color="secondary">
            {percent}%
          </Text>
        </Row>
        <Text size="small" color="secondary">
          {countedRecords(progress.houses, 'houses')} · {formatCount(progress.toDo)} to do
        </Text>
      </View>
      <ProgressBar label="Visited" percent={percent} />
    </Card>
  );
}
