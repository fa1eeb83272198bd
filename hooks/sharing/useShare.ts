import { useFileJob } from '@/hooks/files/useFileJob';
import { useServices } from '@/hooks/phone/useServices';
import { currentInstant } from '@/lib/basics/instants';
import { finishGently } from '@/lib/basics/steps';
import { exportFile } from '@/lib/exchange/export/exportFile';
import type { ExportScope } from '@/lib/exchange/export/scope';
import type { Records } from '@/lib/records/records';
import type { FileFormat } from '@/lib/services/files';
import { withProgress } from '@/lib/stores/progress';

/** Each says whether the share sheet was reached, having told the user if it was not. */
interface Sharing {
  shareFile: (records: Records, format: FileFormat, scope: ExportScope) => Promise<boolean>;
  shareText: (text: string) => Promise<boolean>;
}

export function useShare(): Sharing {
  const { files } = useServices();
  const attempt = useFileJob('Nothing was shared');

  return {
    shareText: (text) => attempt(() => files.shareText(text)),
    shareFile: (records, format, scope) =>
      attempt(async () => {
        const steps = exportFile(records, format, { ...scope, now: currentInstant() });
        await files.shareFile(await withProgress('Making the file', (report) => finishGently(steps, report)));
      }),
  };
}
