import { useState } from 'react';

import { orderedHouses, orderedStreets } from '@/lib/records/order';
import { streetProgress } from '@/lib/records/progress';
import type { House, Street } from '@/lib/records/types';
import { hiddenByFilter, housesToWalk, WHOLE_STREET } from '@/lib/records/walking';

import { useRecords } from './useRecords';
import { useRepository } from './useRepository';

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
  return useRecords(() =>
    orderedStreets(records, territoryId).flatMap((street) => {
      const hidden = hiddenByStreet.get(street.id);
      return hidden ? [street, ...housesToWalk(orderedHouses(records, street.id), WHOLE_STREET, hidden)] : [];
    }),
  );
}
