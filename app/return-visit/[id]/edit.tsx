import type { ReactNode } from 'react';

import { ReturnVisitForm } from '@/components/returnVisits/ReturnVisitForm';
import { RouteRecord } from '@/components/shared/RouteRecord';

export default function EditReturnVisitRoute(): ReactNode {
  return (
    <RouteRecord collection="returnVisits">{(person) => <ReturnVisitForm person={person} />}</RouteRecord>
  );
}
