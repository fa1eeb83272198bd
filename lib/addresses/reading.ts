import type { House, HouseNumber, Outcome } from '@/lib/records/types';

// What a table or a message says, before it meets the records.

export interface ListedDoor extends HouseNumber, Pick<House, 'doNotCallSince' | 'notes' | 'lat' | 'lng'> {
  doNotCall: boolean;
  /** What a message says happened there. A table never gives any. */
  outcomes?: readonly Outcome[];
}

export interface ListedStreet {
  name: string;
  doors: readonly ListedDoor[];
}

export interface TerritoryNames {
  name?: string;
  category?: string;
  number?: string;
}

export interface ListedTerritory extends TerritoryNames {
  /** Tells it from the list's other territories. */
  key: string;
  /** The list has no territory column, so its name is only a suggestion. */
  isUnnamed?: boolean;
  town?: string;
  streets: readonly ListedStreet[];
}

/** A row or line, or the part of one, that gave no door. */
export interface LeftOut {
  /** Its number in the spreadsheet or message. */
  at: number;
  sheet?: string;
  text: string;
  cause: string;
  /** It speaks of a do-not-call, which therefore could not be placed. */
  isDoNotCall: boolean;
}

export interface Reading {
  territories: readonly ListedTerritory[];
  leftOut: readonly LeftOut[];
  /** What was assumed on the way, as sentences. */
  remarks: readonly string[];
}
