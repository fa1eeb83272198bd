import { EPOCH } from '@/lib/basics/instants';
import { houseKey, streetKey, territoryKey } from '@/lib/places/identity';
import { blankTerritory, isMadeUp, RECOVERED } from '@/lib/records/blanks';
import type { TextRule } from '@/lib/records/fields/field';
import { FIELDS } from '@/lib/records/fields/table';
import { parentIdOf, perCollection, TREE_COLLECTIONS } from '@/lib/records/tree';
import type { AnyRecord, Collection, House, RecordLists, RecordOf, Street } from '@/lib/records/types';
import type { Part } from '@/lib/storage/layout';

type Found = { [C in Collection]: Map<string, RecordOf[C]> };

/** Makes a sound tree of whichever parts could be read, leaving no record out. */
export function salvage(parts: readonly Part[], newId: () => string): RecordLists {
  const byId = perCollection(() => new Map<string, AnyRecord>());
  // Without a root, a record may turn up in an old part too. The later part wins, unless it only has a stand-in.
  for (const { collection, records } of [...parts].sort((a, b) => a.serial - b.serial)) {
    for (const record of records) {
      if (!isMadeUp(record) || !byId[collection].has(record.id)) byId[collection].set(record.id, record);
    }
  }
  const found = byId as Found;

  adoptOrphans(found, newId);
  for (const visit of found.visits.values()) {
    const personIsLost = visit.returnVisitId !== undefined && !found.returnVisits.has(visit.returnVisitId);
    if (personIsLost) found.visits.set(visit.id, { ...visit, returnVisitId: undefined });
  }
  for (const collection of TREE_COLLECTIONS)
    for (const id of byId[collection].keys()) found.deleted.delete(id);

  numberRepeats(found.territories, 'name', FIELDS.territories.name, territoryKey);
  numberRepeats(
    found.streets,
    'name',
    FIELDS.streets.name,
    (street) => street.territoryId + streetKey(street),
  );
  numberRepeats(found.houses, 'number', FIELDS.houses.number, (house) => house.streetId + houseKey(house));
  return perCollection((collection) => [...byId[collection].values()]) as RecordLists;
}

/** Old parts without whatever the current ones say has been deleted since. */
export function withoutDeleted(old: readonly Part[], current: readonly Part[]): Part[] {
  const deletions = current.filter(({ collection }) => collection === 'deleted');
  const deleted = new Set(deletions.flatMap(({ records }) => records).map(({ id }) => id));
  return old.map((part) => ({
    ...part,
    records: part.records.filter(
      (record) => !deleted.has(record.id) && !deleted.has(parentIdOf(part.collection, record)),
    ),
  }));
}

/** A stand-in parent takes the lost one's id, so that importing a backup puts its children back in place. */
function adoptOrphans(found: Found, newId: () => string): void {
  const streetId = newId();
  const territoryId = newId();
  for (const { houseId: id } of [...found.visits.values(), ...found.returnVisits.values()]) {
    const house: House = { id, streetId, number: RECOVERED, doNotCall: false, createdAt: EPOCH };
    if (!found.houses.has(id)) found.houses.set(id, house);
  }
  // The lost house's flag is unknown, so a do-not-call visit there is taken to stand.
  for (const { houseId, outcome, at } of found.visits.values()) {
    const house = outcome === 'do_not_call' ? found.houses.get(houseId) : undefined;
    if (house?.streetId === streetId)
      found.houses.set(houseId, { ...house, doNotCall: true, doNotCallSince: at });
  }
  for (const { streetId: id } of found.houses.values()) {
    const street: Street = {
      id,
      territoryId,
      name: RECOVERED,
      sortIndex: 0,
      createdAt: EPOCH,
    };
    if (!found.streets.has(id)) found.streets.set(id, street);
  }
  for (const { territoryId: id } of found.streets.values()) {
    if (!found.territories.has(id)) found.territories.set(id, blankTerritory(id, RECOVERED, EPOCH));
  }
}

/** Keeps siblings' names unique: "Recovered", "Recovered 2" and so on. */
function numberRepeats<Field extends string, T extends AnyRecord & Record<Field, string>>(
  records: Map<string, T>,
  field: Field,
  { max }: TextRule,
  keyOf: (record: T) => string,
): void {
  const uses = new Map<string, number>();
  for (const record of records.values()) {
    const key = keyOf(record);
    let renamed = record;
    while (uses.has(keyOf(renamed))) {
      const count = (uses.get(key) ?? 1) + 1;
      uses.set(key, count);
      const suffix = ` ${count}`;
      renamed = { ...record, [field]: [...record[field]].slice(0, max - suffix.length).join('') + suffix };
    }
    uses.set(keyOf(renamed), 1);
    records.set(record.id, renamed);
  }
}
