import type { Steps } from '@/lib/basics/steps';
import type { ActionContext, ChangeSet } from '@/lib/changes/changeSet';
import type { Merge } from '@/lib/merge/mergeRecords';
import type { Records } from '@/lib/records/records';

import { planImport } from './planImport';
import type { CheckedFile } from './readFile';

export function* mergeFile(
  records: Records,
  { file }: { file: CheckedFile; restoreDeleted: boolean },
  context: ActionContext,
): Steps<Merge & { changeSet: ChangeSet }> {
  const { merge } = yield* planImport(records, file, { owner: 'mine' }, context);
  return { ...merge, changeSet: { resolved: merge.changes } };
}
