import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Instant } from '@/lib/basics/instants';

const STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'short' },
  weekdayInFull: { weekday: 'long' },
  day: { day: 'numeric', month: 'short' },
  dayWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayAndDay: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayAndDayWithYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'short', year: 'numeric' },
  monthInFull: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const NEAR_DAYS: Readonly<Record<number, string>> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** How the phone's own clock is set. What it does not say follows the locale. */
export interface ClockSettings {
  timeZone?: string;
  uses24Hours?: boolean;
}

const DAYS_WITHOUT_A_YEAR = 300;
const MONTH_MS = 30 * 24 * 60 * 60 * 1000;

const formatters = new Map<keyof typeof STYLES, Intl.DateTimeFormat>();
let hourCycle: Intl.DateTimeFormatOptions['hourCycle'];
let monthsToUnseenDate = 24;

/** Words every later date by these settings. A formatter keeps the zone that it was made in, so all are dropped. */
export function followClock({ uses24Hours }: ClockSettings): void {
  formatters.clear();
  // Not `hour12`, with which Hermes writes "24:05" and "0:05 pm".
  hourCycle = uses24Hours === undefined ? undefined : uses24Hours ? 'h23' : 'h12';
  // Hermes's Date keeps the old zone too, until it is asked about a time far from any that it has seen.
  new Date(Date.now() + ++monthsToUnseenDate * MONTH_MS).getTimezoneOffset();
}

function inStyle(style: keyof typeof STYLES, instant: Instant): string {
  let formatter = formatters.get(style);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(undefined, { ...STYLES[style], hourCycle });
    formatters.set(style, formatter);
  }
  return formatter.format(new Date(instant));
}

function daysFrom(now: Instant, instant: Instant): number {
  return differenceInCalendarDays(new Date(instant), new Date(now));
}

function isThisYear(instant: Instant, now?: Instant): boolean {
  return now !== undefined && new Date(instant).getFullYear() === new Date(now).getFullYear();
}

// The examples are British. Each follows the phone's locale.

/** "Mar 2025". */
export function formatMonth(instant: Instant): string {
  return inStyle('month', instant);
}

/** "January 2027". */
export function formatMonthInFull(instant: Instant): string {
  return inStyle('monthInFull', instant);
}

/** "Thursday". */
export function formatWeekday(instant: Instant): string {
  return inStyle('weekdayInFull', instant);
}

/** "10:06". */
export function formatTime(instant: Instant): string {
  return inStyle('time', instant);
}

/** "Tue 14 Jul 2026", or "Sat 2 Jan" in the year of `now`. */
export function formatWeekdayDate(instant: Instant, now?: Instant): string {
  return inStyle(isThisYear(instant, now) ? 'weekdayAndDay' : 'weekdayAndDayWithYear', instant);
}

/** "Today", "Tomorrow" or "Yesterday" where one fits, or else "Thu 14 Jan". */
export function formatDay(instant: Instant, now: Instant): string {
  return NEAR_DAYS[daysFrom(now, instant)] ?? formatWeekdayDate(instant, now);
}

/** "14 Jul 2026", or "14 Jul" in the year of `now`. */
export function formatDate(instant: Instant, now?: Instant): string {
  return inStyle(isThisYear(instant, now) ? 'day' : 'dayWithYear', instant);
}

/** For where room is short: a date of the last ten months does without its year, even last year's. */
export function formatRecentDate(instant: Instant, now: Instant): string {
  return inStyle(Math.abs(daysFrom(now, instant)) < DAYS_WITHOUT_A_YEAR ? 'day' : 'dayWithYear', instant);
}

/** "today" or "19 Dec", to end a sentence. */
export function formatNearDate(instant: Instant, now: Instant): string {
  return NEAR_DAYS[daysFrom(now, instant)]?.toLowerCase() ?? formatDate(instant, now);
}

/** "Sat 15:40". */
export function formatWeekdayTime(instant: Instant): string {
  return `${inStyle('weekday', instant)} ${formatTime(instant)}`;
}

/** "Tue 14 Jul 2026, 18:20". Given `now`, "Today 10:06" or "Sat 2 Jan, 15:32" where they fit. */
export function formatDateTime(instant: Instant, now?: Instant): string {
  const nearDay = now && NEAR_DAYS[daysFrom(now, instant)];
  const time = formatTime(instant);
  return nearDay ? `${nearDay} ${time}` : `${formatWeekdayDate(instant, now)}, ${time}`;
}

/** As short as stays clear, for a row: "Today 10:02", "Sat 15:40" within a week, then "19 Dec". */
export function formatBrief(instant: Instant, now: Instant): string {
  const days = daysFrom(now, instant);
  if (days === 0) return formatDateTime(instant, now);
  return Math.abs(days) < 7 ? formatWeekdayTime(instant) : formatDate(instant, now);
}
