import type { Instant } from '@/lib/basics/instants';
import { isSameData } from '@/lib/basics/isSameData';
import { placeOf, type Place } from '@/lib/places/address';
import { isTypedFor } from '@/lib/places/householdDrafts';
import type { Records } from '@/lib/records/records';
import { TREE_COLLECTIONS } from '@/lib/records/tree';
import { EARLIER_VERSION, NO_PARENT, type Draft, type House, type Street } from '@/lib/records/types';

import { newlyForgottenAt } from './forgetting';
import { findLocal } from './matching/byId';
import type { Levels, Match } from './matching/Level';
import type { Merging } from './request';
import { comparable } from './settle';
import { losingText } from './values/typedText';

/** A record that was unread has no local copy, and may still have drafts here. */
export function draftsOf({ local, merged }: Match, records: Records): Draft[] {
  return (local.length > 0 ? local : [merged]).flatMap(({ id }) => records.childrenOf('drafts', id));
}

/** Drafts follow their record to its merged id. */
export function survivingDrafts(match: Match, records: Records): Draft[] {
  const ownerId = match.merged.id;
  const forgottenAt = newlyForgottenAt(match);
  // An Earlier version bears the time at which it lost, and its text may be far older.
  const isForgotten = ({ form, savedAt }: Draft): boolean =>
    forgottenAt !== undefined && (form === EARLIER_VERSION || savedAt <= forgottenAt);
  return draftsOf(match, records)
    .filter((draft) => match.fate === 'stays' && !isForgotten(draft))
    .map((draft) => (draft.ownerId === ownerId ? draft : { ...draft, ownerId }));
}

interface ForgottenHousehold extends Pick<Place, 'house' | 'street'> {
  forgottenAt: Instant;
}

export function forgottenInMerge({ houses }: Levels): ForgottenHousehold[] {
  const households: ForgottenHousehold[] = [];
  for (const { forgottenAt, merged, parent } of houses.matches())
    if (forgottenAt && parent)
      households.push({ forgottenAt, house: merged as House, street: parent.merged as Street });
  return households;
}

function forgottenOnPhone(records: Records): ForgottenHousehold[] {
  return records
    .list('houses')
    .flatMap(({ id, forgottenAt }) => (forgottenAt ? { forgottenAt, ...placeOf(records, id) } : []));
}

/** Whether a new return visit's draft is for a household that was forgotten after it was typed. */
export function isForForgotten(draft: Draft, households: readonly ForgottenHousehold[]): boolean {
  return households.some(
    (household) => draft.savedAt <= household.forgottenAt && isTypedFor(draft, household),
  );
}

/** Text typed on this phone that loses the merge. */
export function earlierVersions(
  match: Match,
  levels: Levels,
  merging: Merging,
  newId: () => string,
): Draft[] {
  const { records, source, now } = merging;
  const remembered = (copies: Match['local']): Match['local'] =>
    copies.map((copy) => comparable(levels[match.collection], match, copy));
  const held = draftsOf(match, records).filter(({ form }) => form === EARLIER_VERSION);
  return losingText(
    { ...match, local: remembered(match.local), incoming: remembered(match.incoming) },
    source,
  )
    .filter((values) => !held.some((draft) => isSameData(draft.values, values)))
    .map((values) => ({
      id: newId(),
      ownerId: match.merged.id,
      form: EARLIER_VERSION,
      values,
      savedAt: now,
    }));
}

/** Those of a backup's or unread part's drafts whose record is still here. */
export function restoredDrafts(drafts: readonly Draft[], levels: Levels, records: Records): Draft[] {
  if (drafts.length === 0) return [];
  const ownerIds = new Set(drafts.map(({ ownerId }) => ownerId));
  const newOwners = levels.houses
    .matches()
    .flatMap(({ newVisits = [] }) => newVisits.filter(({ id }) => ownerIds.has(id)));
  const forgotten = [...forgottenInMerge(levels), ...forgottenOnPhone(records)];
  return drafts.flatMap((draft) => {
    if (records.get('drafts', draft.id)) return [];
    if (draft.ownerId === NO_PARENT) return isForForgotten(draft, forgotten) ? [] : draft;
    if (newOwners.some(({ id }) => id === draft.ownerId)) return draft;
    return TREE_COLLECTIONS.flatMap((collection) => {
      const own = findLocal(records, collection, draft.ownerId);
      const match = levels[collection].find(own?.id ?? draft.ownerId);
      const owner = match ? match.fate === 'stays' && match.merged : own;
      const isWanted = owner && draft.savedAt > ((owner as Partial<House>).forgottenAt ?? '');
      return isWanted ? { ...draft, ownerId: owner.id } : [];
    });
  });
}
