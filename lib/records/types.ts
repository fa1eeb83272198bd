import type { Instant } from '@/lib/basics/instants';

import type { ValuesOf } from './fields/field';
import { FIELDS } from './fields/table';
import type { Settings } from './preferences';

export const OUTCOMES = FIELDS.visits.outcome.of;
export type Outcome = (typeof OUTCOMES)[number];

export type LeadMinutes = ReturnVisit['reminderLeadMin'];
export type StreetOrder = Territory['streetOrder'];

export type HouseStatus = 'unvisited' | 'not_at_home' | 'contacted' | 'return_visit' | 'do_not_call';

export interface Coordinates {
  lat: number;
  lng: number;
}

export type Times = Readonly<Record<string, Instant>>;

/** What lets two devices merge their copies of a record. */
export interface Mergeable {
  id: string;
  createdAt: Instant;
  /** A time for each field that the user has changed since creation. */
  editedAt?: Times;
  /** For each group of fields that came from someone else, when they changed it. */
  othersEditedAt?: Times;
  /** The ids of the user's same-named places that a merge joined into this one. */
  formerIds?: readonly string[];
  /** The ids under which other people know this place. */
  othersIds?: readonly string[];
  /** It came in someone else's file or message, and is not the user's own work. */
  fromOthers?: true;
  /** When the user last kept or restored it. That outranks any earlier deletion. */
  keptAt?: Instant;
  /** Takes the place of a date in the future: see `futureDates.ts`. */
  countsFrom?: Instant;
  /** The fields whose text was typed on another of the user's devices. */
  importedText?: readonly string[];
}

export interface Territory extends Mergeable, ValuesOf<typeof FIELDS.territories> {
  updatedAt: Instant;
}

export interface Street extends Mergeable, ValuesOf<typeof FIELDS.streets> {}

/** Its status, not-at-home count and last visit are derived: see `houseSummary`. */
export interface House extends Mergeable, ValuesOf<typeof FIELDS.houses> {}

export type HouseNumber = Pick<House, 'number' | 'unit'>;

export interface Visit extends Mergeable, ValuesOf<typeof FIELDS.visits> {}

export interface ReturnVisit extends Mergeable, ValuesOf<typeof FIELDS.returnVisits> {}

/** All that is kept of a deleted record, so that an import does not bring it back. */
export interface Deletion {
  id: string;
  /** Release 1.0 kept no time. Those deletions count as the oldest. */
  at?: Instant;
  /** At the household's request: it is never listed or restored. */
  forgotten?: true;
  /** A deleted house's time of forgetting, so that restoring the house does not restore its household. */
  forgottenAt?: Instant;
}

/** Text that belongs to no saved record. It leaves the phone only in a backup, and goes with its owner. */
export interface Draft {
  id: string;
  /** The record being edited, the parent of the one being added, or `NO_PARENT`. */
  ownerId: string;
  /** The form it was typed in, or `EARLIER_VERSION` for text that an import replaced. */
  form: string;
  values: Readonly<Record<string, string>>;
  /** What those fields held when the typing began, to tell whether they have changed since. */
  base?: Readonly<Record<string, string>>;
  savedAt: Instant;
}

export const NO_PARENT = '';
export const EARLIER_VERSION = 'earlier';

export interface RecordOf {
  territories: Territory;
  streets: Street;
  houses: House;
  returnVisits: ReturnVisit;
  visits: Visit;
  settings: Settings;
  drafts: Draft;
  deleted: Deletion;
}

export type Collection = keyof RecordOf;
export type AnyRecord = RecordOf[Collection];
export type RecordLists = { [C in Collection]: readonly RecordOf[C][] };
