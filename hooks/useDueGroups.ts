import { useMemo } from 'react';

import { groupByDueState, type DueState } from '@/lib/records/due';
import type { ReturnVisit } from '@/lib/records/types';

import { useNow } from './useClock';
import { useRecords } from './useRecords';

export function useDueGroups(): Record<DueState, ReturnVisit[]> {
  const returnVisits = useRecords((records) => records.list('returnVisits'));
  const now = useNow();
  return useMemo(() => groupByDueState(returnVisits, now), [returnVisits, now]);
}
