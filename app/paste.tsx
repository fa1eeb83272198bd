import type { ReactNode } from 'react';

import { PasteScreen } from '@/components/addresses/PasteScreen';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';

export default function PasteRoute(): ReactNode {
  return <PasteScreen territoryId={useRouteParams<'/paste'>().territoryId} />;
}
