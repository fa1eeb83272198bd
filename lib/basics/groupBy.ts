/** `Map.groupBy`, which Hermes and Node 20 cannot be counted on to have. */
export function groupBy<T, Key>(items: readonly T[], keyOf: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  let group: T[] | undefined;
  let lastKey: Key | undefined;
  for (const item of items) {
    const key = keyOf(item);
    // Neighbours mostly share a key, and Hermes hashes a string afresh for every lookup.
    if (key !== lastKey) group = groups.get((lastKey = key));
    if (group) group.push(item);
    else groups.set(key, (group = [item]));
  }
  return groups;
}
