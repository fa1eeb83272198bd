import { FileError } from '@/lib/exchange/format';
import { formatCount, listedInShort } from '@/lib/format/words';

/** A date is one that the spreadsheet itself holds as a date, with its day in UTC. */
export type Cell = string | Date;
export type Row = readonly Cell[];

export interface NumberedRow {
  /** Its number in the spreadsheet. */
  at: number;
  cells: Row;
  /** A workbook's comments, at the places of their cells. */
  comments?: readonly string[];
}

export interface Sheet {
  name: string;
  /** Without the empty ones. */
  rows: readonly NumberedRow[];
}

export const MAX_ROWS = 20_000;
/** How many filled rows may come before the addresses: a title, a legend, the header. */
export const MAX_TOP_ROWS = 30;

export function checkRowCount(count: number): void {
  if (count <= MAX_ROWS) return;
  throw new FileError(
    `The list has more than ${formatCount(MAX_ROWS)} rows. Save just your own territories as a new file.`,
  );
}

export function cellText(cell: Cell | undefined = ''): string {
  return typeof cell === 'string' ? cell : cell.toISOString().slice(0, 10);
}

export function isFilled(row: Row): boolean {
  return row.some(Boolean);
}

export function rowText(row: Row): string {
  return row.filter(Boolean).map(cellText).join(', ');
}

const MOST_NAMED = 4;

/** "row 5", "rows 14 and 90" or "rows 2, 3, 4 and 12 more". */
export function namedRows(numbers: readonly number[]): string {
  return `row${numbers.length > 1 ? 's' : ''} ${listedInShort(numbers, MOST_NAMED)}`;
}
