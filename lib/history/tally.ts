import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';

import { groupBy } from '@/lib/basics/groupBy';
import { toInstant, type Instant } from '@/lib/basics/instants';
import { isFollowUp } from '@/lib/doors/status';
import { isPlaceholder } from '@/lib/places/otherCalls';
import { mustGet, type Records } from '@/lib/records/records';
import type { House, Visit } from '@/lib/records/types';
import { wasSpoken } from '@/lib/returnVisits/contact';

import { ownVisitsIn } from './ownVisits';

export interface Tally {
  /** Houses visited in person. Each counts once a day. */
  doors: number;
  conversations: number;
  /** On return visits, answered or not. The visit at which someone was met is not one. */
  calls: number;
  letters: number;
}

export interface HistoryDay extends Tally {
  day: Instant;
  visits: readonly Visit[];
  /** Those with the most doors first. */
  streets: string[];
}

export interface HistoryMonth extends Tally {
  month: Instant;
  /** Studies who were spoken with, each counted once. */
  studiedWith: number;
  /** Newest first. */
  days: HistoryDay[];
  /** A time in the last month before this one that has any visits. */
  previousAt?: Instant;
}

function doorsAmong(records: Records, visits: readonly Visit[]): House[] {
  const ids = new Set(visits.filter(({ byLetter }) => !byLetter).map(({ houseId }) => houseId));
  return [...ids].map((id) => mustGet(records, 'houses', id)).filter((house) => !isPlaceholder(house));
}

function tally(records: Records, visits: readonly Visit[], doors: number): Tally {
  const isCall = (visit: Visit): boolean =>
    visit.returnVisitId !== undefined && isFollowUp(visit, records.childrenOf('returnVisits', visit.houseId));
  return {
    doors,
    conversations: visits.filter(({ outcome }) => outcome === 'conversation').length,
    calls: visits.filter(isCall).length,
    letters: visits.filter(({ byLetter }) => byLetter).length,
  };
}

export function dayTally(records: Records, time: Instant): Tally {
  const day = { from: toInstant(startOfDay(time)), until: toInstant(startOfDay(addDays(time, 1))) };
  const { visits } = ownVisitsIn(records, day);
  return tally(records, visits, doorsAmong(records, visits).length);
}

function historyDay(records: Records, day: Instant, visits: readonly Visit[]): HistoryDay {
  const doors = doorsAmong(records, visits);
  const streets = [...groupBy(doors, ({ streetId }) => mustGet(records, 'streets', streetId).name)]
    .sort(([, a], [, b]) => b.length - a.length)
    .map(([name]) => name);
  return { day, visits, streets, ...tally(records, visits, doors.length) };
}

/** The month that holds `time`, by the phone's clock. */
export function historyMonth(records: Records, time: Instant): HistoryMonth {
  const month = toInstant(startOfMonth(time));
  const until = toInstant(startOfMonth(addMonths(time, 1)));
  const { visits, previousAt } = ownVisitsIn(records, { from: month, until });
  const days = [...groupBy(visits, ({ at }) => new Date(at).getDate())]
    .sort(([a], [b]) => b - a)
    .map(([date, ofDay]) => historyDay(records, toInstant(addDays(month, date - 1)), ofDay));
  const studies = visits.filter(
    (visit) =>
      wasSpoken(visit) &&
      (visit.outcome === 'conversation' || visit.outcome === 'literature_left') &&
      records.get('returnVisits', visit.returnVisitId ?? '')?.isStudy,
  );
  const doors = days.reduce((sum, day) => sum + day.doors, 0);
  const studiedWith = new Set(studies.map(({ returnVisitId }) => returnVisitId)).size;
  return { month, days, previousAt, studiedWith, ...tally(records, visits, doors) };
}
