import { useRecords } from '@/hooks/records/useRecords';
import { placeOf, type Place } from '@/lib/places/address';
import { orderedVisits } from '@/lib/places/order';
import type { ReturnVisit, Visit } from '@/lib/records/types';
import { activeReturnVisits } from '@/lib/returnVisits/due';

interface HouseHistory {
  place: Place;
  /** Newest first. */
  visits: readonly Visit[];
  /** Those still called on come first. */
  people: readonly ReturnVisit[];
}

export function useHouseHistory(id: string): HouseHistory {
  return {
    place: useRecords((records) => placeOf(records, id)),
    visits: useRecords((records) => orderedVisits(records, id)),
    people: useRecords((records) => [
      ...activeReturnVisits(records, id),
      ...records.childrenOf('returnVisits', id).filter(({ state }) => state === 'closed'),
    ]),
  };
}
