import { withoutEmptied } from '@/lib/actions/otherCalls';
import type { Instant } from '@/lib/basics/instants';
import type { Steps } from '@/lib/basics/steps';
import {
  contextOf,
  reversed,
  type Action,
  type ActionContext,
  type Change,
  type Sources,
} from '@/lib/changes/changeSet';
import { inverseOf, rewindOf } from '@/lib/changes/inverse';
import type { RecordIndex } from '@/lib/changes/RecordIndex';
import { resolveChanges } from '@/lib/changes/resolveChanges';
import type { ExportOptions } from '@/lib/exchange/export/scope';
import { exportTree, type ExportTree } from '@/lib/exchange/export/tree';
import { currentChanges, type Merge } from '@/lib/merge/mergeRecords';
import type { Records } from '@/lib/records/records';
import { COLLECTIONS } from '@/lib/records/tree';

import type { PartWriter } from './PartWriter';
import type { Receipt, Repository } from './repository';

/** Adds to a save whatever must be stored together with it. */
export type Amendment = (records: Records, changes: readonly Change[], now: Instant) => readonly Change[];

interface PendingSave {
  plan: () => readonly Change[];
  write: (changes: readonly Change[]) => Promise<void>;
  changes: readonly Change[];
  resolve: () => void;
  reject: (error: unknown) => void;
}

/** Shows each change at once, and stores them one at a time, in order. */
export class QueuedRepository implements Repository {
  private queue: PendingSave[] = [];
  private isClosed = false;
  private draining: Promise<void> | undefined;
  private readonly changeListeners = new Set<() => void>();
  private readonly storedListeners = new Set<(changes: readonly Change[]) => void>();

  constructor(
    readonly records: RecordIndex,
    private readonly writer: PartWriter,
    private readonly sources: Sources,
    private readonly amend: Amendment,
  ) {}

  save(action: Action): Receipt {
    return this.savePlanned((context) => {
      const changeSet = action(this.records, context);
      const changes = resolveChanges(this.records, changeSet, context.now);
      if (changeSet.isRewind) return changes;
      return this.amend(
        this.records,
        changeSet.isMidEdit ? changes : this.tidied(changes, context),
        context.now,
      );
    }, inverseOf);
  }

  finishOpening(): Steps<void> {
    return this.records.indexIds();
  }

  exportTree(options: ExportOptions): ExportTree {
    return exportTree(this.records, options);
  }

  importTree(merge: Merge): Receipt {
    return this.savePlanned((context) => {
      const changes = currentChanges(merge, this.records, context);
      return this.amend(this.records, this.tidied(changes, context, { keepsStreets: true }), context.now);
    }, rewindOf);
  }

  eraseAll(): Promise<void> {
    const plan = (): Change[] =>
      COLLECTIONS.flatMap((collection) =>
        this.records
          .list(collection)
          .map((before) => ({ collection, id: before.id, before, after: undefined })),
      );
    return this.enqueue(plan, () => this.writer.erase()).stored;
  }

  subscribe = (listener: () => void): (() => void) => {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  };

  onStored(listener: (changes: readonly Change[]) => void): () => void {
    this.storedListeners.add(listener);
    return () => this.storedListeners.delete(listener);
  }

  async settled(): Promise<void> {
    while (this.draining) await this.draining;
  }

  async close(): Promise<void> {
    await this.settled();
    this.isClosed = true;
  }

  /** While a part is unread, a house that looks empty may not be. */
  private tidied(
    changes: readonly Change[],
    { now }: ActionContext,
    options?: { keepsStreets: boolean },
  ): readonly Change[] {
    return this.writer.hasUnreadParts ? changes : withoutEmptied(this.records, changes, now, options);
  }

  private savePlanned(
    planWith: (context: ActionContext) => readonly Change[],
    undoOf: typeof inverseOf,
  ): Receipt {
    const { now } = contextOf(this.sources);
    // A second run must make the same ids, which screens and later actions may already hold.
    const ids: string[] = [];
    const plan = (): readonly Change[] => {
      let used = 0;
      return planWith({ now, newId: () => (ids[used++] ??= this.sources.newId()) });
    };
    return this.enqueue(
      plan,
      async (changes) => (changes.length > 0 ? this.writer.write(changes) : undefined),
      undoOf,
    );
  }

  private enqueue(plan: PendingSave['plan'], write: PendingSave['write'], undoOf = inverseOf): Receipt {
    const changes = plan();
    let pending: PendingSave;
    const stored = new Promise<void>((resolve, reject) => {
      pending = { plan, write, changes, resolve, reject };
      this.queue.push(pending);
    });
    this.records.apply(changes);
    this.draining ??= this.drain();
    this.announceChange();
    return { changes, stored, undo: (records) => undoOf(pending.changes, records) };
  }

  private async drain(): Promise<void> {
    for (let head = this.queue[0]; head; head = this.queue[0]) {
      try {
        await (this.isClosed
          ? Promise.reject(new Error('The records are closed.'))
          : head.write(head.changes));
      } catch (error) {
        this.dropHead();
        head.reject(error);
        continue;
      }
      this.queue.shift();
      head.resolve();
      const { changes } = head;
      // Each on its own, so that a listener which throws cannot stop later saves.
      for (const listener of this.storedListeners) void Promise.resolve(changes).then(listener);
    }
    this.draining = undefined;
  }

  /** Winds back to what is stored, then runs the later actions again without the failed one. */
  private dropHead(): void {
    const waiting = this.queue;
    for (const pending of [...waiting].reverse()) {
      this.records.apply(reversed(pending.changes));
      pending.changes = [];
    }
    this.queue = waiting.slice(1).filter((pending) => {
      try {
        pending.changes = pending.plan();
      } catch (error) {
        pending.reject(error);
        return false;
      }
      this.records.apply(pending.changes);
      return true;
    });
    this.announceChange();
  }

  private announceChange(): void {
    this.changeListeners.forEach((listener) => listener());
  }
}
