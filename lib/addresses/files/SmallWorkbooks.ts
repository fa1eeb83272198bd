import { strFromU8, strToU8, zipSync, type Unzipped, type Zippable } from 'fflate';

import { groupBy } from '@/lib/basics/groupBy';

// read-excel-file cannot take a large sheet on a phone. It inflates one in a Worker, which Hermes lacks, and
// parses it by a recursion that goes deeper the slower the engine is. So it gets a few hundred rows at a
// time, each lot as a stored workbook of its own, which also lets the screen show progress in between.

/** XML is handled as one character for each byte, which is quick and leaves its encoding alone. */
const AS_BYTES = true;
const STRINGS_PATH = /^xl\/sharedStrings\.xml$/i;
const SHARED_CELL = ' t="s"';

/** A worksheet's row that holds a value, still as XML. */
export interface RawRow {
  path: string;
  /** Its number in the spreadsheet. */
  at: number;
  cells: string;
}

/** Some programs write <x:row> for <row>. */
function withoutPrefix(xml: Uint8Array | undefined): string {
  const text = xml ? strFromU8(xml, AS_BYTES) : '';
  const prefix = /<(\w+:)(?:worksheet|sst)\b/.exec(text.slice(0, 1000))?.[1];
  return prefix ? text.replaceAll(`<${prefix}`, '<').replaceAll(`</${prefix}`, '</') : text;
}

/** The engine's own encoder is far quicker, and right whenever the text is ASCII. */
function bytesOf(xml: string): Uint8Array {
  const encoded = strToU8(xml);
  return encoded.length === xml.length ? encoded : strToU8(xml, AS_BYTES);
}

/** Text cells point into the workbook's list of strings. `places` gathers where each is in the lot's own. */
function withStringsRenumbered(xml: string, places: Map<string, number>): string {
  const [head, ...cells] = xml.split(SHARED_CELL);
  const renumbered = cells.map((cell) => {
    const start = cell.indexOf('<') + '<v>'.length;
    if (!cell.startsWith('<v>', start - '<v>'.length)) return cell;
    const end = cell.indexOf('<', start);
    const index = cell.slice(start, end);
    if (index === '') return cell;
    if (!places.has(index)) places.set(index, places.size);
    return `><v>${places.get(index)}${cell.slice(end)}`;
  });
  return [head, ...renumbered].join(SHARED_CELL);
}

export class SmallWorkbooks {
  private readonly sheetPaths: string[];
  private readonly stringsPath: string | undefined;
  private strings: string[] | undefined;

  constructor(private readonly parts: Unzipped) {
    this.sheetPaths = Object.keys(parts).filter((path) => path.startsWith('xl/worksheets/'));
    this.stringsPath = Object.keys(parts).find((path) => STRINGS_PATH.test(path));
  }

  *filledRows(): Generator<RawRow> {
    for (const path of this.sheetPaths) {
      const xml = withoutPrefix(this.parts[path]);
      let at = 0;
      for (
        let start = 0, end = xml.indexOf('</row>');
        end >= 0;
        start = end + 1, end = xml.indexOf('</row>', start)
      ) {
        const stretch = xml.slice(start, end);
        const opening = stretch.lastIndexOf('<row');
        const body = stretch.indexOf('>', opening) + 1;
        at = Number(/ r="(\d+)"/.exec(stretch.slice(opening, body))?.[1] ?? at + 1);
        const cells = stretch.slice(body);
        if (cells.includes('</v>') || cells.includes('</is>')) yield { path, at, cells };
      }
    }
  }

  /** The workbook with only these rows, numbered from 1, and only the strings that they use. */
  holding(rows: readonly RawRow[]): ArrayBuffer {
    const places = new Map<string, number>();
    const parts: Zippable = { ...this.parts };
    const bySheet = groupBy([...rows.entries()], ([, { path }]) => path);
    for (const path of this.sheetPaths) {
      const xml = (bySheet.get(path) ?? [])
        .map(([index, { cells }]) => `<row r="${index + 1}">${cells}</row>`)
        .join('');
      const data = this.stringsPath ? withStringsRenumbered(xml, places) : xml;
      parts[path] = bytesOf(`<worksheet><sheetData>${data}</sheetData></worksheet>`);
    }
    if (this.stringsPath) {
      const strings = (this.strings ??= this.readStrings(this.stringsPath));
      const used = [...places.keys()].map((index) => strings[Number(index)]);
      parts[this.stringsPath] = bytesOf(`<sst>${used.join('')}</sst>`);
    }
    return zipSync(parts, { level: 0 }).buffer as ArrayBuffer;
  }

  private readStrings(path: string): string[] {
    const entries = withoutPrefix(this.parts[path])
      .replace(/<si ?\/>/g, '<si></si>')
      .split('</si>');
    return entries.slice(0, -1).map((entry) => `${entry.slice(entry.indexOf('<si'))}</si>`);
  }
}
