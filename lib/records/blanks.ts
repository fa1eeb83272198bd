import { EPOCH, type Instant } from '@/lib/basics/instants';

import { fieldsOf, type TreeRecord } from './tree';
import type { Territory } from './types';

/** Its campaign starts at the epoch, so that visits copied from last week's paper notes count. */
export function blankTerritory(id: string, name: string, now: Instant): Territory {
  return {
    id,
    name,
    notes: '',
    archived: false,
    streetOrder: 'manual',
    campaignStartedAt: EPOCH,
    createdAt: now,
    updatedAt: now,
  };
}

/** The name of a parent that a recovery made up in place of one it could not read. */
export const RECOVERED = 'Recovered';

/** Such a parent is marked by its age. Only what the user has edited in it is true. */
export function isStandIn(record: TreeRecord): boolean {
  return record.createdAt === EPOCH && !('houseId' in record);
}

export function hasStandInName(record: TreeRecord): boolean {
  const { name, number } = fieldsOf(record);
  return isStandIn(record) && String(name ?? number).startsWith(RECOVERED);
}
