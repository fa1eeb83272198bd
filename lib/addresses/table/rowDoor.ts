import { FIELDS } from '@/lib/records/fields/table';

import type { ListedDoor } from '../reading';
import type { NumberedRow } from '../sheet';
import type { Remarks } from './Remarks';
import type { RowCells } from './RowCells';

/** A door with its row's pin, note and date. One that cannot be kept is remarked on, and costs no door. */
export function rowDoor(
  { at, cells }: NumberedRow,
  bare: ListedDoor,
  values: RowCells,
  remarks: Remarks,
): ListedDoor {
  const pin = values.pin(cells);
  if (pin === 'unreadable') remarks.note('badPin', at);
  const door: ListedDoor = typeof pin === 'string' ? { ...bare } : { ...bare, ...pin };

  const notes = values.note(cells);
  if (notes.length > FIELDS.houses.notes.max) remarks.note('longNote', at);
  else if (notes) door.notes = notes;

  if (door.doNotCall) {
    door.doNotCallSince = values.since(cells);
    if (!door.doNotCallSince && values.text(cells, 'since')) remarks.note('badDate', at);
  }
  return door;
}
