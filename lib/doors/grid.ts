import { groupBy } from '@/lib/basics/groupBy';
import type { House } from '@/lib/records/types';

/** The floor in "1205", "12B" and "G4". */
const FLOOR = /^(\d+)\d\d$|^(\d+)\D+$|^(\D+)\d+$/;
const MIN_COLUMNS = 3;

export interface Grid {
  columns: number;
  rows: (readonly House[])[];
}

function floorOf({ unit = '' }: House): string {
  return FLOOR.exec(unit)?.slice(1).join('').toUpperCase() ?? '';
}

/** Each floor starts a row, and one too wide is divided evenly. Small or filtered floors run on, to save scrolling. */
export function layOutGrid(all: readonly House[], shown: readonly House[], maxColumns: number): Grid {
  const floors = [...groupBy(shown, floorOf).values()];
  const keepsFloors =
    shown.length === all.length && floors.length > 1 && shown.length / floors.length >= MIN_COLUMNS;
  const widest = keepsFloors ? Math.max(...floors.map(({ length }) => length)) : maxColumns;
  const columns = Math.ceil(widest / Math.ceil(widest / maxColumns));
  const rows = (keepsFloors ? floors : [shown]).flatMap((doors) =>
    Array.from({ length: Math.ceil(doors.length / columns) }, (_, row) =>
      doors.slice(row * columns, (row + 1) * columns),
    ),
  );
  return { columns, rows };
}
