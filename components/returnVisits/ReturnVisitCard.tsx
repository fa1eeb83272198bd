import { memo, type ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { openPerson } from '@/hooks/returnVisits/open';
import type { ReturnVisit } from '@/lib/records/types';

import { PersonSummary } from './PersonSummary';

interface ReturnVisitCardProps {
  person: ReturnVisit;
  hidesAddress?: boolean;
}

export const ReturnVisitCard = memo(function ReturnVisitCard(props: ReturnVisitCardProps): ReactNode {
  return (
    <Card onPress={() => openPerson(props.person.id)}>
      <PersonSummary {...props} />
    </Card>
  );
});
