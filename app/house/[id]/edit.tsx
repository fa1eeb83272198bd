import type { ReactNode } from 'react';

import { HouseForm } from '@/components/houses/HouseForm';
import { RouteRecord } from '@/components/navigation/RouteRecord';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';

export default function EditHouseRoute(): ReactNode {
  const { focus } = useRouteParams<'/house/[id]/edit'>();
  return (
    <RouteRecord collection="houses">
      {(house) => <HouseForm house={house} startsAtNote={focus === 'notes'} />}
    </RouteRecord>
  );
}
