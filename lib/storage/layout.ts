import { forEachInSteps, type Steps } from '@/lib/basics/steps';
import { COLLECTIONS } from '@/lib/records/tree';
import type { AnyRecord, Collection, Visit } from '@/lib/records/types';

import { asRowIfUsual } from './visitRows';

// Changing anything here or in `visitRows.ts` needs a new version and a migration.

export const STORAGE_VERSION = 2;
export const ROOT_KEY = 'doorbook';
export const MAX_PART_LENGTH = 32_768;
/** At three bytes a character, still under the 2 MiB past which Android cannot read a value back. */
const MAX_RECORD_LENGTH = 600_000;

const KEY_PREFIX: Record<Collection, string> = {
  territories: 't',
  streets: 's',
  houses: 'h',
  returnVisits: 'r',
  visits: 'v',
  settings: 'c',
  drafts: 'd',
  deleted: 'x',
};

export interface Root {
  version: number;
  /** The serial number of the next part, so that no key is used twice. */
  next: number;
  parts: Partial<Record<Collection, readonly number[]>>;
  /** Keys of parts that a recovery could not read. Only Erase, or forgetting a household in one, removes them. */
  unread: readonly string[];
}

/** A key names its collection, so that parts can be read without their root. */
export interface PartName {
  collection: Collection;
  serial: number;
}

export interface Part extends PartName {
  records: readonly AnyRecord[];
}

export function partKey({ collection, serial }: PartName): string {
  return `${KEY_PREFIX[collection]}:${serial}`;
}

const COLLECTION_BY_PREFIX = new Map(COLLECTIONS.map((collection) => [KEY_PREFIX[collection], collection]));

export function partsAmong(keys: readonly string[]): PartName[] {
  return keys.flatMap((key) => {
    const collection = /^.:\d+$/.test(key) ? COLLECTION_BY_PREFIX.get(key.charAt(0)) : undefined;
    return collection ? [{ collection, serial: Number(key.slice(2)) }] : [];
  });
}

export function serialAfter(parts: readonly PartName[], atLeast = 1): number {
  return parts.reduce((next, { serial }) => Math.max(next, serial + 1), atLeast);
}

export interface PackedPart {
  records: AnyRecord[];
  text: string;
}

/** Fills parts in turn, starting with the room left in `start`, so only the last has room to spare. */
export function* packIntoParts(
  collection: Collection,
  records: readonly AnyRecord[],
  start?: PackedPart,
): Steps<PackedPart[]> {
  const parts: PackedPart[] = [];
  let members = start ? [...start.records] : [];
  let texts = start ? [start.text.slice(1, -1)] : [];
  let length = start?.text.length ?? 1;
  const closePart = (): void => {
    if (members.length > 0) parts.push({ records: members, text: `[${texts.join(',')}]` });
    members = [];
    texts = [];
    length = 1;
  };
  const isVisits = collection === 'visits';
  const textOf = (record: AnyRecord): string =>
    JSON.stringify(
      isVisits ? asRowIfUsual(record as Visit, members[members.length - 1] as Visit | undefined) : record,
    );
  yield* forEachInSteps(records, (record) => {
    let text = textOf(record);
    if (text.length > MAX_RECORD_LENGTH) throw new Error('The record is too large to store.');
    if (length + text.length + 1 > MAX_PART_LENGTH) {
      closePart();
      // A part's first row must name its house.
      text = textOf(record);
    }
    members.push(record);
    texts.push(text);
    length += text.length + 1;
  });
  closePart();
  return parts;
}
