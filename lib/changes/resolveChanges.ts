import type { Instant } from '@/lib/basics/instants';
import { subtreeOf } from '@/lib/records/descendants';
import { MissingRecordError, type Records } from '@/lib/records/records';
import {
  COLLECTIONS,
  idsOf,
  isTreeCollection,
  PARENT_COLLECTION,
  parentIdOf,
  TREE_COLLECTIONS,
  type TreeCollection,
  type TreeRecord,
} from '@/lib/records/tree';
import type { AnyRecord, Collection } from '@/lib/records/types';

import type { Change, ChangeSet } from './changeSet';
import { StagedRecords } from './StagedRecords';
import { stamp } from './stamp';

/** The one place where edits are stamped, deletions cascade and deleted ids are remembered. */
export function resolveChanges(records: Records, changeSet: ChangeSet, now: Instant): Change[] {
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
      if (isManaged(collection)) removeFromTree(staging, collection, id);
      else staging.set(collection, id, undefined);
    });
  }

  return staging.changes();
}

function putInTree(staging: StagedRecords, collection: TreeCollection, record: TreeRecord): void {
  const above = PARENT_COLLECTION[collection];
  if (above && !staging.get(above, parentIdOf(collection, record))) throw new MissingRecordError();
  const callOn = 'returnVisitId' in record ? record.returnVisitId : undefined;
  const personIsGone = callOn !== undefined && !staging.get('returnVisits', callOn);
  staging.set(collection, record.id, personIsGone ? { ...record, returnVisitId: undefined } : record);
  for (const id of idsOf(record)) staging.set('deleted', id, undefined);
}

function removeFromTree(staging: StagedRecords, collection: TreeCollection, id: string): void {
  const subtree = subtreeOf(staging.beneath, collection, id);
  if (collection === 'returnVisits') unlinkCalls(staging, id);
  for (const level of TREE_COLLECTIONS) {
    for (const record of subtree[level]) {
      staging.set(level, record.id, undefined);
      for (const deletedId of idsOf(record)) staging.set('deleted', deletedId, { id: deletedId });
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
