import { parse } from 'papaparse';

import { groupBy } from '@/lib/basics/groupBy';
import { FileError } from '@/lib/exchange/format';

import { checkRowCount, isFilled, MAX_TOP_ROWS, type NumberedRow } from '../sheet';
import { headerScore } from '../table/findTable';

/** Of two that fit alike, the earlier wins: a comma is also part of addresses and decimals. */
const SEPARATORS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 20_000;
/** A spreadsheet can save every one of its empty rows, but has no more than this. */
const MAX_LINES = 1_048_576;
const MAX_CELLS = 16_384;
/** Our own CSV puts an apostrophe before text that a spreadsheet would run. */
const GUARDED_FORMULA = /^'(?=\s*[=+\-@＝＋－＠])/;
/** Other programs keep "007" from becoming 7 by writing ="007". */
const TEXT_FORMULA = /^="(.*)"$/;

function unguarded(cell: string): string {
  const text = cell.trim();
  if (text.startsWith("'")) return text.replace(GUARDED_FORMULA, '').trim();
  return text.startsWith('=') ? text.replace(TEXT_FORMULA, '$1') : text;
}

interface Fit {
  separator: string;
  /** The known headings in its best row. */
  headings: number;
  /** The rows that it splits into the same number of cells. */
  evenRows: number;
}

function fitOf(sample: string, separator: string): Fit {
  const { data } = parse<string[]>(sample, { delimiter: separator, newline: '\n', skipEmptyLines: 'greedy' });
  const top = data.slice(0, MAX_TOP_ROWS).map((row) => row.map(unguarded));
  const headings = Math.max(0, ...top.map(headerScore));
  const header = headings > 0 ? top.find((row) => headerScore(row) === headings) : undefined;
  // Under a header of one cell, the commas below are the addresses' own.
  const split = header?.length === 1 ? [] : top.filter(({ length }) => length > 1);
  const evenRows = Math.max(
    0,
    ...[...groupBy(split, ({ length }) => length).values()].map(({ length }) => length),
  );
  return { separator, headings, evenRows: evenRows * 2 >= top.length ? evenRows : 0 };
}

export function bestSeparator(text: string): Fit {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH).replace(/\r\n?/g, '\n');
  return SEPARATORS.map((separator) => fitOf(sample, separator)).reduce((best, fit) =>
    (fit.headings - best.headings || fit.evenRows - best.evenRows) > 0 ? fit : best,
  );
}

/** The rows of CSV, TSV or copied cells. Throws a `FileError`. */
export function readDelimited(text: string, { separator } = bestSeparator(text)): NumberedRow[] {
  const rows: NumberedRow[] = [];
  let at = 0;
  // A space before an opening quote would make the quote part of the cell.
  const spacedQuote = new RegExp(`([${separator}]) +"(?!"[^${separator}\\n])`, 'g');
  const lines = text.replace(/\r\n?/g, '\n').replace(spacedQuote, '$1"');
  parse<string[]>(lines, {
    delimiter: separator,
    newline: '\n',
    // Its fast mode splits the whole text before the first row, which a refusal would have to wait for.
    fastMode: false,
    step: ({ data, errors }) => {
      at += 1;
      // An open quote swallows the rows below, and any do-not-call among them.
      if (errors.length > 0 && (data.some((cell) => cell.includes('\n')) || errors.length > 1)) {
        throw new FileError(`Row ${at} has a quotation mark (") that is never closed. Remove it.`);
      }
      if (data.length > MAX_CELLS)
        throw new FileError(`Row ${at} has more columns than a spreadsheet can hold.`);
      const cells = data.map(unguarded);
      if (isFilled(cells)) rows.push({ at, cells });
      checkRowCount(at > MAX_LINES + 1 ? Infinity : rows.length - MAX_TOP_ROWS);
    },
  });
  return rows;
}
