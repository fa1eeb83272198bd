import { chain } from '@/lib/changes/chain';
import type { Action } from '@/lib/changes/changeSet';
import { coordinatesOf, placeOf } from '@/lib/places/address';
import { isOtherCalls } from '@/lib/places/otherCalls';
import { hasPrivateText } from '@/lib/records/privacy';
import { mustGet, type Records } from '@/lib/records/records';
import { COLLECTIONS } from '@/lib/records/tree';

import { deletePlace, type PlaceCollection } from './deletePlace';

function holdsNothing(records: Records, collection: PlaceCollection, id: string): boolean {
  return (
    !hasPrivateText(collection, mustGet(records, collection, id)) &&
    COLLECTIONS.every((kind) => records.childrenOf(kind, id).length === 0)
  );
}

/** Not remembered as deleted, since another device may meanwhile have filed someone there. */
function dropIfEmpty(collection: PlaceCollection, id: string): Action {
  return (records) =>
    holdsNothing(records, collection, id) ? { kind: 'verbatim', remove: { [collection]: [id] } } : {};
}

/** A house under "Other calls" goes once it holds nothing at all, and so does whatever held only it. */
export function tidyOtherCalls(houseId: string): Action {
  return (records, context) => {
    if (!records.get('houses', houseId)) return {};
    const { house, street, territory } = placeOf(records, houseId);
    const isEmpty = !house.doNotCall && !coordinatesOf(house) && holdsNothing(records, 'houses', houseId);
    if (!isOtherCalls(territory) || !isEmpty) return {};
    return chain(
      deletePlace('houses', houseId),
      dropIfEmpty('streets', street.id),
      dropIfEmpty('territories', territory.id),
    )(records, context);
  };
}
