import type { Records } from '@/lib/records/records';
import { fieldsOf, isTreeCollection, perCollection, type TreeRecord } from '@/lib/records/tree';
import type { AnyRecord, Draft, RecordLists } from '@/lib/records/types';

import type { Change, ChangeSet } from './changeSet';

/** Takes `changes` back, and leaves alone whatever has been edited since. */
export function inverseOf(changes: readonly Change[], records: Records): ChangeSet {
  const put = perCollection((): AnyRecord[] => []);
  const remove = perCollection((): string[] => []);
  const removedIds = new Set(changes.filter(({ after }) => !after).map(({ id }) => id));
  // Undoing a save gives its text back as a draft, so a stray tap on Undo loses nothing.
  const mayReturn = ({ ownerId }: Draft): boolean =>
    removedIds.has(ownerId) || !records.get('deleted', ownerId);

  for (const { collection, id, before, after } of changes) {
    if (collection === 'drafts' && !after && mayReturn(before as Draft)) put.drafts.push(before as Draft);
    if (!isTreeCollection(collection)) continue;
    const current = records.get(collection, id);
    if (!before) remove[collection].push(id);
    else if (!after && !current) put[collection].push(before);
    else if (after && current)
      put[collection].push(revert(current, before as TreeRecord, after as TreeRecord));
  }
  return { kind: 'undo', put: put as RecordLists, remove };
}

/** Takes `changes` back exactly. No record may have been edited since, though the settings may. */
export function rewindOf(changes: readonly Change[], records: Records): ChangeSet {
  const resolved = changes.flatMap(({ collection, id, before, after }) => {
    const current = records.get(collection, id);
    return collection === 'settings' && current !== after
      ? []
      : { collection, id, before: current, after: before };
  });
  return { resolved, isRewind: resolved.length === changes.length };
}

function revert(current: TreeRecord, before: TreeRecord, after: TreeRecord): TreeRecord {
  const isSame = (a: TreeRecord, b: TreeRecord, field: string): boolean =>
    fieldsOf(a)[field] === fieldsOf(b)[field] && a.editedAt?.[field] === b.editedAt?.[field];

  const values: Record<string, unknown> = {};
  const editedAt = { ...current.editedAt };
  for (const field of Object.keys({ ...before, ...after, ...after.editedAt })) {
    if (field === 'editedAt' || isSame(before, after, field) || !isSame(current, after, field)) continue;
    values[field] = fieldsOf(before)[field];
    const previousTime = before.editedAt?.[field];
    if (previousTime) editedAt[field] = previousTime;
    else delete editedAt[field];
  }
  return { ...current, ...values, editedAt: Object.keys(editedAt).length > 0 ? editedAt : undefined };
}
