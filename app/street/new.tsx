import type { ReactNode } from 'react';

import { RouteRecord } from '@/components/navigation/RouteRecord';
import { StreetForm } from '@/components/streets/StreetForm';

export default function NewStreetRoute(): ReactNode {
  return (
    <RouteRecord collection="territories" param="territoryId">
      {(territory) => <StreetForm territoryId={territory.id} />}
    </RouteRecord>
  );
}
