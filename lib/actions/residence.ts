import { chain } from '@/lib/changes/chain';
import type { Action } from '@/lib/changes/changeSet';
import { coordinatesOf, isSamePin, placeOf } from '@/lib/places/address';
import {
  isOtherCalls,
  isPlaceholder,
  NO_ADDRESS,
  OTHER_CALLS,
  placeholderNumber,
} from '@/lib/places/otherCalls';
import { findPlace, type TypedAddress } from '@/lib/places/typedAddress';
import { blankTerritory } from '@/lib/records/blanks';
import { FIELDS } from '@/lib/records/fields/table';
import { refuseIfAny, textProblem, type FieldProblems } from '@/lib/records/limits';
import { MissingRecordError, mustGet } from '@/lib/records/records';
import type { House, ReturnVisit } from '@/lib/records/types';

import { editHouse, newHouses } from './houses';
import { newStreet } from './streets';

// What happens to a house as people come, go and are pinned.

/** A house's id, a typed address, or nothing for someone whose address is not known. */
export type Residence = string | TypedAddress | undefined;

export function residenceProblems(where: Residence): FieldProblems {
  if (typeof where !== 'object') return {};
  return {
    street: textProblem(FIELDS.streets.name, where.street),
    number: textProblem(FIELDS.houses.number, where.number),
    unit: textProblem(FIELDS.houses.unit, where.unit ?? ''),
  };
}

/** Adds whatever the records lack of that address, then runs an action on its house. */
export function atResidence(where: Residence, then: (house: House) => Action): Action {
  return (records, context) => {
    refuseIfAny(residenceProblems(where));
    if (typeof where === 'string') return then(mustGet(records, 'houses', where))(records, context);

    const address = where ?? { street: NO_ADDRESS, number: placeholderNumber(context.newId()) };
    const found = findPlace(records, address);
    if (address.territoryId && !found.territory) throw new MissingRecordError();
    const territory = found.territory ?? blankTerritory(context.newId(), OTHER_CALLS, context.now);
    const street = found.street ?? newStreet(records, territory.id, address.street, context);
    const house = found.house ?? (newHouses(records, street.id, [address], context)[0] as House);
    const filing: Action = () => ({ put: { territories: [territory], streets: [street], houses: [house] } });
    return chain(filing, then(house))(records, context);
  };
}

/** The first pin chosen at a house becomes the house's too, and follows when it is corrected or removed. */
export function sharePinWithHouse(person: ReturnVisit, before?: ReturnVisit): Action {
  return (records, context) => {
    const house = mustGet(records, 'houses', person.houseId);
    const hasPin = coordinatesOf(house) !== undefined;
    if (isPlaceholder(house) || isSamePin(person, before) || (hasPin && !isSamePin(house, before))) return {};
    return editHouse(house.id, { lat: person.lat, lng: person.lng })(records, context);
  };
}

/** For after a person has moved or been deleted. Under "Other calls", the last one there takes their pin along. */
export function vacateHouse(person: ReturnVisit): Action {
  return (records) => {
    const { house, territory } = placeOf(records, person.houseId);
    const isVacant = records.childrenOf('returnVisits', house.id).length === 0;
    if (!isOtherCalls(territory) || !isVacant || !isSamePin(house, person)) return {};
    return { put: { houses: [{ ...house, lat: undefined, lng: undefined }] } };
  };
}
