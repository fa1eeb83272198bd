import type { Instant } from '@/lib/basics/instants';
import type { Records } from '@/lib/records/records';
import type { RecordLists } from '@/lib/records/types';

/**
 * Where the incoming records are from. All but `others` are the user's own: a file from another device,
 * a copy of this one (a safety copy, or a backup onto an empty phone), or stored parts that can be read again.
 */
export type Source = 'others' | 'otherDevice' | 'copy' | 'unreadParts';

export interface Answers {
  /** For records that the other device deleted and this one still has. Unanswered, they are kept. */
  deletions?: 'delete' | 'keep';
  /** The keys of the preview's choices that the user has turned on. */
  chosen?: readonly string[];
}

export interface MergeRequest {
  source: Source;
  /** A whole tree: each record's parent is in it. */
  incoming: Partial<RecordLists>;
  answers: Answers;
}

export const CHOICE_KINDS = ['decline', 'separate', 'take', 'restore'] as const;
export type ChoiceKind = (typeof CHOICE_KINDS)[number];

export function choiceKey(kind: ChoiceKind, id: string, field = ''): string {
  return `${kind} ${field} ${id}`;
}

/** What every step of one merge works from. */
export interface Merging {
  records: Records;
  source: Source;
  now: Instant;
  deletes: boolean;
  chosen: ReadonlySet<string>;
}
