import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RouteRecord } from '@/components/shared/RouteRecord';
import { TerritoryScreen } from '@/components/territories/TerritoryScreen';

export default function TerritoryRoute(): ReactNode {
  const { resumeAt } = useLocalSearchParams<{ resumeAt?: string }>();
  return (
    <RouteRecord collection="territories">
      {(territory) => <TerritoryScreen territory={territory} resumeAtId={resumeAt} />}
    </RouteRecord>
  );
}
