import type { ReactNode } from 'react';

import { RouteRecord } from '@/components/navigation/RouteRecord';
import { AddHousesForm } from '@/components/streets/AddHousesForm';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';

export default function AddHousesRoute(): ReactNode {
  const { method } = useRouteParams<'/street/[id]/add-houses'>();
  return (
    <RouteRecord collection="streets">
      {(street) => <AddHousesForm street={street} method={method} />}
    </RouteRecord>
  );
}
