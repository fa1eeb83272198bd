import { forEachInSteps, mapInSteps, RECORDS_PER_STEP, within, type Steps } from '@/lib/basics/steps';
import { isPlaceCollection, type TreeRecord } from '@/lib/records/tree';

import type { Deletions } from './Deletions';
import { findLocal, matchById, matchByOthersIds } from './matching/byId';
import { matchByName } from './matching/byName';
import type { Level, Levels } from './matching/Level';
import type { Merging } from './request';
import { settle } from './settle';
import { asOthers, isNamelessMarker } from './values/asOthers';

/** Houses and visits are taken only where the file reaches, so that a small file is quick on a large phone. */
function* includeLocals(level: Level, deletions: Deletions, { records }: Merging): Steps<void> {
  const { collection, above } = level;
  if (!above) records.list(collection).forEach((record) => level.includeLocal(record));
  yield* forEachInSteps(above?.matches() ?? [], (parent) => {
    if (collection === 'streets' || parent.incoming.length > 0 || parent.deletedWith)
      level.includeChildrenOf(parent);
  });
  for (const id of deletions.incomingIds()) {
    const record = findLocal(records, collection, id);
    if (record) level.includeLocal(record);
  }
}

/** Matches and settles one collection, once those above it are done. */
export function* mergeLevel(
  level: Level,
  incoming: readonly TreeRecord[],
  { levels, deletions, merging }: { levels: Levels; deletions: Deletions; merging: Merging },
): Steps<void> {
  const { collection } = level;
  let arriving = incoming;
  if (merging.source === 'others') {
    const named = incoming.filter((record) => !isNamelessMarker(collection, record));
    const marking = mapInSteps(named, RECORDS_PER_STEP, (record) => asOthers(collection, record));
    arriving = yield* within(0, 0.1, marking);
  }
  yield* within(0.1, 0.2, includeLocals(level, deletions, merging));
  yield* within(0.2, 0.5, matchById(level, arriving, merging));
  if (isPlaceCollection(collection)) {
    matchByOthersIds(level);
    matchByName(level, (match) => deletions.against(match) !== undefined, merging);
  }
  const settling = forEachInSteps(level.matches(), (match) => settle(match, levels, deletions, merging));
  yield* within(0.5, 1, settling);
}
