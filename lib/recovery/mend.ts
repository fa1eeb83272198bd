import * as v from 'valibot';

import { EPOCH } from '@/lib/basics/instants';
import type { ActionContext } from '@/lib/changes/changeSet';
import { withTimes } from '@/lib/changes/stamp';
import { RECOVERED } from '@/lib/records/blanks';
import {
  CHECKS,
  CHOICE_CHECKS,
  DELETION_CHECK,
  DRAFT_CHECK,
  instant,
  type Check,
} from '@/lib/records/fields/checks';
import type { Field, FieldTable } from '@/lib/records/fields/field';
import { FIELD_GROUPS, FIELDS } from '@/lib/records/fields/table';
import { DEFAULT_SETTINGS } from '@/lib/records/settings';
import { fieldsOf, isTreeCollection, perCollection, type TreeRecord } from '@/lib/records/tree';
import { NO_PARENT, type AnyRecord, type Collection } from '@/lib/records/types';

const OTHER_CHECKS = {
  settings: { ...CHOICE_CHECKS, lastBackupAt: v.optional(instant), changedSince: v.optional(instant) },
  drafts: DRAFT_CHECK.entries,
  deleted: DELETION_CHECK.entries,
};

const STORED_CHECKS = perCollection((collection) =>
  Object.entries<Check>(
    isTreeCollection(collection)
      ? { ...CHECKS[collection], createdAt: instant, importedText: v.optional(v.array(v.string())) }
      : OTHER_CHECKS[collection],
  ),
);

function standInFor(name: string, field: Field, date: string, newId: () => string): unknown {
  if (field.optional) return undefined;
  switch (field.kind) {
    case 'text':
      return field.required ? RECOVERED : '';
    case 'flag':
      // Passing a house by is better than calling on one that asked not to be.
      return field.fallback ?? name === 'doNotCall';
    case 'choice':
      return field.fallback ?? field.of[0];
    case 'instant':
      return date;
    case 'number':
      return 0;
    case 'parent':
    case 'link':
      return newId();
  }
}

/** The record itself if it is sound. Otherwise a copy with a stand-in for each damaged field. */
export function mended(collection: Collection, record: AnyRecord, { now, newId }: ActionContext): AnyRecord {
  const stored = fieldsOf(record);
  const table: FieldTable = isTreeCollection(collection) ? FIELDS[collection] : {};
  const repairs: Record<string, unknown> = {};
  for (const [name, check] of STORED_CHECKS[collection]) {
    const value = stored[name];
    const field = table[name];
    // Text is worth keeping even if it is too long.
    if (field?.kind === 'text' && typeof value === 'string' && (value !== '' || !field.required)) continue;
    const { success, output } = v.safeParse(check, value ?? undefined);
    if (success && value !== null) {
      if (typeof output !== 'object' && output !== value) repairs[name] = output;
      continue;
    }
    const date = [stored.createdAt, stored.at].find((time) => v.is(instant, time)) ?? now;
    const texts = Object.entries(Object(value)).filter(
      ([, text]) => typeof value === 'object' && typeof text === 'string',
    );
    const others: Record<string, unknown> = {
      ...DEFAULT_SETTINGS,
      id: newId(),
      createdAt: date,
      updatedAt: date,
      savedAt: now,
      ownerId: NO_PARENT,
      form: '',
      values: Object.fromEntries(texts),
    };
    repairs[name] = field ? standInFor(name, field, String(date), newId) : others[name];
  }
  if (Object.keys(repairs).length === 0) return record;
  if (!isTreeCollection(collection)) return { ...record, ...repairs };

  // The stand-ins are not the user's own values, so a backup's outrank them.
  const repaired = { ...record, ...repairs } as TreeRecord;
  const groups = FIELD_GROUPS[collection].filter(([lead]) => lead in repairs);
  return {
    ...repaired,
    editedAt: withTimes(repaired.editedAt, groups.flat(), () => undefined),
    othersEditedAt: withTimes(
      repaired.othersEditedAt,
      groups.map(([lead]) => lead),
      () => EPOCH,
    ),
  };
}
