import { latestOf, strictlyAfter } from '@/lib/basics/instants';
import { chain } from '@/lib/changes/chain';
import type { Action, Change } from '@/lib/changes/changeSet';
import { placeOf } from '@/lib/places/address';
import { houseKey, streetKey } from '@/lib/places/identity';
import { subtreeOf } from '@/lib/records/descendants';
import { fieldsWhere } from '@/lib/records/fields/table';
import { erased } from '@/lib/records/privacy';
import { mustGet, type Records } from '@/lib/records/records';
import { idsOf } from '@/lib/records/tree';
import { NO_PARENT, type Deletion, type Draft, type House } from '@/lib/records/types';

import { setDoNotCall } from './doNotCall';

const ERASED_FIELDS = fieldsWhere(({ reach }) => reach === 'private' || reach === 'personal').houses;

const idOf = ({ id }: { id: string }): string => id;

/** Makes the test for a household's drafts. One for a new return visit is theirs by the address typed in it. */
export function draftTestFor(
  records: Records,
  houseId: string,
): (draft: Pick<Draft, 'ownerId' | 'values'>) => boolean {
  const { house, street } = placeOf(records, houseId);
  const { returnVisits, visits } = subtreeOf(records, 'houses', houseId);
  const owners = new Set([house, ...returnVisits, ...visits].flatMap(idsOf));
  return ({ ownerId, values: { street: name = '', number = '', unit } }) =>
    ownerId === NO_PARENT
      ? streetKey({ name }) === streetKey(street) && houseKey({ number, unit }) === houseKey(house)
      : owners.has(ownerId);
}

function removeHousehold(houseId: string): Action {
  return (records, { now }) => {
    const house = mustGet(records, 'houses', houseId);
    const { returnVisits, visits } = subtreeOf(records, 'houses', houseId);
    const removed = [...returnVisits, ...visits];
    // Another device's clock may be ahead, and whatever is removed must still count as from before.
    const lastWritten = latestOf([
      ...removed.flatMap(({ createdAt, editedAt }) => [createdAt, editedAt?.houseId]),
      ...ERASED_FIELDS.map((field) => house.editedAt?.[field]),
    ]);
    const at = strictlyAfter(lastWritten, now);
    // Empty fields are stamped too, to outrank a note or pin that only another device has.
    const editedAt = { ...house.editedAt, ...Object.fromEntries(ERASED_FIELDS.map((field) => [field, at])) };
    return {
      kind: 'verbatim',
      put: {
        houses: [{ ...erased('houses', house), forgottenAt: at, editedAt }],
        deleted: removed.flatMap(idsOf).map((id) => ({ id, at, forgotten: true })),
      },
      remove: {
        returnVisits: returnVisits.map(idOf),
        visits: visits.map(idOf),
        drafts: records.list('drafts').filter(draftTestFor(records, houseId)).map(idOf),
      },
    };
  };
}

/** Leaves the house's number and any do-not-call, and nothing about who lives there. */
export function forgetHousehold(houseId: string, { marksDoNotCall = false } = {}): Action {
  return chain(removeHousehold(houseId), marksDoNotCall && setDoNotCall(houseId));
}

/** Whether a save forgets a household: at the user's word, or because a backup says that it was forgotten. */
export function forgetsHousehold(changes: readonly Change[]): boolean {
  return changes.some(({ collection, before, after }) => {
    if (collection === 'deleted') return (after as Deletion | undefined)?.forgotten;
    const forgottenAt = collection === 'houses' ? (after as House | undefined)?.forgottenAt : undefined;
    return forgottenAt !== undefined && forgottenAt !== (before as House | undefined)?.forgottenAt;
  });
}
