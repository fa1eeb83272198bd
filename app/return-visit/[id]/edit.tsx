import type { ReactNode } from 'react';

import { RouteRecord } from '@/components/navigation/RouteRecord';
import { ReturnVisitForm } from '@/components/returnVisits/ReturnVisitForm';

export default function EditReturnVisitRoute(): ReactNode {
  return (
    <RouteRecord collection="returnVisits">{(person) => <ReturnVisitForm person={person} />}</RouteRecord>
  );
}
