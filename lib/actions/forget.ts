import { latestOf, strictlyAfter, type Instant } from '@/lib/basics/instants';
import { chain } from '@/lib/changes/chain';
import type { Action, Change } from '@/lib/changes/changeSet';
import { withTimes } from '@/lib/changes/stamp';
import { draftTestFor } from '@/lib/places/householdDrafts';
import { subtreeOf } from '@/lib/records/descendants';
import { ERASED_FIELDS } from '@/lib/records/fields/table';
import { erased } from '@/lib/records/privacy';
import { mustGet } from '@/lib/records/records';
import { everyIdOf } from '@/lib/records/tree';
import type { Deletion, House, Mergeable } from '@/lib/records/types';

import { setDoNotCall } from './doNotCall';

const idOf = ({ id }: { id: string }): string => id;

function timesOf({ editedAt, othersEditedAt }: Mergeable, field: string): (Instant | undefined)[] {
  return [editedAt?.[field], othersEditedAt?.[field]];
}

function removeHousehold(houseId: string): Action {
  return (records, { now }) => {
    const house = mustGet(records, 'houses', houseId);
    const { returnVisits, visits } = subtreeOf(records, 'houses', houseId);
    const removed = [...returnVisits, ...visits];
    const drafts = records.list('drafts').filter(draftTestFor(records, houseId));
    // A clock may have been ahead, and whatever is removed must still count as from before.
    const times = [
      ...removed.flatMap((record) => [record.createdAt, ...timesOf(record, 'houseId')]),
      ...ERASED_FIELDS.houses.flatMap((field) => timesOf(house, field)),
      ...drafts.map(({ savedAt }) => savedAt),
    ];
    const at = strictlyAfter(latestOf(times), now);
    const emptied: House = {
      ...erased('houses', house),
      forgottenAt: at,
      // Empty fields are stamped too, to outrank a note or pin that only another device has.
      editedAt: withTimes(house.editedAt, ERASED_FIELDS.houses, () => at),
      othersEditedAt: withTimes(house.othersEditedAt, ERASED_FIELDS.houses, () => undefined),
    };
    return {
      kind: 'verbatim',
      put: {
        houses: [emptied],
        deleted: removed.flatMap(everyIdOf).map((id) => ({ id, at, forgotten: true })),
      },
      remove: {
        returnVisits: returnVisits.map(idOf),
        visits: visits.map(idOf),
        drafts: drafts.map(idOf),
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
