import type { Instant } from '@/lib/basics/instants';
import type { Action, Change, ChangeSet } from '@/lib/changes/changeSet';
import { resolveChanges } from '@/lib/changes/resolveChanges';
import { StagedRecords } from '@/lib/changes/StagedRecords';
import { coordinatesOf } from '@/lib/places/address';
import { isOtherCalls, isPlaceholder } from '@/lib/places/otherCalls';
import { hasPrivateText } from '@/lib/records/privacy';
import type { Records } from '@/lib/records/records';
import { COLLECTIONS, PARENT_FIELD, parentIdOf } from '@/lib/records/tree';
import type { House } from '@/lib/records/types';

// A house under "Other calls" goes once it holds nothing at all, and so does whatever held only it.

function holdsNothing(records: Records, level: 'territories' | 'streets' | 'houses', id: string): boolean {
  const place = records.get(level, id);
  return (
    place !== undefined &&
    !hasPrivateText(level, place) &&
    COLLECTIONS.every((kind) => records.childrenOf(kind, id).length === 0)
  );
}

/** A forgotten household's address keeps older files from bringing them back. */
function isMarked(house: House): boolean {
  const isForgotten = house.forgottenAt !== undefined && !isPlaceholder(house);
  return house.doNotCall || isForgotten || coordinatesOf(house) !== undefined;
}

/** The house with this id, and its territory's id, if it is under "Other calls". */
function otherCall(records: Records, id: string): { house: House; territoryId: string }[] {
  const house = records.get('houses', id);
  const street = house && records.get('streets', house.streetId);
  const territory = street && records.get('territories', street.territoryId);
  return territory && isOtherCalls(territory) ? [{ house, territoryId: territory.id }] : [];
}

function tidied(
  records: Records,
  changes: readonly Change[],
  houseIds: readonly string[],
  now: Instant,
): readonly Change[] {
  const calls = houseIds.flatMap((id) => otherCall(records, id));
  if (calls.length === 0) return changes;

  const staged = new StagedRecords(records);
  const stage = ({ collection, id, after }: Change): void => staged.set(collection, id, after);
  const add = (changeSet: ChangeSet): void => resolveChanges(staged, changeSet, now).forEach(stage);
  changes.forEach(stage);
  for (const { house, territoryId } of calls) {
    const { id, streetId } = house;
    if (!isMarked(staged.get('houses', id) ?? house) && holdsNothing(staged, 'houses', id))
      add({ remove: { houses: [id] } });
    // These are not remembered as deleted, since another device may meanwhile have filed someone there.
    if (holdsNothing(staged, 'streets', streetId)) add({ kind: 'verbatim', remove: { streets: [streetId] } });
    if (holdsNothing(staged, 'territories', territoryId))
      add({ kind: 'verbatim', remove: { territories: [territoryId] } });
  }
  return staged.changes();
}

/** A save's changes, and the removal of whatever they leave empty. */
export function withoutEmptied(
  records: Records,
  changes: readonly Change[],
  now: Instant,
): readonly Change[] {
  const touched = new Set<string>();
  changes.forEach(({ collection, id, before }) => {
    if (before && collection in PARENT_FIELD)
      touched.add(collection === 'houses' ? id : parentIdOf(collection, before));
  });
  return tidied(records, changes, [...touched], now);
}

/** For a house that was spared while a form was open on it. */
export function tidyOtherCalls(houseId: string): Action {
  return (records, { now }) => ({ resolved: tidied(records, [], [houseId], now) });
}
