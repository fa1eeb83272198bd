import { useMemo, useState } from 'react';

import { useRecords } from '@/hooks/records/useRecords';
import { useRepository } from '@/hooks/records/useRepository';
import { streetProgress } from '@/lib/doors/progress';
import { hiddenByFilter, housesToWalk, WHOLE_STREET } from '@/lib/doors/walking';
import { orderedHouses, orderedStreets } from '@/lib/places/order';
import type { House, Street } from '@/lib/records/types';

/** Each street that had a not-at-home when the list was opened, followed by those doors and its do-not-calls. */
export function useNotAtHomes(territoryId: string): (Street | House)[] {
  const { records } = useRepository();
  const [hiddenByStreet] = useState(
    () =>
      new Map(
        records
          .childrenOf('streets', territoryId)
          .filter(({ id }) => streetProgress(records, id).notAtHome > 0)
          .map(({ id }) => [id, hiddenByFilter(records, id, 'not_at_home')]),
      ),
  );
  // Logging a visit changes neither of these, so a tap does not build the list again.
  const streets = useRecords(() =>
    orderedStreets(records, territoryId).filter(({ id }) => hiddenByStreet.has(id)),
  );
  const houseLists = useRecords(() => streets.map(({ id }) => orderedHouses(records, id)));
  return useMemo(
    () =>
      streets.flatMap((street, index) => [
        street,
        ...housesToWalk(houseLists[index] ?? [], WHOLE_STREET, hiddenByStreet.get(street.id) ?? new Set()),
      ]),
    [streets, houseLists, hiddenByStreet],
  );
}
