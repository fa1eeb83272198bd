import { useMemo, useState } from 'react';

import { useNow } from '@/hooks/clock/useClock';
import { useOnAdded } from '@/hooks/layout/useOnAdded';
import { useRecords } from '@/hooks/records/useRecords';
import { useRepository } from '@/hooks/records/useRepository';
import { currentInstant } from '@/lib/basics/instants';
import { countNotAtHomes, notAtHomesIn, type TriesFilter } from '@/lib/doors/notAtHomes';
import { timeOfWeek } from '@/lib/doors/tries';
import { notAtHomeTotal } from '@/lib/format/doorWords';
import { orderedHouses, orderedStreets } from '@/lib/places/order';
import type { House, Street } from '@/lib/records/types';

import type { DoorsInOrder } from './useWalk';

interface NotAtHomes extends Pick<DoorsInOrder, 'shown' | 'revealed'> {
  filter: TriesFilter;
  choose: (filter: TriesFilter) => void;
  /** Each street, followed by its doors. */
  rows: readonly (Street | House)[];
}

const withTheirStreets = (houses: readonly House[]): string[] =>
  houses.flatMap(({ id, streetId }) => [id, streetId]);

/** The doors that passed the filter when it was chosen, so that none leaves under the thumb, and their streets' do-not-calls. */
export function useNotAtHomes(territoryId: string): NotAtHomes {
  const { records } = useRepository();
  const passing = (chosen: TriesFilter): House[] =>
    notAtHomesIn(records, territoryId, chosen, currentInstant());
  const [filter, setFilter] = useState<TriesFilter>('all');
  const [ids, setIds] = useState(() => new Set(withTheirStreets(passing(filter))));
  const [revealed, setRevealed] = useState<NotAtHomes['revealed']>();
  // An Undo can give work back to a door that the filter has tidied away.
  const returned = useRecords(() => passing(filter).filter(({ id }) => !ids.has(id)));
  useOnAdded(returned, () => setIds(new Set([...ids, ...withTheirStreets(returned)])));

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
  useOnAdded(lists.shown, ({ id }) => setRevealed({ houseId: id }), filter);

  const choose = (chosen: TriesFilter): void => {
    setFilter(chosen);
    setIds(new Set(withTheirStreets(passing(chosen))));
    setRevealed(undefined);
  };
  return { ...lists, filter, choose, revealed };
}

/** A sentence that counts the doors still passing the filter. */
export function useNotAtHomeTotal(territoryId: string, filter: TriesFilter): string {
  const now = useNow();
  const count = useRecords((records) => countNotAtHomes(records, territoryId, filter, now));
  return notAtHomeTotal(count, filter, timeOfWeek(now));
}
