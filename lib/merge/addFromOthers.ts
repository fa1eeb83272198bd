import type { Steps } from '@/lib/basics/steps';
import type { ActionContext } from '@/lib/changes/changeSet';
import type { TreeLists } from '@/lib/records/descendants';
import type { Records } from '@/lib/records/records';

import { mergeRecords, type Merge } from './mergeRecords';
import { choiceKey, type Answers } from './request';

/** Merges an address list or message as someone else's file. A deleted territory simply comes in again. */
export function* addFromOthers(
  records: Records,
  incoming: TreeLists,
  context: ActionContext,
  { chosen = [] }: Answers = {},
): Steps<Merge> {
  const again = incoming.territories.map(({ id }) => choiceKey('restore', id));
  const answers = { chosen: [...new Set([...chosen, ...again])] };
  const merge = yield* mergeRecords(records, { source: 'others', incoming, answers }, context);
  const restore = merge.preview.choices.restore.filter(({ key }) => !again.includes(key));
  return { ...merge, preview: { ...merge.preview, choices: { ...merge.preview.choices, restore } } };
}
