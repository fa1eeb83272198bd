import { strToU8, zipSync } from 'fflate';

export type SheetRows = readonly (readonly (string | number)[])[];

const HEAD = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function escaped(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/"/g, '&quot;');
}

function columnLetters(column: number): string {
  return column < 0
    ? ''
    : columnLetters(Math.floor(column / 26) - 1) + String.fromCharCode(65 + (column % 26));
}

/** An XLSX file, with shared strings as Excel writes them. */
export function workbookOf(sheets: Record<string, SheetRows>): Uint8Array {
  const strings = new Map<string, number>();
  const cellXml = (value: string | number, reference: string): string => {
    if (typeof value === 'number') return `<c r="${reference}"><v>${value}</v></c>`;
    if (!strings.has(value)) strings.set(value, strings.size);
    return value && `<c r="${reference}" t="s"><v>${strings.get(value)}</v></c>`;
  };
  const rowXml = (row: SheetRows[number], index: number): string =>
    `<row r="${index + 1}">${row.map((value, column) => cellXml(value, columnLetters(column) + (index + 1))).join('')}</row>`;

  const names = Object.keys(sheets);
  const parts: Record<string, string> = {};
  Object.values(sheets).forEach((rows, index) => {
    parts[`xl/worksheets/sheet${index}.xml`] =
      `<worksheet ${MAIN}><sheetData>${rows.map(rowXml).join('')}</sheetData></worksheet>`;
  });
  parts['xl/sharedStrings.xml'] =
    `<sst ${MAIN}>${[...strings.keys()].map((text) => `<si><t>${escaped(text)}</t></si>`).join('')}</sst>`;
  const listed = names.map(
    (name, index) => `<sheet name="${escaped(name)}" sheetId="${index + 1}" r:id="s${index}"/>`,
  );
  parts['xl/workbook.xml'] =
    `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets>${listed.join('')}</sheets></workbook>`;
  const links = names.map(
    (_, index) =>
      `<Relationship Id="s${index}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  parts['xl/_rels/workbook.xml.rels'] = `<Relationships>${links.join('')}</Relationships>`;
  return zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(HEAD + xml)])));
}
