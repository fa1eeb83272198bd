import type { ReactNode } from 'react';

import { RouteRecord } from '@/components/navigation/RouteRecord';
import { StreetOrderScreen } from '@/components/territories/StreetOrderScreen';

export default function StreetOrderRoute(): ReactNode {
  return (
    <RouteRecord collection="territories">
      {(territory) => <StreetOrderScreen territory={territory} />}
    </RouteRecord>
  );
}
