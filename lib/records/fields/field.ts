import type { Instant } from '@/lib/basics/instants';

/**
 * How far a value may travel, widest first.
 * `shared` is in every file, `private` needs notes on, `personal` goes only in a backup or with that one
 * person, and `phone` never leaves and is never stamped.
 */
export const REACHES = ['shared', 'private', 'personal', 'phone'] as const;
export type Reach = (typeof REACHES)[number];

export interface TextRule {
  label: string;
  max: number;
  required?: boolean;
  /** A note has several lines and is kept exactly as typed. Other text loses its outer spaces. */
  isNote?: boolean;
}

type Check =
  | ({ kind: 'text' } & TextRule)
  | { kind: 'flag' | 'instant' }
  | { kind: 'number'; min?: number; max?: number }
  | { kind: 'choice'; of: readonly (string | number)[] }
  /** Ids: of the record above, and of any other. */
  | { kind: 'parent' | 'link' };

export type Field = Check & {
  label: string;
  reach: Reach;
  /** A record may lack it. Every field added after a release must be. */
  optional?: true;
  /** Stands for the value in a file that leaves it out or may not carry it. */
  fallback?: string | boolean;
  /** Another field, together with which this one is stamped and merged. */
  mergesWith?: string;
  /** Having none is an answer too, so someone else's file never fills it in. */
  emptyOnPurpose?: true;
};

export type FieldTable = Readonly<Record<string, Field>>;

interface ValueKinds {
  text: string;
  flag: boolean;
  instant: Instant;
  number: number;
  parent: string;
  link: string;
}

type ValueOf<F extends Field> = F extends { of: readonly (infer Choice)[] }
  ? Choice
  : ValueKinds[F['kind'] & keyof ValueKinds];

/** A record's type follows from its table, so no field can exist without being described. */
export type ValuesOf<Table extends FieldTable> = {
  -readonly [Name in keyof Table as Table[Name] extends { optional: true } ? never : Name]: ValueOf<
    Table[Name]
  >;
} & {
  -readonly [Name in keyof Table as Table[Name] extends { optional: true } ? Name : never]?: ValueOf<
    Table[Name]
  >;
};

export const NOTE = { kind: 'text', max: 4000, isNote: true, reach: 'private' } as const;

export const WISHES = {
  interests: { ...NOTE, label: 'Interests' },
  requests: { ...NOTE, label: 'Requests' },
} as const;

const COORDINATE = { kind: 'number', label: 'Pin', reach: 'private', optional: true } as const;

export const PIN = {
  lat: { ...COORDINATE, min: -90, max: 90 },
  lng: { ...COORDINATE, min: -180, max: 180, mergesWith: 'lat' },
} as const;
