import { useRecords } from '@/hooks/records/useRecords';
import { useRecordsInView } from '@/hooks/records/useRecordsInView';
import { streetProgress, type Progress } from '@/lib/doors/progress';
import { namedBuildings, orderedStreets } from '@/lib/places/order';
import type { Street } from '@/lib/records/types';

export function useStreetsOf(territoryId: string): readonly Street[] {
  return useRecords((records) => orderedStreets(records, territoryId));
}

export function useStreetProgress(streetId: string): Progress {
  return useRecordsInView((records) => streetProgress(records, streetId));
}

export function useHasHousesToSort(streetId: string): boolean {
  return useRecords((records) => namedBuildings(records, streetId).length > 1);
}
