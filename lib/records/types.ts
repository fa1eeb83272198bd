/** ISO 8601 in UTC with milliseconds, so that comparing two strings compares the instants. */
export type Instant = string;

export const OUTCOMES = [
  'conversation',
  'literature_left',
  'not_at_home',
  'not_interested',
  'do_not_call',
] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const LEAD_MINUTES = [0, 60, 1440] as const;
export type LeadMinutes = (typeof LEAD_MINUTES)[number];

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export const STREET_ORDERS = ['manual', 'alphabetical'] as const;
export type StreetOrder = (typeof STREET_ORDERS)[number];

export type HouseStatus = 'unvisited' | 'not_at_home' | 'contacted' | 'return_visit' | 'do_not_call';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** What lets two devices merge their copies of a record. */
export interface Mergeable {
  id: string;
  createdAt: Instant;
  /** A time for each field that has changed since creation. */
  editedAt?: Readonly<Record<string, Instant>>;
  /** The ids of same-named records that an import joined into this one. */
  formerIds?: readonly string[];
}

export interface Territory extends Mergeable {
  name: string;
  number?: string;
  town?: string;
  notes: string;
  archived: boolean;
  streetOrder: StreetOrder;
  campaignStartedAt: Instant;
  updatedAt: Instant;
}

export interface Street extends Mergeable {
  territoryId: string;
  name: string;
  sortIndex: number;
}

export interface HouseNumber {
  number: string;
  unit?: string;
}

/** Its status, not-at-home count and last visit are derived: see `status.ts`. */
export interface House extends Mergeable, HouseNumber, Partial<Coordinates> {
  streetId: string;
  doNotCall: boolean;
  doNotCallSince?: Instant;
}

export interface Visit extends Mergeable {
  houseId: string;
  /** Set when the visit is a call on that person. */
  returnVisitId?: string;
  at: Instant;
  outcome: Outcome;
  notes: string;
  interests: string;
  requests: string;
}

export interface ReturnVisit extends Mergeable, Partial<Coordinates> {
  houseId: string;
  personLabel: string;
  interests: string;
  requests: string;
  nextVisitAt?: Instant;
  reminderOn: boolean;
  reminderLeadMin: LeadMinutes;
  /** Belongs to this phone: never stamped, exported or imported. */
  notificationId?: string;
  state: 'active' | 'closed';
  closedAt?: Instant;
}

export interface WalkingOrder {
  filter: 'all' | 'to_do' | 'not_at_home';
  side: 'both' | 'odd' | 'even';
  reversed: boolean;
}

export interface Settings {
  id: 'settings';
  defaultLeadMin: LeadMinutes;
  theme: ThemeChoice;
  lastExportAt?: Instant;
  lastBackupAt?: Instant;
  /** When the records first changed after the last backup file was made. */
  changedSince?: Instant;
  lastWalk?: { streetId: string; order: WalkingOrder };
}

/** Text that belongs to no saved record. It never leaves the phone, and goes with its owner. */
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
  /** The ids of what was deleted on this phone, so that an import does not bring it back. */
  deleted: { id: string };
}

export type Collection = keyof RecordOf;
export type AnyRecord = RecordOf[Collection];
export type RecordLists = { [C in Collection]: readonly RecordOf[C][] };
