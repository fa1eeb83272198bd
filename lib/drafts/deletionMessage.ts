import { counted, describeCounts } from '@/lib/format/words';
import { subtreeOf } from '@/lib/records/descendants';
import { hasPrivateText } from '@/lib/records/privacy';
import type { Records } from '@/lib/records/records';
import { TREE_COLLECTIONS, type TreeCollection, type TreeRecord } from '@/lib/records/tree';
import type { Draft } from '@/lib/records/types';

import { looseNotesOf, lossWarning } from './looseNotes';

/** All that would go with these records and might be missed. Empty if there is nothing. */
export function deletionMessage(
  records: Records,
  collection: TreeCollection,
  ids: readonly string[],
  unstored: readonly Draft[],
): string {
  const subtrees = ids.map((id) => subtreeOf(records, collection, id));
  const doomed = (level: TreeCollection): TreeRecord[] =>
    subtrees.flatMap((subtree): TreeRecord[] => subtree[level]);
  const beneath = describeCounts((level) => (level === collection ? 0 : doomed(level).length), '');
  const flagged = subtrees.flatMap(({ houses }) => houses).filter(({ doNotCall }) => doNotCall).length;
  const hasNotes = doomed(collection).some((record) => hasPrivateText(collection, record));
  const ownerIds = TREE_COLLECTIONS.flatMap(doomed).map(({ id }) => id);

  return [
    beneath && `This also deletes ${beneath}.`,
    hasNotes && (ids.length === 1 ? 'Its notes are deleted with it.' : 'Their notes are deleted with them.'),
    flagged > 0 && `You will no longer be warned of ${counted(flagged, 'do-not-call')}.`,
    lossWarning(looseNotesOf(records, ownerIds, unstored)),
  ]
    .filter(Boolean)
    .join('\n\n');
}
