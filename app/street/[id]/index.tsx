import type { ReactNode } from 'react';

import { RouteRecord } from '@/components/navigation/RouteRecord';
import { StreetScreen } from '@/components/streets/StreetScreen';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';

export default function StreetRoute(): ReactNode {
  const { resumeAt } = useRouteParams<'/street/[id]'>();
  return (
    <RouteRecord collection="streets">
      {(street) => <StreetScreen street={street} resumeAtId={resumeAt} />}
    </RouteRecord>
  );
}
