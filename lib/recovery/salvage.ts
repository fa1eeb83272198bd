import type { ActionContext } from '@/lib/changes/changeSet';
import { mergeOwnCopies } from '@/lib/merge/values/ownCopies';
import type { Records } from '@/lib/records/records';
import {
  COLLECTIONS,
  isTreeCollection,
  PARENT_COLLECTION,
  parentIdOf,
  perCollection,
  TREE_COLLECTIONS,
  type TreeRecord,
} from '@/lib/records/tree';
import type { AnyRecord, Collection, RecordLists, RecordOf } from '@/lib/records/types';
import type { Part } from '@/lib/storage/layout';

import { mended } from './mend';
import { adoptOrphans } from './standIns';

export interface Salvage {
  lists: RecordLists;
  /** The kinds of record in which a field was damaged. */
  damaged: Set<Collection>;
}

/** Makes a sound tree of whichever parts could be read. `known` holds records that they are about to join. */
export function salvage(parts: readonly Part[], context: ActionContext, known?: Records): Salvage {
  const byId = perCollection(() => new Map<string, AnyRecord>());
  const damaged = new Set<Collection>();
  for (const { collection, records } of [...parts].sort((a, b) => a.serial - b.serial)) {
    for (const stored of records) {
      const record = mended(collection, stored, context);
      if (record !== stored) damaged.add(collection);
      // Without a root, a record may turn up in an old part too.
      const older = byId[collection].get(record.id) as TreeRecord | undefined;
      const isTwice = older && isTreeCollection(collection);
      byId[collection].set(
        record.id,
        isTwice ? mergeOwnCopies(collection, record as TreeRecord, older) : record,
      );
    }
  }

  const found = byId as { [C in Collection]: Map<string, RecordOf[C]> };
  for (const { id, forgotten } of found.deleted.values())
    if (forgotten) for (const collection of TREE_COLLECTIONS) found[collection].delete(id);
  for (const visit of found.visits.values()) {
    const { houseId } = found.returnVisits.get(visit.returnVisitId ?? '') ?? visit;
    if (houseId !== visit.houseId) found.visits.set(visit.id, { ...visit, houseId });
  }
  adoptOrphans(found, context.newId, (id) => known?.get('houses', id) !== undefined);
  for (const collection of TREE_COLLECTIONS)
    for (const id of byId[collection].keys()) found.deleted.delete(id);
  return { damaged, lists: perCollection((collection) => [...byId[collection].values()]) as RecordLists };
}

/** Whether any record has a damaged field or no parent. Too slow for a launch, so it is asked after a failure. */
export function holdsDamage(records: Records, context: ActionContext): boolean {
  return COLLECTIONS.some((collection) => {
    const above = PARENT_COLLECTION[collection];
    return records
      .list(collection)
      .some(
        (record) =>
          mended(collection, record, context) !== record ||
          (above && !records.get(above, parentIdOf(collection, record))),
      );
  });
}
