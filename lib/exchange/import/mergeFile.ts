import { latestOf } from '@/lib/basics/instants';
import { finish, mapInSteps, within, type Steps } from '@/lib/basics/steps';
import type { Action, ActionContext, ChangeSet } from '@/lib/changes/changeSet';
import { streetAddress, territoryTitle } from '@/lib/places/address';
import type { Settings } from '@/lib/records/preferences';
import { mustGet, type Records } from '@/lib/records/records';
import { DEFAULT_SETTINGS, settingsOf } from '@/lib/records/settings';
import {
  COLLECTIONS,
  idsOf,
  PARENT_COLLECTION,
  perCollection,
  TREE_COLLECTIONS,
  type TreeCollection,
  type TreeRecord,
} from '@/lib/records/tree';
import {
  EARLIER_VERSION,
  type AnyRecord,
  type Draft,
  type RecordLists,
  type RecordOf,
  type Visit,
} from '@/lib/records/types';

import type { BackedUpSettings } from '../format';
import { LevelMerge, type Match } from './LevelMerge';
import { effectOf, noticesOf, outgoingText, type Preview } from './preview';
import type { CheckedFile } from './readFile';

const RECORDS_PER_STEP = 500;

export interface MergeRequest {
  file: CheckedFile;
  restoreDeleted: boolean;
}

/** A merge worked out but not yet saved. */
export interface Merge {
  request: MergeRequest;
  preview: Preview;
  changeSet: ChangeSet;
  /** The lists that it was worked out from. */
  basis: readonly unknown[];
}

type Levels = Record<TreeCollection, LevelMerge>;

/** Changes nothing. docs/formats.md gives the rules. */
export function* mergeFile(records: Records, request: MergeRequest, context: ActionContext): Steps<Merge> {
  const basis = COLLECTIONS.map((collection) => records.list(collection));
  const levels = yield* mergeLevels(records, request);
  levels.visits.matches().forEach((match) => relinkCall(match, levels, records));

  const put = perCollection((): AnyRecord[] => []);
  const remove = perCollection((): string[] => []);
  const preview: Preview = {
    counts: perCollection(() => ({ added: 0, updated: 0, unchanged: 0 })),
    notices: {},
    keptOut: 0,
  };
  for (const collection of TREE_COLLECTIONS) {
    preview.keptOut += levels[collection].keptOut;
    levels[collection].touched().forEach((match) => {
      const effect = effectOf(match);
      preview.counts[collection][effect] += 1;
      if (effect === 'unchanged') return;

      put[collection].push(match.merged);
      match.local.forEach((own) => {
        if (own.id !== match.merged.id) remove[collection].push(own.id);
        put.drafts.push(...draftsAfterMerge(records, own, match.merged, context));
      });
      idsOf(match.merged).forEach((id) => records.get('deleted', id) && remove.deleted.push(id));
      noticesOf(collection, match).forEach((notice) => {
        (preview.notices[notice] ??= new Set()).add(placeName(match.merged, levels, records));
      });
    });
  }
  if (request.file.settings) put.settings.push(mergeSettings(settingsOf(records), request.file.settings));
  return { request, preview, basis, changeSet: { kind: 'verbatim', put: put as RecordLists, remove } };
}

/** Saves the merge as previewed, unless the records have changed since. Then it is worked out again. */
export function applyMerge({ request, changeSet, basis }: Merge): Action {
  return (records, context) =>
    COLLECTIONS.every((collection, index) => records.list(collection) === basis[index])
      ? changeSet
      : finish(mergeFile(records, request, context)).changeSet;
}

function* mergeLevels(records: Records, { file, restoreDeleted }: MergeRequest): Steps<Levels> {
  const total = TREE_COLLECTIONS.reduce((sum, collection) => sum + file.lists[collection].length, 0);
  const levels = {} as Levels;
  let done = 0;
  for (const collection of TREE_COLLECTIONS) {
    const above = PARENT_COLLECTION[collection];
    const level = new LevelMerge(records, collection, above && levels[above], restoreDeleted);
    const incoming: readonly TreeRecord[] = file.lists[collection];
    const taking = mapInSteps(incoming, RECORDS_PER_STEP, (record) => level.takeFromFile(record));
    yield* within(done / total, (done += incoming.length) / total, taking);
    level.joinNamesakes();
    levels[collection] = level;
  }
  return levels;
}

function afterMerge<C extends TreeCollection>(
  levels: Levels,
  records: Records,
  collection: C,
  id: string,
): RecordOf[C] {
  return (levels[collection].find(id)?.merged as RecordOf[C] | undefined) ?? mustGet(records, collection, id);
}

/** A call follows its person's id, and becomes a plain visit if they are deleted or kept out. */
function relinkCall(match: Match, levels: Levels, records: Records): void {
  const call = match.merged as Visit;
  if (!call.returnVisitId) return;
  const person =
    levels.returnVisits.find(call.returnVisitId)?.merged ?? records.get('returnVisits', call.returnVisitId);
  const returnVisitId =
    person && 'houseId' in person && person.houseId === call.houseId ? person.id : undefined;
  if (returnVisitId === call.returnVisitId) return;
  const relinked = { ...call, returnVisitId };
  match.merged = match.local.find((own) => JSON.stringify(own) === JSON.stringify(relinked)) ?? relinked;
}

/** Drafts follow their record to its new id, and text that the merge replaces joins them. */
function draftsAfterMerge(
  records: Records,
  own: TreeRecord,
  merged: TreeRecord,
  { now, newId }: ActionContext,
): Draft[] {
  const moving = own.id === merged.id ? [] : records.childrenOf('drafts', own.id);
  const drafts = moving.map((draft) => ({ ...draft, ownerId: merged.id }));
  // Whoever erased a namesake's text had never seen this record's.
  const unseen = own.formerIds === merged.formerIds ? [] : outgoingText(own, merged, 'removed');
  const replaced = [...outgoingText(own, merged, 'replaced'), ...unseen];
  if (replaced.length === 0) return drafts;
  const values = Object.fromEntries(replaced);
  return [...drafts, { id: newId(), ownerId: merged.id, form: EARLIER_VERSION, values, savedAt: now }];
}

function placeName(record: TreeRecord, levels: Levels, records: Records): string {
  if ('name' in record) return territoryTitle(record);
  const house = 'houseId' in record ? afterMerge(levels, records, 'houses', record.houseId) : record;
  const street = afterMerge(levels, records, 'streets', house.streetId);
  return `${streetAddress({ house, street })} (${afterMerge(levels, records, 'territories', street.territoryId).name})`;
}

/** A backup's choices fill in those still at their defaults, so someone else's file changes none of yours. */
function mergeSettings(own: Settings, backedUp: BackedUpSettings): Settings {
  const choice = <Field extends 'defaultLeadMin' | 'theme'>(field: Field): Settings[Field] =>
    own[field] === DEFAULT_SETTINGS[field] ? { ...own, ...backedUp }[field] : own[field];
  const lastExportAt = latestOf([own.lastExportAt, backedUp.lastExportAt]);
  const merged = { ...own, defaultLeadMin: choice('defaultLeadMin'), theme: choice('theme'), lastExportAt };
  return JSON.stringify(merged) === JSON.stringify(own) ? own : merged;
}
