import { finish, within, type Steps } from '@/lib/basics/steps';
import type { ActionContext, Change } from '@/lib/changes/changeSet';
import type { Records } from '@/lib/records/records';
import { COLLECTIONS, PARENT_COLLECTION, TREE_COLLECTIONS } from '@/lib/records/tree';

import { Deletions } from './Deletions';
import { dropEmptyStandIns } from './dropStandIns';
import { inheritFlags } from './inheritFlags';
import { isOnBothSides, Level, matchesWhere, type Levels, type Match } from './matching/Level';
import { isUnchanged, mergedChanges } from './mergedChanges';
import { mergeLevel } from './mergeLevel';
import { previewOf, type Preview } from './preview/preview';
import type { MergeRequest, Merging } from './request';

const MATCHING_SHARE = 0.8;

/** A merge worked out but not yet saved. */
export interface Merge {
  request: MergeRequest;
  preview: Preview;
  changes: readonly Change[];
  /** The lists that it was worked out from. */
  basis: readonly unknown[];
}

/** The one merge, for imports and recovery. It changes nothing. docs/formats.md gives the rules. */
export function* mergeRecords(
  records: Records,
  request: MergeRequest,
  { now, newId }: ActionContext,
): Steps<Merge> {
  const { source, incoming, answers } = request;
  const basis = COLLECTIONS.map((collection) => records.list(collection));
  const merging: Merging = {
    records,
    source,
    now,
    deletes: answers.deletions === 'delete',
    chosen: new Set(answers.chosen),
  };
  const deletions = new Deletions(merging, source === 'others' ? [] : (incoming.deleted ?? []));
  const levels = {} as Levels;
  const work = { levels, deletions, merging };

  const total =
    TREE_COLLECTIONS.reduce((sum, name) => sum + (incoming[name]?.length ?? 0), 1) / MATCHING_SHARE;
  let done = 0;
  for (const collection of TREE_COLLECTIONS) {
    const above = PARENT_COLLECTION[collection];
    const arriving = incoming[collection] ?? [];
    levels[collection] = new Level(records, collection, above && levels[above]);
    yield* within(
      done / total,
      (done + arriving.length) / total,
      mergeLevel(levels[collection], arriving, work),
    );
    done += arriving.length;
  }
  const passedOn = inheritFlags(levels, merging);
  dropEmptyStandIns(levels, records);

  // An unread part's text was typed here, so its losing matters even where nothing else changes.
  const isNotable = (match: Match): unknown =>
    !isUnchanged(match) ||
    match.deletedWith ||
    match.offers ||
    (source === 'unreadParts' && isOnBothSides(match));
  const notable = matchesWhere(levels, isNotable);
  const isThisPhones = source === 'copy' || source === 'unreadParts';
  const changing = mergedChanges(notable, isThisPhones ? incoming : {}, work, newId);
  const changes = yield* within(MATCHING_SHARE, 0.9, changing);
  const preview = yield* within(0.9, 1, previewOf({ levels, notable, passedOn, changes, merging }));
  return { request, basis, changes, preview };
}

/** The changes as previewed, unless the records have changed since. Then they are worked out again. */
export function currentChanges(merge: Merge, records: Records, context: ActionContext): readonly Change[] {
  const isCurrent = COLLECTIONS.every((collection, index) => records.list(collection) === merge.basis[index]);
  return (isCurrent ? merge : finish(mergeRecords(records, merge.request, context))).changes;
}
