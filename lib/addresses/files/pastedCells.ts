import type { Table } from '../table/findTable';
import { tablesOf } from '../table/layouts';
import { bestSeparator, readDelimited } from './delimited';

/** A tab after a bullet or a colon only indents a message. */
const INDENT = /^[ \t]*[•◦▪●*-]\t|:\t/m;
/** "Oak Rd⇥1-9 odd" is a street's list, though it came from two cells. */
const LIST_CELL = /\t(?:\d+ ?[-–] ?\d+ \(?(?:odd|even)|\d+\w?, ?\d+\w?, ?\d)/i;

/** The table in pasted text, if it is cells copied from a spreadsheet and not a message. */
export function pastedCells(text: string): Table[] | undefined {
  const fit = bestSeparator(text);
  const isTabbed =
    fit.separator === '\t' &&
    fit.evenRows > 0 &&
    /\S\t+\S/.test(text) &&
    !INDENT.test(text) &&
    !LIST_CELL.test(text);
  const isOneColumn = fit.headings === 1 && /^\s*address\r?\n/i.test(text);
  const isTable = isTabbed || isOneColumn || (fit.headings > 1 && !LIST_CELL.test(text));
  return isTable ? tablesOf([{ name: '', rows: readDelimited(text, fit) }]) : undefined;
}
