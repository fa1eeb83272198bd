import { TOUCH_TARGET } from '@/constants/theme';
import type { Coordinates } from '@/lib/records/types';

import { worldPoint, type Point } from './camera';

const NEIGHBOURS = [-1, 0, 1];

/** Pins drawn as one, where the first of them is. */
export type Joined<T> = [T, ...T[]];

/** Joins each pin to an earlier one that it would overlap at this zoom. No two of those left overlap. */
export function joinPins<T extends Coordinates>(pins: readonly T[], zoom: number): Joined<T>[] {
  // A cell is as wide as a pin, so it holds at most one, and only those next to it can overlap that.
  const cells = new Map<string, Point & { joined: Joined<T> }>();
  for (const pin of pins) {
    const { x, y } = worldPoint(pin, zoom);
    const [column, row] = [Math.floor(x / TOUCH_TARGET), Math.floor(y / TOUCH_TARGET)];
    let nearest: Joined<T> | undefined;
    let least = TOUCH_TARGET;
    for (const across of NEIGHBOURS) {
      for (const down of NEIGHBOURS) {
        const other = cells.get(`${column + across} ${row + down}`);
        const gap = other ? Math.max(Math.abs(other.x - x), Math.abs(other.y - y)) : Infinity;
        if (gap < least) [nearest, least] = [other?.joined, gap];
      }
    }
    if (nearest) nearest.push(pin);
    else cells.set(`${column} ${row}`, { x, y, joined: [pin] });
  }
  return [...cells.values()].map(({ joined }) => joined);
}
