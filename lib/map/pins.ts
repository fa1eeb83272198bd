import { listedInShort } from '@/lib/format/words';
import { coordinatesOf, type Place } from '@/lib/places/address';
import type { Records } from '@/lib/records/records';
import type { Coordinates, ReturnVisit } from '@/lib/records/types';
import type { DueGroups } from '@/lib/returnVisits/due';

const MOST_NAMES = 3;

/** Most pressing first. */
export const PINNED_STATES = ['due', 'upcoming', 'no_date'] as const;

export interface PinnedPerson extends Coordinates {
  person: ReturnVisit;
  dueState: (typeof PINNED_STATES)[number];
}

/** The active return visits, most pressing first: those with a pin, and those without. */
export function pinsOf(groups: DueGroups): { pinned: PinnedPerson[]; unplaced: ReturnVisit[] } {
  const pinned: PinnedPerson[] = [];
  const unplaced: ReturnVisit[] = [];
  for (const dueState of PINNED_STATES) {
    for (const person of groups[dueState]) {
      const pin = coordinatesOf(person);
      if (pin) pinned.push({ ...pin, person, dueState });
      else unplaced.push(person);
    }
  }
  return { pinned, unplaced };
}

/** "Ana and Tom", or "Ana, Tom and 6 more". */
export function pinLabel(names: readonly string[]): string {
  return listedInShort(names, MOST_NAMES);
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
