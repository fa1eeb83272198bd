import * as s from 'superstruct';

import { ID, INSTANT, type Check } from './fields/checks';
import { FIELDS } from './fields/table';
import { THEME_CHOICES, type Settings } from './preferences';

// For what is stored beside the tree of records.

function schemaOf({ read, problem }: Check<string>): s.Struct<string, null> {
  const stored = s.define<string>(
    'checked',
    (value) => read(value) !== undefined || (problem?.(value) ?? false),
  );
  return s.coerce(stored, s.string(), (value) => read(value) ?? value);
}

/** In a file, a value that may be absent may also be null. */
export function mayLack<T>(schema: s.Struct<T>): s.Struct<T | undefined> {
  return s.coerce(s.optional(schema), s.literal(null), () => undefined);
}

export const instant = schemaOf(INSTANT);
const id = schemaOf(ID);
const namedTexts = s.record(s.string(), s.string());
const mark = s.optional(s.literal(true));

export const DraftSchema = s.object({
  id,
  ownerId: s.string(),
  form: s.string(),
  values: namedTexts,
  base: s.optional(namedTexts),
  savedAt: instant,
});

export const DeletionSchema = s.object({
  id,
  at: s.optional(instant),
  forgotten: mark,
  forgottenAt: s.optional(instant),
});

export const BACKED_UP_SETTINGS = {
  defaultLeadMin: mayLack(s.enums(FIELDS.returnVisits.reminderLeadMin.of)),
  theme: mayLack(s.enums(THEME_CHOICES)),
  publisherName: mayLack(s.string()),
  lastExportAt: mayLack(instant),
};

const order = s.type({ filter: s.string(), side: s.string(), reversed: s.boolean() });

export const SETTINGS = {
  ...BACKED_UP_SETTINGS,
  lastBackupAt: s.optional(instant),
  changedSince: s.optional(instant),
  isSafetyCopyFresh: mark,
  exactTimingOffered: mark,
  recentVisitIds: s.optional(s.array(id)),
  walks: s.optional(s.array(s.type({ id, order }))),
  lastWalk: s.optional(s.type({ order })),
} satisfies Record<Exclude<keyof Settings, 'id'>, unknown>;
