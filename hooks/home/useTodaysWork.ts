import { useDeferredValue } from 'react';

import { useNow, useToday } from '@/hooks/clock/useClock';
import { useRecords } from '@/hooks/records/useRecords';
import { useDueGroups } from '@/hooks/returnVisits/useDueGroups';
import { dayTally, type Tally } from '@/lib/history/tally';
import type { ReturnVisit } from '@/lib/records/types';
import { todaysCalls } from '@/lib/returnVisits/lists';
import { awaitsNextDate } from '@/lib/returnVisits/nextDate';

interface TodaysWork {
  calls: ReturnVisit[];
  /** Those whose last call left the next date unanswered. */
  awaiting: ReturnVisit[];
  /** Counted just after Home first shows, so that launch does not wait for it. */
  done: Tally | undefined;
}

export function useTodaysWork(): TodaysWork {
  const groups = useDueGroups();
  const today = useToday();
  const now = useNow();
  const hasOpened = useDeferredValue(true, false);
  return {
    calls: todaysCalls(groups, today),
    awaiting: groups.no_date.filter((person) => awaitsNextDate(person, now)),
    done: useRecords((records) => (hasOpened ? dayTally(records, today) : undefined)),
  };
}
