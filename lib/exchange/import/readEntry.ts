import { CHECKS, type Check } from '@/lib/records/fields/checks';
import { PHONE_FIELDS } from '@/lib/records/fields/table';
import { PARENT_FIELD, type TreeCollection } from '@/lib/records/tree';
import type { RecordOf } from '@/lib/records/types';

import { describeFault, NOT_A_RECORD } from './checkRecord';

type Entry = Record<string, unknown>;

export type EntryReader<C extends TreeCollection> = (entry: unknown, parentId?: string) => RecordOf[C];

/** Nesting says whose child a record is, and overwrites this. */
const ANY_PARENT: Check = { read: (value) => value, mayLack: true };

/** Makes the reader for one kind of entry, without its children. It calls `refuse` at the first fault. */
export function entryReader<C extends TreeCollection>(
  collection: C,
  refuse: (cause: string) => never,
): EntryReader<C> {
  const parentField = PARENT_FIELD[collection];
  // All of one shape, since the engine then finds their properties without a search.
  const rules = CHECKS[collection]
    .filter(([name]) => !PHONE_FIELDS[collection].includes(name))
    .map(([name, check]) => {
      const { read, problem, mayLack, fallback } = name === parentField ? ANY_PARENT : check;
      return {
        read,
        mayLack,
        isNeeded: !mayLack || fallback !== undefined,
        name,
        problem,
        fallback,
        lastSound: undefined as unknown,
      };
    });
  const needed = rules.filter(({ isNeeded }) => isNeeded);
  const byName: Record<string, (typeof rules)[number]> = Object.create(null);
  for (const rule of rules) byName[rule.name] = rule;

  const withoutSpares = (entry: Entry): Entry => {
    const record: Entry = {};
    for (const name in entry) if (byName[name] && entry[name] !== undefined) record[name] = entry[name];
    return record;
  };

  return (entry, parentId) => {
    if (typeof entry !== 'object' || entry === null) refuse(NOT_A_RECORD);
    let record = entry as Entry;
    let hasSpares = false;
    let lacking = needed.length;
    for (const name in record) {
      const rule = byName[name];
      if (rule === undefined) {
        hasSpares = true;
        continue;
      }
      const written = record[name];
      // Many values are the same as in the entry before.
      if (written !== rule.lastSound) {
        if (written === null || (rule.mayLack && typeof written === 'string' && written.trim() === '')) {
          hasSpares = true;
          record[name] = undefined;
          continue;
        }
        rule.lastSound = rule.read(written) ?? refuse(describeFault(name, written, rule.problem?.(written)));
        if (rule.lastSound !== written) record[name] = rule.lastSound;
      }
      if (rule.isNeeded) lacking -= 1;
    }
    // The entry and its strings are kept wherever they can be. docs/performance.md says why that matters on Hermes.
    if (hasSpares) record = withoutSpares(record);
    if (parentField && record[parentField] !== parentId) record[parentField] = parentId;
    if (lacking > 0)
      for (const { name, fallback } of needed) record[name] ??= fallback ?? refuse(describeFault(name));
    if ((record.lat === undefined) !== (record.lng === undefined)) refuse('a pin needs both lat and lng');
    return record as unknown as RecordOf[C];
  };
}
