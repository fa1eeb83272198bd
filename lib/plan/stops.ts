import { naturalKey, sortedBy } from '@/lib/basics/text';
import { coordinatesOf, placeOf } from '@/lib/places/address';
import { isPlaceholder } from '@/lib/places/otherCalls';
import type { Records } from '@/lib/records/records';
import type { Coordinates, ReturnVisit } from '@/lib/records/types';

import { metresBetween } from './distance';
import { shortestWay } from './shortestWay';

export type PlanOrder = 'time' | 'shortest';

export interface Stop {
  id: string;
  person: ReturnVisit;
  /** From 1. */
  number: number;
  pin?: Coordinates;
  /** From the pin before, or from the start. */
  metres?: number;
}

function byStreet(records: Records, people: readonly ReturnVisit[]): ReturnVisit[] {
  return sortedBy(people, ({ houseId }) => {
    const { house, street } = placeOf(records, houseId);
    if (isPlaceholder(house)) return '\uffff';
    return [naturalKey(street.name), street.id, naturalKey(house.number), naturalKey(house.unit ?? '')].join(
      '\u0000',
    );
  });
}

function byShortestWay(records: Records, calls: readonly ReturnVisit[], start?: Coordinates): ReturnVisit[] {
  const pinned = calls.filter(
    (person): person is ReturnVisit & Coordinates => coordinatesOf(person) !== undefined,
  );
  const unpinned = calls.filter((person) => !coordinatesOf(person));
  return [...shortestWay(pinned, start), ...byStreet(records, unpinned)];
}

/** A day's calls, which come soonest first, in the order to make them. */
export function stopsOf(
  records: Records,
  calls: readonly ReturnVisit[],
  order: PlanOrder,
  start?: Coordinates,
): Stop[] {
  let previous = start;
  return (order === 'time' ? calls : byShortestWay(records, calls, start)).map((person, index) => {
    const pin = coordinatesOf(person);
    const metres = previous && pin && metresBetween(previous, pin);
    previous = pin ?? previous;
    return { id: person.id, person, number: index + 1, pin, metres };
  });
}
