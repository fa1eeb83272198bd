import type { Instant } from '@/lib/basics/instants';
import { placeOf } from '@/lib/places/address';
import { newestFirst } from '@/lib/places/order';
import { momentOf } from '@/lib/records/futureDates';
import { cachedById } from '@/lib/records/records';
import type { House, HouseStatus, ReturnVisit, Territory, Visit } from '@/lib/records/types';

export interface HouseSummary {
  status: HouseStatus;
  /** Every not-at-home of the campaign, even those before someone answered. */
  notAtHomeCount: number;
  /** Of any campaign. */
  lastVisit: Visit | undefined;
  lastVisitAt: Instant | undefined;
  visitedInCampaign: boolean;
  /** The newest visit that is not a follow-up call. */
  lastWorked: Visit | undefined;
}

export function newerVisit(a: Visit | undefined, b: Visit | undefined): Visit | undefined {
  return a && (!b || newestFirst(a, b) < 0) ? a : b;
}

export function isInCampaign(visit: Visit, territory: Territory): boolean {
  return momentOf(visit) >= momentOf(territory);
}

/** A call on someone already known. The visit at which they were met is part of working the street. */
export function isFollowUp(visit: Visit, people: readonly ReturnVisit[]): boolean {
  return people.some(({ id, createdAt }) => id === visit.returnVisitId && createdAt <= visit.createdAt);
}

/** The only source of a house's status. Nothing it returns is stored. */
function deriveStatus(
  house: House,
  visits: readonly Visit[],
  returnVisits: readonly ReturnVisit[],
  territory: Territory,
): HouseSummary {
  let lastWorked: Visit | undefined;
  let lastCall: Visit | undefined;
  let notAtHomeCount = 0;
  for (const visit of visits) {
    if (visit.returnVisitId && isFollowUp(visit, returnVisits)) lastCall = newerVisit(visit, lastCall);
    else lastWorked = newerVisit(visit, lastWorked);
    if (visit.outcome === 'not_at_home' && isInCampaign(visit, territory)) notAtHomeCount += 1;
  }
  const newest = newerVisit(lastWorked, lastCall);
  const visitedInCampaign = newest !== undefined && isInCampaign(newest, territory);

  let status: HouseStatus = 'unvisited';
  if (house.doNotCall) status = 'do_not_call';
  else if (returnVisits.some(({ state }) => state === 'active')) status = 'return_visit';
  else if (visitedInCampaign) status = newest.outcome === 'not_at_home' ? 'not_at_home' : 'contacted';

  return {
    status,
    notAtHomeCount,
    lastVisit: newest,
    lastVisitAt: newest?.at,
    visitedInCampaign,
    lastWorked,
  };
}

export const houseSummary = cachedById((records, houseId): HouseSummary => {
  const { house, territory } = placeOf(records, houseId);
  return deriveStatus(
    house,
    records.childrenOf('visits', houseId),
    records.childrenOf('returnVisits', houseId),
    territory,
  );
});

export function isToDo(status: HouseStatus): boolean {
  return status === 'unvisited' || status === 'not_at_home';
}
