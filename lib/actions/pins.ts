import type { Action } from '@/lib/changes/changeSet';
import type { Coordinates, House, ReturnVisit } from '@/lib/records/types';

import { editReturnVisit } from './returnVisits';

export type PinnedCollection = 'houses' | 'returnVisits';

function hasSamePin(a: Partial<Coordinates>, b: Partial<Coordinates>): boolean {
  return a.lat === b.lat && a.lng === b.lng;
}

/** Adds a pin that was found after its form was saved, unless the record has been pinned, moved or forgotten since. */
export function addLatePin(saved: House | ReturnVisit, pin: Coordinates): Action {
  return (records, context) => {
    if ('houseId' in saved) {
      const person = records.get('returnVisits', saved.id);
      const isWanted = person?.houseId === saved.houseId && hasSamePin(person, saved);
      return isWanted ? editReturnVisit(saved.id, pin)(records, context) : {};
    }
    const house = records.get('houses', saved.id);
    const isWanted = house && house.forgottenAt === saved.forgottenAt && hasSamePin(house, saved);
    return isWanted ? { put: { houses: [{ ...house, ...pin }] } } : {};
  };
}
