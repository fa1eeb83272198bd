import { keepDraft } from '@/lib/actions/drafts';
import type { Records } from '@/lib/records/records';
import type { Draft } from '@/lib/records/types';
import type { Repository } from '@/lib/storage/repository';
import { forgetUnstoredDrafts, useUnstoredDrafts } from '@/lib/stores/drafts.store';

const RETRY_MS = 3000;

/** An imported backup can forget a household too. */
function isForgotten(records: Records, { ownerId, savedAt }: Draft): boolean {
  const forgottenAt = records.get('houses', ownerId)?.forgottenAt ?? '';
  return savedAt < forgottenAt || records.get('deleted', ownerId)?.forgotten === true;
}

/** Offers the phone the drafts that it refused, until it takes them. Returns how to stop. */
export function retryUnstoredDrafts(repository: Repository): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let turn = 0;

  const retry = (): void => {
    forgetUnstoredDrafts((draft) => isForgotten(repository.records, draft));
    for (const draft of useUnstoredDrafts.getState().drafts) {
      // It waits, in case the deletion is undone.
      if (repository.records.get('deleted', draft.ownerId)) continue;
      repository.save(keepDraft(draft, draft.values, draft.base)).stored.then(
        () => forgetUnstoredDrafts((held) => held === draft),
        () => {},
      );
    }
  };

  const cancel = (): number => {
    clearTimeout(timer);
    return ++turn;
  };

  // Only in a lull: a save under way may be about to drop the draft, as forgetting its household does.
  const awaitLull = async (): Promise<void> => {
    const ownTurn = cancel();
    if (useUnstoredDrafts.getState().drafts.length === 0) return;
    await repository.settled();
    if (ownTurn === turn) timer = setTimeout(retry, RETRY_MS);
  };

  const stops = [repository.subscribe(awaitLull), useUnstoredDrafts.subscribe(awaitLull), cancel];
  return () => stops.forEach((stop) => stop());
}
