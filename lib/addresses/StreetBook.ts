import { looseHouseKey } from '@/lib/places/identity';
import { FIELDS } from '@/lib/records/fields/table';
import type { HouseNumber } from '@/lib/records/types';

import type { ListedDoor, ListedStreet } from './reading';
import { remembering } from './words/remembering';
import { looseStreetKey } from './words/streets';

interface Page {
  name: string;
  doors: Map<string, ListedDoor>;
  /** The count that the last numberless door of each wording was given. */
  numberless: Map<string, number>;
}

function joinNotes(first: string | undefined, again: string | undefined): string | undefined {
  if (!first || !again) return first ?? again;
  const fits = first.length + again.length < FIELDS.houses.notes.max;
  return fits && !first.includes(again) ? `${first}\n${again}` : first;
}

function joinDoors(first: ListedDoor, again: ListedDoor): ListedDoor {
  const pinned = first.lat === undefined ? again : first;

  return {
    ...first,
    doNotCall: first.doNotCall || again.doNotCall,
    doNotCallSince: first.doNotCallSince ?? again.doNotCallSince,
    lat: pinned.lat,
    lng: pinned.lng,
    notes: joinNotes(first.notes, again.notes),
    outcomes: again.outcomes ? [...new Set([...(first.outcomes ?? []), ...again.outcomes])] : first.outcomes,
  };
}

/** Gathers one territory's doors by street, in the order met. A door met twice is one door. */
export class StreetBook {
  private readonly pages = new Map<string, Page>();

  constructor(private readonly keyOf = remembering(looseStreetKey)) {}

  get streets(): ListedStreet[] {
    return [...this.pages.values()].map(({ name, doors }) => ({ name, doors: [...doors.values()] }));
  }

  hasStreet(street: string): boolean {
    return this.pages.has(this.keyOf(street));
  }

  find(street: string, door: HouseNumber): ListedDoor | undefined {
    return this.pages.get(this.keyOf(street))?.doors.get(looseHouseKey(door));
  }

  open(street: string): Page {
    const key = this.keyOf(street);
    let page = this.pages.get(key);
    if (!page) this.pages.set(key, (page = { name: street, doors: new Map(), numberless: new Map() }));
    return page;
  }

  /** Says whether the door is new. */
  add(street: string, door: ListedDoor): boolean {
    const { doors } = this.open(street);
    const key = looseHouseKey(door);
    const first = doors.get(key);
    doors.set(key, first ? joinDoors(first, door) : door);
    return !first;
  }

  /** Each is a door of its own: "S/N", "S/N 2". */
  addNumberless(street: string, door: ListedDoor): void {
    const { numberless } = this.open(street);
    const wording = looseHouseKey(door);
    let count = numberless.get(wording) ?? 0;
    let counted: ListedDoor;
    do {
      count += 1;
      counted = count === 1 ? door : { ...door, number: `${door.number} ${count}` };
    } while (this.find(street, counted));
    numberless.set(wording, count);
    this.add(street, counted);
  }

  remove(street: string, door: HouseNumber): void {
    this.open(street).doors.delete(looseHouseKey(door));
  }
}
