import { EPOCH } from '@/lib/basics/instants';
import type { ActionContext } from '@/lib/changes/changeSet';
import { withTimes } from '@/lib/changes/stamp';
import { RECOVERED } from '@/lib/records/blanks';
import { CHECKS, IDS, INSTANT, type Check } from '@/lib/records/fields/checks';
import type { Field, FieldTable } from '@/lib/records/fields/field';
import { FIELD_GROUPS, FIELDS } from '@/lib/records/fields/table';
import { DeletionSchema, DraftSchema, SETTINGS } from '@/lib/records/schemas';
import { DEFAULT_SETTINGS } from '@/lib/records/settings';
import { fieldsOf, isTreeCollection, perCollection, type TreeRecord } from '@/lib/records/tree';
import { NO_PARENT, type AnyRecord, type Collection } from '@/lib/records/types';

const SCHEMAS = { settings: SETTINGS, drafts: DraftSchema.schema, deleted: DeletionSchema.schema };

const STORED_CHECKS = perCollection((collection): [string, Check][] =>
  isTreeCollection(collection)
    ? [
        ...new Map([
          ...CHECKS[collection],
          ['createdAt', INSTANT],
          ['importedText', { ...IDS, mayLack: true }],
        ]),
      ]
    : Object.entries<{ is: (value: unknown) => boolean }>(SCHEMAS[collection]).map(([name, schema]) => [
        name,
        { read: (value) => (schema.is(value) ? value : undefined), mayLack: schema.is(undefined) },
      ]),
);

function standInForField(name: string, field: Field, date: unknown, newId: () => string): unknown {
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

function standInFor(
  name: string,
  field: Field | undefined,
  record: AnyRecord,
  { now, newId }: ActionContext,
): unknown {
  const { createdAt, at, values } = fieldsOf(record);
  const date = INSTANT.read(createdAt) ?? INSTANT.read(at) ?? now;
  if (field) return standInForField(name, field, date, newId);
  const typed = Object.entries(typeof values === 'object' ? { ...values } : {});
  const others: Record<string, unknown> = {
    ...DEFAULT_SETTINGS,
    id: newId(),
    createdAt: date,
    updatedAt: date,
    savedAt: now,
    ownerId: NO_PARENT,
    form: '',
    values: Object.fromEntries(typed.filter(([, text]) => typeof text === 'string')),
  };
  return others[name];
}

function repairsOf(
  collection: Collection,
  record: AnyRecord,
  context: ActionContext,
): Record<string, unknown> {
  const table: FieldTable = isTreeCollection(collection) ? FIELDS[collection] : {};
  const repairs: Record<string, unknown> = {};
  for (const [name, check] of STORED_CHECKS[collection]) {
    const value = fieldsOf(record)[name];
    const field = table[name];
    // Text is worth keeping even if it is too long.
    if (field?.kind === 'text' && typeof value === 'string' && (value !== '' || !field.required)) continue;
    if (value === undefined && check.mayLack) continue;
    const read = check.read(value ?? undefined);
    if (read === undefined) repairs[name] = standInFor(name, field, record, context);
    else if (typeof read !== 'object' && read !== value) repairs[name] = read;
  }
  const { lat, lng } = { ...fieldsOf(record), ...repairs };
  return (lat === undefined) === (lng === undefined)
    ? repairs
    : { ...repairs, lat: undefined, lng: undefined };
}

/** The record itself if it is sound. Otherwise a copy with a stand-in for each damaged field. */
export function mended(collection: Collection, record: AnyRecord, context: ActionContext): AnyRecord {
  const repairs = repairsOf(collection, record, context);
  if (Object.keys(repairs).length === 0) return record;
  if (!isTreeCollection(collection)) return { ...record, ...repairs };

  // The stand-ins are not the user's own values, so a backup's outrank them.
  const repaired = { ...record, ...repairs } as TreeRecord;
  const groups = FIELD_GROUPS[collection].filter(([lead]) => lead in repairs);
  const leads = groups.map(([lead]) => lead);
  return {
    ...repaired,
    editedAt: withTimes(repaired.editedAt, groups.flat(), () => undefined),
    othersEditedAt: withTimes(repaired.othersEditedAt, leads, () => EPOCH),
  };
}
