import type { ReactNode } from 'react';

import { ReturnVisitForm } from '@/components/returnVisits/ReturnVisitForm';

export default function NewReturnVisitRoute(): ReactNode {
  return <ReturnVisitForm />;
}
