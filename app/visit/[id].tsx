import type { ReactNode } from 'react';

import { RouteRecord } from '@/components/navigation/RouteRecord';
import { VisitForm } from '@/components/visits/VisitForm';

export default function EditVisitRoute(): ReactNode {
  return (
    <RouteRecord collection="visits">
      {(visit) => <VisitForm houseId={visit.houseId} visit={visit} />}
    </RouteRecord>
  );
}
