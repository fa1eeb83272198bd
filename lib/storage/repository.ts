import type { Steps } from '@/lib/basics/steps';
import type { Action, Change } from '@/lib/changes/changeSet';
import type { ExportOptions } from '@/lib/exchange/export/scope';
import type { ExportTree } from '@/lib/exchange/export/tree';
import type { Merge } from '@/lib/merge/mergeRecords';
import type { Records } from '@/lib/records/records';
import type { Collection } from '@/lib/records/types';

export interface Receipt {
  /** Already visible in `records`. */
  changes: readonly Change[];
  /** Rejects if the write fails, by which time the changes have left `records` again. */
  stored: Promise<void>;
  undo: Action;
}

export interface Repository {
  /** List and get. The same object for the repository's whole life. */
  readonly records: Records;
  /** Adds, edits and deletes; deleting cascades. Throws, changing nothing, if the action refuses. */
  save(action: Action): Receipt;
  /** The part of opening that the first screen does not need. If it is not run, the first save does it. */
  finishOpening(): Steps<void>;
  exportTree(options: ExportOptions): ExportTree;
  /** Merges a file into the records, as one save. Its undo is exact, so it holds only until the next edit. */
  importTree(merge: Merge): Receipt;
  /** Removes everything, including drafts, settings and the ids of deleted records. */
  eraseAll(): Promise<void>;
  /** Called whenever `records` changes, which is before the write. Returns how to stop. */
  subscribe(listener: () => void): () => void;
  /** Called once changes are safely stored. Returns how to stop. */
  onStored(listener: (changes: readonly Change[]) => void): () => void;
  /** Resolves when no write is waiting, so that `records` is exactly what is stored. */
  settled(): Promise<void>;
  /** Finishes the waiting writes and fails all later ones, so that another writer can take over. */
  close(): Promise<void>;
}

export function addedIds({ changes }: Pick<Receipt, 'changes'>, collection: Collection): string[] {
  return changes.filter((change) => change.collection === collection && !change.before).map(({ id }) => id);
}
