import { unzipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { FileError } from '@/lib/exchange/format';

import { checkRowCount, isFilled, MAX_TOP_ROWS, type Cell, type NumberedRow, type Sheet } from '../sheet';
import { remembering } from '../words/remembering';
import { COMMENT_PART, commentsOn } from './comments';
import { SmallWorkbooks, type RawRow } from './SmallWorkbooks';

/** Lets the screen draw, and is told how far the reading has come from 0 to 1. */
export type Pause = (done: number) => Promise<void>;

const MAX_UNPACKED_MEGABYTES = 50;
const ROWS_AT_A_TIME = 500;
/** A value past column ZZ, up to which the library would fill in every row. */
const FAR_CELL = /^r="[A-Z]{3}/;
const CELL_PART =
  /^xl\/(_rels\/workbook\.xml\.rels|(worksheets\/|workbook|styles|sharedStrings)[^/]*\.xml)$/i;
/** What a spreadsheet shows of a number. The digits beyond are the noise of binary fractions. */
const SHOWN_DIGITS = 15;

export function checkUnpackedSize(bytes: number): void {
  if (bytes <= MAX_UNPACKED_MEGABYTES * 1_000_000) return;
  throw new FileError(
    `The list is over ${MAX_UNPACKED_MEGABYTES} MB unpacked. Save just your own territories as a new file.`,
  );
}

function unpack(bytes: Uint8Array, wanted: RegExp): Unzipped {
  let size = 0;
  // The first pass reads only the archive's index. No part can unpack to more than the index says.
  unzipSync(bytes, {
    filter: (part) => {
      size += Math.max(part.originalSize, part.size);
      return false;
    },
  });
  checkUnpackedSize(size);
  return unzipSync(bytes, { filter: ({ name }) => wanted.test(name) });
}

function lastValueOf({ cells }: RawRow): string {
  const end = Math.max(cells.lastIndexOf('</v>'), cells.includes('</is>') ? cells.lastIndexOf('</is>') : 0);
  return cells.slice(cells.lastIndexOf('r="', end));
}

function checkedRows(workbooks: SmallWorkbooks): RawRow[] {
  const rows: RawRow[] = [];
  const sheets = new Set<string>();
  for (const row of workbooks.filledRows()) {
    checkRowCount(rows.push(row) - sheets.add(row.path).size * MAX_TOP_ROWS);
    if (FAR_CELL.test(lastValueOf(row))) {
      throw new FileError(
        `Row ${row.at} has a value far to the right of the list. Copy just the list into a new file.`,
      );
    }
  }
  return rows;
}

function asCell(value: unknown): Cell {
  if (typeof value === 'string') return value;
  if (typeof value === 'number') {
    return String(Number.isInteger(value) ? value : Number(value.toPrecision(SHOWN_DIGITS)));
  }
  if (typeof value === 'boolean') return value ? 'TRUE' : 'FALSE';
  return value instanceof Date && !Number.isNaN(value.getTime()) ? value : '';
}

async function readSheets(
  workbooks: SmallWorkbooks,
  commentParts: Unzipped,
  pause: Pause | undefined,
): Promise<Sheet[]> {
  const rows = checkedRows(workbooks);
  const commentsOf = remembering((path) => commentsOn(path, commentParts));
  const sheets = new Map<string, NumberedRow[]>();
  for (let start = 0; start < rows.length; start += ROWS_AT_A_TIME) {
    if (start > 0) await pause?.(start / rows.length);
    const lot = rows.slice(start, start + ROWS_AT_A_TIME);
    for (const { sheet, data } of await readXlsxFile(workbooks.holding(lot))) {
      const read = sheets.get(sheet) ?? [];
      sheets.set(sheet, read);
      data.forEach((values, index) => {
        const cells = values.map(asCell);
        const { at = 0, path = '' } = lot[index] ?? {};
        if (isFilled(cells)) read.push({ at, cells, comments: commentsOf(path).get(at) });
      });
    }
  }
  return [...sheets].map(([name, read]) => ({ name, rows: read }));
}

/** Throws a `FileError`. */
export async function readWorkbook(bytes: Uint8Array, pause?: Pause): Promise<Sheet[]> {
  try {
    const parts = unpack(bytes, CELL_PART);
    if (parts['xl/workbook.xml'])
      return await readSheets(new SmallWorkbooks(parts), unpack(bytes, COMMENT_PART), pause);
  } catch (error) {
    if (error instanceof FileError) throw error;
    throw new FileError(
      'The workbook is damaged or was cut short. Ask for it again, or save it anew as XLSX.',
      { cause: error },
    );
  }
  throw new FileError('The file is not an Excel workbook. Save the list as XLSX or “CSV UTF-8”.');
}
