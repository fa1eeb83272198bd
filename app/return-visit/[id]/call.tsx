import type { ReactNode } from 'react';

import { RouteRecord } from '@/components/navigation/RouteRecord';
import { VisitForm } from '@/components/visits/VisitForm';

export default function LogCallRoute(): ReactNode {
  return (
    <RouteRecord collection="returnVisits">
      {(person) => <VisitForm houseId={person.houseId} person={person} />}
    </RouteRecord>
  );
}
