import type { ReactNode } from 'react';

import { RouteRecord } from '@/components/navigation/RouteRecord';
import { VisitForm } from '@/components/visits/VisitForm';

export default function NewVisitRoute(): ReactNode {
  return (
    <RouteRecord collection="houses" param="houseId">
      {(house) => <VisitForm houseId={house.id} />}
    </RouteRecord>
  );
}
