import { naturalKey } from '@/lib/basics/text';
import type { Settings, WalkingOrder } from '@/lib/records/preferences';
import type { Records } from '@/lib/records/records';
import type { House } from '@/lib/records/types';

import { houseSummary, isToDo } from './status';

export const WHOLE_STREET: WalkingOrder = { filter: 'all', side: 'both', reversed: false };

export function isOnSide({ number }: House, side: WalkingOrder['side']): boolean {
  if (side === 'both') return true;
  const lastDigit = /\d(?!\d)/.exec(naturalKey(number))?.[0];
  return lastDigit === undefined || (Number(lastDigit) % 2 === 1) === (side === 'odd');
}

/** The houses that a status filter leaves out, as things stand now. */
export function hiddenByFilter(
  records: Records,
  streetId: string,
  filter: WalkingOrder['filter'],
): Set<string> {
  const houses = filter === 'all' ? [] : records.childrenOf('houses', streetId);
  const isHidden = (id: string): boolean => {
    const { status } = houseSummary(records, id);
    return status !== 'do_not_call' && !(filter === 'to_do' ? isToDo(status) : status === filter);
  };
  return new Set(houses.map(({ id }) => id).filter(isHidden));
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

/** The order last used on this house's street, widened to both sides if it would leave the house out. */
export function resumedOrder({ lastWalk }: Settings, house: House): WalkingOrder {
  if (lastWalk?.streetId !== house.streetId) return WHOLE_STREET;
  return isOnSide(house, lastWalk.order.side) ? lastWalk.order : { ...lastWalk.order, side: 'both' };
}
