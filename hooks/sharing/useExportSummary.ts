import { useRepository } from '@/hooks/records/useRepository';
import { useTerritory } from '@/hooks/territories/useTerritories';
import { distinctName } from '@/lib/exchange/export/names';
import { sampleOf, type SampleRow } from '@/lib/exchange/export/sample';
import { describeScope, leavesOutOtherCalls, type ExportScope } from '@/lib/exchange/export/scope';

export interface ExportSummary {
  /** Undefined for all territories. */
  territoryName: string | undefined;
  counts: string;
  sample: SampleRow[];
  lacksOtherCalls: boolean;
}

/** What an export would hold. */
export function useExportSummary(scope: ExportScope): ExportSummary {
  const { records } = useRepository();
  const territory = useTerritory(scope.territoryId);
  return {
    territoryName: territory && distinctName(records, territory),
    counts: describeScope(records, scope),
    sample: sampleOf(records, scope),
    lacksOtherCalls: leavesOutOtherCalls(records, scope),
  };
}
