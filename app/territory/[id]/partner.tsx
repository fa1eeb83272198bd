import type { ReactNode } from 'react';

import { RouteRecord } from '@/components/navigation/RouteRecord';
import { PartnerScreen } from '@/components/sharing/PartnerScreen';

export default function PartnerRoute(): ReactNode {
  return (
    <RouteRecord collection="territories">
      {(territory) => <PartnerScreen territory={territory} />}
    </RouteRecord>
  );
}
