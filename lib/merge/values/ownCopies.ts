import { EPOCH, latestOf } from '@/lib/basics/instants';
import { isSameData } from '@/lib/basics/isSameData';
import { sortedBy } from '@/lib/basics/text';
import { withTimes } from '@/lib/changes/stamp';
import { isStandIn } from '@/lib/records/blanks';
import { FIELD_GROUPS, type FieldGroup } from '@/lib/records/fields/table';
import { everyIdOf, idsOf, valuesOf, type TreeCollection, type TreeRecord } from '@/lib/records/tree';
import type { Territory } from '@/lib/records/types';

import { rankOf, STANDING, standingOf } from './rank';

function sortedOrAbsent(ids: readonly string[], except: readonly string[]): string[] | undefined {
  const kept = [...new Set(ids)].filter((id) => !except.includes(id));
  return kept.length > 0 ? kept.sort() : undefined;
}

/** The record goes by the smallest id that the user gave it, on whichever device the merge runs. */
function withJoinedIdentity(held: TreeRecord, other: TreeRecord): TreeRecord {
  const both = [held, other];
  const [main = held] = sortedBy(
    both,
    (copy) => `${isStandIn(copy)} ${copy.fromOthers === true} ${copy.id}\u0000${copy.createdAt}`,
  );
  const ownIds = main.fromOthers ? [main.id] : both.filter(({ fromOthers }) => !fromOthers).flatMap(idsOf);
  const updatedAt = latestOf(both.map((copy) => (copy as Partial<Territory>).updatedAt));
  return {
    ...held,
    ...(updatedAt && { updatedAt }),
    id: main.id,
    createdAt: main.createdAt,
    fromOthers: main.fromOthers,
    formerIds: sortedOrAbsent(ownIds, [main.id]),
    othersIds: sortedOrAbsent(both.flatMap(everyIdOf), ownIds),
    keptAt: latestOf([held.keptAt, other.keptAt]),
  };
}

/** `record` with one group of fields as another copy has them, times and standing included. */
export function withGroupFrom<T extends TreeRecord>(
  collection: TreeCollection,
  record: T,
  giver: TreeRecord,
  group: FieldGroup,
): T {
  const [lead] = group;
  const needsMark = !record.fromOthers && standingOf(collection, giver, group) === STANDING.others;
  return {
    ...record,
    ...valuesOf(giver, group),
    editedAt: withTimes(record.editedAt, group, (field) => giver.editedAt?.[field]),
    othersEditedAt: withTimes(
      record.othersEditedAt,
      [lead],
      () => giver.othersEditedAt?.[lead] ?? (needsMark ? EPOCH : undefined),
    ),
  };
}

export function isSameCopy(held: TreeRecord, other: TreeRecord): boolean {
  return isSameData(held, held.importedText ? { ...other, importedText: held.importedText } : other);
}

/** Two of the user's own copies as one, field by field. Their order never changes the result. */
export function mergeOwnCopies(collection: TreeCollection, held: TreeRecord, other: TreeRecord): TreeRecord {
  if (isSameCopy(held, other)) return held;
  return FIELD_GROUPS[collection].reduce(
    (merged, group) => {
      const winner = rankOf(collection, other, group) > rankOf(collection, held, group) ? other : held;
      return withGroupFrom(collection, merged, winner, group);
    },
    withJoinedIdentity(held, other),
  );
}
