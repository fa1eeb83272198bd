import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { nextSaturday } from 'date-fns/nextSaturday';

import { toInstant, type Instant } from '@/lib/basics/instants';

const QUARTER_HOUR_MS = 15 * 60_000;

const DAY_OF = {
  Tomorrow: (today: Date) => addDays(today, 1),
  Saturday: (today: Date) => nextSaturday(today),
  'Next week': (today: Date) => addDays(today, 7),
  'In two weeks': (today: Date) => addDays(today, 14),
  'In a month': (today: Date) => addMonths(today, 1),
};

export type QuickDate = keyof typeof DAY_OF;

export const QUICK_DATES = Object.keys(DAY_OF) as QuickDate[];

/** That day, at the hour and minute which the phone's clock shows for `time`. */
export function atTimeOf(day: Date, time: Instant): Instant {
  const clock = new Date(time);
  return toInstant(new Date(day).setHours(clock.getHours(), clock.getMinutes(), 0, 0));
}

/** Nobody arranges to come at 11:07. */
function lastQuarterHour(now: Instant): Instant {
  const time = Date.parse(now);
  return toInstant(time - (time % QUARTER_HOUR_MS));
}

/** Counted from today. It keeps the appointment's time of day, or takes the present quarter of an hour. */
export function quickDate(choice: QuickDate, now: Instant, appointment = lastQuarterHour(now)): Instant {
  return atTimeOf(DAY_OF[choice](new Date(now)), appointment);
}
