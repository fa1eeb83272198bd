import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReturnVisitForm } from '@/components/returnVisits/ReturnVisitForm';
import { RouteRecord } from '@/components/shared/RouteRecord';

export default function AddReturnVisitRoute(): ReactNode {
  const { firstCall } = useLocalSearchParams<{ firstCall?: string }>();
  return (
    <RouteRecord collection="houses">
      {(house) => <ReturnVisitForm house={house} firstCallId={firstCall} />}
    </RouteRecord>
  );
}
