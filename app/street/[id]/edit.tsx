import type { ReactNode } from 'react';

import { RouteRecord } from '@/components/navigation/RouteRecord';
import { StreetForm } from '@/components/streets/StreetForm';

export default function RenameStreetRoute(): ReactNode {
  return (
    <RouteRecord collection="streets">
      {(street) => <StreetForm territoryId={street.territoryId} street={street} />}
    </RouteRecord>
  );
}
