import { useRepository } from '@/hooks/records/useRepository';
import { isEdit } from '@/lib/backup/isEdit';
import type { Merge } from '@/lib/merge/mergeRecords';
import { endUndoOf, holdUndoableImport } from '@/lib/stores/import.store';
import { reportAndDraw, withProgress } from '@/lib/stores/progress';
import { hideToast, showToast } from '@/lib/stores/toast.store';

import { useUndoImport } from './useUndoImport';

/** Past this, the save takes long enough to need the progress dialog first. */
const MANY_CHANGES = 2_000;

/** Stores a merge, and offers Undo until the next change. Rejects if it could not be stored. */
export function useSaveMerge(): (merge: Merge, done: string) => Promise<void> {
  const repository = useRepository();
  const undo = useUndoImport();

  return (merge, done) =>
    withProgress('Saving the records', async (report) => {
      if (merge.changes.length === 0) return void showToast('Nothing new: you already have all of this');
      if (merge.changes.length > MANY_CHANGES) await reportAndDraw(report, 0.5);
      const receipt = repository.importTree(merge);
      await receipt.stored;

      const actions = [
        { label: 'OK', onPress: () => undefined },
        { label: 'Undo', onPress: undo },
      ];
      const toast = showToast(done, actions, { stays: true });
      holdUndoableImport(receipt);
      const stop = repository.onStored((changes) => {
        if (
          changes === receipt.changes ||
          !changes.some((change) => isEdit(change) || change.collection === 'drafts')
        )
          return;
        stop();
        hideToast(toast);
        endUndoOf(receipt);
      });
    });
}
