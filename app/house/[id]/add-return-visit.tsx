import type { ReactNode } from 'react';

import { RouteRecord } from '@/components/navigation/RouteRecord';
import { ReturnVisitForm } from '@/components/returnVisits/ReturnVisitForm';

export default function AddReturnVisitRoute(): ReactNode {
  return <RouteRecord collection="houses">{(house) => <ReturnVisitForm house={house} />}</RouteRecord>;
}
