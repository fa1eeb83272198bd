import { cachedByIdentity } from '@/lib/basics/cachedByIdentity';
import { sortedBy } from '@/lib/basics/text';
import { isStandIn } from '@/lib/records/blanks';
import type { Records } from '@/lib/records/records';
import {
  everyIdOf,
  idsOf,
  isPlaceCollection,
  type TreeCollection,
  type TreeRecord,
} from '@/lib/records/tree';

import { copiesOf, isOnBothSides, type Level, type Match } from './Level';

const byFormerId = cachedByIdentity((places: readonly TreeRecord[]) => {
  const joined = places.filter(({ formerIds }) => formerIds);
  return new Map(joined.flatMap((place) => idsOf(place).map((id) => [id, place])));
});

/** The phone's record that has this id, or once had it. Only places are ever joined. */
export function findLocal(records: Records, collection: TreeCollection, id: string): TreeRecord | undefined {
  const record = records.get(collection, id);
  return record || !isPlaceCollection(collection) ? record : byFormerId(records.list(collection)).get(id);
}

/** Records that share an id are one. So two of the phone's become one if the other device has joined them. */
export function matchById(
  level: Level,
  record: TreeRecord,
  own: TreeRecord | undefined,
  records: Records,
): void {
  const match = level.addIncoming(record, own && level.includeLocal(own));
  if (!record.formerIds) return;
  for (const id of record.formerIds) {
    const former = findLocal(records, level.collection, id);
    if (former) level.join(match, level.includeLocal(former));
  }
}

/**
 * Pairs what is left by the ids under which other people know a place. Those count for less than the user's
 * own: they never join two records that one side holds apart, nor two that the user made.
 */
export function matchByOthersIds(level: Level): void {
  const single = level.matches().filter((match) => !isOnBothSides(match));
  const idsIn = (match: Match): string[] => copiesOf(match).flatMap(everyIdOf);
  const aliases = new Set(single.flatMap(({ merged }) => merged.othersIds ?? []));
  if (aliases.size === 0) return;

  const known = sortedBy(
    single.filter((match) => idsIn(match).some((id) => aliases.has(id))),
    ({ merged }) => merged.id,
  );
  const locals = new Map<string, Match[]>();
  for (const own of known.filter(({ local }) => local.length > 0))
    for (const id of idsIn(own)) locals.set(id, [...(locals.get(id) ?? []), own]);

  const isUsersOwn = ({ merged }: Match): boolean => !merged.fromOthers && !isStandIn(merged);
  for (const arriving of known.filter(({ local }) => local.length === 0)) {
    const own = idsIn(arriving)
      .flatMap((id) => locals.get(id) ?? [])
      .find((match) => !isOnBothSides(match) && !(isUsersOwn(match) && isUsersOwn(arriving)));
    if (own) level.join(own, arriving);
  }
}
