import { EPOCH, latestOf, type Instant } from '@/lib/basics/instants';
import { compareStrings } from '@/lib/basics/text';
import { isRecoveredName } from '@/lib/records/blanks';
import { FIELD_GROUPS } from '@/lib/records/fields/table';
import { fieldsOf, idsOf, type TreeCollection, type TreeRecord } from '@/lib/records/tree';

import { MARKER_LABEL, VALUE_FIELDS } from '../format';

type Value = string | number | boolean | undefined;

/** A field's value, or undefined where it says nothing. */
function filledValue(record: TreeRecord, field: string): Value {
  const value = fieldsOf(record)[field] as Value;
  const isPlaceholder =
    field === 'personLabel' ? value === MARKER_LABEL : isRecoveredName(value, record.createdAt);
  return value === '' || isPlaceholder ? undefined : value;
}

function editTime(record: TreeRecord, group: readonly string[]): Instant | undefined {
  return record.editedAt && latestOf(group.map((field) => record.editedAt?.[field]));
}

/** The later edit wins. On a tie, filled beats empty, and then the greater value. */
function outranks(challenger: TreeRecord, holder: TreeRecord, group: readonly string[]): boolean {
  const byTime = compareStrings(editTime(challenger, group) ?? '', editTime(holder, group) ?? '');
  if (byTime !== 0) return byTime > 0;
  for (const field of group) {
    const theirs = filledValue(challenger, field);
    const ours = filledValue(holder, field);
    if (theirs !== ours) return ours === undefined || (theirs !== undefined && theirs > ours);
  }
  return false;
}

function mergeIdentity(held: TreeRecord, other: TreeRecord): Record<string, unknown> {
  const taken: Record<string, unknown> = {};
  // The epoch marks a parent made up by a recovery, whose real age is unknown.
  if (other.createdAt !== EPOCH && (held.createdAt === EPOCH || other.createdAt < held.createdAt)) {
    taken.createdAt = other.createdAt;
  }
  if ('updatedAt' in held && 'updatedAt' in other && other.updatedAt > held.updatedAt)
    taken.updatedAt = other.updatedAt;
  if (held.id === other.id && !other.formerIds) return taken;

  const id = held.id < other.id ? held.id : other.id;
  const formerIds = [...new Set([...idsOf(held), ...idsOf(other)])].filter((former) => former !== id).sort();
  const isKnown = id === held.id && formerIds.every((former) => held.formerIds?.includes(former));
  return isKnown ? taken : { ...taken, id, formerIds };
}

/**
 * Two copies of a record as one, field by field. The order of the two never changes the values.
 * Gives `held` itself when `other` adds nothing.
 */
export function mergeCopies(collection: TreeCollection, held: TreeRecord, other: TreeRecord): TreeRecord {
  const taken = mergeIdentity(held, other);
  const ours = fieldsOf(held);
  const theirs = fieldsOf(other);
  const isPlainCopy =
    !other.editedAt && VALUE_FIELDS[collection].every((field) => ours[field] === theirs[field]);

  let editedAt = held.editedAt;
  for (const group of isPlainCopy ? [] : FIELD_GROUPS[collection]) {
    if (!VALUE_FIELDS[collection].includes(group[0]) || !outranks(other, held, group)) continue;
    const time = editTime(other, group);
    for (const field of group) {
      taken[field] = theirs[field];
      if (time) editedAt = { ...editedAt, [field]: time };
    }
  }
  return Object.keys(taken).length === 0 ? held : { ...held, ...taken, editedAt };
}
