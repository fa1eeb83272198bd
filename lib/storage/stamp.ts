import { latestOf, strictlyAfter } from '@/lib/records/instants';
import { fieldsOf, groupsOf, type TreeCollection, type TreeRecord } from '@/lib/records/tree';
import type { AnyRecord, Instant } from '@/lib/records/types';

const BOOKKEEPING = new Set(['editedAt', 'formerIds', 'updatedAt', 'notificationId']);

/** The user's fields that differ, with any that belong together with them. */
function editedGroups(
  collection: TreeCollection,
  before: AnyRecord,
  after: AnyRecord,
  restated: readonly string[] = [],
): (readonly string[])[] {
  const edited = Object.keys({ ...before, ...after }).filter(
    (field) =>
      !BOOKKEEPING.has(field) &&
      (fieldsOf(before)[field] !== fieldsOf(after)[field] || restated.includes(field)),
  );
  return groupsOf(collection, edited);
}

/** `after` with a time on each edited field, or `before` itself if nothing was edited. */
export function stamp(
  collection: TreeCollection,
  before: TreeRecord,
  after: TreeRecord,
  now: Instant,
  restated?: readonly string[],
): TreeRecord {
  const groups = editedGroups(collection, before, after, restated);
  if (groups.length === 0) return before;
  const editedAt = { ...before.editedAt };
  for (const group of groups) {
    const time = strictlyAfter(latestOf(group.map((field) => editedAt[field])), now);
    for (const field of group) editedAt[field] = time;
  }
  return 'updatedAt' in before
    ? { ...after, editedAt, updatedAt: strictlyAfter(before.updatedAt, now) }
    : { ...after, editedAt };
}
