import { useRef } from 'react';

import { exportFile } from '@/lib/exchange/export/exportFile';
import type { ExportScope } from '@/lib/exchange/export/scope';
import { FileError } from '@/lib/exchange/format';
import { finishGently } from '@/lib/exchange/steps';
import { currentInstant } from '@/lib/records/instants';
import type { Records } from '@/lib/records/records';
import type { FileFormat } from '@/lib/services/files';
import { ignoreSecondTap, tell } from '@/lib/stores/overlay.store';
import { withProgress } from '@/lib/stores/progress';

import { useServices } from './useServices';

/** Each says whether the share sheet was reached, having told the user if it was not. */
interface Sharing {
  shareFile: (records: Records, format: FileFormat, scope: ExportScope) => Promise<boolean>;
  shareText: (text: string) => Promise<boolean>;
}

export function useShare(): Sharing {
  const { files } = useServices();
  const isBusy = useRef(false);

  const attempt = async (share: () => Promise<void>): Promise<boolean> => {
    if (isBusy.current) return false;
    isBusy.current = true;
    ignoreSecondTap();
    try {
      await share();
      return true;
    } catch (error) {
      const cause =
        error instanceof FileError ? error.message : 'Check that the phone has free space, and try again.';
      void tell('Nothing was shared', `${cause} Your records are unchanged.`);
      return false;
    } finally {
      isBusy.current = false;
    }
  };

  return {
    shareText: (text) => attempt(() => files.shareText(text)),
    shareFile: (records, format, scope) =>
      attempt(async () => {
        const steps = exportFile(records, format, { ...scope, now: currentInstant() });
        await files.shareFile(await withProgress('Making the file', (report) => finishGently(steps, report)));
      }),
  };
}
