import { FileError } from '@/lib/exchange/format';
import type { IncomingFile } from '@/lib/services/files';

import type { Sheet } from '../sheet';
import type { ListFile } from '../source';
import { tablesOf } from '../table/layouts';
import { bestSeparator, readDelimited } from './delimited';
import { checkUnpackedSize, readWorkbook, type Pause } from './workbook';

const ZIP_START = 'PK';
const OLD_OFFICE_START = '\xd0\xcf';
const WHAT_TO_PICK = 'Choose a CSV, TSV or XLSX list, or a file from Doorbook.';

/** Whether a file is for `readListFile`, and not one of Doorbook's own. `text` is undefined unless it is UTF-8. */
export function isAddressList(name: string, text: string | undefined): boolean {
  if (/\.(csv|tsv|xlsx)$/i.test(name)) return !/^\s*\{/.test(text ?? '');
  if (text !== undefined && /^\s*([{[]|$)/.test(text)) return false;
  return !/\.json$/i.test(name) || (text !== undefined && bestSeparator(text).headings > 0);
}

function whyUnreadable(name: string, start: string): string {
  if (start.startsWith(OLD_OFFICE_START)) {
    return 'The workbook is in the old XLS format, or has a password. Save it as XLSX with no password.';
  }
  if (start === '%PDF') return 'A PDF cannot be imported. Copy its text, and use Paste addresses.';
  return /\.(csv|tsv|txt)$/i.test(name)
    ? 'The file is not UTF-8. Save it as “CSV UTF-8”, or choose the workbook itself.'
    : `The file is neither UTF-8 text nor a workbook. ${WHAT_TO_PICK}`;
}

type Incoming = Pick<IncomingFile, 'name' | 'size' | 'bytes'>;

async function sheetsOf(file: Incoming, pause?: Pause): Promise<Sheet[]> {
  const bytes = await file.bytes();
  const start = String.fromCharCode(...bytes.subarray(0, 4));
  if (start.startsWith(ZIP_START)) return readWorkbook(bytes, pause);
  throw new FileError(whyUnreadable(file.name, start));
}

/** Throws a `FileError`. */
export async function readListFile(
  file: Incoming,
  text: string | undefined,
  pause?: Pause,
): Promise<ListFile> {
  checkUnpackedSize(file.size);
  const isText = text !== undefined && !text.includes('\0') && !text.startsWith('%PDF');
  const tables = tablesOf(isText ? [{ name: '', rows: readDelimited(text) }] : await sheetsOf(file, pause));
  if (tables.length === 0) throw new FileError(`The file has no rows of addresses. ${WHAT_TO_PICK}`);
  return { fileName: file.name, isWorkbook: !isText, tables };
}
