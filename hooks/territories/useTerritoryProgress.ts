import { useRecords } from '@/hooks/records/useRecords';
import { territoryProgress, type Progress } from '@/lib/doors/progress';

export function useTerritoryProgress(id: string): Progress & { streets: number } {
  return useRecords((records) => ({
    ...territoryProgress(records, id),
    streets: records.childrenOf('streets', id).length,
  }));
}
