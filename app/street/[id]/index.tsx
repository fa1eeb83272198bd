import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { RouteRecord } from '@/components/shared/RouteRecord';
import { StreetPane } from '@/components/streets/StreetPane';
import { goBack } from '@/hooks/navigation';
import { useSafeWidth } from '@/hooks/useSafeWidth';

export default function StreetRoute(): ReactNode {
  const { resumeAt } = useLocalSearchParams<{ resumeAt?: string }>();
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
