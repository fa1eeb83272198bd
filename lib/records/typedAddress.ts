import type { Place } from './address';
import { findSame, houseKey, streetKey, territoryKey } from './identity';
import type { Records } from './records';
import type { HouseNumber } from './types';

export const OTHER_CALLS = 'Other calls';

export interface TypedAddress extends HouseNumber {
  street: string;
  /** Left out, the address is filed under "Other calls". */
  territoryId?: string;
}

/** As much of a typed address as the records already hold. */
export function findPlace(records: Records, address: TypedAddress): Partial<Place> {
  const territory = address.territoryId
    ? records.get('territories', address.territoryId)
    : findSame(records.list('territories'), territoryKey, { name: OTHER_CALLS });
  const street =
    territory && findSame(records.childrenOf('streets', territory.id), streetKey, { name: address.street });
  const house = street && findSame(records.childrenOf('houses', street.id), houseKey, address);
  return { territory, street, house };
}
