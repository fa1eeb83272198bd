import { EPOCH, type Instant } from '@/lib/basics/instants';
import { stamp, withTimes } from '@/lib/changes/stamp';
import type { Match } from '@/lib/merge/matching/Level';
import { choiceKey, type Merging } from '@/lib/merge/request';
import { FIELD_GROUPS, fieldOf, FLAG_GROUP, type FieldGroup } from '@/lib/records/fields/table';
import { everyIdOf, parentIdOf, valuesOf, type TreeRecord } from '@/lib/records/tree';
import type { House } from '@/lib/records/types';

import { withGroupFrom } from './ownCopies';
import { hasSameValues, isFilled, ownEditTime, STANDING, standingOf } from './rank';

/** Their values as the user's own edit, made now. Their time is kept, to tell their later edits by. */
function takeAsOwn(match: Match, theirs: TreeRecord, group: FieldGroup, now: Instant): void {
  const { collection, merged } = match;
  const [lead] = group;
  const taken = stamp(collection, merged, { ...merged, ...valuesOf(theirs, group) }, now, group);
  const othersEditedAt = withTimes(
    taken.othersEditedAt,
    [lead],
    () => theirs.othersEditedAt?.[lead] ?? EPOCH,
  );
  match.merged = { ...taken, othersEditedAt };
}

export function wasCleared(house: House): boolean {
  return !house.doNotCall && ownEditTime(house, FLAG_GROUP) !== undefined;
}

export function takeDoNotCall(match: Match, theirs: TreeRecord, { chosen, now }: Merging): void {
  const house = match.merged as House;
  const isDeclined = wasCleared(house) && chosen.has(choiceKey('decline', house.id));
  const isAlreadyOwn = house.doNotCall && house !== theirs;
  if (!isDeclined && !isAlreadyOwn) takeAsOwn(match, theirs, FLAG_GROUP, now);
}

function offerIfLater(match: Match, theirs: TreeRecord, group: FieldGroup, { chosen, now }: Merging): void {
  const { collection, merged } = match;
  const [field] = group;
  const known = merged.othersEditedAt?.[field] ?? ownEditTime(merged, group) ?? EPOCH;
  const { kind } = fieldOf(collection, field);
  const followsPerson = collection === 'visits' && (kind === 'parent' || kind === 'link');
  if ((theirs.othersEditedAt?.[field] ?? EPOCH) <= known || followsPerson) return;

  // Half an order would be no order, so siblings' places are taken together.
  const key = choiceKey('take', field === 'sortIndex' ? parentIdOf(collection, merged) : merged.id, field);
  (match.offers ??= []).push({ key, field, theirs });
  if (chosen.has(key)) takeAsOwn(match, theirs, group, now);
}

/** Someone else's copy adds a do-not-call and fills what was never filled. Its other edits are only offered. */
export function addOthersCopy(match: Match, theirs: TreeRecord, merging: Merging): void {
  const { collection } = match;
  const isFlagged = (theirs as Partial<House>).doNotCall;
  if (match.merged !== theirs) {
    if (!everyIdOf(match.merged).includes(theirs.id))
      match.merged = { ...match.merged, othersIds: [...(match.merged.othersIds ?? []), theirs.id].sort() };

    for (const group of FIELD_GROUPS[collection]) {
      if (hasSameValues(match.merged, theirs, group) || (isFlagged && group === FLAG_GROUP)) continue;
      if (standingOf(collection, match.merged, group) > STANDING.neverFilled)
        offerIfLater(match, theirs, group, merging);
      else if (isFilled(collection, theirs, group[0]))
        match.merged = withGroupFrom(collection, match.merged, theirs, group);
    }
  }
  if (isFlagged) takeDoNotCall(match, theirs, merging);
}
