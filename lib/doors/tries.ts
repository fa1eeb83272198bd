import { isWeekend } from 'date-fns/isWeekend';

import type { Instant } from '@/lib/basics/instants';
import { placeOf } from '@/lib/places/address';
import { orderedVisits } from '@/lib/places/order';
import { cachedById } from '@/lib/records/records';

const EVENING_HOUR = 17;
const TIMES_OF_WEEK = ['weekday_evening', 'weekend', 'weekday_daytime'] as const;
export type TimeOfWeek = (typeof TIMES_OF_WEEK)[number];

/** When nobody was at home in this campaign, oldest first. */
export const triesAt = cachedById((records, houseId): readonly Instant[] => {
  const { campaignStartedAt } = placeOf(records, houseId).territory;
  return orderedVisits(records, houseId)
    .filter(({ outcome, at }) => outcome === 'not_at_home' && at >= campaignStartedAt)
    .map(({ at }) => at)
    .reverse();
});

function timeOfWeek(instant: Instant): TimeOfWeek {
  const date = new Date(instant);
  if (isWeekend(date)) return 'weekend';
  return date.getHours() >= EVENING_HOUR ? 'weekday_evening' : 'weekday_daytime';
}

export function untriedTimes(tries: readonly Instant[]): TimeOfWeek[] {
  const tried = new Set(tries.map(timeOfWeek));
  return TIMES_OF_WEEK.filter((time) => !tried.has(time));
}
