import { latestOf, strictlyAfter, type Instant } from '@/lib/basics/instants';
import { FIELD_GROUPS } from '@/lib/records/fields/table';
import { fieldsOf, type TreeCollection, type TreeRecord } from '@/lib/records/tree';

/** `after` with a time on each edited field, or `before` itself if nothing was edited. */
export function stamp(
  collection: TreeCollection,
  before: TreeRecord,
  after: TreeRecord,
  now: Instant,
  restated: readonly string[] = [],
): TreeRecord {
  const isEdited = (field: string): boolean =>
    fieldsOf(before)[field] !== fieldsOf(after)[field] || restated.includes(field);
  const groups = FIELD_GROUPS[collection].filter((group) => group.some(isEdited));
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
