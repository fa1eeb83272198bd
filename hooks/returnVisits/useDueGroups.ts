import { useMemo } from 'react';

import { useNow } from '@/hooks/clock/useClock';
import { useRecords } from '@/hooks/records/useRecords';
import { groupByDueState, type DueGroups } from '@/lib/returnVisits/due';
import { narrowed, type Narrowing } from '@/lib/returnVisits/lists';

export function useDueGroups(narrowing: Narrowing = {}): DueGroups {
  const returnVisits = useRecords((records) => narrowed(records, narrowing));
  const now = useNow();
  return useMemo(() => groupByDueState(returnVisits, now), [returnVisits, now]);
}
