import type { Change, ChangeSet } from '@/lib/records/changeSet';
import { subtreeOf } from '@/lib/records/descendants';
import { MissingRecordError, type Records } from '@/lib/records/records';
import { DEFAULT_SETTINGS } from '@/lib/records/settings';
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
import type { AnyRecord, Collection, Instant, RecordOf } from '@/lib/records/types';

import { stamp } from './stamp';

/** The records as they will be, while one change set is worked out. */
class Staging {
  private readonly staged = new Map<Collection, Map<string, AnyRecord | undefined>>();

  constructor(readonly records: Records) {}

  get<C extends Collection>(collection: C, id: string): RecordOf[C] | undefined {
    const own = this.staged.get(collection);
    return own?.has(id) ? (own.get(id) as RecordOf[C] | undefined) : this.records.get(collection, id);
  }

  set(collection: Collection, id: string, record: AnyRecord | undefined): void {
    const own = this.staged.get(collection);
    if (own) own.set(id, record);
    else this.staged.set(collection, new Map([[id, record]]));
  }

  changes(): Change[] {
    const changes: Change[] = [];
    this.staged.forEach((own, collection) =>
      own.forEach((after, id) => {
        const before = this.records.get(collection, id);
        if (before !== after) changes.push({ collection, id, before, after });
      }),
    );
    return changes;
  }
}

/** The one place where edits are stamped, deletions cascade and deleted ids are remembered. */
export function resolveChanges(records: Records, changeSet: ChangeSet, now: Instant): Change[] {
  const { put, remove, restated, kind = 'edit' } = changeSet;
  const staging = new Staging(records);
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

  const changes = staging.changes();
  const settings = staging.get('settings', DEFAULT_SETTINGS.id) ?? DEFAULT_SETTINGS;
  if (settings.changedSince || !changes.some(({ collection }) => isTreeCollection(collection)))
    return changes;
  const { id } = settings;
  const noted: Change = {
    collection: 'settings',
    id,
    before: records.get('settings', id),
    after: { ...settings, changedSince: now },
  };
  return [...changes.filter(({ collection }) => collection !== 'settings'), noted];
}

function putInTree(staging: Staging, collection: TreeCollection, record: TreeRecord): void {
  const above = PARENT_COLLECTION[collection];
  if (above && !staging.get(above, parentIdOf(collection, record))) throw new MissingRecordError();
  const callOn = 'returnVisitId' in record ? record.returnVisitId : undefined;
  const personIsGone = callOn !== undefined && !staging.get('returnVisits', callOn);
  staging.set(collection, record.id, personIsGone ? { ...record, returnVisitId: undefined } : record);
  for (const id of idsOf(record)) staging.set('deleted', id, undefined);
}

function removeFromTree(staging: Staging, collection: TreeCollection, id: string): void {
  const subtree = subtreeOf(staging.records, collection, id);
  if (collection === 'returnVisits') unlinkCalls(staging, id);
  for (const level of TREE_COLLECTIONS) {
    for (const record of subtree[level]) {
      staging.set(level, record.id, undefined);
      for (const deletedId of idsOf(record)) staging.set('deleted', deletedId, { id: deletedId });
      for (const draft of staging.records.childrenOf('drafts', record.id))
        staging.set('drafts', draft.id, undefined);
    }
  }
}

/** Not stamped, so that a device which still has the person keeps their calls. */
function unlinkCalls(staging: Staging, returnVisitId: string): void {
  const person = staging.records.get('returnVisits', returnVisitId);
  for (const { id } of person ? staging.records.childrenOf('visits', person.houseId) : []) {
    const visit = staging.get('visits', id);
    if (visit?.returnVisitId === returnVisitId)
      staging.set('visits', id, { ...visit, returnVisitId: undefined });
  }
}
