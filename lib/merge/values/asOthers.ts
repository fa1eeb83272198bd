import type { Instant } from '@/lib/basics/instants';
import { withTimes } from '@/lib/changes/stamp';
import { FIELD_GROUPS, PRIVATE_TEXT_FIELDS } from '@/lib/records/fields/table';
import { everyIdOf, type TreeCollection, type TreeRecord } from '@/lib/records/tree';

import { isFilled, ownEditTime } from './rank';

/** What a file without notes has in place of a person. */
export function isNamelessMarker(collection: TreeCollection, record: TreeRecord): boolean {
  return (
    collection === 'returnVisits' &&
    !PRIVATE_TEXT_FIELDS[collection].some((field) => isFilled(collection, record, field))
  );
}

/** A record from someone else's file, marked so that nothing in it can pass for the user's own doing. */
export function asOthers(collection: TreeCollection, record: TreeRecord): TreeRecord {
  const { editedAt, formerIds, keptAt, countsFrom } = record;
  const theirs: TreeRecord & { forgottenAt?: Instant } = { ...record, fromOthers: true };
  if (!editedAt && !formerIds && !keptAt && !countsFrom && !theirs.forgottenAt) return theirs;

  const othersEditedAt = FIELD_GROUPS[collection]
    .filter(([lead]) => lead !== 'forgottenAt')
    .reduce(
      (times, group) => withTimes(times, [group[0]], (lead) => ownEditTime(record, group) ?? times?.[lead]),
      record.othersEditedAt,
    );
  return Object.assign(theirs, {
    othersEditedAt,
    othersIds: formerIds ? everyIdOf(record).slice(1).sort() : record.othersIds,
    editedAt: undefined,
    formerIds: undefined,
    keptAt: undefined,
    countsFrom: undefined,
    forgottenAt: undefined,
  });
}
