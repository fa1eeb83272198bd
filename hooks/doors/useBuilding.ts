import { useState } from 'react';

import { useRecords } from '@/hooks/records/useRecords';
import { useRecordsInView } from '@/hooks/records/useRecordsInView';
import { useRepository } from '@/hooks/records/useRepository';
import { buildingNumbered, buildingProgress, type Building } from '@/lib/doors/buildings';
import type { Progress } from '@/lib/doors/progress';

/** Follows its doors through a renaming, and through its Undo. */
export function useBuilding(streetId: string, number: string): Building | undefined {
  const { records } = useRepository();
  const [opened] = useState(() => buildingNumbered(records, streetId, number));

  return useRecords(() => {
    const named = buildingNumbered(records, streetId, number);
    if (named) return named;
    const survivor = opened?.houses.find(({ id }) => records.get('houses', id));
    const renamed = survivor && records.get('houses', survivor.id);
    return renamed && buildingNumbered(records, streetId, renamed.number);
  });
}

export function useBuildingProgress(building: Building): Progress {
  return useRecordsInView((records) => buildingProgress(records, building));
}
