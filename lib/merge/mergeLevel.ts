import { forEachInSteps, within, type Steps } from '@/lib/basics/steps';
import { isPlaceCollection, type TreeRecord } from '@/lib/records/tree';
import type { Visit } from '@/lib/records/types';

import type { Deletions } from './Deletions';
import { findLocal, matchById, matchByOthersIds } from './matching/byId';
import { matchByName } from './matching/byName';
import type { Level, Levels, Match } from './matching/Level';
import { addsNothing, isCall, isUndisturbed, takeAsItIs } from './plainVisits';
import type { Merging } from './request';
import { settle, type Work } from './settle';
import { asOthers, isNamelessMarker } from './values/asOthers';

/** Houses and visits are taken only where the file reaches, so that a small file is quick on a large phone. */
function* includeLocals(level: Level, deletions: Deletions, { records }: Merging): Steps<void> {
  const { collection, above } = level;
  if (!above) records.list(collection).forEach((record) => level.includeLocal(record));
  yield* forEachInSteps(above?.matches() ?? [], (parent) => {
    if (collection === 'streets' || parent.incoming.length > 0 || parent.deletedWith)
      level.includeChildrenOf(parent, collection === 'visits' && isUndisturbed(parent) ? isCall : undefined);
  });
  for (const id of deletions.incomingIds()) {
    const record = findLocal(records, collection, id);
    if (record) level.includeLocal(record);
  }
}

/** A person's calls may lie at a house that the file does not reach, after a move or a failed read. */
function includeCalls({ returnVisits, visits }: Levels, { records }: Merging): void {
  if (returnVisits.matches().every(({ incoming, fate }) => incoming.length === 0 && fate === 'stays')) return;
  records.list('visits').forEach((visit) => {
    if (visit.returnVisitId && returnVisits.find(visit.returnVisitId)) visits.includeLocal(visit);
  });
}

function hasUnmatchedOnBothSides(matches: readonly Match[]): boolean {
  return (
    matches.some(({ local }) => local.length === 0) && matches.some(({ incoming }) => incoming.length === 0)
  );
}

/** Matches and settles one collection, once those above it are done. */
export function* mergeLevel(level: Level, incoming: readonly TreeRecord[], work: Work): Steps<void> {
  const { levels, deletions, merging } = work;
  const { collection } = level;
  const { records, source } = merging;
  const isOthers = source === 'others';
  const hasNone = records.list(collection).length === 0;
  const isVisits = collection === 'visits';
  yield* within(0, 0.1, includeLocals(level, deletions, merging));
  if (isVisits) includeCalls(levels, merging);
  const matching = forEachInSteps(incoming, (record) => {
    const own = hasNone ? undefined : findLocal(records, collection, record.id);
    if (isVisits && own && addsNothing(record as Visit, own as Visit, work)) return;
    if (isOthers && isNamelessMarker(collection, record)) return;
    const arriving = isOthers ? asOthers(collection, record) : record;
    if (own || !isVisits || !takeAsItIs(arriving as Visit, work)) matchById(level, arriving, own, records);
  });
  yield* within(0.1, 0.8, matching);
  if (isPlaceCollection(collection) && hasUnmatchedOnBothSides(level.matches())) {
    matchByOthersIds(level);
    matchByName(level, (match) => deletions.against(match, level) !== undefined, merging);
  }
  const settling = forEachInSteps(level.matches(), (match) => settle(match, level, work));
  yield* within(0.8, 1, settling);
}
