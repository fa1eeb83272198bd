import { subtreeOf } from '@/lib/records/descendants';
import type { Records } from '@/lib/records/records';
import { idsOf } from '@/lib/records/tree';
import { NO_PARENT, type Draft } from '@/lib/records/types';

import { placeOf } from './address';
import { houseKey, streetKey } from './identity';

/** Makes the test for a household's drafts. One for a new return visit is theirs by the address typed in it. */
export function draftTestFor(records: Records, houseId: string): (draft: Draft) => boolean {
  const { house, street } = placeOf(records, houseId);
  const { returnVisits, visits } = subtreeOf(records, 'houses', houseId);
  const owners = new Set([house, ...returnVisits, ...visits].flatMap(idsOf));
  return ({ ownerId, values: { street: name = '', number = '', unit } }) =>
    ownerId === NO_PARENT
      ? streetKey({ name }) === streetKey(street) && houseKey({ number, unit }) === houseKey(house)
      : owners.has(ownerId);
}
