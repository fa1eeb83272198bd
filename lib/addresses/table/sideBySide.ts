import { isFilled } from '../sheet';
import { squashed } from '../words/plain';
import type { Table } from './findTable';
import { isAddressSense, senseOf } from './headings';

/** A sheet laid out for paper repeats its columns across the page. This stacks them into one list. */
export function stackRepeats(table: Table): Table {
  const keys = table.headings.map(squashed);
  const repeated = keys.findIndex(
    (key, column) => isAddressSense(senseOf(table.headings[column] ?? '')) && keys.includes(key, column + 1),
  );
  if (repeated < 0) return table;

  const width = keys.indexOf(keys[repeated] ?? '', repeated + 1) - repeated;
  const first = keys.findIndex((key, column) => key !== '' && key === keys[column + width]);
  const isCopy = (start: number): boolean =>
    keys.slice(first, first + width).every((key, offset) => key === (keys[start + offset] ?? ''));
  const starts = [first];
  for (let start = first + width; isCopy(start); start += width) starts.push(start);
  if (starts.length === 1) return table;

  const end = first + starts.length * width;
  const oneCopy = <T>(cells: readonly T[], start: number): (T | '')[] => [
    ...Array.from(
      { length: first + width },
      (_, at) => cells[at < first ? at : start + at - first] ?? ('' as const),
    ),
    ...cells.slice(end),
  ];
  return {
    ...table,
    headings: oneCopy(table.headings, first),
    body: table.body.flatMap(({ at, cells, comments }) => {
      const filled = starts.filter((start) => isFilled(cells.slice(start, start + width)));
      return (filled.length > 0 ? filled : [first]).map((start) => ({
        at,
        cells: oneCopy(cells, start),
        comments: comments && oneCopy(comments, start),
      }));
    }),
  };
}
