import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { RouteRecord } from '@/components/navigation/RouteRecord';
import { StreetPane } from '@/components/streets/StreetPane';
import { useSafeWidth } from '@/hooks/layout/useSafeWidth';
import { goBack } from '@/hooks/navigation/go';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';

export default function StreetRoute(): ReactNode {
  const { resumeAt } = useRouteParams<'/street/[id]'>();
  const width = useSafeWidth();
  return (
    <RouteRecord collection="streets">
      {(street) => (
        <Screen>
          <StreetPane street={street} width={width} resumeAtId={resumeAt} onLeave={goBack} />
        </Screen>
      )}
    </RouteRecord>
  );
}
