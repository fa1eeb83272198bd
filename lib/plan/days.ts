import { parseISO } from 'date-fns/parseISO';

import { groupBy } from '@/lib/basics/groupBy';
import { toInstant, type Instant } from '@/lib/basics/instants';
import { formatDay } from '@/lib/format/dates';
import { localDay } from '@/lib/format/localTime';
import type { ReturnVisit } from '@/lib/records/types';
import type { DueGroups } from '@/lib/returnVisits/due';

// A day is a local date such as "2027-01-14".

/** Each day's calls, soonest first. Those overdue count as today's. */
export function callsByDay({ due, upcoming }: DueGroups, now: Instant): Map<string, ReturnVisit[]> {
  return groupBy([...due, ...upcoming], ({ nextVisitAt = now }) =>
    localDay(nextVisitAt > now ? nextVisitAt : now),
  );
}

export function startOf(day: string): Instant {
  return toInstant(parseISO(day));
}

/** The day asked for, unless it is over or is no date: then today. */
export function dayToPlan(asked: string | undefined, now: Instant): string {
  const today = localDay(now);
  const isDate =
    asked !== undefined && /^\d{4}-\d\d-\d\d$/.test(asked) && !Number.isNaN(parseISO(asked).getTime());
  return isDate && asked > today ? asked : today;
}

export function dayTitle(day: string, now: Instant): string {
  return formatDay(startOf(day), now);
}
