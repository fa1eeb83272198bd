import { perTable } from './fields/table';
import { NO_PARENT, type AnyRecord, type Collection, type RecordOf } from './types';

/** The collections that nest in one another and travel in exports, parents first. */
export const TREE_COLLECTIONS = ['territories', 'streets', 'houses', 'returnVisits', 'visits'] as const;
export type TreeCollection = (typeof TREE_COLLECTIONS)[number];
export type TreeRecord = RecordOf[TreeCollection];

export const COLLECTIONS: readonly Collection[] = [...TREE_COLLECTIONS, 'settings', 'drafts', 'deleted'];

export const PARENT_COLLECTION: Partial<Record<Collection, TreeCollection>> = {
  streets: 'territories',
  houses: 'streets',
  returnVisits: 'houses',
  visits: 'houses',
};

export const PARENT_FIELD: Partial<Record<Collection, string>> = {
  ...perTable((table) => Object.keys(table).find((name) => table[name]?.kind === 'parent')),
  drafts: 'ownerId',
};

/** Every id that a record has gone by on the user's devices. */
export function idsOf({ id, formerIds }: TreeRecord): string[] {
  return formerIds ? [id, ...formerIds] : [id];
}

/** Those, and the ids under which other people know it. */
export function everyIdOf(record: TreeRecord): string[] {
  return idsOf(record).concat(record.othersIds ?? []);
}

export function isPlaceCollection(collection: Collection): boolean {
  return collection === 'territories' || collection === 'streets' || collection === 'houses';
}

export function isTreeCollection(collection: Collection): collection is TreeCollection {
  return collection === 'territories' || collection in PARENT_COLLECTION;
}

/** A record seen as named values, for rules that treat every field alike. */
export function fieldsOf(record: AnyRecord): Readonly<Record<string, unknown>> {
  return record as object as Record<string, unknown>;
}

export function valuesOf(record: AnyRecord, fields: readonly string[]): Record<string, unknown> {
  return Object.fromEntries(fields.map((field) => [field, fieldsOf(record)[field]]));
}

export function parentIdOf(collection: Collection, record: AnyRecord): string {
  const field = PARENT_FIELD[collection];
  return field ? (fieldsOf(record)[field] as string) : NO_PARENT;
}

export function perCollection<T>(make: (collection: Collection) => T): Record<Collection, T> {
  return Object.fromEntries(COLLECTIONS.map((name) => [name, make(name)])) as Record<Collection, T>;
}
