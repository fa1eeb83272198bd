import { EPOCH, latestOf, type Instant } from '@/lib/basics/instants';
import { isStandIn } from '@/lib/records/blanks';
import { fieldOf, type FieldGroup } from '@/lib/records/fields/table';
import { fieldsOf, type TreeCollection, type TreeRecord } from '@/lib/records/tree';

/** Whose a value is. A higher standing wins, whatever the times. */
export const STANDING = { madeUp: 0, neverFilled: 1, others: 2, own: 3 };

export function ownEditTime({ editedAt }: TreeRecord, group: FieldGroup): Instant | undefined {
  return editedAt && latestOf(group.map((field) => editedAt[field]));
}

export function isFilled(collection: TreeCollection, record: TreeRecord, name: string): boolean {
  const value = fieldsOf(record)[name];
  const { kind, fallback } = fieldOf(collection, name);
  return value !== undefined && value !== '' && !(kind === 'text' && value === fallback);
}

export function standingOf(collection: TreeCollection, record: TreeRecord, group: FieldGroup): number {
  const [lead] = group;
  if (ownEditTime(record, group)) return STANDING.own;
  if (record.othersEditedAt?.[lead]) return STANDING.others;
  if (isStandIn(record)) return STANDING.madeUp;
  const { emptyOnPurpose, kind } = fieldOf(collection, lead);
  if (emptyOnPurpose || isFilled(collection, record, lead))
    return record.fromOthers ? STANDING.others : STANDING.own;
  return !record.fromOthers && kind === 'link' ? STANDING.own : STANDING.neverFilled;
}

/** The greater rank wins: by standing, then the later edit, then filled over empty, and last by value. */
export function rankOf(collection: TreeCollection, record: TreeRecord, group: FieldGroup): string {
  const othersTime = record.othersEditedAt?.[group[0]];
  return JSON.stringify([
    standingOf(collection, record, group),
    ownEditTime(record, group) ?? othersTime ?? EPOCH,
    isFilled(collection, record, group[0]),
    group.map((field) => fieldsOf(record)[field] ?? ''),
    group.map((field) => record.editedAt?.[field] ?? ''),
    othersTime ?? '',
  ]);
}

export function hasSameValues(a: TreeRecord, b: TreeRecord, fields: readonly string[]): boolean {
  const [ours, theirs] = [fieldsOf(a), fieldsOf(b)];
  return fields.every((field) => ours[field] === theirs[field]);
}
