import { orderedHouses } from './order';
import type { Records } from './records';
import { houseSummary, isToDo } from './status';
import { naturalKey } from './text';
import type { House, HouseStatus, WalkingOrder } from './types';

export const WHOLE_STREET: WalkingOrder = { filter: 'all', side: 'both', reversed: false };

function isOnSide({ number }: House, side: WalkingOrder['side']): boolean {
  if (side === 'both') return true;
  const lastDigit = /\d(?!\d)/.exec(naturalKey(number))?.[0];
  return lastDigit === undefined || (Number(lastDigit) % 2 === 1) === (side === 'odd');
}

function passesFilter(status: HouseStatus, filter: WalkingOrder['filter']): boolean {
  // A do-not-call is a warning to whoever walks the street, so no status filter hides it.
  if (status === 'do_not_call') return true;
  return filter === 'to_do' ? isToDo(status) : status === filter;
}

/** The doors to walk, in order. `keptId` stays in whatever its status, as a place to resume from. */
export function housesToWalk(
  records: Records,
  streetId: string,
  { filter, side, reversed }: WalkingOrder,
  keptId?: string,
): House[] {
  const houses = orderedHouses(records, streetId).filter(
    (house) =>
      isOnSide(house, side) &&
      (filter === 'all' ||
        house.id === keptId ||
        passesFilter(houseSummary(records, house.id).status, filter)),
  );
  return reversed ? houses.reverse() : houses;
}
