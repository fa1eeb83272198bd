import { EPOCH } from './instants';
import type { Instant, Territory } from './types';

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
