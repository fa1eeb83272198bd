import { cachedByIdentity } from '@/lib/basics/cachedByIdentity';

import { cellText } from '../sheet';
import { tidy } from '../words/plain';
import type { Table } from './findTable';

const SAMPLE_SIZE = 200;

/** The first filled cells of a column. */
export function sampleOf({ body }: Table, column: number, size = SAMPLE_SIZE): string[] {
  const sample: string[] = [];
  for (let index = 0; index < body.length && sample.length < size; index += 1) {
    const cell = body[index]?.cells[column];
    if (cell) sample.push(tidy(cellText(cell)));
  }
  return sample;
}

export const filledColumns = cachedByIdentity(
  (table: Table) =>
    new Set([...table.headings.keys()].filter((column) => sampleOf(table, column, 1).length > 0)),
);

export function most<T>(sample: readonly T[], test: (value: T) => unknown): boolean {
  return sample.filter(test).length * 2 > sample.length;
}

/** Its heading, or "Column C". */
export function columnName({ headings }: Table, column: number): string {
  const letter = (index: number): string => (index < 0 ? '' : (10 + (index % 26)).toString(36).toUpperCase());
  return headings[column] || `Column ${letter(Math.floor(column / 26) - 1)}${letter(column)}`;
}
