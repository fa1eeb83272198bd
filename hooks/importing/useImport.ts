import { useFileJob } from '@/hooks/files/useFileJob';
import { goBack, goTo } from '@/hooks/navigation/go';
import { useServices } from '@/hooks/phone/useServices';
import { useRepository } from '@/hooks/records/useRepository';
import { currentInstant } from '@/lib/basics/instants';
import { finishGently, within, type Steps } from '@/lib/basics/steps';
import { mergeFile, type Merge, type MergeRequest } from '@/lib/exchange/import/mergeFile';
import { totalOf } from '@/lib/exchange/import/preview';
import { checkFileSize, decodeFile, readFile } from '@/lib/exchange/import/readFile';
import { counted, formatCount } from '@/lib/format/words';
import { offerImport } from '@/lib/stores/import.store';
import { reportAndDraw, withProgress, type ReportProgress } from '@/lib/stores/progress';
import { showToast } from '@/lib/stores/toast.store';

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
        offerImport(pendingImport);
        goTo('/import');
      }),

    revise: (request) =>
      attempt('Comparing the records', async (report) => {
        offerImport(await finishGently(merging(request), report));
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
