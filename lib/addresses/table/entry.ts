import { streetAddress } from '@/lib/places/address';

import type { Asker } from '../questions';
import type { LeftOut, ListedDoor, TerritoryNames } from '../reading';
import type { Marks } from './Marks';
import type { Remarks } from './Remarks';

/** Its key is empty if the row names no territory. */
export interface RowTerritory extends TerritoryNames {
  key: string;
}

/** A row that gave a door. The door's number is empty if it has none. */
export interface Entry {
  at: number;
  sheet: string;
  territory: RowTerritory;
  town: string;
  street: string;
  door: ListedDoor;
  /** From Doorbook's own CSV, where a number that also has units is still a door. */
  isExact: boolean;
}

export function addressIn({ door, street }: Entry): string {
  return streetAddress({ house: door, street: { name: street } });
}

export function asLeftOut(entry: Entry, cause: string): LeftOut {
  const { at, sheet, door } = entry;
  return { at, sheet, text: addressIn(entry), cause, isDoNotCall: door.doNotCall };
}

/** What the readers of a file's sheets share. */
export interface Findings {
  fileName: string;
  asker: Asker;
  marks: Marks;
  remarks: Remarks;
  leftOut: LeftOut[];
}
