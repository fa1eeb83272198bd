import { useMemo } from 'react';

import { spotsOf } from '@/lib/records/pins';
import type { Territory } from '@/lib/records/types';
import { useScreensStore } from '@/lib/stores/screens.store';

import { useDueGroups } from './useDueGroups';
import { useRecords } from './useRecords';
import { useRepository } from './useRepository';

/** The map's pins, for the territory that its filter names or for all. */
export function useMapSpots(): ReturnType<typeof spotsOf> & { territory: Territory | undefined } {
  const { records } = useRepository();
  const territoryId = useScreensStore(({ mapTerritoryId }) => mapTerritoryId);
  const territory = useRecords(() => records.get('territories', territoryId ?? ''));
  const groups = useDueGroups();
  return useMemo(
    () => ({ territory, ...spotsOf(records, groups, territory?.id) }),
    [records, groups, territory],
  );
}
