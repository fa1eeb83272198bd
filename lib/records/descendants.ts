import type { Records } from './records';
import { PARENT_COLLECTION, TREE_COLLECTIONS, type TreeCollection, type TreeRecord } from './tree';
import type { RecordOf } from './types';

export type TreeLists = { [C in TreeCollection]: RecordOf[C][] };

export function emptyTreeLists(): TreeLists {
  return { territories: [], streets: [], houses: [], returnVisits: [], visits: [] };
}

/** A record and everything beneath it: what deleting it would take. */
export function subtreeOf(records: Records, collection: TreeCollection, id: string): TreeLists {
  const subtree: Record<TreeCollection, TreeRecord[]> = emptyTreeLists();
  const top = records.get(collection, id);
  for (const level of TREE_COLLECTIONS) {
    const parent = PARENT_COLLECTION[level];
    if (top && level === collection) subtree[level] = [top];
    else if (parent) subtree[level] = subtree[parent].flatMap((above) => records.childrenOf(level, above.id));
  }
  return subtree as TreeLists;
}
