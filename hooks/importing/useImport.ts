import { openListFile } from '@/hooks/addresses/openListFile';
import { useUnlockFile } from '@/hooks/backup/useUnlockFile';
import { useFileJob } from '@/hooks/files/useFileJob';
import { goTo } from '@/hooks/navigation/go';
import { useServices } from '@/hooks/phone/useServices';
import { useRepository } from '@/hooks/records/useRepository';
import { isAddressList } from '@/lib/addresses/files/readListFile';
import { finishGently, within } from '@/lib/basics/steps';
import { contextOf } from '@/lib/changes/changeSet';
import { planImport } from '@/lib/exchange/import/planImport';
import { checkFileSize, readFile } from '@/lib/exchange/import/readFile';
import type { IncomingFile } from '@/lib/services/files';
import { offerImport } from '@/lib/stores/import.store';
import { reportAndDraw, withProgress } from '@/lib/stores/progress';

export const IMPORT_FAILED = 'Could not import this file';

/** Past this size, the steps that cannot pause take long enough to need the progress dialog first. */
const LARGE_FILE_BYTES = 500_000;
const READ_SHARE = 0.6;

/** Both lead to the file's preview. Nothing is imported until the user confirms it there. */
interface Importing {
  pickFile: () => Promise<unknown>;
  openFile: (file: IncomingFile) => Promise<unknown>;
}

export function useImport(): Importing {
  const { records } = useRepository();
  const services = useServices();
  const unlock = useUnlockFile();
  const runJob = useFileJob(IMPORT_FAILED);

  const preview = (incoming: IncomingFile): Promise<void> =>
    withProgress('Reading the file', async (report) => {
      checkFileSize(incoming.size);
      if (incoming.size > LARGE_FILE_BYTES) await reportAndDraw(report, 0);
      const stored = await incoming.text();
      if (isAddressList(incoming.name, stored)) return openListFile(incoming, stored, report);
      const text = stored && (await unlock(stored));
      if (stored && text === undefined) return;
      const file = await finishGently(within(0, READ_SHARE, readFile(text)), report);
      const planning = planImport(records, file, {}, contextOf(services));
      offerImport(await finishGently(within(READ_SHARE, 1, planning), report));
      goTo('/import');
    }).finally(() => incoming.discard());

  return {
    openFile: (file) => runJob(() => preview(file)),
    pickFile: () =>
      runJob(async () => {
        const file = await services.files.pickFile();
        if (file) await preview(file);
      }),
  };
}
