import type { ReactNode } from 'react';

import { PageList } from '@/components/layout/PageList';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { OrderList } from '@/components/ordering/OrderList';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Choices';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useStreetsOf } from '@/hooks/doors/useStreets';
import { useStreetOrder } from '@/hooks/territories/useStreetOrder';
import type { StreetOrder, Territory } from '@/lib/records/types';

const ORDERS: Record<StreetOrder, string> = { alphabetical: 'A–Z', manual: 'Manual order' };

export function StreetOrderScreen({ territory }: { territory: Territory }): ReactNode {
  const streets = useStreetsOf(territory.id);
  const { setOrder, move } = useStreetOrder(territory.id);
  const header = (
    <Choices grow label="Street order" options={ORDERS} value={territory.streetOrder} onChange={setOrder} />
  );

  return (
    <Screen>
      <TopBar title="Sort streets" subtitle={territory.name} />
      {territory.streetOrder === 'manual' && streets.length > 0 ? (
        <OrderList items={streets} header={header} onMove={move} />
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
