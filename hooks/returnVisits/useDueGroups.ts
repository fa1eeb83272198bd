import { useMemo } from 'react';

import { useNow } from '@/hooks/clock/useClock';
import { useRecords } from '@/hooks/records/useRecords';
import type { ReturnVisit } from '@/lib/records/types';
import { groupByDueState, type DueState } from '@/lib/returnVisits/due';

export function useDueGroups(): Record<DueState, ReturnVisit[]> {
  const returnVisits = useRecords((records) => records.list('returnVisits'));
  const now = useNow();
  return useMemo(() => groupByDueState(returnVisits, now), [returnVisits, now]);
}
