import * as v from 'valibot';

import type { Field, TextRule } from '@/lib/records/fields/field';
import { FIELDS } from '@/lib/records/fields/table';
import { asStored, textProblem } from '@/lib/records/limits';
import { THEME_CHOICES } from '@/lib/records/preferences';
import type { TreeCollection } from '@/lib/records/tree';
import type { RecordOf } from '@/lib/records/types';

import { instantProblem, readInstant } from './readInstant';

// One record at a time, without its children. Each message ends a sentence that starts with the field's name.

const MAX_ID_LENGTH = 100;

type Reader<T> = v.GenericSchema<unknown, T>;

const anyText = v.string('must be text');
const flag = v.boolean('must be true or false');
const anyNumber = v.number('must be a number');
const children = v.custom<unknown[]>(Array.isArray, 'must be a list');
const id = v.custom<string>(
  (value) => typeof value === 'string' && value.length > 0 && value.length <= MAX_ID_LENGTH,
  `must be text of 1 to ${MAX_ID_LENGTH} characters`,
);

/** Text that `read` turns into a value, or refuses by giving nothing. */
function converted(
  read: (text: string) => string | undefined,
  problem: (text: string) => string,
): v.GenericSchema<string> {
  const converting = v.pipe(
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

const instant = converted(readInstant, instantProblem);

function text(rule: TextRule): v.GenericSchema<string> {
  return converted(
    (typed) => (textProblem(rule, typed) ? undefined : asStored(rule, typed)),
    (typed) =>
      typed.trim() === '' ? 'is empty' : `is longer than ${rule.max.toLocaleString('en')} characters`,
  );
}

/** Someone editing a file may well write house 12 without quotes. */
function textOrWholeNumber(rule: TextRule): Reader<string> {
  const quoted = v.transform((value: unknown) =>
    Number.isSafeInteger(value) ? String(value) : (value as string),
  );
  return v.pipe(v.unknown(), quoted, text(rule));
}

function valueSchema(field: Field): Reader<unknown> {
  switch (field.kind) {
    case 'text':
      return field.isNote ? text(field) : textOrWholeNumber(field);
    case 'flag':
      return flag;
    case 'instant':
      return instant;
    case 'choice':
      return v.picklist(field.of);
    case 'number': {
      const { min = -Number.MAX_VALUE, max = Number.MAX_VALUE } = field;
      return v.pipe(anyNumber, v.minValue(min, 'is out of range'), v.maxValue(max, 'is out of range'));
    }
    default:
      return id;
  }
}

function recordSchema<C extends TreeCollection, Extra extends v.ObjectEntries>(
  collection: C,
  extra: Extra,
): Reader<RecordOf[C] & v.InferOutput<v.ObjectSchema<Extra, undefined>>> {
  const fields = Object.entries<Field>(FIELDS[collection]).filter(([, { reach }]) => reach !== 'phone');
  const times = v.pipe(
    v.object(
      Object.fromEntries(fields.map(([name]) => [name, v.nullish(instant)])),
      'must hold a time for each field',
    ),
    v.transform((read) => Object.fromEntries(Object.entries(read).filter(([, time]) => time))),
  );
  const values = fields
    .filter(([, { kind }]) => kind !== 'parent')
    .map(([name, field]) => {
      const mayLack = field.optional || (field.fallback !== undefined && field.kind !== 'text');
      return [name, mayLack ? v.nullish(valueSchema(field), field.fallback) : valueSchema(field)];
    });
  return v.object({
    id,
    createdAt: v.nullish(instant),
    formerIds: v.nullish(v.array(id, 'must be a list')),
    editedAt: v.nullish(times),
    ...Object.fromEntries(values),
    ...extra,
  }) as never;
}

export const FileSchema = v.object({
  exportedAt: v.nullish(instant),
  notesIncluded: v.nullish(flag, true),
  settings: v.nullish(
    v.object(
      {
        defaultLeadMin: v.nullish(v.picklist(FIELDS.returnVisits.reminderLeadMin.of)),
        theme: v.nullish(v.picklist(THEME_CHOICES)),
        lastExportAt: v.nullish(instant),
      },
      'must hold named values',
    ),
  ),
  territories: children,
});

export const TerritorySchema = recordSchema('territories', { updatedAt: instant, streets: children });
export const StreetSchema = recordSchema('streets', { houses: children });
export const HouseSchema = recordSchema('houses', { visits: children, returnVisits: children });
export const ReturnVisitSchema = recordSchema('returnVisits', {});
export const VisitSchema = recordSchema('visits', {});
