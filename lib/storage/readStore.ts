import * as v from 'valibot';

import { COLLECTIONS } from '@/lib/records/tree';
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

const PARTS_PER_READ = 64;

const VersionSchema = v.object({ version: v.number() });
const RootSchema = v.object({
  version: v.literal(STORAGE_VERSION),
  next: v.number(),
  parts: v.record(v.picklist(COLLECTIONS), v.array(v.number())),
  unread: v.array(v.string()),
});

export interface DamagedStore extends Pick<StoredState, 'parts' | 'rootText' | 'next'> {
  condition: 'damaged';
}

export type StoreReading =
  | { condition: 'blank' }
  | { condition: 'newer' }
  | DamagedStore
  | ({
      condition: 'whole';
      /** Parts that an earlier recovery could not read, and that now can be. */ revived: readonly Part[];
    } & StoredState);

/** Reads everything and writes nothing. Only a store with no root and no parts is blank. */
export async function readStore(store: KeyValueStore): Promise<StoreReading> {
  let present: PartName[] = [];
  try {
    const keys = await store.getAllKeys();
    present = partsAmong(keys);
    const rootText = (await store.multiGet([ROOT_KEY]))[0]?.[1] ?? undefined;
    if (rootText === undefined && present.length === 0 && !keys.includes(ROOT_KEY))
      return { condition: 'blank' };

    const stored: unknown = JSON.parse(rootText ?? '');
    if (v.parse(VersionSchema, stored).version > STORAGE_VERSION) return { condition: 'newer' };
    const root = v.parse(RootSchema, stored);

    const listed = COLLECTIONS.flatMap((collection) =>
      (root.parts[collection] ?? []).map((serial) => ({ collection, serial })),
    );
    const parts = await readParts(store, listed);
    const found = { rootText, parts, next: serialAfter(present, root.next) };
    if (parts.length < listed.length) return { condition: 'damaged', ...found };

    const needed = new Set([...listed.map(partKey), ...root.unread]);
    const leftovers = present.map(partKey).filter((key) => !needed.has(key));
    const revived = await readParts(store, partsAmong(root.unread));
    return { condition: 'whole', ...found, revived, unread: root.unread, leftovers };
  } catch {
    return { condition: 'damaged', parts: await readParts(store, present), next: serialAfter(present) };
  }
}

async function readTexts(
  store: KeyValueStore,
  keys: readonly string[],
): ReturnType<KeyValueStore['multiGet']> {
  try {
    return await store.multiGet(keys);
  } catch {
    // One bad value fails its whole batch. AsyncStorage also batches calls made together, so ask in turn.
    const entries = [];
    for (const key of keys.length > 1 ? keys : []) entries.push(...(await readTexts(store, [key])));
    return entries;
  }
}

/** Those of the named parts that can be read. */
async function readParts(store: KeyValueStore, names: readonly PartName[]): Promise<Part[]> {
  const parts: Part[] = [];
  for (let start = 0; start < names.length; start += PARTS_PER_READ) {
    const batch = names.slice(start, start + PARTS_PER_READ);
    const texts = new Map(await readTexts(store, batch.map(partKey)));
    for (const name of batch) {
      const part = parsePart(name, texts.get(partKey(name)));
      if (part) parts.push(part);
    }
  }
  return parts;
}

function parsePart(name: PartName, text: string | null | undefined): Part | undefined {
  try {
    const records: unknown = JSON.parse(text ?? '');
    const isSound = Array.isArray(records) && !records.includes(null) && typeof records[0]?.id === 'string';
    return isSound ? { ...name, records } : undefined;
  } catch {
    return undefined;
  }
}
