import { cachedByIdentity } from '@/lib/basics/cachedByIdentity';
import { groupBy } from '@/lib/basics/groupBy';
import { compareStrings, naturalKey, sortedBy } from '@/lib/basics/text';
import { momentOf } from '@/lib/records/futureDates';
import type { Records } from '@/lib/records/records';
import type { House, ReturnVisit, Street, Territory, Visit } from '@/lib/records/types';

import { inHouseOrder, isNamed } from './houseOrder';

// The app's order for each list. Every order is total, so it never depends on how records were stored.

function joinKeys(...keys: string[]): string {
  return keys.join('\u0000');
}

/** Negative when `a` is the newer visit. */
export function newestFirst(a: Visit, b: Visit): number {
  return (
    compareStrings(momentOf(b), momentOf(a)) ||
    compareStrings(b.createdAt, a.createdAt) ||
    compareStrings(b.id, a.id)
  );
}

const sortTerritories = cachedByIdentity((territories: readonly Territory[]) =>
  sortedBy(territories, ({ name, number = '', id }) => joinKeys(naturalKey(name), naturalKey(number), id)),
);
const sortStreetsByName = cachedByIdentity((streets: readonly Street[]) =>
  sortedBy(streets, ({ name, id }) => joinKeys(naturalKey(name), id)),
);
const sortStreetsByHand = cachedByIdentity((streets: readonly Street[]) =>
  [...streets].sort((a, b) => a.sortIndex - b.sortIndex || compareStrings(a.id, b.id)),
);
const sortHouses = cachedByIdentity(inHouseOrder);
const firstDoorsOfNamed = cachedByIdentity((houses: readonly House[]) =>
  [...groupBy(houses.filter(isNamed), ({ number }) => naturalKey(number)).values()].flatMap((doors) =>
    doors.slice(0, 1),
  ),
);
const sortVisits = cachedByIdentity((visits: readonly Visit[]) => [...visits].sort(newestFirst));

export function orderedTerritories(records: Records): readonly Territory[] {
  return sortTerritories(records.list('territories'));
}

export function orderedStreets(records: Records, territoryId: string): readonly Street[] {
  const byName = records.get('territories', territoryId)?.streetOrder === 'alphabetical';
  return (byName ? sortStreetsByName : sortStreetsByHand)(records.childrenOf('streets', territoryId));
}

export function orderedHouses(records: Records, streetId: string): readonly House[] {
  return sortHouses(records.childrenOf('houses', streetId));
}

/** Those that can be put in order by hand, each standing for its building. */
export function namedBuildings(records: Records, streetId: string): readonly House[] {
  return firstDoorsOfNamed(orderedHouses(records, streetId));
}

/** Newest first. */
export function orderedVisits(records: Records, houseId: string): readonly Visit[] {
  return sortVisits(records.childrenOf('visits', houseId));
}

/** One person's calls, newest first. */
export function callsOn(records: Records, { id, houseId }: ReturnVisit): Visit[] {
  return orderedVisits(records, houseId).filter(({ returnVisitId }) => returnVisitId === id);
}
