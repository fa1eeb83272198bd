import { withBackupNote } from '@/lib/backup/reminder';
import { RecordIndex } from '@/lib/changes/RecordIndex';
import type { Records } from '@/lib/records/records';
import { COLLECTIONS } from '@/lib/records/tree';
import { salvage, withoutDeleted } from '@/lib/recovery/salvage';
import type { KeyValueStore } from '@/lib/services/keyValue';
import { partKey, partsAmong, serialAfter, type Part } from '@/lib/storage/layout';
import { PartWriter, type StoredState } from '@/lib/storage/PartWriter';
import { QueuedRepository, type Sources } from '@/lib/storage/QueuedRepository';
import { readStore, type DamagedStore } from '@/lib/storage/readStore';
import type { Repository } from '@/lib/storage/repository';

/** A store that did not open whole. Nothing is written until one of the two choices is made. */
export interface Recovery {
  /** What could be read. Records whose parent was lost are under parents named "Recovered". */
  readable: Records;
  /** Carries on with `records`, normally `readable`. Parts that could not be read stay in the store. */
  keep(records: Records): Promise<Repository>;
  erase(): Promise<Repository>;
}

export type Opening =
  { state: 'ready'; repository: Repository } | { state: 'damaged'; recovery: Recovery } | { state: 'newer' };

export interface OpenOptions extends Sources {
  store: KeyValueStore;
  /** Whether something outside the store shows that it once held records. Android can wipe it unasked. */
  hadRecords?: () => Promise<boolean>;
}

const BLANK: StoredState = { next: 1, parts: [], unread: [], leftovers: [] };

export async function openRepository(options: OpenOptions): Promise<Opening> {
  const reading = await readStore(options.store);
  if (reading.condition === 'newer') return { state: 'newer' };
  if (reading.condition === 'damaged') return offerRecovery(reading, options);
  if (reading.condition === 'blank') return startAfresh(options);
  if (reading.revived.length > 0) return takeBack(reading, reading.revived, options);

  const writer = new PartWriter(options.store, reading);
  // Writing the root again proves that it is the stored one, after which leftovers can go.
  if (reading.leftovers.length > 0) await writer.write([]).catch(() => undefined);
  const index = new RecordIndex();
  for (const { collection, records } of reading.parts) index.load(collection, records);
  return { state: 'ready', repository: new QueuedRepository(index, writer, options, withBackupNote) };
}

async function startAfresh(options: OpenOptions): Promise<Opening> {
  const writer = new PartWriter(options.store, BLANK);
  try {
    if (await options.hadRecords?.()) return offerRecovery(BLANK, options);
    await writer.write([]);
  } catch {
    return offerRecovery(BLANK, options);
  }
  return {
    state: 'ready',
    repository: new QueuedRepository(new RecordIndex(), writer, options, withBackupNote),
  };
}

/** A failure that has passed must not strand its records, so they rejoin those that the user carried on with. */
async function takeBack(
  stored: StoredState,
  revived: readonly Part[],
  options: OpenOptions,
): Promise<Opening> {
  const offer = offerRecovery(
    { ...stored, parts: [...withoutDeleted(revived, stored.parts), ...stored.parts] },
    options,
  );
  return offer.recovery.keep(offer.recovery.readable).then(
    (repository) => ({ state: 'ready', repository }),
    () => offer,
  );
}

function offerRecovery(
  { parts, rootText, next }: Omit<DamagedStore, 'condition'>,
  options: OpenOptions,
): Opening & { state: 'damaged' } {
  const readKeys = new Set(parts.map(partKey));

  const replaceWith = async (records: Records, mayRemove: (key: string) => boolean): Promise<Repository> => {
    const present = partsAmong(await options.store.getAllKeys());
    const keys = present.map(partKey);
    const writer = new PartWriter(options.store, {
      rootText,
      next: serialAfter(present, next),
      parts: [],
      unread: keys.filter((key) => !mayRemove(key)),
      leftovers: keys.filter(mayRemove),
    });
    await writer.write(
      COLLECTIONS.flatMap((collection) =>
        records.list(collection).map((after) => ({ collection, id: after.id, before: undefined, after })),
      ),
    );
    return new QueuedRepository(RecordIndex.copyOf(records), writer, options, withBackupNote);
  };

  return {
    state: 'damaged',
    recovery: {
      readable: new RecordIndex(salvage(parts, options.newId)),
      keep: (records) => replaceWith(records, (key) => readKeys.has(key)),
      erase: () => replaceWith(new RecordIndex(), () => true),
    },
  };
}
