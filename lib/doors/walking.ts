import { naturalKey } from '@/lib/basics/text';
import type { Records } from '@/lib/records/records';
import type { House } from '@/lib/records/types';
import type { WalkingOrder } from '@/lib/records/walk';

import { houseSummary, isToDo } from './status';

export const WHOLE_STREET: WalkingOrder = { filter: 'all', side: 'both', reversed: false };

export function isOnSide({ number }: House, side: WalkingOrder['side']): boolean {
  if (side === 'both') return true;
  const lastDigit = /\d(?!\d)/.exec(naturalKey(number))?.[0];
  return lastDigit === undefined || (Number(lastDigit) % 2 === 1) === (side === 'odd');
}

export function passesFilter(records: Records, houseId: string, filter: WalkingOrder['filter']): boolean {
  if (filter === 'all') return true;
  const { status } = houseSummary(records, houseId);
  return status === 'do_not_call' || (filter === 'to_do' ? isToDo(status) : status === filter);
}

/** The houses that a status filter leaves out, as things stand now. */
export function hiddenByFilter(
  records: Records,
  houses: readonly House[],
  filter: WalkingOrder['filter'],
): Set<string> {
  return new Set(houses.map(({ id }) => id).filter((id) => !passesFilter(records, id, filter)));
}

/** A do-not-call is a warning to whoever walks the street, so it shows even if flagged after filtering. */
export function housesToWalk(
  houses: readonly House[],
  order: WalkingOrder,
  hidden: ReadonlySet<string>,
): House[] {
  const shown = houses.filter(
    (house) => (house.doNotCall || !hidden.has(house.id)) && isOnSide(house, order.side),
  );
  return order.reversed ? shown.reverse() : shown;
}

/** The door itself if it is shown, or else the next on the way that is, or the last. */
export function nearestShown(
  houses: readonly House[],
  shown: readonly House[],
  { reversed }: WalkingOrder,
  houseId: string | undefined,
): House | undefined {
  const way = reversed ? [...houses].reverse() : houses;
  const start = way.findIndex(({ id }) => id === houseId);
  if (start < 0) return undefined;
  const isShown = new Set(shown);
  return way.slice(start).find((house) => isShown.has(house)) ?? shown.at(-1);
}
