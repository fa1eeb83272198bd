import { useRecords } from '@/hooks/records/useRecords';
import { streetProgress, type Progress } from '@/lib/doors/progress';
import { orderedStreets } from '@/lib/places/order';
import type { Street } from '@/lib/records/types';

export function useStreetsOf(territoryId: string): readonly Street[] {
  return useRecords((records) => orderedStreets(records, territoryId));
}

export function useStreetProgress(streetId: string): Progress {
  return useRecords((records) => streetProgress(records, streetId));
}
