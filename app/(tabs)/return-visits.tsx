import type { ReactNode } from 'react';

import { ReturnVisitsScreen } from '@/components/returnVisits/ReturnVisitsScreen';

export default function ReturnVisitsRoute(): ReactNode {
  return <ReturnVisitsScreen />;
}
