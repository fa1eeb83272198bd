import type { Records } from './records';
import { PARENT_COLLECTION, TREE_COLLECTIONS, type TreeCollection, type TreeRecord } from './tree';

export type Subtree = Record<TreeCollection, readonly TreeRecord[]>;

/** A record and everything beneath it: what deleting it would take. */
export function subtreeOf(records: Records, collection: TreeCollection, id: string): Subtree {
  const subtree: Subtree = { territories: [], streets: [], houses: [], returnVisits: [], visits: [] };
  const top = records.get(collection, id);
  if (!top) return subtree;
  for (const level of TREE_COLLECTIONS) {
    const parent = PARENT_COLLECTION[level];
    if (level === collection) subtree[level] = [top];
    else if (parent) subtree[level] = subtree[parent].flatMap((above) => records.childrenOf(level, above.id));
  }
  return subtree;
}
