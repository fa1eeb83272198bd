import type { ReactNode } from 'react';

import { RouteRecord } from '@/components/navigation/RouteRecord';
import { TerritoryForm } from '@/components/territories/TerritoryForm';

export default function EditTerritoryRoute(): ReactNode {
  return (
    <RouteRecord collection="territories">
      {(territory) => <TerritoryForm territory={territory} />}
    </RouteRecord>
  );
}
