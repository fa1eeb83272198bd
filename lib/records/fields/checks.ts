import * as v from 'valibot';

import { instantProblem, readInstant } from '@/lib/basics/readInstant';
import { asStored, textProblem } from '@/lib/records/limits';
import { THEME_CHOICES } from '@/lib/records/preferences';

import type { Field, FieldTable, TextRule } from './field';
import { FIELDS, perTable } from './table';

// How values from a file or a damaged store are checked. Each message ends a sentence that starts with the field's name.

const MAX_ID_LENGTH = 100;

export type Check<T = unknown> = v.GenericSchema<unknown, T>;

const anyText = v.string('must be text');
export const flag = v.boolean('must be true or false');
const id = v.custom<string>(
  (value) => typeof value === 'string' && value.length > 0 && value.length <= MAX_ID_LENGTH,
  `must be text of 1 to ${MAX_ID_LENGTH} characters`,
);
const ids = v.array(id, 'must be a list');

/** Text that `read` turns into a value, or refuses by giving nothing. */
function converted(
  read: (text: string) => string | undefined,
  problem: (text: string) => string,
): Check<string> {
  const converting = v.pipe(
    v.unknown(),
    // Someone editing a file may well write house 12 without quotes.
    v.transform((value) => (Number.isSafeInteger(value) ? String(value) : (value as string))),
    anyText,
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const value = read(dataset.value);
      if (value === undefined) addIssue({ message: problem(dataset.value) });
      return value ?? NEVER;
    }),
  );
  // Nearly every value is right as it stands, and skipping the pipe for those speeds up a large import.
  return v.lazy((input) => (typeof input === 'string' && read(input) === input ? anyText : converting));
}

export const instant = converted(readInstant, instantProblem);

function text(rule: TextRule): Check<string> {
  return converted(
    (typed) => (textProblem(rule, typed) ? undefined : asStored(rule, typed)),
    (typed) =>
      typed.trim() === '' ? 'is empty' : `is longer than ${rule.max.toLocaleString('en')} characters`,
  );
}

function checkOf(field: Field): Check {
  switch (field.kind) {
    case 'text':
      return text(field);
    case 'flag':
      return flag;
    case 'instant':
      return instant;
    case 'choice':
      return v.picklist(field.of);
    case 'number': {
      const { min = -Number.MAX_VALUE, max = Number.MAX_VALUE } = field;
      return v.pipe(
        v.number('must be a number'),
        v.minValue(min, 'is out of range'),
        v.maxValue(max, 'is out of range'),
      );
    }
    case 'parent':
    case 'link':
      return id;
  }
}

function timesCheck(table: FieldTable): Check {
  const times = Object.fromEntries(Object.keys(table).map((name) => [name, v.nullish(instant)]));
  return v.pipe(
    v.object(times, 'must hold a time for each field'),
    v.transform((read) => Object.fromEntries(Object.entries(read).filter(([, time]) => time))),
  );
}

/** For each kind of record, a check for each field and for the bookkeeping that travels with it. */
export const CHECKS = perTable((table): Record<string, Check> => {
  const fields = Object.entries(table).map(([name, field]) => {
    const mayLack = field.optional || (field.fallback !== undefined && field.kind !== 'text');
    return [name, mayLack ? v.nullish(checkOf(field), field.fallback) : checkOf(field)] as const;
  });
  return {
    id,
    ...Object.fromEntries(fields),
    ...(table === FIELDS.territories && { updatedAt: instant }),
    createdAt: v.nullish(instant),
    editedAt: v.nullish(timesCheck(table)),
    othersEditedAt: v.nullish(timesCheck(table)),
    formerIds: v.nullish(ids),
    othersIds: v.nullish(ids),
    fromOthers: v.nullish(v.literal(true, 'must be true or absent')),
    keptAt: v.nullish(instant),
    countsFrom: v.nullish(instant),
  };
});

const namedTexts = v.record(anyText, anyText, 'must hold named texts');

export const DRAFT_CHECK = v.object({
  id,
  ownerId: anyText,
  form: anyText,
  values: namedTexts,
  base: v.optional(namedTexts),
  savedAt: instant,
});

export const DELETION_CHECK = v.object({
  id,
  at: v.optional(instant),
  forgotten: v.optional(v.literal(true, 'must be true or absent')),
  forgottenAt: v.optional(instant),
});

/** The settings that a backup carries. */
export const CHOICE_CHECKS = {
  defaultLeadMin: v.nullish(v.picklist(FIELDS.returnVisits.reminderLeadMin.of)),
  theme: v.nullish(v.picklist(THEME_CHOICES)),
  publisherName: v.nullish(anyText),
  lastExportAt: v.nullish(instant),
};
