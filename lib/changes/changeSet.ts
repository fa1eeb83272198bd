import { toInstant, type Instant } from '@/lib/basics/instants';
import type { Records } from '@/lib/records/records';
import type { AnyRecord, Collection, RecordLists } from '@/lib/records/types';

/** Everything that one user action changes. It is saved whole or not at all. */
export interface ChangeSet {
  put?: Partial<RecordLists>;
  remove?: Partial<Record<Collection, readonly string[]>>;
  /** By record id, fields to stamp although their value stays: the user has said it again. */
  restated?: Readonly<Record<string, readonly string[]>>;
  /**
   * An `edit` (the default) is stamped, and its removals cascade and are remembered.
   * An `undo` is the same without stamps. A `verbatim` set is stored exactly as given.
   */
  kind?: 'edit' | 'undo' | 'verbatim';
  /** Changes already worked out from these same records, in place of all the above. */
  resolved?: readonly Change[];
  /** It brings back an earlier state exactly, so nothing may be added to it. */
  isRewind?: boolean;
  /** It comes from a form that is still open, whose house must stay even if this empties it. */
  isMidEdit?: boolean;
}

export interface ActionContext {
  now: Instant;
  newId: () => string;
}

export interface Sources {
  newId: () => string;
  clock?: () => number;
}

export function contextOf({ newId, clock = Date.now }: Sources): ActionContext {
  return { newId, now: toInstant(clock()) };
}

/** Pure, since it runs again with the same context if an earlier save fails. It throws to refuse. */
export type Action = (records: Records, context: ActionContext) => ChangeSet;

/** One record's part in a save. No `before` means added, and no `after` means removed. */
export interface Change {
  collection: Collection;
  id: string;
  before: AnyRecord | undefined;
  after: AnyRecord | undefined;
}

export function reversed(changes: readonly Change[]): Change[] {
  return changes.map((change) => ({ ...change, before: change.after, after: change.before }));
}
