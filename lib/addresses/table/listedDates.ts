import { toInstant, type Instant } from '@/lib/basics/instants';

import { plain } from '../words/plain';

export type DateOrder = 'dayFirst' | 'monthFirst';

const YEAR_FIRST = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})(?:$|[ t])/;
const YEAR_LAST = /^(\d{1,2})([-/.]) ?(\d{1,2})\2 ?(\d{4}|\d{2})(?:$|,? )/;
const DAY_THEN_NAME =
  /^(\d{1,2})(?:st|nd|rd|th|er|\.)?[ -](?:de )?([a-z]{3,10})\.?,?[ -](?:de )?(\d{4}|\d{2})$/;
const NAME_THEN_DAY = /^([a-z]{3,10})\.? (?:(\d{1,2})(?:st|nd|rd|th)?,? )?(\d{4})$/;
const SERIAL = /^([1-4]\d{4}|5[0-4]\d{3})(?:[.,]\d+)?$/;
const MONTH_STARTS = [
  /^(jan|ene|gen)/,
  /^fe[bv]/,
  /^(mar|mrz)/,
  /^a[pbv]r/,
  /^ma[yig]/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|ago|aou)/,
  /^se[pt]/,
  /^o[ckut]t/,
  /^nov/,
  /^d[ei][cz]/,
];
const FIRST_YEAR = 1950;
/** The middle of the day, which stays that day when the phone travels. */
const NOON = 12;

function dayAt(yearText: string, month: number, day: number): Instant | undefined {
  const short = Number(yearText);
  const year = yearText.length > 2 ? short : short + (short < FIRST_YEAR % 100 ? 2000 : 1900);
  const date = new Date(year, month - 1, day, NOON);
  const isReal = year >= FIRST_YEAR && date.getMonth() === month - 1 && date.getDate() === day;
  return isReal ? toInstant(date) : undefined;
}

function monthNamed(name = ''): number {
  return MONTH_STARTS.findIndex((start) => start.test(name)) + 1;
}

/** A spreadsheet holds a date as a count of days from the end of 1899, which shows once its format is lost. */
export function dayOfSerial(cell: string): Date | undefined {
  const serial = SERIAL.exec(cell)?.[1];
  return serial ? new Date(1899, 11, 30 + Number(serial), NOON) : undefined;
}

export function readListedDate(cell: string, order: DateOrder): Instant | undefined {
  const counted = dayOfSerial(cell);
  if (counted) return counted.getFullYear() >= FIRST_YEAR ? toInstant(counted) : undefined;
  const text = plain(cell);
  let match = YEAR_FIRST.exec(text);
  if (match) return dayAt(match[1] ?? '', Number(match[2]), Number(match[3]));
  if ((match = YEAR_LAST.exec(text))) {
    const [day, month] = order === 'dayFirst' ? [match[1], match[3]] : [match[3], match[1]];
    return dayAt(match[4] ?? '', Number(month), Number(day));
  }
  if ((match = DAY_THEN_NAME.exec(text)))
    return dayAt(match[3] ?? '', monthNamed(match[2]), Number(match[1]));
  match = NAME_THEN_DAY.exec(text);
  return match ? dayAt(match[3] ?? '', monthNamed(match[1]), Number(match[2] ?? 1)) : undefined;
}

export function isListedDate(cell: string): boolean {
  return (readListedDate(cell, 'dayFirst') ?? readListedDate(cell, 'monthFirst')) !== undefined;
}

/** The order that a column's own dates prove or, failing that, one of them that could be either. */
export function orderOfDates(cells: readonly string[]): { order: DateOrder } | { unclear: string } {
  let unclear: string | undefined;
  for (const cell of cells) {
    const dayFirst = readListedDate(cell, 'dayFirst');
    const monthFirst = readListedDate(cell, 'monthFirst');
    if (dayFirst === monthFirst) continue;
    if (!dayFirst) return { order: 'monthFirst' };
    // Nobody who writes dots puts the month first.
    if (!monthFirst || cell.includes('.')) return { order: 'dayFirst' };
    unclear ??= cell;
  }
  return unclear === undefined ? { order: 'dayFirst' } : { unclear };
}
