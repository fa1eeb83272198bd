import { cellText, MAX_TOP_ROWS, type NumberedRow, type Row, type Sheet } from '../sheet';
import { tidy } from '../words/plain';
import { looksLikeStreet } from '../words/streets';
import { isAddressSense, senseOf } from './headings';

/** A sheet's filled rows, parted at its header. */
export interface Table {
  name: string;
  titles: readonly NumberedRow[];
  /** One for each column, and all empty if there is no header. */
  headings: readonly string[];
  /** The header names an address column in a language that we know. */
  isRecognised: boolean;
  body: readonly NumberedRow[];
}

/** Later columns get no job, though they are still searched for do-not-calls. */
const MAX_COLUMNS = 200;
const HAS_DIGIT = /\d/;

/** How many different known headings a row has, or 0 if none of them is an address's. */
export function headerScore(row: Row): number {
  const texts = row.slice(0, MAX_COLUMNS).map(cellText).filter(Boolean);
  const senses = new Set(texts.map(senseOf).filter(Boolean));
  // "No" and "House" are values too, in a row that has a number.
  const isData = senses.size < 3 && texts.some((text) => /^\d/.test(text));
  const isSure = senses.has('street') || senses.has('address');
  return [...senses].some(isAddressSense) && (isSure ? senses.size > 1 || !isData : !isData)
    ? senses.size
    : 0;
}

function filledCount({ cells }: NumberedRow): number {
  return cells.filter(Boolean).length;
}

function hasDigit({ cells }: NumberedRow): boolean {
  return cells.some((cell) => HAS_DIGIT.test(cellText(cell)));
}

/** Where the table starts when no heading is known, and whether it starts with a header in another language. */
function unknownStart(top: readonly NumberedRow[]): { start: number; hasHeader: boolean } {
  const isWide = top.filter((row) => filledCount(row) > 1).length * 2 >= top.length;
  const start = isWide ? top.findIndex((row) => filledCount(row) > 1) : 0;
  const first = top[start];
  if (!first) return { start: 0, hasHeader: false };
  const hasHeader =
    !hasDigit(first) &&
    top.slice(start + 1).some(hasDigit) &&
    !first.cells.some((cell) => looksLikeStreet(cellText(cell)));
  return { start, hasHeader };
}

export function findTable({ name, rows }: Sheet): Table {
  const top = rows.slice(0, MAX_TOP_ROWS);
  const scores = top.map(({ cells }) => headerScore(cells));
  const best = Math.max(0, ...scores);
  const { start, hasHeader } =
    best > 0 ? { start: scores.indexOf(best), hasHeader: true } : unknownStart(top);
  const header = hasHeader ? rows[start]?.cells : undefined;
  const width = rows.slice(start).reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
  return {
    name,
    titles: rows.slice(0, start),
    headings: Array.from({ length: Math.min(width, MAX_COLUMNS) }, (_, at) => tidy(cellText(header?.[at]))),
    isRecognised: best > 0,
    body: rows.slice(hasHeader ? start + 1 : start),
  };
}

export function isOwnExport({ headings }: Table): boolean {
  return headings
    .join()
    .toLowerCase()
    .startsWith('territory,street,house,unit,status,lastvisitat,visit count');
}
