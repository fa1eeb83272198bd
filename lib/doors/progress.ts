import type { Instant } from '@/lib/basics/instants';
import { subtreeOf } from '@/lib/records/descendants';
import { cachedById, type Records } from '@/lib/records/records';
import type { Territory, Visit } from '@/lib/records/types';

import { houseSummary, isFollowUp, isToDo, newerVisit } from './status';

export interface Progress {
  houses: number;
  /** Houses with any visit in the campaign. */
  visited: number;
  notAtHome: number;
  toDo: number;
  lastWorked: Visit | undefined;
}

function noProgress(): Progress {
  return { houses: 0, visited: 0, notAtHome: 0, toDo: 0, lastWorked: undefined };
}

export const streetProgress = cachedById((records, streetId): Progress => {
  const total = noProgress();
  for (const house of records.childrenOf('houses', streetId)) {
    const { status, visitedInCampaign, lastWorked } = houseSummary(records, house.id);
    total.houses += 1;
    if (visitedInCampaign) total.visited += 1;
    if (status === 'not_at_home') total.notAtHome += 1;
    if (isToDo(status)) total.toDo += 1;
    total.lastWorked = newerVisit(lastWorked, total.lastWorked);
  }
  return total;
});

export const territoryProgress = cachedById((records, territoryId): Progress => {
  const total = noProgress();
  for (const street of records.childrenOf('streets', territoryId)) {
    const { houses, visited, notAtHome, toDo, lastWorked } = streetProgress(records, street.id);
    total.houses += houses;
    total.visited += visited;
    total.notAtHome += notAtHome;
    total.toDo += toDo;
    total.lastWorked = newerVisit(lastWorked, total.lastWorked);
  }
  return total;
});

/** Reads 0 and 100 only when exact, so that one door left never looks like a finished street. */
export function percentVisited({ visited, houses }: Pick<Progress, 'visited' | 'houses'>): number {
  if (visited === 0) return 0;
  if (visited === houses) return 100;
  return Math.min(99, Math.max(1, Math.round((visited / houses) * 100)));
}

/** Where work stopped, among the territories that are not archived. */
export function lastWorkedVisit(records: Records): Visit | undefined {
  let newest: Visit | undefined;
  for (const { id, archived } of records.list('territories')) {
    if (!archived) newest = newerVisit(territoryProgress(records, id).lastWorked, newest);
  }
  return newest;
}

/** The first and last visits of the campaign, leaving out follow-up calls. */
export function datesWorked(
  records: Records,
  territory: Territory,
): { first: Instant; last: Instant } | undefined {
  const last = territoryProgress(records, territory.id).lastWorked?.at;
  if (last === undefined || last < territory.campaignStartedAt) return undefined;
  let first = last;
  for (const visit of subtreeOf(records, 'territories', territory.id).visits) {
    const isEarlier = visit.at >= territory.campaignStartedAt && visit.at < first;
    if (isEarlier && !isFollowUp(visit, records.childrenOf('returnVisits', visit.houseId))) first = visit.at;
  }
  return { first, last };
}
