import type { Instant } from '@/lib/records/types';

/** "2027-01-07 10:42" on the phone's clock. date-fns takes ten times as long, once for every visit. */
export function localTime(instant: Instant): string {
  const date = new Date(instant);
  date.setTime(date.getTime() - date.getTimezoneOffset() * 60_000);
  const shifted = date.toISOString();
  return `${shifted.slice(0, 10)} ${shifted.slice(11, 16)}`;
}
