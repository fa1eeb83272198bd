import { cachedByIdentity } from '@/lib/basics/cachedByIdentity';
import { fieldsWhere, perTable, TEXT_FIELDS } from '@/lib/records/fields/table';
import { fieldsOf, type TreeCollection, type TreeRecord } from '@/lib/records/tree';
import type { Draft } from '@/lib/records/types';

import { searchable } from './words';

// What search reads of each record. It all follows from the field table.

const SPACED_NUMBER = /^[\d\s()+./-]{7,}$/;

const NAME_FIELDS = fieldsWhere((field) => field.kind === 'text' && !field.isNote);
/** A visit has no name, so all of its text is notes. */
const NOTE_FIELDS = {
  ...fieldsWhere((field) => field.kind === 'text' && field.isNote === true),
  visits: TEXT_FIELDS.visits,
};
const LABELS = perTable((table) =>
  Object.fromEntries(Object.entries(table).map(([name, { label }]) => [name, label])),
);

export interface LabelledText {
  label: string;
  text: string;
}

/** A phone number is found however it was spaced. */
export function withBareDigits(text: string): string {
  return SPACED_NUMBER.test(text) ? `${text} ${text.replace(/\D/g, '')}` : text;
}

function joined(record: TreeRecord, names: readonly string[]): string {
  const values = fieldsOf(record);
  let text = '';
  // This runs for every visit, and an iterator would cost more than the reading.
  for (let index = 0; index < names.length; index++) {
    const value = values[names[index] as string] as string | undefined;
    if (value) text += `${withBareDigits(value)}\n`;
  }
  return text && searchable(text);
}

export function nameText(collection: TreeCollection, record: TreeRecord): string {
  return joined(record, NAME_FIELDS[collection]);
}

export function noteText(collection: TreeCollection, record: TreeRecord): string {
  return joined(record, NOTE_FIELDS[collection]);
}

export function labelledTexts(
  collection: TreeCollection,
  record: TreeRecord,
  { notesOnly = false } = {},
): LabelledText[] {
  return (notesOnly ? NOTE_FIELDS : TEXT_FIELDS)[collection].flatMap((name) => {
    const text = fieldsOf(record)[name] as string | undefined;
    return text ? { label: LABELS[collection][name] ?? name, text } : [];
  });
}

const ANY_TEXT_FIELD = new Set(Object.values(TEXT_FIELDS).flat());

/** What was typed in a draft, without its dates, ids and other choices. */
export function typedIn({ values }: Draft): string[] {
  return Object.entries(values).flatMap(([name, text]) => (ANY_TEXT_FIELD.has(name) && text ? text : []));
}

export const draftText = cachedByIdentity((draft: Draft) =>
  searchable(typedIn(draft).map(withBareDigits).join('\n')),
);
