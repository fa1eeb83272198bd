import { useMemo, useState } from 'react';

import { useNow } from '@/hooks/clock/useClock';
import { useRecords } from '@/hooks/records/useRecords';
import { useRepository } from '@/hooks/records/useRepository';
import { currentInstant } from '@/lib/basics/instants';
import { countNotAtHomes, notAtHomesIn, type TriesFilter } from '@/lib/doors/notAtHomes';
import { timeOfWeek } from '@/lib/doors/tries';
import { notAtHomeTotal } from '@/lib/format/doorWords';
import { orderedHouses, orderedStreets } from '@/lib/places/order';
import type { House, Street } from '@/lib/records/types';

interface NotAtHomes {
  filter: TriesFilter;
  choose: (filter: TriesFilter) => void;
  /** Each street, followed by its doors. */
  rows: readonly (Street | House)[];
  shown: readonly House[];
}

/** The doors that passed the filter when it was chosen, so that none leaves under the thumb, and their streets' do-not-calls. */
export function useNotAtHomes(territoryId: string): NotAtHomes {
  const { records } = useRepository();
  const passing = (filter: TriesFilter): { filter: TriesFilter; ids: ReadonlySet<string> } => {
    const houses = notAtHomesIn(records, territoryId, filter, currentInstant());
    return { filter, ids: new Set(houses.flatMap(({ id, streetId }) => [id, streetId])) };
  };
  const [{ filter, ids }, setPassed] = useState(() => passing('all'));
  // Logging a visit changes neither of these, so a tap does not build the list again.
  const streets = useRecords(() => orderedStreets(records, territoryId).filter(({ id }) => ids.has(id)));
  const houseLists = useRecords(() => streets.map(({ id }) => orderedHouses(records, id)));

  const lists = useMemo(() => {
    const doors = houseLists.map((houses) => houses.filter(({ id, doNotCall }) => doNotCall || ids.has(id)));
    return {
      rows: streets.flatMap((street, index) => (doors[index]?.length ? [street, ...doors[index]] : [])),
      shown: doors.flat(),
    };
  }, [streets, houseLists, ids]);
  return { ...lists, filter, choose: (chosen) => setPassed(passing(chosen)) };
}

/** A sentence that counts the doors still passing the filter. */
export function useNotAtHomeTotal(territoryId: string, filter: TriesFilter): string {
  const now = useNow();
  const count = useRecords((records) => countNotAtHomes(records, territoryId, filter, now));
  return notAtHomeTotal(count, filter, timeOfWeek(now));
}
