import type { Instant } from '@/lib/basics/instants';
import { placeOf, type Place } from '@/lib/places/address';
import { mustGet, type Records } from '@/lib/records/records';
import { settingsOf } from '@/lib/records/settings';
import type { House } from '@/lib/records/types';
import type { RememberedWalk, Walk, WalkingOrder } from '@/lib/records/walk';

import { lastWorkedVisit, streetProgress } from './progress';
import { isInCampaign } from './status';
import { hiddenByFilter, housesToWalk, isOnSide, WHOLE_STREET } from './walking';

/** A street, whose two ids are the same, or a building. */
export interface WalkScope {
  id: string;
  streetId: string;
}

export function campaignOf(records: Records, streetId: string): Instant {
  return mustGet(records, 'territories', mustGet(records, 'streets', streetId).territoryId).campaignStartedAt;
}

export function rememberedWalks(records: Records): readonly RememberedWalk[] {
  return settingsOf(records).walks ?? [];
}

const wholeOf = ({ reversed }: WalkingOrder): WalkingOrder => ({ ...WHOLE_STREET, reversed });

/** As it was left. In a new campaign every door is to do again, so only the direction is kept. */
export function recalledWalk(records: Records, scope: WalkScope): Walk {
  const { lastWalk } = settingsOf(records);
  const stored = rememberedWalks(records).find(({ id }) => id === scope.id);
  const order = stored?.order ?? (lastWalk?.streetId === scope.id ? lastWalk.order : WHOLE_STREET);
  const isCurrent = stored
    ? stored.campaign === campaignOf(records, scope.streetId)
    : streetProgress(records, scope.streetId).visited > 0;
  return {
    order: isCurrent ? order : wholeOf(order),
    placeId: isCurrent ? stored?.placeId : undefined,
    addsAsIWalk: stored?.addsAsIWalk,
  };
}

/** The recalled walk, widened where it would hide the door to resume at, or every door that can be called at. */
export function openingWalk(
  records: Records,
  scope: WalkScope,
  houses: readonly House[],
  resumeAtId?: string,
): Walk {
  const walk = recalledWalk(records, scope);
  const resumeAt = houses.find(({ id }) => id === resumeAtId);
  const serves = (order: WalkingOrder): boolean =>
    (!resumeAt || isOnSide(resumeAt, order.side)) &&
    housesToWalk(houses, order, hiddenByFilter(records, houses, order.filter)).some(
      (door) => !door.doNotCall,
    );
  const widenings: Partial<WalkingOrder>[] = [{}, { side: 'both' }, { filter: 'all' }];
  const order = widenings.map((wider) => ({ ...walk.order, ...wider })).find(serves) ?? wholeOf(walk.order);
  return { ...walk, order, placeId: resumeAt?.id ?? walk.placeId };
}

export interface ResumePoint extends Omit<Place, 'house'> {
  /** Undefined when a campaign has begun since, and the street starts again. */
  house: House | undefined;
}

/** Where Continue leads. */
export function resumePoint(records: Records): ResumePoint | undefined {
  const visit = lastWorkedVisit(records);
  if (!visit) return undefined;
  const place = placeOf(records, visit.houseId);
  return isInCampaign(visit, place.territory) ? place : { ...place, house: undefined };
}
