import { houseLabel } from '@/lib/places/address';
import type { HouseNumber } from '@/lib/records/types';

/** `inline` is one line. `narrow` puts the status under the number. `stacked` gives the buttons their own line. */
export type RowShape = 'inline' | 'narrow' | 'stacked';

// Widths in points at normal text size.
const INLINE_ROOM = 372;
export const NARROW_ROOM = 316;
const INLINE_CHARACTERS = 4;
const NARROW_CHARACTERS = 12;

/** Never depends on the status, so that logging a visit cannot resize a row. */
export function rowShape(house: HouseNumber, room: number): RowShape {
  const longestPart = Math.max(house.number.length, house.unit?.length ?? 0);
  if (room >= INLINE_ROOM && longestPart <= INLINE_CHARACTERS) return 'inline';
  return room >= NARROW_ROOM && houseLabel(house).length <= NARROW_CHARACTERS ? 'narrow' : 'stacked';
}
