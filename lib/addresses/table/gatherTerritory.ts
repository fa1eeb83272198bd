import { groupBy } from '@/lib/basics/groupBy';
import { houseKey } from '@/lib/places/identity';
import { FIELDS } from '@/lib/records/fields/table';

import type { ListedTerritory } from '../reading';
import { StreetBook } from '../StreetBook';
import { isNumberless } from '../words/addressParts';
import { clipped, squashed } from '../words/plain';
import { remembering } from '../words/remembering';
import { asLeftOut, type Entry, type Findings } from './entry';

const NO_NUMBER = 'No number';
/** Unlike "rear" or "casa 2", which leave a household at the bare number. */
const COUNTED_UNIT = /^(?!casa ).*\d|^.$/i;

type StreetKey = (name: string) => string;

function byTown(entries: readonly Entry[]): Entry[][] {
  const townKey = remembering(squashed);
  return [
    ...groupBy(
      entries.filter(({ town }) => town),
      ({ town }) => townKey(town),
    ).values(),
  ];
}

/** Two villages may each have a 12 High Street, and one household's mark must not land on the other. */
function streetsInTwoTowns(towns: readonly Entry[][], keyOf: StreetKey): Set<string> {
  const shared = new Set<string>();
  if (towns.length < 2) return shared;
  const firstTown = new Map<string, number>();
  towns.forEach((entries, town) => {
    for (const { street, door } of entries.filter(({ door }) => door.number)) {
      const address = `${keyOf(street)}\n${houseKey(door)}`;
      if ((firstTown.get(address) ?? town) !== town) shared.add(keyOf(street));
      else firstTown.set(address, town);
    }
  });
  return shared;
}

/** One territory's rows as streets of doors. */
export function gatherTerritory(
  entries: readonly Entry[],
  keyOf: StreetKey,
  { leftOut, remarks }: Findings,
): Pick<ListedTerritory, 'town' | 'streets'> {
  const towns = byTown(entries).sort((a, b) => b.length - a.length);
  const inTwoTowns = streetsInTwoTowns(towns, keyOf);
  const streetOf = ({ street, town }: Entry): string =>
    town && inTwoTowns.has(keyOf(street)) ? clipped(`${street} (${town})`, FIELDS.streets.name.max) : street;
  const buildingOf = (entry: Entry): string =>
    `${keyOf(streetOf(entry))}\n${entry.door.number.toUpperCase()}`;
  const withUnits = new Set(entries.filter(({ door }) => COUNTED_UNIT.test(door.unit ?? '')).map(buildingOf));

  const book = new StreetBook(keyOf);
  for (const entry of entries) {
    const { at, door } = entry;
    const street = streetOf(entry);
    if (door.number === '' || isNumberless(door.number)) {
      book.addNumberless(street, { ...door, number: door.number || NO_NUMBER });
      continue;
    }
    const isBuilding = !door.unit && !entry.isExact && withUnits.size > 0 && withUnits.has(buildingOf(entry));
    if (isBuilding && !door.doNotCall) {
      leftOut.push(asLeftOut({ ...entry, street }, 'A building, whose units are listed'));
      continue;
    }
    if (isBuilding) remarks.note('flaggedBuilding', at);
    if (!book.add(street, door)) remarks.note('repeated', at);
  }
  return { town: towns[0]?.[0]?.town, streets: book.streets };
}
