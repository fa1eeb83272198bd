import * as v from 'valibot';

import { ID, INSTANT, type Check } from './fields/checks';
import { FIELDS } from './fields/table';
import { THEME_CHOICES } from './preferences';

// For what is stored beside the tree of records. Each message ends a sentence that starts with the field's name.

function schemaOf({ read, problem }: Check<string>): v.GenericSchema<unknown, string> {
  return v.pipe(
    v.unknown(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const value = read(dataset.value);
      if (value === undefined) addIssue({ message: problem?.(dataset.value) });
      return value ?? NEVER;
    }),
  );
}

export const instant = schemaOf(INSTANT);
const id = schemaOf(ID);
const text = v.string('must be text');
const namedTexts = v.record(text, text, 'must hold named texts');

export const DraftSchema = v.object({
  id,
  ownerId: text,
  form: text,
  values: namedTexts,
  base: v.optional(namedTexts),
  savedAt: instant,
});

export const DeletionSchema = v.object({
  id,
  at: v.optional(instant),
  forgotten: v.optional(v.literal(true, 'must be true or absent')),
  forgottenAt: v.optional(instant),
});

export const BackedUpSettingsSchema = v.object(
  {
    defaultLeadMin: v.nullish(v.picklist(FIELDS.returnVisits.reminderLeadMin.of)),
    theme: v.nullish(v.picklist(THEME_CHOICES)),
    publisherName: v.nullish(text),
    lastExportAt: v.nullish(instant),
  },
  'must hold named values',
);
