import { groupBy } from '@/lib/basics/groupBy';

import type { Field, FieldTable } from './field';
import { HOUSE_FIELDS } from './house';
import { RETURN_VISIT_FIELDS } from './returnVisit';
import { STREET_FIELDS } from './street';
import { TERRITORY_FIELDS } from './territory';
import { VISIT_FIELDS } from './visit';

/** The one description of every field. Types, checks, exports, merging, erasing and search follow from it. */
export const FIELDS = {
  territories: TERRITORY_FIELDS,
  streets: STREET_FIELDS,
  houses: HOUSE_FIELDS,
  returnVisits: RETURN_VISIT_FIELDS,
  visits: VISIT_FIELDS,
};

export function perTable<T>(make: (table: FieldTable) => T): Record<keyof typeof FIELDS, T> {
  const made = Object.entries(FIELDS).map(([collection, table]) => [collection, make(table)]);
  return Object.fromEntries(made) as Record<keyof typeof FIELDS, T>;
}

/** For each kind of record, the names of its fields that pass the test. */
export function fieldsWhere(test: (field: Field) => boolean): Record<keyof typeof FIELDS, string[]> {
  return perTable((table) => Object.entries(table).flatMap(([name, field]) => (test(field) ? name : [])));
}

export const PHONE_FIELDS = fieldsWhere(({ reach }) => reach === 'phone');
export const ERASED_FIELDS = fieldsWhere(({ reach }) => reach === 'private' || reach === 'personal');
export const TEXT_FIELDS = fieldsWhere(({ kind }) => kind === 'text');
export const PRIVATE_TEXT_FIELDS = fieldsWhere(({ kind, reach }) => kind === 'text' && reach !== 'shared');

/** Fields that are stamped and merged as one. The first names the group. */
export type FieldGroup = readonly [string, ...string[]];

export const FIELD_GROUPS = perTable((table) => {
  const travelling = Object.keys(table).filter((name) => table[name]?.reach !== 'phone');
  return [...groupBy(travelling, (name) => table[name]?.mergesWith ?? name)].map(
    ([lead, names]): FieldGroup => [lead, ...names.filter((name) => name !== lead)],
  );
});

export const FLAG_GROUP = FIELD_GROUPS.houses.find(([lead]) => lead === 'doNotCall') as FieldGroup;

export function fieldOf(collection: keyof typeof FIELDS, name: string): Field {
  return (FIELDS[collection] as FieldTable)[name] as Field;
}
