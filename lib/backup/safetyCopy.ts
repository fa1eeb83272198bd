import { isSameDay } from 'date-fns/isSameDay';

import { currentInstant, toInstant } from '@/lib/basics/instants';
import { finish, finishGently, type Steps } from '@/lib/basics/steps';
import { RecordIndex } from '@/lib/changes/RecordIndex';
import { resolveChanges } from '@/lib/changes/resolveChanges';
import { writeJson } from '@/lib/exchange/export/json';
import { mergeFile } from '@/lib/exchange/import/mergeFile';
import { readFile } from '@/lib/exchange/import/readFile';
import type { Records } from '@/lib/records/records';
import { isTreeCollection } from '@/lib/records/tree';
import type { SafetyCopy } from '@/lib/services/files';
import type { Repository } from '@/lib/storage/repository';

export interface SafetyCopyWatch {
  /** Renews the copy if anything has changed since. For when the app leaves the screen. Never rejects. */
  catchUp(): Promise<void>;
  stop(): void;
}

/** Renews the copy at the first change of each day, and removes it when no record is left. */
export function watchSafetyCopy(repository: Repository, copy: SafetyCopy, clock = Date.now): SafetyCopyWatch {
  // The app may have been killed before it last caught up.
  let isStale = true;
  let lastTry: number | undefined;
  let work = Promise.resolve();
  const isEmpty = (): boolean => repository.records.list('territories').length === 0;

  const renew = async (run: (steps: Steps<string>) => string | Promise<string>): Promise<void> => {
    if (!isStale) return;
    await repository.settled();
    isStale = false;
    lastTry = clock();
    const text = await run(writeJson(repository.exportTree({ contents: 'backup', now: toInstant(lastTry) })));
    // Everything may have been erased while the text was being made.
    await repository.settled();
    await (isEmpty() ? copy.remove() : copy.write(text));
  };
  const inTurn = (job: () => Promise<void>): Promise<void> =>
    (work = work.then(job).catch(() => {
      isStale = true;
    }));

  const stop = repository.onStored((changes) => {
    if (!changes.some(({ collection }) => isTreeCollection(collection))) return;
    isStale = true;
    void inTurn(async () => {
      lastTry ??= await copy.writtenAt();
      if (isEmpty() || lastTry === undefined || !isSameDay(lastTry, clock())) await renew(finishGently);
    });
  });
  // Android stops timers in the background, so this one runs without pauses.
  return { catchUp: () => inTurn(() => renew(finish)), stop };
}

/** The safety copy merged into what the store still held, which may be newer. Nothing is written. */
export async function withSafetyCopy(
  readable: Records,
  copy: SafetyCopy,
  newId: () => string,
  onProgress?: (done: number) => void,
): Promise<Records> {
  const file = await finishGently(readFile(await copy.read()), onProgress);
  const now = currentInstant();
  const records = RecordIndex.copyOf(readable);
  const { changeSet } = await finishGently(
    mergeFile(records, { file, restoreDeleted: false }, { now, newId }),
  );
  records.apply(resolveChanges(records, changeSet, now));
  return records;
}
