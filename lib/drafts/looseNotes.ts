import { sortedBy } from '@/lib/basics/text';
import { counted, listed, RECORD_NOUNS } from '@/lib/format/words';
import { PRIVATE_TEXT_FIELDS } from '@/lib/records/fields/table';
import type { Records } from '@/lib/records/records';
import { TREE_COLLECTIONS } from '@/lib/records/tree';
import { EARLIER_VERSION, NO_PARENT, type Draft } from '@/lib/records/types';

// A loose note is private text that is in no record: typed and not saved, or replaced by an import.

export type NoteMark = 'Unsaved note' | 'Earlier version';

const NOTE_FIELDS = new Set(Object.values(PRIVATE_TEXT_FIELDS).flat());

function isLooseNote({ form, values }: Draft): boolean {
  return (
    form === EARLIER_VERSION ||
    Object.entries(values).some(([name, text]) => NOTE_FIELDS.has(name) && text.trim() !== '')
  );
}

/** A draft held in memory is newer than the stored one of the same form. */
function notesAmong(stored: readonly Draft[], unstored: readonly Draft[]): Draft[] {
  const isOutdated = (draft: Draft): boolean =>
    unstored.some(({ ownerId, form }) => ownerId === draft.ownerId && form === draft.form);
  return [...stored.filter((draft) => !isOutdated(draft)), ...unstored].filter(isLooseNote);
}

export function looseNotesOf(
  records: Records,
  ownerIds: readonly string[],
  unstored: readonly Draft[],
): Draft[] {
  return notesAmong(
    ownerIds.flatMap((id) => records.childrenOf('drafts', id)),
    unstored.filter(({ ownerId }) => ownerIds.includes(ownerId)),
  );
}

/** Newest first. */
export function allLooseNotes(records: Records, unstored: readonly Draft[]): Draft[] {
  const hasOwner = ({ ownerId }: Draft): boolean =>
    ownerId === NO_PARENT || TREE_COLLECTIONS.some((collection) => records.get(collection, ownerId));
  const notes = notesAmong(records.list('drafts'), unstored).filter(hasOwner);
  return sortedBy(notes, ({ savedAt, id }) => savedAt + id).reverse();
}

/** None unless the form edits its owner: a house's earlier note is not offered as a new visit's. */
export function earlierVersionsFor(
  records: Records,
  { ownerId, form }: Pick<Draft, 'ownerId' | 'form'>,
): Draft[] {
  const edited = TREE_COLLECTIONS.find((collection) => RECORD_NOUNS[collection][0] === form);
  if (!edited || !records.get(edited, ownerId)) return [];
  return records.childrenOf('drafts', ownerId).filter((draft) => draft.form === EARLIER_VERSION);
}

export function markOf({ form }: Draft): NoteMark {
  return form === EARLIER_VERSION ? 'Earlier version' : 'Unsaved note';
}

/** The one mark that a row has room for, over these houses with their visits and people. */
export function houseNoteMark(
  records: Records,
  houseIds: readonly string[],
  unstored: readonly Draft[],
): NoteMark | undefined {
  // From the few drafts and not the many visits, since each row asks again after every save.
  const isHere = ({ ownerId }: Draft): boolean => {
    const owner = records.get('visits', ownerId) ?? records.get('returnVisits', ownerId);
    return houseIds.includes(owner?.houseId ?? ownerId);
  };
  const stored = records.list('drafts');
  if (!stored.some(isHere) && !unstored.some(isHere)) return undefined;
  const marks = notesAmong(stored.filter(isHere), unstored.filter(isHere)).map(markOf);
  return marks.includes('Unsaved note') ? 'Unsaved note' : marks[0];
}

/** "1 unsaved note and 2 earlier versions", or nothing. */
export function describeLooseNotes(notes: readonly Draft[]): string {
  const earlier = notes.filter(({ form }) => form === EARLIER_VERSION).length;
  const counts = { 'unsaved note': notes.length - earlier, 'earlier version': earlier };
  return listed(Object.entries(counts).flatMap(([noun, count]) => (count > 0 ? counted(count, noun) : [])));
}

/** The sentence for a delete question, or nothing. */
export function lossWarning(notes: readonly Draft[]): string {
  const [first] = notes;
  if (!first) return '';
  return notes.length === 1
    ? `The text marked “${markOf(first)}” will be lost too.`
    : `${describeLooseNotes(notes)} will be lost too.`;
}
