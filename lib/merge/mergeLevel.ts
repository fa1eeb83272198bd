import { forEachInSteps, within, type Steps } from '@/lib/basics/steps';
import { FIELDS } from '@/lib/records/fields/table';
import { isPlaceCollection, type TreeRecord } from '@/lib/records/tree';
import type { Visit } from '@/lib/records/types';

import type { Deletions } from './Deletions';
import { findLocal, matchById, matchByOthersIds } from './matching/byId';
import { matchByName } from './matching/byName';
import type { Level, Levels, Match } from './matching/Level';
import type { Merging } from './request';
import { settle, type Work } from './settle';
import { asOthers, isNamelessMarker } from './values/asOthers';
import { isSameCopy } from './values/ownCopies';
import { hasSameValues } from './values/rank';

const VISIT_FIELDS = Object.keys(FIELDS.visits);

const isCall = (visit: TreeRecord): boolean => (visit as Visit).returnVisitId !== undefined;

/** Whether a house's own merge leaves its plain visits as they are. */
function isUndisturbed(house: Match | undefined): boolean {
  if (!house || house.deletedWith || house.forgottenAt) return false;
  return house.local.length === 1 && house.local[0]?.id === house.merged.id;
}

/** Most of a backup is visits that the phone already has, and those need no match. */
function addsNothing(visit: TreeRecord, houses: Level, { records, source }: Merging): boolean {
  const own = records.get('visits', visit.id);
  if (!own || isCall(own) || !isUndisturbed(houses.find(own.houseId))) return false;
  return source === 'others' ? hasSameValues(own, visit, VISIT_FIELDS) : isSameCopy(own, visit);
}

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

/** Matches and settles one collection, once those above it are done. */
export function* mergeLevel(level: Level, incoming: readonly TreeRecord[], work: Work): Steps<void> {
  const { levels, deletions, merging } = work;
  const { collection } = level;
  const arriving: TreeRecord[] = [];
  const sifting = forEachInSteps(incoming, (record) => {
    if (collection === 'visits' && addsNothing(record, levels.houses, merging)) return;
    if (merging.source !== 'others') arriving.push(record);
    else if (!isNamelessMarker(collection, record)) arriving.push(asOthers(collection, record));
  });
  yield* within(0, 0.1, sifting);
  yield* within(0.1, 0.2, includeLocals(level, deletions, merging));
  if (collection === 'visits') includeCalls(levels, merging);
  yield* within(0.2, 0.5, matchById(level, arriving, merging));
  if (isPlaceCollection(collection)) {
    matchByOthersIds(level);
    matchByName(level, (match) => deletions.against(match, level) !== undefined, merging);
  }
  const settling = forEachInSteps(level.matches(), (match) => settle(match, work));
  yield* within(0.5, 1, settling);
}
