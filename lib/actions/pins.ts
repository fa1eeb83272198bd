import type { Action } from '@/lib/changes/changeSet';
import { isSamePin } from '@/lib/places/address';
import type { Coordinates, House, ReturnVisit } from '@/lib/records/types';

import { editHouse } from './houses';
import { editReturnVisit } from './returnVisits';

export type PinnedCollection = 'houses' | 'returnVisits';

/** Adds a pin that was found after its form was saved, unless the record has been pinned, moved or forgotten since. */
export function addLatePin(saved: House | ReturnVisit, pin: Coordinates): Action {
  return (records, context) => {
    if ('houseId' in saved) {
      const person = records.get('returnVisits', saved.id);
      const isWanted = person?.houseId === saved.houseId && isSamePin(person, saved);
      return isWanted ? editReturnVisit(saved.id, pin)(records, context) : {};
    }
    const house = records.get('houses', saved.id);
    const isWanted = house && house.forgottenAt === saved.forgottenAt && isSamePin(house, saved);
    return isWanted ? editHouse(saved.id, pin)(records, context) : {};
  };
}
