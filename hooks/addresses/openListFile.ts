import { goTo } from '@/hooks/navigation/go';
import { pastedCells } from '@/lib/addresses/files/pastedCells';
import { readListFile } from '@/lib/addresses/files/readListFile';
import { NO_PARENT } from '@/lib/records/types';
import type { IncomingFile } from '@/lib/services/files';
import { keepPasted, offerListFile } from '@/lib/stores/addresses.store';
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
  else if (text !== undefined && /\.txt$/i.test(file.name) && !pastedCells(text)) {
    // A message that was saved as a note.
    keepPasted(NO_PARENT, text);
    return goTo('/paste');
  }
  const pause = (done: number): Promise<void> => {
    report(done);
    return new Promise((resolve) => setTimeout(resolve));
  };
  offerListFile(await readListFile(file, text, pause));
  goTo('/import-addresses');
}
