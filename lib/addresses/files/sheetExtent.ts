// Measures a worksheet from its bytes, so that one past the limits is refused before the slow parse.

export interface Extent {
  filledRows: number;
  /** Of the rectangle from A1 to the furthest value, all of which the parser fills in. */
  cells: number;
}

const LONGEST_REFERENCE = 16;
const LETTERS = 26;

function matchesAt(bytes: Uint8Array, text: string, start: number): boolean {
  for (let offset = 1; offset < text.length; offset += 1) {
    if (bytes[start + offset] !== text.charCodeAt(offset)) return false;
  }
  return true;
}

function findNext(bytes: Uint8Array, text: string, from: number): number {
  let at = bytes.indexOf(text.charCodeAt(0), from);
  while (at >= 0 && !matchesAt(bytes, text, at)) at = bytes.indexOf(text.charCodeAt(0), at + 1);
  return at;
}

function findLast(bytes: Uint8Array, text: string, before = bytes.length): number {
  let at = before;
  do at = at > 0 ? bytes.lastIndexOf(text.charCodeAt(0), at - 1) : -1;
  while (at >= 0 && !matchesAt(bytes, text, at));
  return at;
}

/** Where a row's last value lies. Rows that hold only formatting have none. */
function lastValueIn(row: Uint8Array): { column: number; row: number } | undefined {
  const value = Math.max(findLast(row, 'v>'), findLast(row, 'is>'));
  if (value < 0) return undefined;
  const start = findLast(row, 'r="', value) + 'r="'.length;
  const reference = String.fromCharCode(...row.subarray(start, start + LONGEST_REFERENCE));
  const [, letters = '', digits = ''] = /^([A-Z]*)(\d*)/.exec(reference) ?? [];
  const column = [...letters].reduce((sum, letter) => sum * LETTERS + parseInt(letter, 36) - 9, 0);
  return { column, row: Number(digits) };
}

export function sheetExtent(xml: Uint8Array): Extent {
  let filledRows = 0;
  let width = 0;
  let height = 0;
  let start = 0;
  // The end of "</row>", whose first letter here is the rarest in a worksheet.
  for (let end = findNext(xml, 'w>', 0); end >= 0; end = findNext(xml, 'w>', start)) {
    const last = lastValueIn(xml.subarray(start, end));
    start = end + 1;
    if (!last) continue;
    filledRows += 1;
    width = Math.max(width, last.column);
    height = Math.max(height, last.row);
  }
  return { filledRows, cells: width * height };
}
