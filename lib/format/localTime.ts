import type { Instant } from '@/lib/basics/instants';

const TWO_DIGITS = Array.from({ length: 60 }, (_, value) => String(value).padStart(2, '0'));

/** "2027-01-07 10:42" on the phone's clock. An export calls it for every note, and date-fns is too slow for that. */
export function localTime(instant: Instant): string {
  const date = new Date(instant);
  const day = `${date.getFullYear()}-${TWO_DIGITS[date.getMonth() + 1]}-${TWO_DIGITS[date.getDate()]}`;
  return `${day} ${TWO_DIGITS[date.getHours()]}:${TWO_DIGITS[date.getMinutes()]}`;
}

/** "2027-01-07" on the phone's clock. */
export function localDay(instant: Instant): string {
  return localTime(instant).slice(0, 10);
}
