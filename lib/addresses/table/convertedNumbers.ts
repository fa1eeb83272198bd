import { groupBy } from '@/lib/basics/groupBy';
import type { HouseNumber } from '@/lib/records/types';

import { quoted } from '../words/plain';
import { addressIn, asLeftOut, type Entry, type Findings } from './entry';
import { dayOfSerial, isListedDate } from './listedDates';

// A spreadsheet takes house 3/12 for a date, and saves it as one. What was typed cannot be got back.

export const BECAME_DATE = 'The spreadsheet turned the number into a date';

const DAY_AND_MONTH = /^(?:([^\d\s]{3})-\d\d|\d\d?(?:[-/]|\. ?)([^\d\s]{3,5}))$/;
/** What becomes of "4 a" and "12E1". */
const TIME_OR_POWER = /^\d\d?:00(?::00)?(?: [ap]m)?$|^\d[.,]\d+e\+\d+$/i;
/** In Austria, this is also a house, a staircase and a door. */
const SHORT_DATE = /^\d\d?([-/.])\d\d?\1[12]\d$/;
const FIVE_DIGITS = /^\d{5}$/;
/** "3/12" gets the year in which it was typed. "2/35" becomes the first of a month, in any year. */
const YEARS_OF_TYPING = { from: 2010, to: 2040 };

/** "12-Mar", "Mar-12" or "03/12/2026". */
export function conversionFault(number: string): string | undefined {
  if (TIME_OR_POWER.test(number)) return 'The spreadsheet turned the number into a time or an amount';
  const [, before, after] = DAY_AND_MONTH.exec(number) ?? [];
  const date = /\b(19|20)\d\d\b/.test(number) ? number : `${before ?? after ?? ''} 2000`;
  return isListedDate(date) ? BECAME_DATE : undefined;
}

function mayBeDate(number = ''): boolean {
  if (number.length < 5) return false;
  const day = dayOfSerial(number);
  if (!day) return SHORT_DATE.test(number) && isListedDate(number);
  const year = day.getFullYear();
  return day.getDate() === 1 || (year >= YEARS_OF_TYPING.from && year <= YEARS_OF_TYPING.to);
}

/** A date that has lost its format reads 45363, as a real house may. Each street that has one is asked about. */
export function withoutLikelyDates(
  entries: Entry[],
  fields: readonly (keyof HouseNumber)[],
  { asker, leftOut }: Findings,
): Entry[] {
  const suspects = new Set(entries.filter(({ door }) => fields.some((field) => mayBeDate(door[field]))));
  if (suspects.size === 0) return entries;

  const dates = new Set<Entry>();
  groupBy(entries, ({ territory, street }) => `${territory.key} ${street}`).forEach((neighbours, key) => {
    const doubtful = neighbours.filter((entry) => suspects.has(entry));
    const [first] = doubtful;
    const runsHigh = neighbours.some((entry) => !suspects.has(entry) && FIVE_DIGITS.test(entry.door.number));
    if (!first || runsHigh) return;
    const answer = asker.ask({
      id: `converted ${key}`,
      topic: 'converted',
      title: `Is ${quoted(addressIn(first))} a real address?`,
      detail: 'A spreadsheet turns a number such as 3/12 into a date, which can look like this.',
      options: { house: 'A real address', date: 'A date, to leave out' },
      territories: first.territory.key ? new Set([first.territory.key]) : undefined,
    });
    if (answer === 'date') doubtful.forEach((entry) => dates.add(entry));
  });
  dates.forEach((entry) => leftOut.push(asLeftOut(entry, BECAME_DATE)));
  return entries.filter((entry) => !dates.has(entry));
}
