import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RouteRecord } from '@/components/shared/RouteRecord';
import { AddHousesForm } from '@/components/streets/AddHousesForm';

export default function AddHousesRoute(): ReactNode {
  const { method } = useLocalSearchParams<{ method?: string }>();
  return (
    <RouteRecord collection="streets">
      {(street) => <AddHousesForm street={street} method={method} />}
    </RouteRecord>
  );
}
