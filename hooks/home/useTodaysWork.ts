import { useNow, useToday } from '@/hooks/clock/useClock';
import { useDayTally } from '@/hooks/history/useDayTally';
import { useDueGroups } from '@/hooks/returnVisits/useDueGroups';
import type { Tally } from '@/lib/history/streetDays';
import type { ReturnVisit } from '@/lib/records/types';
import { todaysCalls } from '@/lib/returnVisits/lists';
import { awaitsNextDate } from '@/lib/returnVisits/nextDate';

interface TodaysWork {
  calls: ReturnVisit[];
  /** Those whose last call left the next date unanswered. */
  awaiting: ReturnVisit[];
  /** Absent until it has been counted. */
  done: Tally | undefined;
}

export function useTodaysWork(): TodaysWork {
  const groups = useDueGroups();
  const today = useToday();
  const now = useNow();
  return {
    calls: todaysCalls(groups, today),
    awaiting: groups.no_date.filter((person) => awaitsNextDate(person, now)),
    done: useDayTally(today),
  };
}
