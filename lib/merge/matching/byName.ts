import { groupBy } from '@/lib/basics/groupBy';
import { choiceKey, type Merging } from '@/lib/merge/request';
import { houseKey, streetKey, territoryKey, townsDiffer } from '@/lib/places/identity';
import { isOtherCalls } from '@/lib/places/otherCalls';
import { hasStandInName } from '@/lib/records/blanks';
import { parentIdOf, type TreeRecord } from '@/lib/records/tree';
import type { House, Street, Territory } from '@/lib/records/types';

import { isOnBothSides, type Level, type Match } from './Level';

/** Undefined where a name says nothing about which place it is. */
export function placeKey(place: TreeRecord): string | undefined {
  if (hasStandInName(place)) return undefined;
  if ('streetId' in place) return houseKey(place as House);
  if ('territoryId' in place) return streetKey(place as Street);
  return place.fromOthers && isOtherCalls(place as Territory) ? undefined : territoryKey(place as Territory);
}

interface Named {
  match: Match;
  copy: TreeRecord;
}

/** The one place among these namesakes that could be `wanted`, if there is just one. */
function onlyCandidate(namesakes: readonly Named[] = [], wanted: Named): Named | undefined {
  const fits = ({ copy }: Named): boolean => !townsDiffer(copy as Territory, wanted.copy as Territory);
  const first = namesakes.find(fits);
  return namesakes.some((other) => other !== first && fits(other)) ? undefined : first;
}

/** Namesake places join only if each side has just one, and neither has nor deleted the other's. */
export function matchByName(level: Level, isDeleted: (match: Match) => boolean, { chosen }: Merging): void {
  const living = level.matches().filter((match) => isOnBothSides(match) || !isDeleted(match));
  const byAddress = (side: 'local' | 'incoming'): Map<string | undefined, Named[]> =>
    groupBy(
      living.flatMap((match) => match[side].slice(0, 1).map((copy) => ({ match, copy }))),
      ({ copy }) => {
        const parentId = parentIdOf(level.collection, copy);
        const key = placeKey(copy);
        return key && `${level.above?.find(parentId)?.merged.id ?? parentId}\u0000${key}`;
      },
    );
  const locals = byAddress('local');
  locals.delete(undefined);

  for (const [address, arrivals] of byAddress('incoming')) {
    for (const arriving of arrivals) {
      const own = onlyCandidate(locals.get(address), arriving);
      if (!own || isOnBothSides(own.match) || isOnBothSides(arriving.match) || !onlyCandidate(arrivals, own))
        continue;
      own.match.hasNamesake = true;
      if (!chosen.has(choiceKey('separate', own.copy.id))) level.join(own.match, arriving.match);
    }
  }
}
