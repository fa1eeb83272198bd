import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { toInstant, type Instant } from '@/lib/basics/instants';
import type { ReturnVisit } from '@/lib/records/types';

export type RepeatWeeks = NonNullable<ReturnVisit['repeatWeeks']>;

export interface Repeat {
  weeks: RepeatWeeks;
  /** One of its turns, which gives the weekday and local time of them all. */
  turn: Instant;
}

/** When the person is expected, or was until a call cleared the date. */
export function appointmentOf({ nextVisitAt, clearedVisitAt }: Partial<ReturnVisit>): Instant | undefined {
  return nextVisitAt ?? clearedVisitAt;
}

export function repeatOf(person: Partial<ReturnVisit>): Repeat | undefined {
  const turn = person.repeatTurnAt ?? appointmentOf(person);
  return person.repeatWeeks && turn ? { weeks: person.repeatWeeks, turn } : undefined;
}

/** The turn on or before the day of `time`, or one some turns later. Whole days keep the time when clocks change. */
function turnNear({ weeks, turn }: Repeat, time: Instant, turnsLater = 0): Instant {
  const days = weeks * 7;
  const turns = Math.floor(differenceInCalendarDays(time, turn) / days) + turnsLater;
  return toInstant(addDays(turn, turns * days));
}

export function turnAfter(repeat: Repeat, time: Instant): Instant {
  const near = turnNear(repeat, time);
  return near > time ? near : turnNear(repeat, time, 1);
}

/** A turn pushed on by the hour that clocks skip does not count, or the later ones would follow it. */
export function isTurn(repeat: Repeat, time: Instant): boolean {
  return turnNear(repeat, time) === time && new Date(time).getHours() === new Date(repeat.turn).getHours();
}

/** In the person's form, a new date or a new repeat starts the turns afresh. */
export function turnOnceEdited(
  after: Partial<ReturnVisit>,
  before: Partial<ReturnVisit> = {},
): Instant | undefined {
  if (!after.repeatWeeks) return undefined;
  const newDate = after.nextVisitAt === before.nextVisitAt ? undefined : after.nextVisitAt;
  return newDate ?? repeatOf(before)?.turn ?? after.nextVisitAt;
}
