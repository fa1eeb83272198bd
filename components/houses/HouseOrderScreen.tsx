import type { ReactNode } from 'react';

import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { OrderList } from '@/components/ordering/OrderList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useRecords } from '@/hooks/records/useRecords';
import { useSave } from '@/hooks/records/useSave';
import { moveNamedHouse } from '@/lib/actions/houses';
import { houseLabel } from '@/lib/places/address';
import { namedBuildings } from '@/lib/places/order';
import type { Street } from '@/lib/records/types';

export function HouseOrderScreen({ street }: { street: Street }): ReactNode {
  const buildings = useRecords((records) => namedBuildings(records, street.id));
  const save = useSave();
  return (
    <Screen>
      <TopBar title="Sort named houses" subtitle={street.name} />
      {buildings.length > 0 ? (
        <OrderList
          items={buildings.map(({ id, number }) => ({ id, name: houseLabel({ number }) }))}
          header={
            <Text size="small" color="secondary">
              Put them in the order that you walk. They follow any numbered houses.
            </Text>
          }
          onMove={(id, places) =>
            save(moveNamedHouse(id, places), { subject: `House order on ${street.name}` })
          }
        />
      ) : (
        <Page>
          <EmptyState glyph="house" title="No named houses" message="Houses with a number sort themselves." />
        </Page>
      )}
    </Screen>
  );
}
