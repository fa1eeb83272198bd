import { endOfDay } from 'date-fns/endOfDay';

import { latestOf, toInstant, type Instant } from '@/lib/basics/instants';
import type { ReturnVisit } from '@/lib/records/types';

import { appointmentOf, repeatOf, turnAfter } from './repeat';

/** The dates that follow from a person's own schedule. */
export interface OwnDates {
  /** The repeat's next turn, for someone with no date and none to keep on a later day. */
  turn?: Instant;
  /** The date that a call cleared, while it still lies ahead. */
  keep?: Instant;
  /** The turn after the one that is next. */
  skip?: Instant;
}

export function ownDates(person: ReturnVisit, now: Instant, lastCallAt?: Instant): OwnDates {
  const { state, nextVisitAt, clearedVisitAt } = person;
  if (state === 'closed') return {};
  const keep = !nextVisitAt && clearedVisitAt && clearedVisitAt > now ? clearedVisitAt : undefined;
  const repeat = repeatOf(person);
  if (!repeat) return { keep };

  const after = (...times: (Instant | undefined)[]): Instant =>
    turnAfter(repeat, latestOf([now, ...times]) ?? now);
  const appointment = appointmentOf(person);
  // A call made a little early is still that day's visit. One made on an earlier day leaves the visit to come.
  const callDayEnd = lastCallAt && toInstant(endOfDay(lastCallAt < now ? lastCallAt : now));
  const isStillToCome = nextVisitAt !== undefined || (keep !== undefined && keep > (callDayEnd ?? now));
  if (isStillToCome) return { keep, skip: after(repeat.turn, appointment) };
  const turn = after(callDayEnd, appointment && repeat.turn);
  return { turn, keep, skip: after(turn) };
}

/** A call has cleared a date that still matters, and the user has not yet said what follows. */
export function awaitsNextDate(person: ReturnVisit, now: Instant): boolean {
  const { state, nextVisitAt, clearedVisitAt, repeatWeeks } = person;
  if (state === 'closed' || nextVisitAt !== undefined || clearedVisitAt === undefined) return false;
  return clearedVisitAt > now || repeatWeeks !== undefined;
}
