import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { HouseSummary } from '@/lib/doors/status';
import { statusLabel } from '@/lib/format/words';

import { STATUS_TONES } from './statusTones';

export function StatusChip({ summary }: { summary: HouseSummary }): ReactNode {
  return <Badge label={statusLabel(summary)} tone={STATUS_TONES[summary.status]} />;
}
