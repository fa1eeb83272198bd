import type { ReactNode } from 'react';

import { RouteRecord } from '@/components/navigation/RouteRecord';
import { ReturnVisitForm } from '@/components/returnVisits/ReturnVisitForm';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';

export default function AddReturnVisitRoute(): ReactNode {
  const { firstCall } = useRouteParams<'/house/[id]/add-return-visit'>();
  return (
    <RouteRecord collection="houses">
      {(house) => <ReturnVisitForm house={house} firstCallId={firstCall} />}
    </RouteRecord>
  );
}
