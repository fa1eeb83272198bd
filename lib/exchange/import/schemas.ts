import * as v from 'valibot';

import { CHECKS, CHOICE_CHECKS, flag, instant, type Check } from '@/lib/records/fields/checks';
import { fieldsWhere } from '@/lib/records/fields/table';
import type { TreeCollection } from '@/lib/records/tree';
import type { RecordOf } from '@/lib/records/types';

// One entry at a time, without its children.

const list = v.custom<unknown[]>(Array.isArray, 'must be a list');
/** Nesting says whose child a record is. */
const IGNORED = fieldsWhere(({ kind, reach }) => kind === 'parent' || reach === 'phone');

function entrySchema<C extends TreeCollection>(collection: C): Check<RecordOf[C]> {
  const checks = Object.entries(CHECKS[collection]).filter(([name]) => !IGNORED[collection].includes(name));
  return v.object(Object.fromEntries(checks)) as Check as Check<RecordOf[C]>;
}

export const ENTRY_SCHEMAS: { [C in TreeCollection]: Check<RecordOf[C]> } = {
  territories: entrySchema('territories'),
  streets: entrySchema('streets'),
  houses: entrySchema('houses'),
  returnVisits: entrySchema('returnVisits'),
  visits: entrySchema('visits'),
};

export const FileSchema = v.object({
  exportedAt: v.nullish(instant),
  notesIncluded: v.nullish(flag, true),
  handedOver: v.nullish(flag, false),
  settings: v.nullish(v.object(CHOICE_CHECKS, 'must hold named values')),
  drafts: v.nullish(list, []),
  deleted: v.nullish(list, []),
  territories: list,
});

export const TerritoryChildren = v.object({ streets: list });
export const StreetChildren = v.object({ houses: list });
export const HouseChildren = v.object({ visits: list, returnVisits: list });
