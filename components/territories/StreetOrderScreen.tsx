import type { ReactNode } from 'react';

import { PageList } from '@/components/layout/PageList';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { OrderList } from '@/components/ordering/OrderList';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Choices';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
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
  const header = (
    <Choices
      grow
      label="Street order"
      options={ORDERS}
      value={territory.streetOrder}
      onChange={(streetOrder) => save(setStreetOrder(territory.id, streetOrder), SAVING)}
    />
  );

  return (
    <Screen>
      <TopBar title="Sort streets" subtitle={territory.name} />
      {territory.streetOrder === 'manual' && streets.length > 0 ? (
        <OrderList
          items={streets}
          header={header}
          onMove={(id, places) => save(moveStreet(id, places), SAVING)}
        />
      ) : (
        <PageList
          items={streets}
          header={header}
          renderItem={({ name }) => (
            <Card>
              <Text weight="semibold">{name}</Text>
            </Card>
          )}
          empty={
            <EmptyState glyph="street" title="No streets to sort" message="Go back and add a street first." />
          }
        />
      )}
    </Screen>
  );
}
