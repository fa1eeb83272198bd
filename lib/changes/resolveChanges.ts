import { strictlyAfter, type Instant } from '@/lib/basics/instants';
import { subtreeOf } from '@/lib/records/descendants';
import { MissingRecordError, type Records } from '@/lib/records/records';
import {
  COLLECTIONS,
  everyIdOf,
  isTreeCollection,
  PARENT_COLLECTION,
  parentIdOf,
  TREE_COLLECTIONS,
  type TreeCollection,
  type TreeRecord,
} from '@/lib/records/tree';
import type { AnyRecord, Collection, House } from '@/lib/records/types';

import type { Change, ChangeSet } from './changeSet';
import { StagedRecords } from './StagedRecords';
import { stamp } from './stamp';

/** The one place where edits are stamped, deletions cascade and deleted ids are remembered. */
export function resolveChanges(records: Records, changeSet: ChangeSet, now: Instant): readonly Change[] {
  if (changeSet.resolved) return changeSet.resolved;
  const { put, remove, restated, kind = 'edit' } = changeSet;
  const staging = new StagedRecords(records);
  const isManaged = (collection: Collection): collection is TreeCollection =>
    kind !== 'verbatim' && isTreeCollection(collection);

  for (const collection of COLLECTIONS) {
    put?.[collection]?.forEach((record: AnyRecord) => {
      if (!isManaged(collection)) return staging.set(collection, record.id, record);
      const before = records.get(collection, record.id);
      const after = record as TreeRecord;
      const isEdit = before && kind === 'edit';
      putInTree(
        staging,
        collection,
        isEdit ? stamp(collection, before, after, now, restated?.[record.id]) : after,
      );
    });
  }
  for (const collection of COLLECTIONS) {
    remove?.[collection]?.forEach((id) => {
      if (isManaged(collection)) removeFromTree(staging, collection, id, now);
      else staging.set(collection, id, undefined);
    });
  }

  return staging.changes();
}

function putInTree(staging: StagedRecords, collection: TreeCollection, record: TreeRecord): void {
  const above = PARENT_COLLECTION[collection];
  if (above && !staging.get(above, parentIdOf(collection, record))) throw new MissingRecordError();
  const callOn = 'returnVisitId' in record ? record.returnVisitId : undefined;
  const personIsGone = callOn !== undefined && staging.get('deleted', callOn) !== undefined;
  staging.set(collection, record.id, personIsGone ? { ...record, returnVisitId: undefined } : record);
  if (!staging.beneath.get(collection, record.id))
    for (const id of everyIdOf(record)) staging.set('deleted', id, undefined);
}

function removeFromTree(staging: StagedRecords, collection: TreeCollection, id: string, now: Instant): void {
  const subtree = subtreeOf(staging.beneath, collection, id);
  if (collection === 'returnVisits') unlinkCalls(staging, id);
  for (const level of TREE_COLLECTIONS) {
    const above = PARENT_COLLECTION[level];
    for (const record of subtree[level]) {
      // The same set may have moved it out from under what is being removed.
      const parentId = parentIdOf(level, staging.get(level, record.id) ?? record);
      if (record.id !== id && above && staging.get(above, parentId)) continue;
      staging.set(level, record.id, undefined);
      const at = strictlyAfter(record.keptAt, now);
      const { forgottenAt } = record as Partial<House>;
      for (const deletedId of everyIdOf(record))
        if (!staging.get(level, deletedId))
          staging.set('deleted', deletedId, { id: deletedId, at, forgottenAt });
      for (const draft of staging.beneath.childrenOf('drafts', record.id))
        staging.set('drafts', draft.id, undefined);
    }
  }
}

/** Not stamped, so that a device which still has the person keeps their calls. */
function unlinkCalls(staging: StagedRecords, returnVisitId: string): void {
  const person = staging.beneath.get('returnVisits', returnVisitId);
  for (const { id } of person ? staging.beneath.childrenOf('visits', person.houseId) : []) {
    const visit = staging.get('visits', id);
    if (visit?.returnVisitId === returnVisitId)
      staging.set('visits', id, { ...visit, returnVisitId: undefined });
  }
}
