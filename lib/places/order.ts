import { cachedByIdentity } from '@/lib/basics/cachedByIdentity';
import type { Instant } from '@/lib/basics/instants';
import { compareStrings, naturalKey, sortedBy } from '@/lib/basics/text';
import type { Records } from '@/lib/records/records';
import type { House, ReturnVisit, Street, Territory, Visit } from '@/lib/records/types';

// The app's order for each list. Every order is total, so it never depends on how records were stored.

const HAS_DIGIT = /\d/;

function joinKeys(...keys: string[]): string {
  return keys.join('\u0000');
}

/** Buildings with no digit come last, in the order that each was first added. */
function inHouseOrder(houses: readonly House[]): House[] {
  const addedAt = new Map<string, Instant>();
  houses.forEach(({ number, createdAt }) => {
    const building = HAS_DIGIT.test(number) ? undefined : naturalKey(number);
    if (building === undefined || HAS_DIGIT.test(building)) return;
    if (createdAt <= (addedAt.get(building) ?? createdAt)) addedAt.set(building, createdAt);
  });
  return sortedBy(houses, ({ number, unit, id }) => {
    const building = naturalKey(number);
    return `${addedAt.get(building) ?? ' '}${building}\u0000${unit ? naturalKey(unit) : ''}\u0000${id}`;
  });
}

/** Negative when `a` is the newer visit. */
export function newestFirst(a: Visit, b: Visit): number {
  if (a.at !== b.at) return a.at > b.at ? -1 : 1;
  return compareStrings(b.createdAt, a.createdAt) || compareStrings(b.id, a.id);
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

/** Newest first. */
export function orderedVisits(records: Records, houseId: string): readonly Visit[] {
  return sortVisits(records.childrenOf('visits', houseId));
}

/** One person's calls, newest first. */
export function callsOn(records: Records, { id, houseId }: ReturnVisit): Visit[] {
  return orderedVisits(records, houseId).filter(({ returnVisitId }) => returnVisitId === id);
}
