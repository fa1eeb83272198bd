import { toInstant, type Instant } from '@/lib/basics/instants';

import { fieldsOf, type TreeCollection, type TreeRecord } from './tree';
import type { Territory, Visit } from './types';

// A wrong clock can date a visit or campaign in the future, where it would outrank all real work.
// The date is kept, since the wrong clock may be this phone's, and the record counts from when that was noticed.

export const DATE_FIELD: Partial<Record<TreeCollection, string>> = {
  territories: 'campaignStartedAt',
  visits: 'at',
};

/** The record, made to count from just before `now` if it would otherwise count from later. */
export function countedFrom<T extends TreeRecord>(collection: TreeCollection, record: T, now: Instant): T {
  const date = record.countsFrom ?? (fieldsOf(record)[DATE_FIELD[collection] ?? ''] as Instant | undefined);
  return date && date > now ? { ...record, countsFrom: toInstant(Date.parse(now) - 1) } : record;
}

/** Orders visits and campaigns together. Those noticed at one moment keep the order of their dates. */
export function momentOf(record: Visit | Territory): string {
  const date = 'at' in record ? record.at : record.campaignStartedAt;
  return record.countsFrom ? record.countsFrom + date : date;
}
