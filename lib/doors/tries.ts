import { isWeekend } from 'date-fns/isWeekend';

import { cachedByIdentity } from '@/lib/basics/cachedByIdentity';
import type { Instant } from '@/lib/basics/instants';
import { placeOf } from '@/lib/places/address';
import { orderedVisits } from '@/lib/places/order';
import { cachedById } from '@/lib/records/records';

import { isInCampaign } from './status';

const EVENING_HOUR = 17;
export const TIMES_OF_WEEK = ['weekday_daytime', 'weekday_evening', 'weekend'] as const;
export type TimeOfWeek = (typeof TIMES_OF_WEEK)[number];

/** When nobody was at home in this campaign, oldest first. */
export const triesAt = cachedById((records, houseId): readonly Instant[] => {
  const { territory } = placeOf(records, houseId);
  return orderedVisits(records, houseId)
    .filter((visit) => visit.outcome === 'not_at_home' && isInCampaign(visit, territory))
    .map(({ at }) => at)
    .reverse();
});

export function timeOfWeek(instant: Instant): TimeOfWeek {
  const date = new Date(instant);
  if (isWeekend(date)) return 'weekend';
  return date.getHours() >= EVENING_HOUR ? 'weekday_evening' : 'weekday_daytime';
}

export const timesTried = cachedByIdentity((tries: readonly Instant[]): readonly TimeOfWeek[] => {
  const tried = new Set(tries.map(timeOfWeek));
  return TIMES_OF_WEEK.filter((time) => tried.has(time));
});
