import type { ReactNode } from 'react';

import { PlanScreen } from '@/components/plan/PlanScreen';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';

export default function PlanRoute(): ReactNode {
  return <PlanScreen day={useRouteParams<'/plan'>().day} />;
}
