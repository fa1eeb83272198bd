import { useRepository } from '@/hooks/records/useRepository';
import { useSave } from '@/hooks/records/useSave';
import { noteExport } from '@/lib/actions/settings';
import type { ExportScope } from '@/lib/exchange/export/scope';
import type { FileFormat } from '@/lib/services/files';

import { useShare } from './useShare';

/** Shares a file of the stored records and notes when. Says whether the share sheet was reached. */
export function useExport(): (format: FileFormat, scope: ExportScope) => Promise<boolean> {
  const repository = useRepository();
  const { shareFile } = useShare();
  const save = useSave();

  return async (format, scope) => {
    await repository.settled();
    if (!(await shareFile(repository.records, format, scope))) return false;
    void save(noteExport(), { subject: 'The date of this export' });
    return true;
  };
}
