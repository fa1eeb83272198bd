import { latestOf, strictlyAfter, type Instant } from '@/lib/basics/instants';
import { FIELD_GROUPS } from '@/lib/records/fields/table';
import { DATE_FIELD } from '@/lib/records/futureDates';
import { fieldsOf, type TreeCollection, type TreeRecord } from '@/lib/records/tree';
import type { Times } from '@/lib/records/types';

/** `times` with those of some fields set or taken out. With none left, it is absent. */
export function withTimes(
  times: Times | undefined,
  fields: readonly string[],
  timeOf: (field: string) => Instant | undefined,
): Times | undefined {
  const next = { ...times };
  for (const field of fields) {
    const time = timeOf(field);
    if (time) next[field] = time;
    else delete next[field];
  }
  return Object.keys(next).length > 0 ? next : undefined;
}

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
  const edited = groups.flat();
  const stamped = { ...after, editedAt: before.editedAt };
  for (const group of groups) {
    const time = strictlyAfter(latestOf(group.map((field) => before.editedAt?.[field])), now);
    stamped.editedAt = withTimes(stamped.editedAt, group, () => time);
  }
  // What was known of the old values does not hold for the new.
  if (before.othersEditedAt)
    stamped.othersEditedAt = withTimes(before.othersEditedAt, edited, () => undefined);
  if (before.importedText) {
    const untouched = before.importedText.filter((field) => !isEdited(field));
    stamped.importedText = untouched.length > 0 ? untouched : undefined;
  }
  if (before.countsFrom && edited.includes(DATE_FIELD[collection] ?? '')) stamped.countsFrom = undefined;
  return 'updatedAt' in before ? { ...stamped, updatedAt: strictlyAfter(before.updatedAt, now) } : stamped;
}
