import type { ReactNode } from 'react';

import { RouteRecord } from '@/components/navigation/RouteRecord';
import { TerritoryScreen } from '@/components/territories/TerritoryScreen';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';

export default function TerritoryRoute(): ReactNode {
  const { streetId, resumeAt } = useRouteParams<'/territory/[id]'>();
  return (
    <RouteRecord collection="territories">
      {(territory) => <TerritoryScreen territory={territory} streetId={streetId} resumeAtId={resumeAt} />}
    </RouteRecord>
  );
}
