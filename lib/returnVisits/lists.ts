import { endOfDay } from 'date-fns/endOfDay';

import { toInstant, type Instant } from '@/lib/basics/instants';
import { placeOf } from '@/lib/places/address';
import type { Records } from '@/lib/records/records';
import type { ReturnVisit } from '@/lib/records/types';

import type { DueGroups } from './due';
import { awaitsNextDate } from './nextDate';

export type Segment = 'due' | 'upcoming' | 'closed';

export interface Narrowing {
  onlyStudies?: boolean;
  territoryId?: string;
}

export interface Section {
  kind: 'due' | 'awaiting' | 'day' | 'no_date' | 'closed';
  /** A time in the day on which these calls can be planned. */
  day?: Instant;
  people: ReturnVisit[];
}

export function narrowed(records: Records, { onlyStudies, territoryId }: Narrowing): readonly ReturnVisit[] {
  const everyone = records.list('returnVisits');
  if (!onlyStudies && !territoryId) return everyone;
  return everyone.filter(
    ({ isStudy, houseId }) =>
      (isStudy || !onlyStudies) && (!territoryId || placeOf(records, houseId).territory.id === territoryId),
  );
}

function byDay(soonestFirst: readonly ReturnVisit[]): Section[] {
  const days: Required<Section>[] = [];
  for (const person of soonestFirst) {
    const { nextVisitAt = '' } = person;
    const last = days.at(-1);
    if (last && nextVisitAt <= last.day) last.people.push(person);
    else days.push({ kind: 'day', day: toInstant(endOfDay(nextVisitAt)), people: [person] });
  }
  return days;
}

export function sectionsOf(groups: DueGroups, segment: Segment, now: Instant): Section[] {
  const awaits = (person: ReturnVisit): boolean => awaitsNextDate(person, now);
  const sections: Section[] =
    segment === 'upcoming'
      ? [
          { kind: 'awaiting', people: groups.no_date.filter(awaits) },
          ...byDay(groups.upcoming),
          { kind: 'no_date', people: groups.no_date.filter((person) => !awaits(person)) },
        ]
      : [{ kind: segment, day: segment === 'due' ? now : undefined, people: groups[segment] }];
  return sections.filter(({ people }) => people.length > 0);
}

/** Soonest first, whether or not their time has come. `today` is the start of the day. */
export function todaysCalls({ due, upcoming }: DueGroups, today: Instant): ReturnVisit[] {
  const end = toInstant(endOfDay(today));
  return [...due, ...upcoming].filter(({ nextVisitAt = '' }) => nextVisitAt >= today && nextVisitAt <= end);
}
