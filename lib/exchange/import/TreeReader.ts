import { toInstant } from '@/lib/basics/instants';
import { forEachInSteps, within, type Steps } from '@/lib/basics/steps';
import { houseLabel } from '@/lib/places/address';
import { emptyTreeLists } from '@/lib/records/descendants';
import { fieldsWhere } from '@/lib/records/fields/table';
import type { TreeCollection } from '@/lib/records/tree';
import type { RecordOf } from '@/lib/records/types';

import { checkRecord, excerpt, refuse } from './checkRecord';
import { ENTRY_SCHEMAS, HouseChildren, StreetChildren, TerritoryChildren } from './schemas';

const OPTIONAL_FIELDS = fieldsWhere(({ optional }) => optional === true);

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
    const territory = this.add('territories', entry, place);
    territory.createdAt ??= territory.updatedAt;

    const { streets } = checkRecord(TerritoryChildren, entry, place);
    for (const [streetIndex, streetEntry] of streets.entries()) {
      const streetPlace = `${place}, ${peek(streetEntry, 'name') || `street ${streetIndex + 1}`}`;
      const street = this.add('streets', streetEntry, streetPlace);
      street.territoryId = territory.id;
      street.createdAt ??= territory.createdAt;
      // Houses without a time of their own keep the file's order.
      let time = Date.parse(street.createdAt);
      const { houses } = checkRecord(StreetChildren, streetEntry, streetPlace);
      yield* within(
        streetIndex / streets.length,
        (streetIndex + 1) / streets.length,
        forEachInSteps(houses, (house) => this.readHouse(house, street.id, time++, streetPlace)),
      );
    }
  }

  private readHouse(entry: unknown, streetId: string, fallbackTime: number, streetPlace: string): void {
    const label = houseLabel({ number: peek(entry, 'number'), unit: peek(entry, 'unit') });
    const place = `${streetPlace}, ${label ? `house ${label}` : 'a house'}`;
    const house = this.add('houses', entry, place);
    house.streetId = streetId;
    house.createdAt ??= toInstant(fallbackTime);

    const { visits, returnVisits } = checkRecord(HouseChildren, entry, place);
    const personIds = returnVisits.map((personEntry) => {
      const person = this.add('returnVisits', personEntry, place);
      person.houseId = house.id;
      person.createdAt ??= house.createdAt;
      return person.id;
    });
    visits.forEach((visitEntry) => {
      const visit = this.add('visits', visitEntry, place);
      visit.houseId = house.id;
      visit.createdAt ??= visit.at;
      if (visit.returnVisitId && !personIds.includes(visit.returnVisitId))
        refuse(
          place,
          `a call names '${excerpt(visit.returnVisitId)}', which is no return visit of this house`,
        );
    });
  }

  private add<C extends TreeCollection>(collection: C, entry: unknown, place: string): RecordOf[C] {
    const record = checkRecord<RecordOf[C]>(ENTRY_SCHEMAS[collection], entry, place);
    if (this.ids.has(record.id)) refuse(place, `repeated id '${excerpt(record.id)}'`);
    this.ids.add(record.id);

    const fields = record as object as Record<string, unknown>;
    for (const field in fields) {
      const value = fields[field];
      if (value === null || (value === '' && OPTIONAL_FIELDS[collection].includes(field)))
        fields[field] = undefined;
    }
    if ((fields.lat === undefined) !== (fields.lng === undefined))
      refuse(place, 'a pin needs both lat and lng');
    this.lists[collection].push(record);
    return record;
  }
}
