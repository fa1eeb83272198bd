import { toInstant } from '@/lib/basics/instants';
import { forEachInSteps, within, type Steps } from '@/lib/basics/steps';
import { houseLabel } from '@/lib/places/address';
import { emptyTreeLists } from '@/lib/records/descendants';
import type { TreeCollection } from '@/lib/records/tree';
import type { RecordOf } from '@/lib/records/types';

import { excerpt, refuse } from './checkRecord';
import { childrenIn, entryReader } from './readEntry';

const READERS: { [C in TreeCollection]: ReturnType<typeof entryReader<C>> } = {
  territories: entryReader('territories'),
  streets: entryReader('streets'),
  houses: entryReader('houses'),
  returnVisits: entryReader('returnVisits'),
  visits: entryReader('visits'),
};

/** A field of an entry that has not been checked yet, to say where a fault lies. */
function peek(entry: unknown, field: string): string {
  return excerpt((entry as Record<string, unknown> | null)?.[field]).trim();
}

/** Checks a file's nested entries and flattens them into records. Nesting says whose child each is. */
export class TreeReader {
  readonly lists = emptyTreeLists();
  private readonly ids: string[] = [];
  private readonly places: string[] = [];

  *readTerritory(entry: unknown, index: number): Steps<void> {
    const place = peek(entry, 'name') || `Territory ${index + 1}`;
    const territory = this.add('territories', entry, place);
    territory.createdAt ??= territory.updatedAt;

    const streets = childrenIn(entry, 'streets', place);
    for (const [streetIndex, streetEntry] of streets.entries()) {
      const streetPlace = `${place}, ${peek(streetEntry, 'name') || `street ${streetIndex + 1}`}`;
      const street = this.add('streets', streetEntry, streetPlace);
      street.territoryId = territory.id;
      street.createdAt ??= territory.createdAt;
      // Houses without a time of their own keep the file's order.
      let time = Date.parse(street.createdAt);
      const houses = childrenIn(streetEntry, 'houses', streetPlace);
      yield* within(
        streetIndex / streets.length,
        (streetIndex + 1) / streets.length,
        forEachInSteps(houses, (house) => this.readHouse(house, street.id, time++, streetPlace)),
      );
    }
  }

  /** By sorting, since a set's entries would leave holes all over Hermes's heap: see docs/performance.md. */
  refuseRepeatedIds(): void {
    const repeated = this.ids
      .slice()
      .sort()
      .find((id, index, sorted) => id === sorted[index + 1]);
    if (repeated)
      refuse(this.places[this.ids.lastIndexOf(repeated)] ?? '', `repeated id '${excerpt(repeated)}'`);
  }

  private readHouse(entry: unknown, streetId: string, fallbackTime: number, streetPlace: string): void {
    const label = houseLabel({ number: peek(entry, 'number'), unit: peek(entry, 'unit') });
    const place = `${streetPlace}, ${label ? `house ${label}` : 'a house'}`;
    const house = this.add('houses', entry, place);
    house.streetId = streetId;
    house.createdAt ??= toInstant(fallbackTime);

    const personIds = childrenIn(entry, 'returnVisits', place).map((personEntry) => {
      const person = this.add('returnVisits', personEntry, place);
      person.houseId = house.id;
      person.createdAt ??= house.createdAt;
      return person.id;
    });
    childrenIn(entry, 'visits', place).forEach((visitEntry) => {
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
    const record = READERS[collection](entry, place);
    this.ids.push(record.id);
    this.places.push(place);
    this.lists[collection].push(record);
    return record;
  }
}
