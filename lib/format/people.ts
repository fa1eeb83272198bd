import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Instant } from '@/lib/basics/instants';
import type { ReturnVisit } from '@/lib/records/types';
import type { LastContact } from '@/lib/returnVisits/contact';
import type { Repeat, RepeatWeeks } from '@/lib/returnVisits/repeat';

import { formatTime, formatWeekday } from './dates';

export const REPEAT_LABELS: Record<RepeatWeeks, string> = {
  1: 'Every week',
  2: 'Every two weeks',
  4: 'Every four weeks',
};

const SPANS = [
  { days: 365, one: 'a year ago', many: 'years' },
  { days: 30, one: 'last month', many: 'months' },
  { days: 7, one: 'last week', many: 'weeks' },
  { days: 1, one: 'yesterday', many: 'days' },
];

function timeAgo(time: Instant, now: Instant): string {
  const days = differenceInCalendarDays(now, time);
  const span = SPANS.find((each) => days >= each.days);
  if (!span) return 'today';
  const count = Math.floor(days / span.days);
  return count === 1 ? span.one : `${count} ${span.many} ago`;
}

/** "spoke last week", or "spoke 3 weeks ago, out twice since". */
export function describeContact(
  person: ReturnVisit,
  { spokeAt, timesOut }: LastContact,
  now: Instant,
): string {
  const start = spokeAt ? `spoke ${timeAgo(spokeAt, now)}` : `added ${timeAgo(person.createdAt, now)}`;
  return timesOut === 0
    ? start
    : `${start}, out ${['once', 'twice'][timesOut - 1] ?? `${timesOut} times`} since`;
}

/** "Thursday at 10:00". */
export function describeTurn({ turn }: Pick<Repeat, 'turn'>): string {
  return `${formatWeekday(turn)} at ${formatTime(turn)}`;
}
