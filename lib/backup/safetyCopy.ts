import { isSameDay } from 'date-fns/isSameDay';

import { forgetsHousehold } from '@/lib/actions/forget';
import { changeSettings } from '@/lib/actions/settings';
import { toInstant } from '@/lib/basics/instants';
import { finish, finishGently, type Steps } from '@/lib/basics/steps';
import { jsonOf, prepareTree } from '@/lib/exchange/export/json';
import { BACKUP } from '@/lib/exchange/export/scope';
import { settingsOf } from '@/lib/records/settings';
import type { SafetyCopy } from '@/lib/services/files';
import type { Repository } from '@/lib/storage/repository';

import { isEdit } from './isEdit';

export interface SafetyCopyWatch {
  /** Renews the copy if anything has changed since. For when the app leaves the screen. Never rejects. */
  catchUp(): Promise<void>;
  stop(): void;
}

/** Renews the copy at each day's first change and when a household is forgotten. It goes with the last record. */
export function watchSafetyCopy(
  repository: Repository,
  copy: SafetyCopy,
  clock = Date.now,
  onRenewal?: (result: { hasFailed: boolean }) => void,
): SafetyCopyWatch {
  let isStale = !settingsOf(repository.records).isSafetyCopyFresh;
  let lastTry: number | undefined;
  let work = Promise.resolve();
  let departures = 0;
  let hurry: (() => void) | undefined;
  const isEmpty = (): boolean => repository.records.list('territories').length === 0;

  // Android stops timers in the background, so leaving ends the pauses, even those of a renewal under way.
  const run = <T>(steps: Steps<T>): T | Promise<T> => {
    if (departures > 0) return finish(steps);
    const hurried = new Promise<void>((resolve) => (hurry = resolve)).then(() => finish(steps));
    return Promise.race([finishGently(steps), hurried]).finally(() => (hurry = undefined));
  };

  const renew = async (): Promise<void> => {
    await repository.settled();
    if (!isStale && (await copy.writtenAt()) !== undefined) return;
    await run(prepareTree(repository.records, BACKUP));
    await repository.settled();
    isStale = false;
    lastTry = clock();
    const text = await run(jsonOf(repository.exportTree({ ...BACKUP, now: toInstant(lastTry) })));
    // Everything may have been erased while the text was being made.
    await repository.settled();
    await (isEmpty() ? copy.remove() : copy.write(text));
    onRenewal?.({ hasFailed: false });
    await repository.settled();
    if (isStale || isEmpty()) return;
    // Without this note, the next launch only makes the copy once more.
    await repository.save(changeSettings({ isSafetyCopyFresh: true })).stored.catch(() => undefined);
  };

  const inTurn = (job: () => Promise<void>): Promise<void> =>
    (work = work.then(job).catch(() => {
      isStale = true;
      onRenewal?.({ hasFailed: true });
    }));

  const stop = repository.onStored((changes) => {
    const forgets = forgetsHousehold(changes);
    if (!forgets && !changes.some(isEdit)) return;
    isStale = true;
    void inTurn(async () => {
      // First, so that nothing of them is left even if there is no room for a new copy.
      if (forgets) await copy.remove();
      lastTry ??= await copy.writtenAt();
      if (forgets || isEmpty() || lastTry === undefined || !isSameDay(lastTry, clock())) await renew();
    });
  });

  const catchUp = async (): Promise<void> => {
    departures += 1;
    hurry?.();
    await inTurn(renew);
    departures -= 1;
  };
  return { catchUp, stop };
}
