import type { ReactNode } from 'react';

import { RouteRecord } from '@/components/navigation/RouteRecord';
import { ReturnVisitScreen } from '@/components/returnVisits/ReturnVisitScreen';

export default function ReturnVisitRoute(): ReactNode {
  return (
    <RouteRecord collection="returnVisits">{(person) => <ReturnVisitScreen person={person} />}</RouteRecord>
  );
}
