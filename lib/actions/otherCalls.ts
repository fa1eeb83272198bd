import type { Instant } from '@/lib/basics/instants';
import type { Action, Change, ChangeSet } from '@/lib/changes/changeSet';
import { resolveChanges } from '@/lib/changes/resolveChanges';
import { StagedRecords } from '@/lib/changes/StagedRecords';
import { coordinatesOf, type Place } from '@/lib/places/address';
import { isOtherCalls, isPlaceholder } from '@/lib/places/otherCalls';
import { hasPrivateText } from '@/lib/records/privacy';
import type { Records } from '@/lib/records/records';
import { COLLECTIONS, PARENT_FIELD, parentIdOf } from '@/lib/records/tree';

// A house under "Other calls" goes once it holds nothing at all, and so does whatever held only it.

function holdsNothing(records: Records, level: 'territories' | 'streets' | 'houses', id: string): boolean {
  const place = records.get(level, id);
  return (
    place !== undefined &&
    !hasPrivateText(level, place) &&
    COLLECTIONS.every((kind) => records.childrenOf(kind, id).length === 0)
  );
}

export function isEmptyHouse(records: Records, houseId: string): boolean {
  const house = records.get('houses', houseId);
  if (!house || house.doNotCall || coordinatesOf(house)) return false;
  // A forgotten household's address keeps older files from bringing them back.
  return (!house.forgottenAt || isPlaceholder(house)) && holdsNothing(records, 'houses', houseId);
}

/** Where the house with this id is, if there is one under "Other calls". */
function otherCall(records: Records, id: string): Place[] {
  const house = records.get('houses', id);
  const street = house && records.get('streets', house.streetId);
  const territory = street && records.get('territories', street.territoryId);
  return territory && isOtherCalls(territory) ? [{ house, street, territory }] : [];
}

/** Those that held something, and may have lost it in these changes. */
function touchedBy(records: Records, changes: readonly Change[]): Place[] {
  const ids = new Set<string>();
  changes.forEach(({ collection, id, before }) => {
    if (before && collection in PARENT_FIELD)
      ids.add(collection === 'houses' ? id : parentIdOf(collection, before));
  });
  return [...ids]
    .flatMap((id) => otherCall(records, id))
    .filter(({ house }) => !isEmptyHouse(records, house.id));
}

interface Tidying {
  places?: readonly Place[];
  /** For an import, since the same file would only bring an emptied street back. */
  keepsStreets?: boolean;
}

/** A save's changes, and the removal of whatever they leave empty. */
export function withoutEmptied(
  records: Records,
  changes: readonly Change[],
  now: Instant,
  { places = touchedBy(records, changes), keepsStreets }: Tidying = {},
): readonly Change[] {
  if (places.length === 0) return changes;

  const staged = new StagedRecords(records);
  const add = (changeSet: ChangeSet): void => staged.apply(resolveChanges(staged, changeSet, now));
  // These are not remembered as deleted, since another device may meanwhile have filed someone there.
  const dropIfEmpty = (level: 'territories' | 'streets', id: string): void => {
    if (!keepsStreets && holdsNothing(staged, level, id))
      add({ kind: 'verbatim', remove: { [level]: [id] } });
  };
  staged.apply(changes);
  for (const { house, street, territory } of places) {
    if (!isEmptyHouse(staged, house.id)) continue;
    add({ remove: { houses: [house.id] } });
    dropIfEmpty('streets', street.id);
    dropIfEmpty('territories', territory.id);
  }
  return staged.changes();
}

/** For a house that was spared while a form was open on it. */
export function tidyOtherCalls(houseId: string): Action {
  return (records, { now }) => ({
    resolved: withoutEmptied(records, [], now, { places: otherCall(records, houseId) }),
  });
}
