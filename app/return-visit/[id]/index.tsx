import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { RouteRecord } from '@/components/navigation/RouteRecord';
import { PersonPane } from '@/components/returnVisits/PersonPane';

export default function ReturnVisitRoute(): ReactNode {
  return (
    <RouteRecord collection="returnVisits">
      {(person) => (
        <Screen>
          <PersonPane person={person} />
        </Screen>
      )}
    </RouteRecord>
  );
}
