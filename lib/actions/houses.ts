import { latestOf, strictlyAfter } from '@/lib/basics/instants';
import { moved } from '@/lib/basics/moved';
import { naturalKey, trimmedOrAbsent } from '@/lib/basics/text';
import type { Action, ActionContext } from '@/lib/changes/changeSet';
import { coordinatesOf, houseLabel, isSamePin } from '@/lib/places/address';
import { isNamed } from '@/lib/places/houseOrder';
import { findSame, houseKey } from '@/lib/places/identity';
import { namedBuildings } from '@/lib/places/order';
import { refuseIfAny } from '@/lib/records/limits';
import { mustGet, type Records } from '@/lib/records/records';
import type { Coordinates, House, HouseNumber } from '@/lib/records/types';

import { storedTexts, textProblems, type TextsOf } from './texts';

/** A house for each number that the street does not have yet. */
export function newHouses(
  records: Records,
  streetId: string,
  numbers: readonly HouseNumber[],
  { now, newId }: ActionContext,
): House[] {
  const siblings = records.childrenOf('houses', streetId);
  const taken = new Set(siblings.map(houseKey));
  let createdAt = latestOf(siblings.map((house) => house.createdAt));
  return numbers.flatMap(({ number, unit }) => {
    const key = houseKey({ number, unit });
    if (taken.has(key)) return [];
    taken.add(key);
    // Houses with no number are listed by this time, so no two may share it.
    createdAt = strictlyAfter(createdAt, now);
    return {
      id: newId(),
      streetId,
      number: number.trim(),
      unit: trimmedOrAbsent(unit),
      doNotCall: false,
      createdAt,
    };
  });
}

export function addHouses(streetId: string, numbers: readonly HouseNumber[]): Action {
  return (records, context) => ({ put: { houses: newHouses(records, streetId, numbers, context) } });
}

export function alreadyThere(number: HouseNumber): string {
  return `${houseLabel(number)} is already on this street`;
}

/** Unlike a range, a typed list names each house on purpose, so a repeat is a slip to point out. */
export function listedHousesProblem(
  records: Records,
  streetId: string,
  numbers: readonly HouseNumber[],
): string | undefined {
  const taken = new Set(records.childrenOf('houses', streetId).map(houseKey));
  const keys = numbers.map(houseKey);
  const problems = numbers.map((number, index) => {
    if (taken.has(houseKey(number))) return alreadyThere(number);
    return keys.indexOf(houseKey(number)) < index ? `${houseLabel(number)} is in the list twice` : undefined;
  });
  return problems.find(Boolean);
}

/** Skips each number that the street has in any form, even as a building of flats or in other digits. */
export function addRange(streetId: string, numbers: readonly HouseNumber[]): Action {
  return (records, context) => {
    const taken = new Set(records.childrenOf('houses', streetId).map(({ number }) => naturalKey(number)));
    return addHouses(
      streetId,
      numbers.filter(({ number }) => !taken.has(naturalKey(number))),
    )(records, context);
  };
}

/** Correcting the pin corrects it too for the people there who had the same one. */
export function editHouse(id: string, input: Partial<TextsOf<'houses'> & Coordinates>): Action {
  return (records) => {
    const before = mustGet(records, 'houses', id);
    const typed = { ...before, ...input };
    const problems = textProblems('houses', typed);
    // A merge can leave two houses with one number, which must not block other edits.
    const isRenumbered = houseKey(typed) !== houseKey(before);
    const twin = isRenumbered
      ? findSame(records.childrenOf('houses', before.streetId), houseKey, typed)
      : undefined;
    refuseIfAny(twin ? { ...problems, number: alreadyThere(twin) } : problems);

    const pin = coordinatesOf(typed);
    const followers = pin
      ? records.childrenOf('returnVisits', id).filter((person) => isSamePin(person, before))
      : [];
    return {
      put: {
        houses: [{ ...typed, ...storedTexts('houses', typed) }],
        returnVisits: followers.map((person) => ({ ...person, ...pin })),
      },
    };
  };
}

/** Moves a named house, with any flats of its building, down the street's order, or up if negative. */
export function moveNamedHouse(id: string, places: number): Action {
  return (records) => {
    const { streetId, number } = mustGet(records, 'houses', id);
    const names = namedBuildings(records, streetId).map((house) => naturalKey(house.number));
    const order = moved(names, names.indexOf(naturalKey(number)), places);
    const named = records.childrenOf('houses', streetId).filter(isNamed);
    return {
      put: {
        houses: named.map((house) => ({ ...house, sortIndex: order.indexOf(naturalKey(house.number)) })),
      },
    };
  };
}
