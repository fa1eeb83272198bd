import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { toInstant, type Instant } from '@/lib/basics/instants';
import { formatDate } from '@/lib/format/dates';
import { FIELDS } from '@/lib/records/fields/table';
import type { Territory } from '@/lib/records/types';

// The dates between which a publisher holds a territory. Only the day of each counts.

export const HOLDING_DATES = ['receivedAt', 'dueBackAt', 'returnedAt'] as const;
export type HoldingDate = (typeof HOLDING_DATES)[number];
export type HoldingDates = Pick<Territory, HoldingDate>;

/** From midnight, a date would slip to the day before in the next time zone west. */
export function atNoon(day: Instant): Instant {
  return toInstant(new Date(day).setHours(12, 0, 0, 0));
}

function isEarlierDay(date: Instant | undefined, than: Instant | undefined): boolean {
  return date !== undefined && than !== undefined && differenceInCalendarDays(date, than) < 0;
}

export function beforeReceived(date: Instant | undefined, { receivedAt }: HoldingDates): string | undefined {
  return isEarlierDay(date, receivedAt) ? 'This is before the territory was received' : undefined;
}

export function isOverdue({ archived, dueBackAt, returnedAt }: Territory, now: Instant): boolean {
  return !archived && !returnedAt && isEarlierDay(dueBackAt, now);
}

/** The date already recorded, unless the territory has been worked since. Otherwise today. */
export function likelyReturnDate(
  { returnedAt }: HoldingDates,
  lastWorkedAt: Instant | undefined,
  now: Instant,
): Instant {
  return returnedAt && !isEarlierDay(returnedAt, lastWorkedAt) ? returnedAt : now;
}

/** "Received 28 Nov · due back 28 Feb", or empty if it has none of these dates. */
export function describeHolding(
  territory: HoldingDates,
  now: Instant,
  dates: readonly HoldingDate[] = HOLDING_DATES,
): string {
  const phrases: string[] = [];
  for (const name of dates) {
    const [date, { label }] = [territory[name], FIELDS.territories[name]];
    if (date) phrases.push(`${phrases.length > 0 ? label.toLowerCase() : label} ${formatDate(date, now)}`);
  }
  return phrases.join(' · ');
}
