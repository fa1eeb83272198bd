import { latestOf, type Instant } from '@/lib/basics/instants';
import { cachedById, type Records } from '@/lib/records/records';
import type { Visit } from '@/lib/records/types';

// Finds the user's own visits by time. Each place remembers its newest, so those not visited since are passed over.

export interface Period {
  from: Instant;
  until: Instant;
}

const NEVER: Instant = '';

function eachOnStreet(records: Records, streetId: string, take: (visit: Visit) => void): void {
  const takeOwn = (visit: Visit): unknown => visit.fromOthers ?? take(visit);
  records
    .childrenOf('houses', streetId)
    .forEach(({ id }) => records.childrenOf('visits', id).forEach(takeOwn));
}

const newestOnStreet = cachedById((records, streetId) => {
  let newest = NEVER;
  eachOnStreet(records, streetId, ({ at }) => {
    if (at > newest) newest = at;
  });
  return newest;
});

const newestInTerritory = cachedById(
  (records, territoryId) =>
    latestOf(records.childrenOf('streets', territoryId).map(({ id }) => newestOnStreet(records, id))) ??
    NEVER,
);

/** Those of a period, in no particular order, and the time of the last one before it. */
export function ownVisitsIn(
  records: Records,
  { from, until }: Period,
): { visits: Visit[]; previousAt?: Instant } {
  const visits: Visit[] = [];
  let previousAt = NEVER;
  const follow = (at: Instant, goOn: () => void): void => {
    if (at >= from) goOn();
    else if (at > previousAt) previousAt = at;
  };
  const take = (visit: Visit): void => {
    if (visit.at >= until) return;
    if (visit.at >= from) visits.push(visit);
    else if (visit.at > previousAt) previousAt = visit.at;
  };

  for (const territory of records.list('territories')) {
    follow(newestInTerritory(records, territory.id), () => {
      for (const { id } of records.childrenOf('streets', territory.id))
        follow(newestOnStreet(records, id), () => eachOnStreet(records, id, take));
    });
  }
  return { visits, previousAt: previousAt || undefined };
}
