import { mergeFile, type Merge, type MergeRequest } from '@/lib/exchange/import/mergeFile';
import { totalOf } from '@/lib/exchange/import/preview';
import { checkFileSize, decodeFile, readFile } from '@/lib/exchange/import/readFile';
import { finishGently, within, type Steps } from '@/lib/exchange/steps';
import { counted, formatCount } from '@/lib/format/words';
import { currentInstant } from '@/lib/records/instants';
import { reportAndDraw, withProgress, type ReportProgress } from '@/lib/stores/progress';
import { useScreensStore } from '@/lib/stores/screens.store';
import { showToast } from '@/lib/stores/toast.store';

import { goBack, goTo } from './navigation';
import { useFileJob } from './useFileJob';
import { useRepository } from './useRepository';
import { useServices } from './useServices';

// Past these sizes, the steps that cannot pause take long enough to need the progress dialog first.
const LARGE_FILE_BYTES = 500_000;
const MANY_RECORDS = 2_000;
const READ_SHARE = 0.7;

interface Importing {
  /** Opens the picker, and then the preview. */
  pickFile: () => Promise<void>;
  /** Works the preview out again with other choices. */
  revise: (request: MergeRequest) => Promise<void>;
  accept: (merge: Merge) => Promise<void>;
}

export function useImport(): Importing {
  const repository = useRepository();
  const { files, newId } = useServices();
  const runJob = useFileJob('Could not import this file');

  const merging = (request: MergeRequest): Steps<Merge> =>
    mergeFile(repository.records, request, { now: currentInstant(), newId });

  const attempt = async (label: string, work: (report: ReportProgress) => Promise<void>): Promise<void> => {
    await runJob(() => withProgress(label, work));
  };

  return {
    pickFile: () =>
      attempt('Reading the file', async (report) => {
        const bytes = await files.pickFile(checkFileSize);
        if (!bytes) return;
        if (bytes.length > LARGE_FILE_BYTES) await reportAndDraw(report, 0);
        const file = await finishGently(within(0, READ_SHARE, readFile(decodeFile(bytes))), report);
        const pendingImport = await finishGently(
          within(READ_SHARE, 1, merging({ file, restoreDeleted: false })),
          report,
        );
        useScreensStore.setState({ pendingImport });
        goTo('/import');
      }),

    revise: (request) =>
      attempt('Comparing the records', async (report) => {
        useScreensStore.setState({ pendingImport: await finishGently(merging(request), report) });
      }),

    accept: (merge) =>
      attempt('Saving the records', async (report) => {
        const added = totalOf(merge.preview, 'added');
        const updated = totalOf(merge.preview, 'updated');
        if (added + updated > MANY_RECORDS) await reportAndDraw(report, 0.5);
        await repository.importTree(merge).stored;
        goBack();
        showToast(`Imported ${counted(added, 'new record')}, ${formatCount(updated)} updated`);
      }),
  };
}
