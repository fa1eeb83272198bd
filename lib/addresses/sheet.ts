import { FileError } from '@/lib/exchange/format';
import { formatCount } from '@/lib/format/words';

/** A date is one that the spreadsheet itself holds as a date, with its day in UTC. */
export type Cell = string | Date;
export type Row = readonly Cell[];

export interface Sheet {
  name: string;
  /** Empty rows too, so that a row's place is its number in the spreadsheet. */
  rows: readonly Row[];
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
