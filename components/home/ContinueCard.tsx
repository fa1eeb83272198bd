import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useContinue } from '@/hooks/doors/useContinue';
import { leftToDo } from '@/lib/format/doorWords';
import { houseLabel } from '@/lib/places/address';

export function ContinueCard(): ReactNode {
  const resume = useContinue();
  if (!resume) return null;

  const { house, street, territory, progress, open } = resume;
  return (
    <Card variant="brand" onPress={open}>
      <Row>
        <Column fill>
          <Text size="small" color="onBrand">
            Continue
          </Text>
          <Text size="heading" weight="semibold" color="onBrand">
            {street.name}, {house ? `at ${houseLabel(house)}` : 'from the start'}
          </Text>
          <Text size="small" color="onBrand">
            {territory.name} · {leftToDo(progress)}
          </Text>
        </Column>
        <Icon glyph="forward" size={24} color="onBrand" />
      </Row>
    </Card>
  );
}
