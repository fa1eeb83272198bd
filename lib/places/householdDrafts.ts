import { subtreeOf } from '@/lib/records/descendants';
import type { Records } from '@/lib/records/records';
import { idsOf } from '@/lib/records/tree';
import { NO_PARENT, type Draft } from '@/lib/records/types';

import { placeOf, type Place } from './address';
import { looseHouseKey, streetKey } from './identity';

/** A new return visit's draft belongs to no record yet, so only the address typed in it says whose it is. */
export function isTypedFor({ ownerId, values }: Draft, { house, street }: Omit<Place, 'territory'>): boolean {
  const { street: name = '', number = '', unit } = values;
  return (
    ownerId === NO_PARENT &&
    streetKey({ name }) === streetKey(street) &&
    looseHouseKey({ number, unit }) === looseHouseKey(house)
  );
}

/** Makes the test for a household's drafts and Earlier versions. */
export function draftTestFor(records: Records, houseId: string): (draft: Draft) => boolean {
  const place = placeOf(records, houseId);
  const { returnVisits, visits } = subtreeOf(records, 'houses', houseId);
  const owners = new Set([place.house, ...returnVisits, ...visits].flatMap(idsOf));
  return (draft) => owners.has(draft.ownerId) || isTypedFor(draft, place);
}
