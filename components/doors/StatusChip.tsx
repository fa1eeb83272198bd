import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { ToneName } from '@/constants/theme';
import type { HouseSummary } from '@/lib/doors/status';
import { statusLabel } from '@/lib/format/words';
import type { HouseStatus } from '@/lib/records/types';

const TONES: Record<HouseStatus, ToneName> = {
  unvisited: 'neutral',
  not_at_home: 'warning',
  contacted: 'success',
  return_visit: 'brand',
  do_not_call: 'danger',
};

export function StatusChip({ summary }: { summary: HouseSummary }): ReactNode {
  return <Badge label={statusLabel(summary)} tone={TONES[summary.status]} />;
}
