import type { Instant } from '@/lib/basics/instants';
import { isBeingWorked } from '@/lib/places/otherCalls';
import { subtreeOf } from '@/lib/records/descendants';
import { momentOf } from '@/lib/records/futureDates';
import { cachedById, type Records } from '@/lib/records/records';
import type { House, HouseStatus, Territory, Visit } from '@/lib/records/types';

import { houseSummary, isFollowUp, isInCampaign, isToDo, newerVisit } from './status';

export interface Progress {
  houses: number;
  /** Contacted, or with a return visit, and visited in the campaign. With the next three, it adds up to `houses`. */
  answered: number;
  notAtHome: number;
  unvisited: number;
  doNotCall: number;
  /** Houses with any visit in the campaign. */
  visited: number;
  toDo: number;
  lastWorked: Visit | undefined;
}

const NO_COUNTS = {
  houses: 0,
  answered: 0,
  notAtHome: 0,
  unvisited: 0,
  doNotCall: 0,
  visited: 0,
  toDo: 0,
};
type Count = keyof typeof NO_COUNTS;
const COUNTS = Object.keys(NO_COUNTS) as Count[];

const COUNTED_AS: Record<HouseStatus, Count> = {
  unvisited: 'unvisited',
  not_at_home: 'notAtHome',
  contacted: 'answered',
  return_visit: 'answered',
  do_not_call: 'doNotCall',
};

export function progressOfHouses(records: Records, houses: readonly House[]): Progress {
  const total: Progress = { ...NO_COUNTS, houses: houses.length, lastWorked: undefined };
  for (const house of houses) {
    const { status, visitedInCampaign, lastWorked } = houseSummary(records, house.id);
    total[visitedInCampaign || house.doNotCall ? COUNTED_AS[status] : 'unvisited'] += 1;
    if (visitedInCampaign) total.visited += 1;
    if (isToDo(status)) total.toDo += 1;
    total.lastWorked = newerVisit(lastWorked, total.lastWorked);
  }
  return total;
}

export const streetProgress = cachedById((records, streetId) =>
  progressOfHouses(records, records.childrenOf('houses', streetId)),
);

export const territoryProgress = cachedById((records, territoryId): Progress => {
  const total: Progress = { ...NO_COUNTS, lastWorked: undefined };
  for (const { id } of records.childrenOf('streets', territoryId)) {
    const street = streetProgress(records, id);
    for (const count of COUNTS) total[count] += street[count];
    total.lastWorked = newerVisit(street.lastWorked, total.lastWorked);
  }
  return total;
});

export function isFinished({ houses, toDo }: Progress): boolean {
  return houses > 0 && toDo === 0;
}

/** Reads 0 and 100 only when exact, so that one door left never looks like a finished street. */
export function percentVisited({ visited, houses }: Pick<Progress, 'visited' | 'houses'>): number {
  if (visited === 0) return 0;
  if (visited === houses) return 100;
  return Math.min(99, Math.max(1, Math.round((visited / houses) * 100)));
}

const lastOwnOnStreet = cachedById((records, streetId): Visit | null => {
  let last: Visit | undefined;
  let since = '';
  for (const { id } of records.childrenOf('houses', streetId)) {
    for (const visit of records.childrenOf('visits', id)) {
      // Its time alone rules out nearly every visit, and a launch waits for this.
      if (visit.at < since || visit.fromOthers || isFollowUp(visit, records.childrenOf('returnVisits', id)))
        continue;
      last = newerVisit(visit, last);
      since = momentOf(last ?? visit);
    }
  }
  return last ?? null;
});

/** Where the user's own work stopped, among the territories that are being worked. */
export function lastWorkedVisit(records: Records): Visit | undefined {
  let newest: Visit | undefined;
  for (const territory of records.list('territories')) {
    if (!isBeingWorked(territory)) continue;
    for (const { id } of records.childrenOf('streets', territory.id))
      newest = newerVisit(lastOwnOnStreet(records, id) ?? undefined, newest);
  }
  return newest;
}

/** The first and last visits of the campaign, leaving out follow-up calls. */
export function datesWorked(
  records: Records,
  territory: Territory,
): { first: Instant; last: Instant } | undefined {
  const last = territoryProgress(records, territory.id).lastWorked;
  if (!last || !isInCampaign(last, territory)) return undefined;
  let first = last.at;
  for (const visit of subtreeOf(records, 'territories', territory.id).visits) {
    const isEarlier = isInCampaign(visit, territory) && visit.at < first;
    if (isEarlier && !isFollowUp(visit, records.childrenOf('returnVisits', visit.houseId))) first = visit.at;
  }
  return { first, last: last.at };
}
