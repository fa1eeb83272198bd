import { withBackupNote } from '@/lib/backup/reminder';
import { finish } from '@/lib/basics/steps';
import { contextOf, type Sources } from '@/lib/changes/changeSet';
import { RecordIndex } from '@/lib/changes/RecordIndex';
import type { Records } from '@/lib/records/records';
import { COLLECTIONS } from '@/lib/records/tree';
import { withRevivedParts } from '@/lib/recovery/rejoin';
import { holdsDamage, salvage } from '@/lib/recovery/salvage';
import type { KeyValueStore } from '@/lib/services/keyValue';
import { partKey, partsAmong, serialAfter } from '@/lib/storage/layout';
import { PartWriter, type StoredState } from '@/lib/storage/PartWriter';
import { QueuedRepository } from '@/lib/storage/QueuedRepository';
import { readStore, type DamagedStore, type Loss, type WholeStore } from '@/lib/storage/readStore';
import { regathering } from '@/lib/storage/regathering';
import type { Repository } from '@/lib/storage/repository';

/** A store that did not open whole. Nothing is written until one of the two choices is made. */
export interface Recovery {
  /** What could be read. Records whose parent was lost are under parents named "Recovered". */
  readable: Records;
  losses: readonly Loss[];
  /** Carries on with `records`, normally `readable`. Parts that could not be read stay in the store. */
  keep(records: Records): Promise<Repository>;
  erase(): Promise<Repository>;
}

export type LaunchResult =
  { state: 'ready'; repository: Repository } | { state: 'damaged'; recovery: Recovery } | { state: 'newer' };

export interface OpenOptions extends Sources {
  store: KeyValueStore;
  /** Whether something outside the store shows that it once held records. Android can wipe it unasked. */
  hadRecords?: () => Promise<boolean>;
  /** For after a failure. It would double the time of every launch. */
  checksFields?: boolean;
}

const BLANK: StoredState = { next: 1, parts: [], unread: [], leftovers: [] };

export async function openRepository(options: OpenOptions): Promise<LaunchResult> {
  const index = new RecordIndex();
  let strayVisits = 0;
  const reading = await readStore(options.store, ({ collection, records }) => {
    const strays = index.load(collection, records);
    if (collection === 'visits') strayVisits += strays;
  });
  if (reading.condition === 'newer') return { state: 'newer' };
  if (reading.condition === 'damaged') return offerRecovery(reading, options);
  if (reading.condition === 'blank') return startAfresh(options);

  const hasRevived = reading.revived.length > 0;
  if ((options.checksFields || hasRevived) && holdsDamage(index, contextOf(options)))
    return offerRecovery({ ...reading, losses: [] }, options);
  if (hasRevived) return takeBack(index, reading, options);

  const writer = new PartWriter(options.store, reading);
  // Writing the root again proves that it is the stored one, after which leftovers can go.
  if (reading.leftovers.length > 0) await writer.write([]).catch(() => undefined);
  // A write of its own, since it may need the room that they took.
  const moves = regathering(reading, strayVisits);
  if (moves.length > 0) await writer.write(moves).catch(() => undefined);
  return { state: 'ready', repository: repositoryOver(index, writer, options) };
}

function repositoryOver(index: RecordIndex, writer: PartWriter, options: OpenOptions): Repository {
  return new QueuedRepository(index, writer, options, withBackupNote);
}

async function startAfresh(options: OpenOptions): Promise<LaunchResult> {
  const writer = new PartWriter(options.store, BLANK);
  try {
    if (await options.hadRecords?.())
      return offerRecovery({ ...BLANK, losses: [{ cause: 'absent' }] }, options);
    await writer.write([]);
  } catch {
    return offerRecovery({ ...BLANK, losses: [] }, options);
  }
  return { state: 'ready', repository: repositoryOver(new RecordIndex(), writer, options) };
}

/** A failure that has passed must not strand its records, so they rejoin those that the user carried on with. */
function takeBack(current: Records, stored: WholeStore, options: OpenOptions): Promise<LaunchResult> {
  const readable = finish(withRevivedParts(current, stored.revived, contextOf(options)));
  const parts = [...stored.revived, ...stored.parts];
  const recovery = recoveryOf(readable, { ...stored, parts, losses: [] }, options);
  return recovery.keep(readable).then(
    (repository) => ({ state: 'ready', repository }),
    () => ({ state: 'damaged', recovery }),
  );
}

function offerRecovery(stored: DamagedStore, options: OpenOptions): LaunchResult {
  const { lists, damaged } = salvage(stored.parts, contextOf(options));
  const losses = stored.losses.concat([...damaged].map((collection) => ({ collection, cause: 'field' })));
  return { state: 'damaged', recovery: recoveryOf(new RecordIndex(lists), { ...stored, losses }, options) };
}

function recoveryOf(
  readable: Records,
  { parts, rootText, next, losses }: DamagedStore,
  options: OpenOptions,
): Recovery {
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
    return repositoryOver(RecordIndex.copyOf(records), writer, options);
  };

  return {
    readable,
    losses,
    keep: (records) => replaceWith(records, (key) => readKeys.has(key)),
    erase: () => replaceWith(new RecordIndex(), () => true),
  };
}
