import type { ReactNode } from 'react';

import { RouteRecord } from '@/components/navigation/RouteRecord';
import { NotAtHomeScreen } from '@/components/territories/NotAtHomeScreen';

export default function NotAtHomeRoute(): ReactNode {
  return (
    <RouteRecord collection="territories">
      {(territory) => <NotAtHomeScreen territory={territory} />}
    </RouteRecord>
  );
}
