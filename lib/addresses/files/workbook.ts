import { unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { FileError } from '@/lib/exchange/format';

import { checkRowCount, MAX_TOP_ROWS, type Cell, type Sheet } from '../sheet';
import { sheetExtent } from './sheetExtent';

export const MAX_UNPACKED_MEGABYTES = 50;
const MAX_CELLS = 5_000_000;
const NEEDED_PART = /^xl\/(_rels\/workbook\.xml\.rels|(worksheets\/)?[^/]+\.xml)$/;
/** What a spreadsheet shows of a number. The digits beyond are the noise of binary fractions. */
const SHOWN_DIGITS = 15;
const UNPACKED_SHARE = 0.3;

export function checkUnpackedSize(bytes: number): void {
  if (bytes <= MAX_UNPACKED_MEGABYTES * 1_000_000) return;
  throw new FileError(
    `The list is over ${MAX_UNPACKED_MEGABYTES} MB unpacked. Save just your own territories as a new file.`,
  );
}

function unpack(bytes: Uint8Array): Unzipped {
  let size = 0;
  // The first pass reads only the archive's index. No part can unpack to more than the index says.
  unzipSync(bytes, {
    filter: (part) => {
      size += Math.max(part.originalSize, part.size);
      return false;
    },
  });
  checkUnpackedSize(size);
  return unzipSync(bytes, { filter: ({ name }) => NEEDED_PART.test(name) });
}

function checkParts(parts: Unzipped): void {
  if (!parts['xl/workbook.xml']) {
    throw new FileError('The file is not an Excel workbook. Save the list as XLSX or “CSV UTF-8”.');
  }
  const extents = Object.entries(parts)
    .filter(([name]) => name.startsWith('xl/worksheets/'))
    .map(([, xml]) => sheetExtent(xml));
  checkRowCount(extents.reduce((sum, { filledRows }) => sum + Math.max(0, filledRows - MAX_TOP_ROWS), 0));
  if (extents.reduce((sum, { cells }) => sum + cells, 0) > MAX_CELLS) {
    throw new FileError(
      'The workbook has values far below or to the right of its list. Copy just the list into a new file.',
    );
  }
}

function asCell(value: unknown): Cell {
  if (typeof value === 'string') return value;
  if (typeof value === 'number') {
    return String(Number.isInteger(value) ? value : Number(value.toPrecision(SHOWN_DIGITS)));
  }
  if (typeof value === 'boolean') return value ? 'TRUE' : 'FALSE';
  return value instanceof Date && !Number.isNaN(value.getTime()) ? value : '';
}

/** Throws a `FileError`. `pause` is awaited ahead of the parse, which cannot stop to let the screen draw. */
export async function readWorkbook(
  bytes: Uint8Array,
  pause?: (done: number) => Promise<void>,
): Promise<Sheet[]> {
  try {
    const parts = unpack(bytes);
    checkParts(parts);
    await pause?.(UNPACKED_SHARE);
    // The library inflates a large part in a Worker, which Hermes lacks. Stored parts need no inflating.
    const sheets = await readXlsxFile(zipSync(parts, { level: 0 }).buffer as ArrayBuffer);
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(asCell)) }));
  } catch (error) {
    if (error instanceof FileError) throw error;
    throw new FileError(
      'The workbook is damaged or was cut short. Ask for it again, or save it anew as XLSX.',
      {
        cause: error,
      },
    );
  }
}
