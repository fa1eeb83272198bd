import { useRecords } from '@/hooks/records/useRecords';
import { orderedTerritories } from '@/lib/places/order';
import type { Territory } from '@/lib/records/types';

/** All of them, archived ones too. */
export function useTerritories(): readonly Territory[] {
  return useRecords(orderedTerritories);
}

export function useArchivedTerritories(): readonly Territory[] {
  return useRecords((records) => orderedTerritories(records).filter(({ archived }) => archived));
}

/** For a filter or a link, whose territory may be unset or deleted. */
export function useTerritory(id: string | undefined): Territory | undefined {
  return useRecords((records) => records.get('territories', id ?? ''));
}
