import * as s from 'superstruct';

import { COLLECTIONS } from '@/lib/records/tree';
import type { AnyRecord, Collection } from '@/lib/records/types';
import type { KeyValueStore } from '@/lib/services/keyValue';

import {
  partKey,
  partsAmong,
  ROOT_KEY,
  serialAfter,
  STORAGE_VERSION,
  type Part,
  type PartName,
} from './layout';
import type { StoredState } from './PartWriter';
import { expandRows } from './visitRows';

const PARTS_PER_READ = 64;

const NewerRootSchema = s.type({ version: s.min(s.number(), STORAGE_VERSION, { exclusive: true }) });
const RootSchema = s.type({
  version: s.size(s.integer(), 1, STORAGE_VERSION),
  next: s.number(),
  parts: s.record(s.enums(COLLECTIONS), s.array(s.number())),
  unread: s.array(s.string()),
});

export interface Loss {
  /** Absent for the root, without which nobody can say what else is missing. */
  collection?: Collection;
  /** The phone failed to read it, it is not there, it is not a list of records, or only a field is damaged. */
  cause: 'refused' | 'absent' | 'garbled' | 'field';
}

export interface DamagedStore extends Pick<StoredState, 'parts' | 'rootText' | 'next'> {
  losses: readonly Loss[];
}

export interface WholeStore extends StoredState {
  version: number;
  /** Parts that an earlier recovery could not read, and that now can be. */
  revived: readonly Part[];
}

export type StoreReading =
  | { condition: 'blank' }
  | { condition: 'newer' }
  | ({ condition: 'damaged' } & DamagedStore)
  | ({ condition: 'whole' } & WholeStore);

/**
 * Reads everything and writes nothing. Only a store with no root and no parts is blank.
 * `onListed` gets each part that the root lists as soon as it is parsed, when working on it is quickest.
 */
export async function readStore(store: KeyValueStore, onListed: (part: Part) => void): Promise<StoreReading> {
  const keys = await store.getAllKeys().catch(() => undefined);
  const present = partsAmong(keys ?? []);
  const rootText = keys && (await readTexts(store, [ROOT_KEY]))[0]?.[1];
  if (rootText === null && present.length === 0 && !keys?.includes(ROOT_KEY)) return { condition: 'blank' };

  const root = parsed(rootText);
  if (NewerRootSchema.is(root)) return { condition: 'newer' };
  if (!rootText || !RootSchema.is(root)) {
    const { parts, losses } = await readParts(store, present);
    return {
      condition: 'damaged',
      parts,
      losses: [{ cause: causeOf(rootText) }, ...losses],
      next: serialAfter(present),
    };
  }

  const listed = COLLECTIONS.flatMap((collection) =>
    (root.parts[collection] ?? []).map((serial) => ({ collection, serial })),
  );
  const { parts, losses } = await readParts(store, listed, onListed);
  const found = { rootText, parts, next: serialAfter(present, root.next) };
  if (losses.length > 0) return { condition: 'damaged', ...found, losses };

  const needed = new Set([...listed.map(partKey), ...root.unread]);
  const leftovers = present.map(partKey).filter((key) => !needed.has(key));
  const { parts: revived } = await readParts(store, partsAmong(root.unread));
  return { condition: 'whole', ...found, version: root.version, revived, unread: root.unread, leftovers };
}

export async function readTexts(
  store: KeyValueStore,
  keys: readonly string[],
): ReturnType<KeyValueStore['multiGet']> {
  try {
    return keys.length > 0 ? await store.multiGet(keys) : [];
  } catch {
    // One bad value fails its whole batch. AsyncStorage also batches calls made together, so ask in turn.
    const entries = [];
    for (const key of keys.length > 1 ? keys : []) entries.push(...(await readTexts(store, [key])));
    return entries;
  }
}

export function parsed(text: string | null | undefined): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

function causeOf(text: string | null | undefined): Loss['cause'] {
  if (text === undefined) return 'refused';
  return text === null ? 'absent' : 'garbled';
}

function partIn(name: PartName, text: string | null | undefined): { part: Part; looksSound: boolean } {
  const list = parsed(text);
  const entries: unknown[] = Array.isArray(list) ? list : [];
  if (name.collection === 'visits') expandRows(entries);
  const looksSound = !entries.includes(null) && typeof (entries[0] as AnyRecord | undefined)?.id === 'string';
  const records = looksSound ? entries : entries.filter((entry) => entry && typeof entry === 'object');
  return { part: { ...name, records: records as AnyRecord[] }, looksSound };
}

async function readParts(
  store: KeyValueStore,
  names: readonly PartName[],
  onPart?: (part: Part) => void,
): Promise<{ parts: Part[]; losses: Loss[] }> {
  const parts: Part[] = [];
  const losses: Loss[] = [];
  const batchAt = (start: number): PartName[] => names.slice(start, start + PARTS_PER_READ);
  let coming = readTexts(store, batchAt(0).map(partKey));
  for (let start = 0; start < names.length; start += PARTS_PER_READ) {
    const texts = new Map(await coming);
    // The phone reads the next batch while this one is parsed. The pause lets the request out.
    coming = readTexts(store, batchAt(start + PARTS_PER_READ).map(partKey));
    await Promise.resolve();
    for (const name of batchAt(start)) {
      const text = texts.get(partKey(name));
      const { part, looksSound } = partIn(name, text);
      if (!looksSound) losses.push({ collection: name.collection, cause: causeOf(text) });
      if (part.records.length === 0) continue;
      parts.push(part);
      onPart?.(part);
    }
  }
  return { parts, losses };
}
