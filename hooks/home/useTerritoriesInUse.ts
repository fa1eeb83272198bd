import { useMemo } from 'react';

import { useRecords } from '@/hooks/records/useRecords';
import { orderedTerritories } from '@/lib/places/order';
import { isOtherCalls } from '@/lib/places/otherCalls';
import type { Territory } from '@/lib/records/types';

/** Those to work come first, and "Other calls" after them. */
export function useTerritoriesInUse(): { inUse: Territory[]; archivedCount: number } {
  const all = useRecords(orderedTerritories);
  return useMemo(() => {
    const open = all.filter(({ archived }) => !archived);
    return {
      inUse: [...open.filter((territory) => !isOtherCalls(territory)), ...open.filter(isOtherCalls)],
      archivedCount: all.length - open.length,
    };
  }, [all]);
}
