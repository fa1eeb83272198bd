import type { ReactNode } from 'react';

import { RouteRecord } from '@/components/shared/RouteRecord';
import { TerritoryScreen } from '@/components/territories/TerritoryScreen';

export default function TerritoryRoute(): ReactNode {
  return (
    <RouteRecord collection="territories">
      {(territory) => <TerritoryScreen territory={territory} />}
    </RouteRecord>
  );
}
