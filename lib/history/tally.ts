import { addDays } from 'date-fns/addDays';
import { startOfMonth } from 'date-fns/startOfMonth';

import { groupBy } from '@/lib/basics/groupBy';
import { toInstant, type Instant } from '@/lib/basics/instants';
import { finish } from '@/lib/basics/steps';
import type { Records } from '@/lib/records/records';

import { countMonth, type StreetDay, type Tally } from './streetDays';

export interface HistoryDay extends Tally {
  day: Instant;
  streetDays: readonly StreetDay[];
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

function total(parts: readonly Tally[]): Tally {
  const sum: Tally = { doors: 0, conversations: 0, calls: 0, letters: 0 };
  parts.forEach(({ doors, conversations, calls, letters }) => {
    sum.doors += doors;
    sum.conversations += conversations;
    sum.calls += calls;
    sum.letters += letters;
  });
  return sum;
}

export function dayTally(records: Records, time: Instant): Tally {
  const date = new Date(time).getDate();
  return total(finish(countMonth(records, time)).streetDays.filter((each) => each.date === date));
}

/** The month that holds `time`, by the phone's clock. */
export function historyMonth(records: Records, time: Instant): HistoryMonth {
  const month = toInstant(startOfMonth(time));
  const { streetDays, previousAt } = finish(countMonth(records, time));
  const days = [...groupBy(streetDays, ({ date }) => date)]
    .sort(([a], [b]) => b - a)
    .map(([date, ofDay]) => ({
      day: toInstant(addDays(month, date - 1)),
      streetDays: ofDay,
      ...total(ofDay),
    }));
  const studiedWith = new Set(streetDays.flatMap(({ studyIds }) => studyIds)).size;
  return { month, days, previousAt, studiedWith, ...total(days) };
}

/** The names of the streets worked, those with the most doors first. */
export function streetsOf({ streetDays }: HistoryDay): string[] {
  const worked = streetDays.filter(({ doors }) => doors > 0).sort((a, b) => b.doors - a.doors);
  return [...new Set(worked.map(({ street }) => street))];
}
