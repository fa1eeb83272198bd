import * as v from 'valibot';

import { asStored, TEXT_RULES, textProblem, type TextRule } from '@/lib/records/limits';
import type { TreeCollection } from '@/lib/records/tree';
import { LEAD_MINUTES, OUTCOMES, STREET_ORDERS, THEME_CHOICES, type Instant } from '@/lib/records/types';

import { VALUE_FIELDS } from '../format';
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

function between(min: number, max: number): Reader<number> {
  return v.pipe(anyNumber, v.minValue(min, 'is out of range'), v.maxValue(max, 'is out of range'));
}

function editTimes(collection: TreeCollection): Reader<Record<string, Instant>> {
  const known = Object.fromEntries(VALUE_FIELDS[collection].map((field) => [field, v.nullish(instant)]));
  return v.pipe(
    v.object(known, 'must hold a time for each field'),
    v.transform(
      (times) =>
        Object.fromEntries(Object.entries(times).filter(([, time]) => time)) as Record<string, Instant>,
    ),
  );
}

const identity = { id, createdAt: v.nullish(instant), formerIds: v.nullish(v.array(id, 'must be a list')) };
const pin = { lat: v.nullish(between(-90, 90)), lng: v.nullish(between(-180, 180)) };
const wishes = { interests: text(TEXT_RULES.interests), requests: text(TEXT_RULES.requests) };
const leadMinutes = v.picklist(LEAD_MINUTES);

export const FileSchema = v.object({
  exportedAt: v.nullish(instant),
  notesIncluded: v.nullish(flag, true),
  settings: v.nullish(
    v.object(
      {
        defaultLeadMin: v.nullish(leadMinutes),
        theme: v.nullish(v.picklist(THEME_CHOICES)),
        lastExportAt: v.nullish(instant),
      },
      'must hold named values',
    ),
  ),
  territories: children,
});

export const TerritorySchema = v.object({
  ...identity,
  editedAt: v.nullish(editTimes('territories')),
  name: text(TEXT_RULES.territoryName),
  number: v.nullish(textOrWholeNumber(TEXT_RULES.territoryNumber)),
  town: v.nullish(text(TEXT_RULES.town)),
  notes: text(TEXT_RULES.territoryNotes),
  archived: flag,
  streetOrder: v.nullish(v.picklist(STREET_ORDERS), 'manual'),
  campaignStartedAt: instant,
  updatedAt: instant,
  streets: children,
});

export const StreetSchema = v.object({
  ...identity,
  editedAt: v.nullish(editTimes('streets')),
  name: text(TEXT_RULES.streetName),
  sortIndex: v.pipe(anyNumber, v.finite('is out of range')),
  houses: children,
});

export const HouseSchema = v.object({
  ...identity,
  editedAt: v.nullish(editTimes('houses')),
  number: textOrWholeNumber(TEXT_RULES.houseNumber),
  unit: v.nullish(textOrWholeNumber(TEXT_RULES.unit)),
  doNotCall: flag,
  doNotCallSince: v.nullish(instant),
  ...pin,
  visits: children,
  returnVisits: children,
});

export const ReturnVisitSchema = v.object({
  ...identity,
  editedAt: v.nullish(editTimes('returnVisits')),
  personLabel: text(TEXT_RULES.personLabel),
  ...wishes,
  nextVisitAt: v.nullish(instant),
  reminderOn: v.nullish(flag, true),
  reminderLeadMin: leadMinutes,
  ...pin,
  state: v.picklist(['active', 'closed']),
  closedAt: v.nullish(instant),
});

export const VisitSchema = v.object({
  ...identity,
  editedAt: v.nullish(editTimes('visits')),
  returnVisitId: v.nullish(id),
  at: instant,
  outcome: v.picklist(OUTCOMES),
  notes: text(TEXT_RULES.notes),
  ...wishes,
});
