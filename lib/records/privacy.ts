import { REACHES, type Field, type Reach } from './fields/field';
import { ERASED_FIELDS, fieldOf, FIELDS, PRIVATE_TEXT_FIELDS } from './fields/table';
import { fieldsOf, type TreeCollection, type TreeRecord } from './tree';
import type { Mergeable, RecordOf, Times } from './types';

const BOOKKEEPING_REACH: Record<keyof Mergeable | 'updatedAt', Reach> = {
  id: 'shared',
  createdAt: 'shared',
  updatedAt: 'shared',
  formerIds: 'shared',
  editedAt: 'shared',
  othersIds: 'shared',
  othersEditedAt: 'shared',
  fromOthers: 'private',
  keptAt: 'private',
  countsFrom: 'private',
  importedText: 'phone',
};

/** What a field holds once its value has been taken away. */
function blankOf({ optional, fallback }: Field): unknown {
  return optional ? undefined : (fallback ?? '');
}

/** The record with nothing private left in it. */
export function erased<C extends TreeCollection>(collection: C, record: RecordOf[C]): RecordOf[C] {
  const blanks = ERASED_FIELDS[collection].map((name) => [name, blankOf(fieldOf(collection, name))]);
  return { ...record, ...Object.fromEntries(blanks) };
}

export function hasPrivateText(collection: TreeCollection, record: TreeRecord): boolean {
  return PRIVATE_TEXT_FIELDS[collection].some((name) => fieldsOf(record)[name]);
}

export function hasNotes(visit: RecordOf['visits']): boolean {
  return hasPrivateText('visits', visit);
}

/**
 * Makes copies for a file, of only what may travel that far. A field left behind takes its time with it,
 * so that importing the copy erases nothing.
 */
export function copier<C extends TreeCollection>(
  collection: C,
  furthest: Reach,
): (record: RecordOf[C]) => RecordOf[C] {
  const travels = (reach: Reach): boolean => REACHES.indexOf(reach) <= REACHES.indexOf(furthest);
  const fields = Object.entries<Field>(FIELDS[collection]);
  const reaches = [
    ...Object.entries(BOOKKEEPING_REACH),
    ...fields.map(([name, { reach }]) => [name, reach] as const),
  ];
  const taken = reaches.flatMap(([name, reach]) => (travels(reach) ? name : []));
  const withheld = reaches.flatMap(([name, reach]) => (travels(reach) ? [] : name));
  const blanks = fields.filter(([, { reach, optional }]) => !travels(reach) && !optional);
  const timesTaken = (times: Times): Times | undefined => {
    const kept = Object.entries(times).filter(([name]) => taken.includes(name));
    return kept.length > 0 ? Object.fromEntries(kept) : undefined;
  };

  return (record) => {
    const values = fieldsOf(record);
    // Most records go whole when notes are on.
    if (
      furthest !== 'shared' &&
      withheld.every((name) => values[name] === undefined && !record.editedAt?.[name])
    )
      return record;
    const copy: Record<string, unknown> = {};
    for (const name of taken) if (values[name] !== undefined) copy[name] = values[name];
    for (const [name, field] of blanks) copy[name] = blankOf(field);
    if (record.editedAt) copy.editedAt = timesTaken(record.editedAt);
    if (record.othersEditedAt) copy.othersEditedAt = timesTaken(record.othersEditedAt);
    return copy as unknown as RecordOf[C];
  };
}
