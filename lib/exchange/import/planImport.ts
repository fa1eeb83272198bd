import { forEachInSteps, within, type Steps } from '@/lib/basics/steps';
import type { ActionContext } from '@/lib/changes/changeSet';
import { mergeRecords, type Merge } from '@/lib/merge/mergeRecords';
import type { Answers, Source } from '@/lib/merge/request';
import type { Records } from '@/lib/records/records';
import { settingsOf } from '@/lib/records/settings';
import { everyIdOf, TREE_COLLECTIONS, type TreeRecord } from '@/lib/records/tree';

import { excerpt, refuse } from './checkRecord';
import type { CheckedFile } from './readFile';

export interface ImportAnswers extends Answers {
  owner?: 'mine' | 'others';
}

export interface ImportPlan {
  file: CheckedFile;
  answers: ImportAnswers;
  /** Until the owner is known, this is what the file would do as the user's own. */
  merge: Merge;
  asksOwner: boolean;
}

function* refuseIdsOfOtherKinds(records: Records, { lists }: CheckedFile): Steps<void> {
  for (const collection of TREE_COLLECTIONS) {
    yield* forEachInSteps<TreeRecord>(lists[collection], ({ id }) => {
      if (!records.get(collection, id) && TREE_COLLECTIONS.some((kind) => records.get(kind, id)))
        refuse('The file', `repeated id '${excerpt(id)}': another kind of record on this phone has it`);
    });
  }
}

/** Works out what a Doorbook file would do, given the user's answers so far. */
export function* planImport(
  records: Records,
  file: CheckedFile,
  answers: ImportAnswers,
  context: ActionContext,
): Steps<ImportPlan> {
  const isEmpty = records.list('territories').length === 0;
  if (!isEmpty) yield* within(0, 0, refuseIdsOfOtherKinds(records, file));

  const isRestore = isEmpty && file.settings !== undefined;
  const isOthers = !file.notesIncluded || file.handedOver;
  let source: Source = isEmpty ? 'copy' : 'otherDevice';
  if (isOthers || answers.owner === 'others') source = 'others';

  const restoresNothing =
    records.list('deleted').length > 0 &&
    file.lists.territories.every((territory) =>
      everyIdOf(territory).some((id) => records.get('deleted', id)),
    );
  const settings =
    isRestore && !restoresNothing
      ? [{ ...settingsOf(records), ...file.settings, lastBackupAt: file.exportedAt }]
      : [];
  const merge = yield* mergeRecords(
    records,
    { source, incoming: { ...file.lists, settings }, answers },
    context,
  );
  // If it changes nothing as the user's own, it could only bring back a cleared do-not-call as someone else's.
  const matters =
    merge.changes.length > 0 || merge.preview.doNotCalls.length > 0 || answers.owner !== undefined;
  return { file, answers, merge, asksOwner: matters && !isOthers && !isRestore };
}

/** The question that must still be answered. Neither has a default. */
export function openQuestion({ asksOwner, answers, merge }: ImportPlan): 'owner' | 'deletions' | undefined {
  if (asksOwner && !answers.owner) return 'owner';
  return merge.preview.deletedElsewhere.length > 0 && !answers.deletions ? 'deletions' : undefined;
}
