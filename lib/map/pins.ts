import { coordinatesOf, placeOf, type Place } from '@/lib/places/address';
import type { Records } from '@/lib/records/records';
import type { Coordinates, ReturnVisit } from '@/lib/records/types';
import type { DueState } from '@/lib/returnVisits/due';

/** Four decimal places are about 11 metres. Pins closer than that would hide one another. */
const SAME_SPOT_DIGITS = 4;
const SMALLEST_SPAN = 0.005;
const MARGIN = 1.8;

/** Most pressing first. */
export const PINNED_STATES = ['due', 'upcoming', 'no_date'] as const;

export interface Spot extends Coordinates {
  id: string;
  /** That of the most pressing person here. */
  dueState: (typeof PINNED_STATES)[number];
  people: ReturnVisit[];
}

export interface Region extends Coordinates {
  latSpan: number;
  lngSpan: number;
}

/** Active return visits by where they are pinned, and those with no pin. */
export function spotsOf(
  records: Records,
  groups: Record<DueState, ReturnVisit[]>,
  territoryId?: string,
): { spots: Spot[]; unplaced: ReturnVisit[] } {
  const spots = new Map<string, Spot>();
  const unplaced: ReturnVisit[] = [];
  const add = (person: ReturnVisit, dueState: Spot['dueState']): unknown => {
    const pin = coordinatesOf(person);
    if (!pin) return unplaced.push(person);
    const id = `${pin.lat.toFixed(SAME_SPOT_DIGITS)},${pin.lng.toFixed(SAME_SPOT_DIGITS)}`;
    return spots.get(id)?.people.push(person) ?? spots.set(id, { id, ...pin, dueState, people: [person] });
  };
  for (const dueState of PINNED_STATES) {
    for (const person of groups[dueState]) {
      if (!territoryId || placeOf(records, person.houseId).territory.id === territoryId)
        add(person, dueState);
    }
  }
  return { spots: [...spots.values()], unplaced };
}

/** The view that holds these places with a margin, or most of the world if there are none. */
export function regionAround(places: readonly Coordinates[]): Region {
  if (places.length === 0) return { lat: 20, lng: 0, latSpan: 120, lngSpan: 300 };
  const extent = (values: number[], widest: number): [middle: number, span: number] => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return [(low + high) / 2, Math.min(widest, Math.max(SMALLEST_SPAN, (high - low) * MARGIN))];
  };
  const [lat, latSpan] = extent(
    places.map((place) => place.lat),
    170,
  );
  const [lng, lngSpan] = extent(
    places.map((place) => place.lng),
    359,
  );
  return { lat, lng, latSpan, lngSpan };
}

/** Where to open the map when placing a pin: near the street's pins, the territory's or, failing those, all. */
export function pinsNear(records: Records, { street, territory }: Partial<Place>): Coordinates[] {
  const streets = territory ? records.childrenOf('streets', territory.id) : [];
  const circles: (readonly Partial<Coordinates>[])[] = [
    street ? records.childrenOf('houses', street.id) : [],
    streets.flatMap(({ id }) => records.childrenOf('houses', id)),
    records.list('returnVisits'),
  ];
  return (
    circles
      .map((circle) => circle.flatMap((record) => coordinatesOf(record) ?? []))
      .find((pins) => pins.length > 0) ?? []
  );
}
