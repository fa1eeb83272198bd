import { READABLE_WIDTH } from '@/constants/theme';

/** `narrow` buttons do without their icons. `stacked` ones have a line of their own. */
export type RowShape = 'inline' | 'narrow' | 'stacked';

// Widths in points at normal text size.
const INLINE_ROOM = 356;
const NARROW_ROOM = 312;

/** Depends on no door, so that all rows are alike and logging a visit cannot resize one. */
export function rowShape(width: number, textScale: number): RowShape {
  const room = Math.min(width, READABLE_WIDTH) / Math.max(1, textScale);
  if (room >= INLINE_ROOM) return 'inline';
  return room >= NARROW_ROOM ? 'narrow' : 'stacked';
}
