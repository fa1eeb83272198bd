import { toInstant } from '@/lib/basics/instants';
import { forEachInSteps, within, type Steps } from '@/lib/basics/steps';
import { houseLabel } from '@/lib/places/address';
import { emptyTreeLists } from '@/lib/records/descendants';
import {
  PARENT_COLLECTION,
  parentIdOf,
  TREE_COLLECTIONS,
  type TreeCollection,
  type TreeRecord,
} from '@/lib/records/tree';

import { describeFault, excerpt, refuse } from './checkRecord';
import { entryReader, type EntryReader } from './readEntry';

/** A field of an entry that may not have been checked yet. */
function peek(entry: unknown, field: string): string {
  return excerpt((entry as Record<string, unknown> | null)?.[field]).trim();
}

/** A territory, then its street and house if there is one, each with its position in the file. */
type Path = { entry: unknown; index: number }[];

/** "North 4, Elm Street, house 3". */
function describePath(path: Path): string {
  const names = path.map(({ entry, index }, depth) => {
    if (depth < 2) return peek(entry, 'name') || `${depth === 0 ? 'Territory' : 'street'} ${index + 1}`;
    const label = houseLabel({ number: peek(entry, 'number'), unit: peek(entry, 'unit') });
    return label ? `house ${label}` : 'a house';
  });
  return names.join(', ');
}

/** Checks a file's nested entries and flattens them into records. Nesting says whose child each is. */
export class TreeReader {
  readonly lists = emptyTreeLists();
  private readonly ids: string[] = [];
  private readonly path: Path = [];
  private readonly refuseHere = (cause: string): never => refuse(describePath(this.path), cause);
  private readonly addTerritory = this.adderOf('territories');
  private readonly addStreet = this.adderOf('streets');
  private readonly addHouse = this.adderOf('houses');
  private readonly addPerson = this.adderOf('returnVisits');
  private readonly addVisit = this.adderOf('visits');

  *readTerritory(entry: unknown, index: number): Steps<void> {
    this.path.push({ entry, index });
    const territory = this.addTerritory(entry);
    territory.createdAt ??= territory.updatedAt;

    const streets = this.childrenIn(entry, 'streets');
    for (const [streetIndex, streetEntry] of streets.entries()) {
      this.path.push({ entry: streetEntry, index: streetIndex });
      const street = this.addStreet(streetEntry, territory.id);
      street.createdAt ??= territory.createdAt;
      const streetTime = Date.parse(street.createdAt);
      const reading = forEachInSteps(this.childrenIn(streetEntry, 'houses'), (house, houseIndex) =>
        this.readHouse(house, houseIndex, street.id, streetTime),
      );
      yield* within(streetIndex / streets.length, (streetIndex + 1) / streets.length, reading);
      this.path.pop();
    }
    this.path.pop();
  }

  /** The set is made in one go, or its entries would leave holes all over Hermes's heap: see docs/performance.md. */
  refuseRepeatedIds(): void {
    const unmet = new Set(this.ids);
    if (unmet.size === this.ids.length) return;
    for (const collection of TREE_COLLECTIONS) {
      for (const record of this.lists[collection])
        if (!unmet.delete(record.id))
          refuse(describePath(this.pathTo(collection, record)), `repeated id '${excerpt(record.id)}'`);
    }
  }

  private pathTo(collection: TreeCollection, record: TreeRecord): Path {
    const above = PARENT_COLLECTION[collection];
    const parent = above && this.lists[above].find(({ id }) => id === parentIdOf(collection, record));
    const path = parent ? this.pathTo(above, parent) : [];
    return 'houseId' in record ? path : [...path, { entry: record, index: 0 }];
  }

  private readHouse(entry: unknown, index: number, streetId: string, streetTime: number): void {
    this.path.push({ entry, index });
    const house = this.addHouse(entry, streetId);
    // Houses without a time of their own keep the file's order.
    house.createdAt ??= toInstant(streetTime + index);

    const personIds: string[] = [];
    for (const personEntry of this.childrenIn(entry, 'returnVisits')) {
      const person = this.addPerson(personEntry, house.id);
      person.createdAt ??= house.createdAt;
      personIds.push(person.id);
    }
    for (const visitEntry of this.childrenIn(entry, 'visits')) {
      const visit = this.addVisit(visitEntry, house.id);
      visit.createdAt ??= visit.at;
      const personId = visit.returnVisitId;
      if (personId && !personIds.includes(personId))
        this.refuseHere(`a call names '${excerpt(personId)}', which is no return visit of this house`);
    }
    this.path.pop();
  }

  private childrenIn(entry: unknown, name: string): unknown[] {
    const children = (entry as Record<string, unknown>)[name];
    return Array.isArray(children)
      ? children
      : this.refuseHere(describeFault(name, children, 'must be a list'));
  }

  private adderOf<C extends TreeCollection>(collection: C): EntryReader<C> {
    const read = entryReader(collection, this.refuseHere);
    const list = this.lists[collection];
    return (entry, parentId) => {
      const record = read(entry, parentId);
      this.ids.push(record.id);
      list.push(record);
      return record;
    };
  }
}
