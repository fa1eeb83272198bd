import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';

import { groupBy } from '@/lib/basics/groupBy';
import { latestOf, toInstant, type Instant } from '@/lib/basics/instants';
import { mapInSteps, type Steps } from '@/lib/basics/steps';
import { isFollowUp } from '@/lib/doors/status';
import { isPlaceholder } from '@/lib/places/otherCalls';
import { cachedById, mustGet, type Derivation, type Records } from '@/lib/records/records';
import type { Visit } from '@/lib/records/types';
import { wasStudy } from '@/lib/returnVisits/study';

// The user's own visits are counted by street and day. After a change, only that street is counted again.

export interface Tally {
  /** Houses visited in person. Each counts once a day. */
  doors: number;
  conversations: number;
  /** On return visits, answered or not. The visit at which someone was met is not one. */
  calls: number;
  letters: number;
}

export interface StreetDay extends Tally {
  /** The day of the month. */
  date: number;
  street: string;
  visits: readonly Visit[];
  /** Of the studies who were spoken with. */
  studyIds: string[];
}

export interface MonthsWork {
  streetDays: StreetDay[];
  /** The time of the last visit before the month. */
  previousAt?: Instant;
}

function streetDay(records: Records, street: string, date: number, visits: readonly Visit[]): StreetDay {
  const day: StreetDay = {
    date,
    street,
    visits,
    studyIds: [],
    doors: 0,
    conversations: 0,
    calls: 0,
    letters: 0,
  };
  const doors = new Set<string>();
  visits.forEach((visit) => {
    const { houseId, returnVisitId, byLetter } = visit;
    if (byLetter) day.letters += 1;
    else if (!isPlaceholder(mustGet(records, 'houses', houseId))) day.doors = doors.add(houseId).size;
    if (visit.outcome === 'conversation') day.conversations += 1;
    if (returnVisitId === undefined) return;
    if (isFollowUp(visit, records.childrenOf('returnVisits', houseId))) day.calls += 1;
    if (wasStudy(visit, records.get('returnVisits', returnVisitId))) day.studyIds.push(returnVisitId);
  });
  return day;
}

function joined(parts: readonly MonthsWork[]): MonthsWork {
  return {
    streetDays: ([] as StreetDay[]).concat(...parts.map(({ streetDays }) => streetDays)),
    previousAt: latestOf(parts.map(({ previousAt }) => previousAt)),
  };
}

function territoryCounter(from: Instant, until: Instant): Derivation<MonthsWork> {
  const onStreet = cachedById((records, id): MonthsWork => {
    const visits: Visit[] = [];
    let previousAt = '';
    const take = (visit: Visit): void => {
      if (visit.at <= previousAt || visit.fromOthers) return;
      if (visit.at < from) previousAt = visit.at;
      else if (visit.at < until) visits.push(visit);
    };
    records.childrenOf('houses', id).forEach((house) => records.childrenOf('visits', house.id).forEach(take));
    const { name } = mustGet(records, 'streets', id);
    const byDate = [...groupBy(visits, ({ at }) => new Date(at).getDate())];
    return {
      streetDays: byDate.map(([date, ofDay]) => streetDay(records, name, date, ofDay)),
      previousAt: previousAt || undefined,
    };
  });
  return cachedById((records, territoryId) =>
    joined(records.childrenOf('streets', territoryId).map(({ id }) => onStreet(records, id))),
  );
}

/** By a month's bounds, which differ in another time zone. What they have counted is held by the records. */
const counters = new Map<string, Derivation<MonthsWork>>();

/** The month that holds `time`, by the phone's clock, with a step for each territory. */
export function* countMonth(records: Records, time: Instant): Steps<MonthsWork> {
  const from = toInstant(startOfMonth(time));
  const until = toInstant(startOfMonth(addMonths(time, 1)));
  const count = counters.get(from + until) ?? territoryCounter(from, until);
  counters.set(from + until, count);
  return joined(yield* mapInSteps(records.list('territories'), 1, ({ id }) => count(records, id)));
}
