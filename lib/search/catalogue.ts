import { naturalKey, sortedBy } from '@/lib/basics/text';
import { orderedStreets, orderedTerritories } from '@/lib/places/order';
import { cachedById, mustGet, type Records } from '@/lib/records/records';
import type { ReturnVisit, Street, Territory } from '@/lib/records/types';

import { houseText, streetIndex, streetText } from './streetIndex';
import { nameText, noteText } from './texts';
import { searchable, wordsIn } from './words';

interface Listing<T> {
  record: T;
  name: string;
  notes: string;
}

interface StreetListing extends Listing<Street> {
  /** Its name and town, which count towards the address of everything on it. */
  address: string;
  index: ReturnType<typeof streetIndex>;
}

export interface TerritoryListing extends Listing<Territory> {
  /** The parts of its number, in a form where 07 is 7. */
  number: string[];
  streets: StreetListing[];
  people: (Listing<ReturnVisit> & { address: string })[];
  /** Each word of its names, addresses and people's details, once. A query with any other finds none of them. */
  vocabulary: string;
  /** The words of all those names, for mending slips. */
  nameWords: string[];
}

const territoryListing = cachedById((records, id): TerritoryListing => {
  const territory = mustGet(records, 'territories', id);
  const town = searchable(territory.town ?? '');
  const streets = orderedStreets(records, id).map((record) => ({
    record,
    name: streetText(record),
    notes: noteText('streets', record),
    address: streetText(record) + town,
    index: streetIndex(records, record.id),
  }));
  const people = streets.flatMap((street) =>
    records.childrenOf('houses', street.record.id).flatMap((house) =>
      records.childrenOf('returnVisits', house.id).map((record) => ({
        record,
        name: nameText('returnVisits', record),
        notes: noteText('returnVisits', record),
        address: houseText(house) + street.address,
      })),
    ),
  );
  const name = nameText('territories', territory);
  const allNames = name + [...streets, ...people].map((listing) => listing.name).join('');
  const details = [...streets.map(({ index }) => index.houses.text), ...people.map(({ notes }) => notes)];
  return {
    record: territory,
    name,
    notes: noteText('territories', territory),
    number: wordsIn(searchable(territory.number ?? '')).map(naturalKey),
    streets,
    people: sortedBy(people, (person) => person.name + person.record.id),
    vocabulary: wordsIn([allNames, ...details].join('\n')).join(' '),
    nameWords: wordsIn(allNames).filter((word) => !/\d/.test(word)),
  };
});

const markOf = cachedById((_records, id) => ({ id, isListed: false }));

/** Everything that can be found, as searchable text, or only as much of it as has been prepared. */
export function catalogueOf(records: Records, onlyPrepared: boolean): TerritoryListing[] {
  return territoryMarks(records)
    .filter(({ isListed }) => isListed || !onlyPrepared)
    .map(({ id }) => territoryListing(records, id));
}

/** One for each territory, and a new one after any change in it. */
export function territoryMarks(records: Records): ReturnType<typeof markOf>[] {
  return orderedTerritories(records).map(({ id }) => markOf(records, id));
}

/** Does some of the work of `catalogueOf` ahead of it, and says whether all is now done. */
export function prepareCatalogue(records: Records, milliseconds: number): boolean {
  const deadline = Date.now() + milliseconds;
  for (const mark of territoryMarks(records).filter(({ isListed }) => !isListed)) {
    for (const street of records.childrenOf('streets', mark.id)) {
      streetIndex(records, street.id);
      if (Date.now() > deadline) return false;
    }
    territoryListing(records, mark.id);
    mark.isListed = true;
  }
  return true;
}
