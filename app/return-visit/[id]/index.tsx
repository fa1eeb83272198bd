import type { ReactNode } from 'react';

import { ReturnVisitScreen } from '@/components/returnVisits/ReturnVisitScreen';
import { RouteRecord } from '@/components/shared/RouteRecord';

export default function ReturnVisitRoute(): ReactNode {
  return (
    <RouteRecord collection="returnVisits">{(person) => <ReturnVisitScreen person={person} />}</RouteRecord>
  );
}
