import { nameKey } from '@/lib/basics/text';
import { mustGet, type Records } from '@/lib/records/records';
import type { Coordinates, House, HouseNumber, Street, Territory } from '@/lib/records/types';

import { isPlaceholder, NO_ADDRESS } from './otherCalls';

export interface Place {
  house: House;
  street: Street;
  territory: Territory;
}

export function placeOf(records: Records, houseId: string): Place {
  const house = mustGet(records, 'houses', houseId);
  const street = mustGet(records, 'streets', house.streetId);
  return { house, street, territory: mustGet(records, 'territories', street.territoryId) };
}

/** "12" or "12 unit 4". */
export function houseLabel({ number, unit }: HouseNumber): string {
  if (isPlaceholder({ number })) return NO_ADDRESS;
  return unit ? `${number} unit ${unit}` : number;
}

/** "12 Elm Street", "12 unit 4, Elm Street" or "Barn, Mill Road". The door comes first, in case the rest is cut off. */
export function streetAddress({
  house,
  street,
}: {
  house: HouseNumber;
  street: Pick<Street, 'name'>;
}): string {
  if (isPlaceholder(house)) return NO_ADDRESS;
  return `${houseLabel(house)}${/^\d/.test(house.number) && !house.unit ? ' ' : ', '}${street.name}`;
}

/** With the territory's town, for lookup and sharing. */
export function fullAddress(
  place: Parameters<typeof streetAddress>[0] & { territory?: Pick<Territory, 'town'> },
): string {
  return [streetAddress(place), place.territory?.town].filter(Boolean).join(', ');
}

export function coordinatesOf({ lat, lng }: Partial<Coordinates> = {}): Coordinates | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

/** Two with no pin count as the same. */
export function isSamePin(a: Partial<Coordinates>, b: Partial<Coordinates> = {}): boolean {
  return a.lat === b.lat && a.lng === b.lng;
}

type Titled = Pick<Territory, 'name' | 'number'>;

/** Undefined where the name already ends with it, as "Territory 12" does. */
function numberNotInName({ name, number }: Titled): string | undefined {
  return ` ${nameKey(name)}`.endsWith(` ${nameKey(number)}`) ? undefined : number;
}

/** "No. 12", to show beside the name. */
export function numberLabel(territory: Titled): string | undefined {
  const number = numberNotInName(territory);
  return number ? `No. ${number}` : undefined;
}

/** "North 4" or "North 4, No. 12". */
export function joinTitle(name: string, number: string | undefined): string {
  return number ? `${name}, No. ${number}` : name;
}

export function territoryTitle(territory: Titled): string {
  return joinTitle(territory.name, numberNotInName(territory));
}

export function addressOf(records: Records, houseId: string): string {
  return streetAddress(placeOf(records, houseId));
}
