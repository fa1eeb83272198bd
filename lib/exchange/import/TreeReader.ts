import { toInstant } from '@/lib/basics/instants';
import type { Steps } from '@/lib/basics/steps';
import { houseLabel } from '@/lib/places/address';
import { emptyTreeLists } from '@/lib/records/descendants';
import type { TreeCollection } from '@/lib/records/tree';
import type { RecordOf } from '@/lib/records/types';

import { checkRecord, excerpt, refuse } from './checkRecord';
import { HouseSchema, ReturnVisitSchema, StreetSchema, TerritorySchema, VisitSchema } from './schemas';

/** In a file, an optional field may also be null. */
type AsRead<T> = { [Field in keyof T]: undefined extends T[Field] ? T[Field] | null : T[Field] };

const OPTIONAL_TEXT = new Set(['number', 'unit', 'town']);

/** A field of an entry that has not been checked yet, to say where a fault lies. */
function peek(entry: unknown, field: string): string {
  return excerpt((entry as Record<string, unknown> | null)?.[field]).trim();
}

/** Checks a file's nested entries and flattens them into records. Nesting says whose child each is. */
export class TreeReader {
  readonly lists = emptyTreeLists();
  private readonly ids = new Set<string>();

  *readTerritory(entry: unknown, index: number): Steps<void> {
    const place = peek(entry, 'name') || `Territory ${index + 1}`;
    const { streets, ...territory } = checkRecord(TerritorySchema, entry, place);
    const createdAt = territory.createdAt ?? territory.updatedAt;
    this.add('territories', { ...territory, createdAt }, place);

    for (const [streetIndex, streetEntry] of streets.entries()) {
      const streetPlace = `${place}, ${peek(streetEntry, 'name') || `street ${streetIndex + 1}`}`;
      const { houses, ...street } = checkRecord(StreetSchema, streetEntry, streetPlace);
      const streetCreatedAt = street.createdAt ?? createdAt;
      this.add('streets', { ...street, territoryId: territory.id, createdAt: streetCreatedAt }, streetPlace);
      // Houses without a time of their own keep the file's order.
      const start = Date.parse(streetCreatedAt);
      houses.forEach((house, position) => this.readHouse(house, street.id, start + position, streetPlace));
      yield (streetIndex + 1) / streets.length;
    }
  }

  private readHouse(entry: unknown, streetId: string, fallbackTime: number, streetPlace: string): void {
    const label = houseLabel({ number: peek(entry, 'number'), unit: peek(entry, 'unit') });
    const place = `${streetPlace}, ${label ? `house ${label}` : 'a house'}`;
    const { visits, returnVisits, ...house } = checkRecord(HouseSchema, entry, place);
    const createdAt = house.createdAt ?? toInstant(fallbackTime);
    this.add('houses', { ...house, streetId, createdAt }, place);

    const people = new Set<string>();
    for (const personEntry of returnVisits) {
      const person = checkRecord(ReturnVisitSchema, personEntry, place);
      this.add(
        'returnVisits',
        { ...person, houseId: house.id, createdAt: person.createdAt ?? createdAt },
        place,
      );
      people.add(person.id);
    }
    for (const visitEntry of visits) {
      const visit = checkRecord(VisitSchema, visitEntry, place);
      if (visit.returnVisitId && !people.has(visit.returnVisitId)) {
        refuse(
          place,
          `a call names '${excerpt(visit.returnVisitId)}', which is no return visit of this house`,
        );
      }
      this.add('visits', { ...visit, houseId: house.id, createdAt: visit.createdAt ?? visit.at }, place);
    }
  }

  private claim(id: string, place: string): void {
    if (this.ids.has(id)) refuse(place, `repeated id '${excerpt(id)}'`);
    this.ids.add(id);
  }

  private add<C extends TreeCollection>(
    collection: C,
    read: AsRead<RecordOf[C]> & { id: string },
    place: string,
  ): void {
    this.claim(read.id, place);

    const fields: Record<string, unknown> = read;
    for (const field in fields) {
      const value = fields[field];
      if (value === null || (value === '' && OPTIONAL_TEXT.has(field))) fields[field] = undefined;
    }
    if ((fields.lat === undefined) !== (fields.lng === undefined))
      refuse(place, 'a pin needs both lat and lng');
    this.lists[collection].push(read as RecordOf[C]);
  }
}
