import type { ReactNode } from 'react';

import { RouteRecord } from '@/components/navigation/RouteRecord';
import { StreetForm } from '@/components/streets/StreetForm';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';

export default function EditStreetRoute(): ReactNode {
  const { focus } = useRouteParams<'/street/[id]/edit'>();
  return (
    <RouteRecord collection="streets">
      {(street) => (
        <StreetForm territoryId={street.territoryId} street={street} startsAtNote={focus === 'notes'} />
      )}
    </RouteRecord>
  );
}
