import { CHECKS, type Check } from '@/lib/records/fields/checks';
import { PHONE_FIELDS } from '@/lib/records/fields/table';
import { PARENT_FIELD, type TreeCollection } from '@/lib/records/tree';
import type { RecordOf } from '@/lib/records/types';

import { describeFault, NOT_A_RECORD, refuse } from './checkRecord';

/** Nesting says whose child a record is, and overwrites this. */
const ANY_PARENT: Check = { read: (value) => value, mayLack: true };

/** Makes the reader for one kind of entry, without its children. It refuses the file at the first fault. */
export function entryReader<C extends TreeCollection>(
  collection: C,
): (entry: unknown, place: string) => RecordOf[C] {
  const known = CHECKS[collection]
    .filter(([name]) => !PHONE_FIELDS[collection].includes(name))
    .map(([name, check]) => [name, name === PARENT_FIELD[collection] ? ANY_PARENT : check] as const);
  const checks: Record<string, Check> = Object.assign(Object.create(null), Object.fromEntries(known));
  const needed = known
    .filter(([, { mayLack, fallback }]) => !mayLack || fallback !== undefined)
    .map(([name]) => name);

  const withoutSpares = (entry: Record<string, unknown>): Record<string, unknown> => {
    const record: Record<string, unknown> = {};
    for (const name in entry) if (checks[name] && entry[name] !== undefined) record[name] = entry[name];
    return record;
  };

  return (entry, place) => {
    if (typeof entry !== 'object' || entry === null) refuse(place, NOT_A_RECORD);
    let record = entry as Record<string, unknown>;
    let hasSpares = false;
    for (const name in record) {
      const check = checks[name];
      const written = record[name];
      if (
        !check ||
        written === null ||
        (check.mayLack && typeof written === 'string' && written.trim() === '')
      ) {
        hasSpares = true;
        if (check) record[name] = undefined;
        continue;
      }
      const value =
        check.read(written) ?? refuse(place, describeFault(name, written, check.problem?.(written)));
      if (value !== written) record[name] = value;
    }
    // Otherwise the entry itself becomes the record. docs/performance.md says why that matters on Hermes.
    if (hasSpares) record = withoutSpares(record);
    for (const name of needed) record[name] ??= checks[name]?.fallback ?? refuse(place, describeFault(name));
    if ((record.lat === undefined) !== (record.lng === undefined))
      refuse(place, 'a pin needs both lat and lng');
    return record as unknown as RecordOf[C];
  };
}

export function childrenIn(entry: unknown, name: string, place: string): unknown[] {
  const children = (entry as Record<string, unknown>)[name];
  return Array.isArray(children) ? children : refuse(place, describeFault(name, children, 'must be a list'));
}
