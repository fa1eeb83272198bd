import { goTo } from '@/hooks/navigation/go';
import { readListFile } from '@/lib/addresses/files/readListFile';
import type { IncomingFile } from '@/lib/services/files';
import { offerListFile } from '@/lib/stores/addresses.store';
import { reportAndDraw, type ReportProgress } from '@/lib/stores/progress';

/** About a thousand rows of a workbook, which take long enough to need the progress dialog. */
const LARGE_LIST_BYTES = 30_000;

/** Reads an address list, and opens its preview. Throws a `FileError`. */
export async function openListFile(
  file: IncomingFile,
  text: string | undefined,
  report: ReportProgress,
): Promise<void> {
  if (file.size > LARGE_LIST_BYTES) await reportAndDraw(report, 0);
  const pause = (done: number): Promise<void> => {
    report(done);
    return new Promise((resolve) => setTimeout(resolve));
  };
  offerListFile(await readListFile(file, text, pause));
  goTo('/import-addresses');
}
