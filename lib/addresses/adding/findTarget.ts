import { cachedByIdentity } from '@/lib/basics/cachedByIdentity';
import { groupBy } from '@/lib/basics/groupBy';
import { nameKey } from '@/lib/basics/text';
import { distinctName } from '@/lib/exchange/export/names';
import { findLocal } from '@/lib/merge/matching/byId';
import { houseKey, territoriesNamed, townsDiffer } from '@/lib/places/identity';
import { isOtherCalls } from '@/lib/places/otherCalls';
import { mustGet, type Records } from '@/lib/records/records';
import type { Street, Territory } from '@/lib/records/types';

import type { ListedStreet, ListedTerritory } from '../reading';
import type { ListSource } from '../source';
import { looseStreetKey } from '../words/streets';
import { contentId } from './contentId';
import type { NamedTerritory } from './territoryNames';

const byNumber = cachedByIdentity((all: readonly Territory[]) =>
  groupBy(all, ({ number }) => nameKey(number)),
);

export const byLooseName = cachedByIdentity((streets: readonly Street[]) =>
  groupBy(streets, ({ name }) => looseStreetKey(name)),
);

function onlyOne(territories: readonly Territory[]): Territory | undefined {
  return territories.length === 1 ? territories[0] : undefined;
}

function sharedStreets(records: Records, { id }: Territory, { streets }: ListedTerritory): number {
  const own = byLooseName(records.childrenOf('streets', id));
  return streets.filter(({ name }) => own.has(looseStreetKey(name))).length;
}

/** Many files are called "addresses", so a territory named after one is known by its streets too. */
export function territoryIdOf({ listed, name, number, town }: NamedTerritory): string {
  const streets = listed.isUnnamed ? listed.streets.map((street) => looseStreetKey(street.name)).sort() : [];
  return contentId('territory', nameKey(name, number, town), streets.join());
}

export function namesakesOf(records: Records, wanted: NamedTerritory): Territory[] {
  return territoriesNamed(records, wanted.name).filter(
    (own) => !townsDiffer(own, wanted) && (!wanted.number || nameKey(own.number) === nameKey(wanted.number)),
  );
}

/** Categories count from 1 each, so a number in one needs a street in common as well. */
function withSameNumber(records: Records, wanted: NamedTerritory): Territory[] {
  const { listed, number, hasTwin } = wanted;
  const isEnough = !listed.name && !listed.category && !hasTwin;
  return (number ? (byNumber(records.list('territories')).get(nameKey(number)) ?? []) : []).filter(
    (own) => (isEnough && !townsDiffer(own, wanted)) || sharedStreets(records, own, listed) > 0,
  );
}

/** The territory on this phone that a list's territory is, if any. */
export function findTarget(records: Records, wanted: NamedTerritory): Territory | undefined {
  const namesakes = namesakesOf(records, wanted);
  const { name = '' } = wanted.listed;
  return (
    // How our own CSV tells two territories apart that differ only by town.
    (name.endsWith(')')
      ? records.list('territories').find((own) => distinctName(records, own) === name)
      : undefined) ??
    (findLocal(records, 'territories', territoryIdOf(wanted)) as Territory | undefined) ??
    onlyOne(namesakes) ??
    onlyOne(namesakes.filter(({ number }) => nameKey(number) === nameKey(wanted.number))) ??
    onlyOne(withSameNumber(records, wanted))
  );
}

function sharesDoor(records: Records, street: Street, { doors }: ListedStreet): boolean {
  const own = new Set(records.childrenOf('houses', street.id).map(houseKey));
  return doors.some((door) => own.has(houseKey(door)));
}

/** Where a message with no title belongs: the one territory that has all of its streets. */
function findByStreets(records: Records, listed: ListedTerritory): Territory | undefined {
  const [first] = listed.streets;
  if (!first) return undefined;
  const namesakes = byLooseName(records.list('streets')).get(looseStreetKey(first.name)) ?? [];
  const withDoors = namesakes.filter((street) => sharesDoor(records, street, first));
  // A long street is split between territories, so its name alone is enough only for a report of visits.
  const isReport = first.doors.some(({ outcomes }) => outcomes);
  const fitting = (withDoors.length === 0 && isReport ? namesakes : withDoors)
    .map(({ territoryId }) => mustGet(records, 'territories', territoryId))
    .filter((own) => !isOtherCalls(own) && sharedStreets(records, own, listed) === listed.streets.length);
  return onlyOne(fitting) ?? onlyOne(fitting.filter(({ archived }) => !archived));
}

export function likelyTarget(
  records: Records,
  named: NamedTerritory,
  source: ListSource,
): Territory | undefined {
  const isUntitled = 'text' in source && named.listed.isUnnamed;
  return (isUntitled ? findByStreets(records, named.listed) : undefined) ?? findTarget(records, named);
}
