import { latestOf, strictlyAfter } from '@/lib/basics/instants';
import { trimmedOrAbsent } from '@/lib/basics/text';
import type { Action, ActionContext } from '@/lib/changes/changeSet';
import { houseLabel } from '@/lib/places/address';
import { findSame, houseKey } from '@/lib/places/identity';
import { FIELDS } from '@/lib/records/fields/table';
import { refuseIfAny, textProblem } from '@/lib/records/limits';
import { mustGet, type Records } from '@/lib/records/records';
import type { House, HouseNumber } from '@/lib/records/types';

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

function alreadyThere(number: HouseNumber): string {
  return `${houseLabel(number)} is already on this street`;
}

/** Unlike a range, a typed list names each house on purpose, so a repeat is a slip to point out. */
export function addListedHouses(streetId: string, numbers: readonly HouseNumber[]): Action {
  return (records, context) => {
    const taken = new Set(records.childrenOf('houses', streetId).map(houseKey));
    const keys = numbers.map(houseKey);
    const problems = numbers.map((number, index) => {
      if (taken.has(houseKey(number))) return alreadyThere(number);
      return keys.indexOf(houseKey(number)) < index
        ? `${houseLabel(number)} is in the list twice`
        : undefined;
    });
    refuseIfAny({ list: problems.find(Boolean) });
    return addHouses(streetId, numbers)(records, context);
  };
}

export function renumberHouse(id: string, { number, unit = '' }: HouseNumber): Action {
  return (records) => {
    const house = mustGet(records, 'houses', id);
    const others = records.childrenOf('houses', house.streetId).filter((other) => other !== house);
    const twin = findSame(others, houseKey, { number, unit });
    refuseIfAny({
      number: textProblem(FIELDS.houses.number, number) ?? (twin && alreadyThere(twin)),
      unit: textProblem(FIELDS.houses.unit, unit),
    });
    return { put: { houses: [{ ...house, number: number.trim(), unit: trimmedOrAbsent(unit) }] } };
  };
}
