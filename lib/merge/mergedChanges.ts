import { isSameData } from '@/lib/basics/isSameData';
import { forEachInSteps, type Steps } from '@/lib/basics/steps';
import type { Change } from '@/lib/changes/changeSet';
import { NO_PARENT, type AnyRecord, type Collection, type RecordLists } from '@/lib/records/types';

import {
  draftsOf,
  earlierVersions,
  forgottenInMerge,
  isForForgotten,
  restoredDrafts,
  survivingDrafts,
} from './drafts';
import type { Match } from './matching/Level';
import type { Work } from './settle';

export function isUnchanged({ fate, local, merged }: Match): boolean {
  return fate === 'stays' && local.length === 1 && isSameData(local[0], merged);
}

/** What the settled matches change on the phone. */
export function* mergedChanges(
  changed: readonly Match[],
  { drafts = [], settings = [] }: Partial<RecordLists>,
  { levels, deletions, merging }: Work,
  newId: () => string,
): Steps<Change[]> {
  const { records } = merging;
  const changes: Change[] = [];
  const set = (collection: Collection, id: string, after: AnyRecord | undefined): void => {
    const before = records.get(collection, id);
    if (!isSameData(before, after)) changes.push({ collection, id, before, after });
  };

  yield* forEachInSteps(changed, (match) => {
    const { collection, local, merged, fate } = match;
    if (fate === 'stays') set(collection, merged.id, merged);
    if (local.length === 0 && fate !== 'forgotten') return;
    for (const { id } of local) if (fate !== 'stays' || id !== merged.id) set(collection, id, undefined);

    const surviving = new Map(survivingDrafts(match, records).map((draft) => [draft.id, draft]));
    for (const { id } of draftsOf(match, records)) set('drafts', id, surviving.get(id));
    if (fate === 'stays')
      for (const draft of earlierVersions(match, levels, merging, newId)) set('drafts', draft.id, draft);
  });
  yield* forEachInSteps(levels.houses.matches(), ({ newVisits = [] }) => {
    for (const after of newVisits)
      changes.push({ collection: 'visits', id: after.id, before: undefined, after });
  });
  const forgotten = forgottenInMerge(levels);
  for (const draft of records.childrenOf('drafts', NO_PARENT))
    if (isForForgotten(draft, forgotten)) set('drafts', draft.id, undefined);
  deletions.entriesAfter(levels).forEach((deletion, id) => set('deleted', id, deletion));
  for (const draft of restoredDrafts(drafts, levels, records)) set('drafts', draft.id, draft);
  for (const record of settings) set('settings', record.id, record);
  return changes;
}
