import { cachedByIdentity } from '@/lib/basics/cachedByIdentity';
import { groupBy } from '@/lib/basics/groupBy';
import { mustGet, type Records } from '@/lib/records/records';
import type { HouseNumber, Street, Territory } from '@/lib/records/types';

import type { Place } from './address';
import { findHouse, findSame, streetKey } from './identity';
import { isOtherCalls, OTHER_CALLS } from './otherCalls';

export interface TypedAddress extends HouseNumber {
  street: string;
  /** Left out, the address is filed under "Other calls". */
  territoryId?: string;
}

/** As much of a typed address as the records already hold. Someone else's "Other calls" is never used. */
export function findPlace(records: Records, address: TypedAddress): Partial<Place> {
  const territory = address.territoryId
    ? records.get('territories', address.territoryId)
    : records.list('territories').find((other) => isOtherCalls(other) && !other.fromOthers);
  const street =
    territory && findSame(records.childrenOf('streets', territory.id), streetKey, { name: address.street });
  const house = street && findHouse(records.childrenOf('houses', street.id), address);
  return { territory, street, house };
}

const streetsByName = cachedByIdentity((streets: readonly Street[]) => groupBy(streets, streetKey));

/** Those with a street of this name, other than "Other calls". */
export function territoriesWithStreet(records: Records, name: string): Territory[] {
  const namesakes = streetsByName(records.list('streets')).get(streetKey({ name })) ?? [];
  return namesakes
    .map(({ territoryId }) => mustGet(records, 'territories', territoryId))
    .filter((territory) => !isOtherCalls(territory));
}

/**
 * `choice` is a territory's id or `OTHER_CALLS`. Without one, the address goes to a territory that has
 * the house, or else one that has the street.
 */
export function fileAddressUnder(records: Records, address: TypedAddress, choice: string): TypedAddress {
  if (choice === OTHER_CALLS) return address;
  const options = territoriesWithStreet(records, address.street).map(({ id }) => ({
    ...address,
    territoryId: id,
  }));
  return (
    options.find(({ territoryId }) => territoryId === choice) ??
    options.find((option) => findPlace(records, option).house) ??
    options[0] ??
    address
  );
}
