import { strictlyAfter, type Instant } from '@/lib/basics/instants';
import { withTimes } from '@/lib/changes/stamp';
import { countedFrom, DATE_FIELD } from '@/lib/records/futureDates';
import { fieldsOf, type TreeRecord } from '@/lib/records/tree';
import type { House, ReturnVisit, Visit } from '@/lib/records/types';

import type { Deletions } from './Deletions';
import { predatesForgetting, withoutForgotten } from './forgetting';
import { copiesOf, type Level, type Levels, type Match } from './matching/Level';
import type { Merging } from './request';
import { addOthersCopy } from './values/othersCopies';
import { mergeOwnCopies } from './values/ownCopies';
import { hasSameValues } from './values/rank';
import { withImportedTextNoted } from './values/typedText';

/** One merge, under way. */
export interface Work {
  levels: Levels;
  deletions: Deletions;
  merging: Merging;
}

/** A copy under its parent's merged id, and without what has been forgotten. */
export function comparable(
  level: Level,
  match: Match,
  copy: TreeRecord,
  parent = level.parentOf(copy),
): TreeRecord {
  const field = level.parentField;
  const parentId = parent?.merged.id;
  const placed =
    field && parentId && fieldsOf(copy)[field] !== parentId ? { ...copy, [field]: parentId } : copy;
  return level.collection === 'houses' ? withoutForgotten(match as Match<House>, placed as House) : placed;
}

function mergeValues(level: Level, match: Match, merging: Merging): void {
  let index = 0;
  for (const original of copiesOf(match)) {
    match.parent = level.parentOf(original);
    const copy = comparable(level, match, original, match.parent);
    if (index === 0) match.merged = copy;
    else if (merging.source !== 'others') match.merged = mergeOwnCopies(level.collection, match.merged, copy);
    if (index++ >= match.local.length && merging.source === 'others') addOthersCopy(match, copy, merging);
  }
  if (index > 1) match.parent = level.parentOf(match.merged);
}

/** A move into a place that the other side deleted is taken back, so that the record is not lost with it. */
function avoidDeletedParent(level: Level, match: Match, now: Instant): void {
  const { merged } = match;
  const field = level.parentField;
  const refuge = copiesOf(match).find((copy) => (level.parentOf(copy)?.fate ?? 'stays') === 'stays');
  match.parent = level.parentOf(refuge ?? match.local[0] ?? merged);
  if (!field || !refuge) return;
  match.merged = {
    ...merged,
    [field]: match.parent?.merged.id ?? fieldsOf(refuge)[field],
    editedAt: withTimes(merged.editedAt, [field], () => strictlyAfter(merged.editedAt?.[field], now)),
  };
}

/** A call is wherever its person is. Without them it is a plain visit. */
function followPerson(match: Match<Visit>, levels: Levels, { records, source }: Merging): void {
  const { returnVisitId, houseId } = match.merged;
  if (returnVisitId === undefined) return;
  const found = levels.returnVisits.find(returnVisitId) as Match<ReturnVisit> | undefined;
  const person = found ? found.fate === 'stays' && found.merged : records.get('returnVisits', returnVisitId);
  // Someone else's word that a visit was a call may not move it.
  const isTrusted = source !== 'others' || match.local.some((own) => own.returnVisitId === returnVisitId);
  if (person && (isTrusted || match.local.length === 0 || person.houseId === houseId)) {
    if (person.houseId !== houseId) match.merged = { ...match.merged, houseId: person.houseId };
    match.parent = levels.houses.find(person.houseId);
    return;
  }
  // The link waits for someone who was only unread, and never deleted.
  const isAwaited = isTrusted && !found && !records.get('deleted', returnVisitId);
  if (!isAwaited) match.merged = { ...match.merged, returnVisitId: undefined };
}

/** A date that arrives from the future counts from its first arrival, on any of the user's devices. */
function countFutureDate(match: Match, now: Instant): void {
  const { collection, local, merged } = match;
  const field = local.length > 0 && DATE_FIELD[collection];
  if (field) {
    const sameDate = copiesOf(match).filter((copy) => hasSameValues(copy, merged, [field]));
    const [countsFrom] = sameDate.flatMap((copy) => copy.countsFrom ?? []).sort();
    if (countsFrom !== merged.countsFrom) match.merged = { ...merged, countsFrom };
    if (local.some((own) => sameDate.includes(own))) return;
  }
  match.merged = countedFrom(collection, match.merged, now);
}

/** Works out one match's values and fate. The levels above it are already settled. */
export function settle(match: Match, level: Level, { levels, deletions, merging }: Work): void {
  const { collection } = match;
  const { source, now } = merging;
  if (collection === 'houses') match.forgottenAt = deletions.forgottenAt(match as Match<House>);
  mergeValues(level, match, merging);
  const isForgottenCall = collection === 'visits' && deletions.forgetsCall(match.merged as Visit);
  if (collection === 'visits') followPerson(match as Match<Visit>, levels, merging);
  if (match.parent && match.parent.fate !== 'stays') avoidDeletedParent(level, match, now);
  deletions.decide(match, level);

  const callOn = (match.merged as Partial<Visit>).returnVisitId;
  if (isForgottenCall || (predatesForgetting(match) && !(callOn && levels.returnVisits.find(callOn))))
    match.fate = 'forgotten';
  if (match.fate !== 'stays' || (match.merged === match.local[0] && source !== 'unreadParts')) return;

  countFutureDate(match, now);
  if (source === 'otherDevice' || (source !== 'others' && match.local.length > 0))
    match.merged = withImportedTextNoted(match, source);
}
