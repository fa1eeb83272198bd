import { useMemo } from 'react';

import { useRecords } from '@/hooks/records/useRecords';
import { useRepository } from '@/hooks/records/useRepository';
import { useDueGroups } from '@/hooks/returnVisits/useDueGroups';
import { spotsOf } from '@/lib/map/pins';
import type { Territory } from '@/lib/records/types';
import { useMapStore } from '@/lib/stores/map.store';

/** The map's pins, for the territory that its filter names or for all. */
export function useMapSpots(): ReturnType<typeof spotsOf> & { territory: Territory | undefined } {
  const { records } = useRepository();
  const territoryId = useMapStore((state) => state.territoryId);
  const territory = useRecords(() => records.get('territories', territoryId ?? ''));
  const groups = useDueGroups();
  return useMemo(
    () => ({ territory, ...spotsOf(records, groups, territory?.id) }),
    [records, groups, territory],
  );
}
