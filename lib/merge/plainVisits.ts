import { FIELDS } from '@/lib/records/fields/table';
import { hasNotes } from '@/lib/records/privacy';
import type { TreeRecord } from '@/lib/records/tree';
import type { Visit } from '@/lib/records/types';

import type { Match } from './matching/Level';
import type { Work } from './settle';
import { isSameCopy } from './values/ownCopies';
import { hasSameValues } from './values/rank';

// Nearly all of a large file is visits that the phone has already, or takes as they are. Neither kind needs a match.

const VISIT_FIELDS = Object.keys(FIELDS.visits);

export const isCall = (visit: TreeRecord): boolean => (visit as Visit).returnVisitId !== undefined;

function isLeftStanding({ fate, deletedWith, forgottenAt }: Match): boolean {
  return fate === 'stays' && !deletedWith && !forgottenAt;
}

/** Whether a house's own merge leaves the phone's plain visits to it as they are. */
export function isUndisturbed(house: Match): boolean {
  return isLeftStanding(house) && house.local.length === 1 && house.local[0]?.id === house.merged.id;
}

export function addsNothing(visit: Visit, own: Visit, { levels, merging }: Work): boolean {
  const house = levels.houses.find(own.houseId);
  if (isCall(own) || !house || !isUndisturbed(house)) return false;
  return merging.source === 'others' ? hasSameValues(own, visit, VISIT_FIELDS) : isSameCopy(own, visit);
}

/** Gives a visit that only the file has straight to its house, if it is free of all that `settle` looks at. */
export function takeAsItIs(visit: Visit, { levels, deletions, merging }: Work): boolean {
  if (isCall(visit) || visit.formerIds || visit.countsFrom || visit.at > merging.now) return false;
  if (deletions.names(visit.id) || (merging.source === 'otherDevice' && hasNotes(visit))) return false;
  const house = levels.houses.find(visit.houseId);
  if (house?.merged.id !== visit.houseId || !isLeftStanding(house)) return false;
  (house.newVisits ??= []).push(visit);
  return true;
}
