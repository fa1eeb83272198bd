import type { Steps } from '@/lib/basics/steps';
import { COLLECTIONS } from '@/lib/records/tree';
import type { AnyRecord, Collection, Visit } from '@/lib/records/types';

import { asRows } from './visitRows';

// Changing anything here or in `visitRows.ts` needs a new version and a migration.

export const STORAGE_VERSION = 2;
export const ROOT_KEY = 'doorbook';
export const MAX_PART_LENGTH = 32_768;
/** At three bytes a character, still under the 2 MiB past which Android cannot read a value back. */
const MAX_RECORD_LENGTH = 600_000;

/** Records encoded in one call. More would mean more to encode again at the end of each part. */
const BATCH = 12;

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
  const textOf = (batch: AnyRecord[]): string =>
    JSON.stringify(
      collection === 'visits' ? asRows(batch as Visit[], members.at(-1) as Visit | undefined) : batch,
    ).slice(1, -1);
  const pack = (batch: AnyRecord[]): void => {
    let text = textOf(batch);
    if (length + text.length + 1 > MAX_PART_LENGTH) {
      if (batch.length > 1) return batch.forEach((record) => pack([record]));
      if (text.length > MAX_RECORD_LENGTH) throw new Error('The record is too large to store.');
      closePart();
      // A part's first row must name its house.
      text = textOf(batch);
    }
    members.push(...batch);
    texts.push(text);
    length += text.length + 1;
  };
  for (let at = 0; at < records.length; at += BATCH) {
    pack(records.slice(at, at + BATCH));
    yield at / records.length;
  }
  closePart();
  return parts;
}
