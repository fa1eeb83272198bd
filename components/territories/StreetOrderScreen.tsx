import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PageList } from '@/components/layout/PageList';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Choices';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACE, TOUCH_TARGET } from '@/constants/theme';
import { useRecords } from '@/hooks/records/useRecords';
import { useSave } from '@/hooks/records/useSave';
import { moveStreet } from '@/lib/actions/streets';
import { setStreetOrder } from '@/lib/actions/territories';
import { orderedStreets } from '@/lib/places/order';
import type { StreetOrder, Territory } from '@/lib/records/types';

const ORDERS: Record<StreetOrder, string> = { alphabetical: 'A–Z', manual: 'Manual order' };
const SAVING = { subject: 'Street order' };

export function StreetOrderScreen({ territory }: { territory: Territory }): ReactNode {
  const streets = useRecords((records) => orderedStreets(records, territory.id));
  const save = useSave();

  return (
    <Screen>
      <TopBar title="Sort streets" subtitle={territory.name} />
      <PageList
        items={streets}
        header={
          <Choices
            grow
            label="Street order"
            options={ORDERS}
            value={territory.streetOrder}
            onChange={(streetOrder) => save(setStreetOrder(territory.id, streetOrder), SAVING)}
          />
        }
        renderItem={({ id, name }, index) => (
          <Card variant="rows">
            <Row style={styles.street}>
              <Column fill>
                <Text weight="semibold">{name}</Text>
              </Column>
              {territory.streetOrder === 'manual' && (
                <Row gap="xs">
                  <IconButton
                    glyph="up"
                    label={`Move up, ${name}`}
                    disabled={index === 0}
                    onPress={() => save(moveStreet(id, -1), SAVING)}
                  />
                  <IconButton
                    glyph="down"
                    label={`Move down, ${name}`}
                    disabled={index === streets.length - 1}
                    onPress={() => save(moveStreet(id, 1), SAVING)}
                  />
                </Row>
              )}
            </Row>
          </Card>
        )}
        empty={
          <EmptyState glyph="street" title="No streets to sort" message="Go back and add a street first." />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ street: { minHeight: TOUCH_TARGET, marginRight: -SPACE.md } });
