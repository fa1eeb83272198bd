import { EPOCH, type Instant } from '@/lib/basics/instants';

import { fieldsOf } from './tree';
import type { AnyRecord, Territory } from './types';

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

export function isRecoveredName(name: unknown, createdAt: Instant): boolean {
  return createdAt === EPOCH && typeof name === 'string' && name.startsWith(RECOVERED);
}

export function isMadeUp(record: AnyRecord): boolean {
  const { name, number } = fieldsOf(record);
  return 'createdAt' in record && isRecoveredName(name ?? number, record.createdAt);
}
