import { groupBy } from '@/lib/basics/groupBy';
import { forEachInSteps, type Steps } from '@/lib/basics/steps';
import { counted, describeCounts, listed, RECORD_NOUNS } from '@/lib/format/words';
import type { Match } from '@/lib/merge/matching/Level';
import { hasSameValues } from '@/lib/merge/values/rank';
import { fieldsWhere } from '@/lib/records/fields/table';
import { perCollection, TREE_COLLECTIONS, type TreeRecord } from '@/lib/records/tree';
import type { Collection, Street, Territory } from '@/lib/records/types';

import { afterMerge, type Outcome } from './outcome';

const EFFECTS = ['new', 'updated'] as const;
type Tally = Record<(typeof EFFECTS)[number], Record<Collection, number>>;

const VISIBLE_FIELDS = fieldsWhere(({ kind, reach }) => kind !== 'parent' && reach !== 'phone');

function isUpdated({ levels }: Outcome, { collection, local, merged, parent }: Match): boolean {
  return local.some(
    (own) =>
      !hasSameValues(own, merged, VISIBLE_FIELDS[collection]) || levels[collection].parentOf(own) !== parent,
  );
}

/** A street's changes are told under its territory, and all beneath it under the street. */
function headingOf(outcome: Outcome, record: TreeRecord): Street | Territory {
  if ('houseId' in record) return headingOf(outcome, afterMerge(outcome, 'houses', record.houseId));
  if ('streetId' in record) return afterMerge(outcome, 'streets', record.streetId);
  return 'territoryId' in record ? afterMerge(outcome, 'territories', record.territoryId) : record;
}

/** "2 new houses and 1 updated visit". */
function describeTally(tally: Tally): string {
  const parts = EFFECTS.flatMap((effect) =>
    TREE_COLLECTIONS.filter((collection) => tally[effect][collection] > 0).map((collection) => {
      if (collection === 'territories') return 'updated details';
      return counted(tally[effect][collection], `${effect} ${RECORD_NOUNS[collection][0]}`);
    }),
  );
  return listed(parts);
}

/** A line for each new territory, and for each street that changes in another. */
export function* summaryOf(outcome: Outcome): Steps<string[]> {
  const tallies = new Map<Street | Territory, Tally>();
  let last: { parent: Match | undefined; tally: Tally } | undefined;
  const tallyFor = ({ parent, merged }: Match): Tally => {
    // Siblings come one after another.
    if (parent && last?.parent === parent) return last.tally;
    const heading = headingOf(outcome, merged);
    const tally = tallies.get(heading) ?? { new: perCollection(() => 0), updated: perCollection(() => 0) };
    tallies.set(heading, tally);
    last = { parent, tally };
    return tally;
  };
  yield* forEachInSteps(outcome.notable, (match) => {
    const isNew = match.local.length === 0;
    if (match.fate !== 'stays' || (!isNew && !isUpdated(outcome, match))) return;
    tallyFor(match)[isNew ? 'new' : 'updated'][match.collection] += 1;
  });
  for (const house of outcome.levels.houses.matches())
    if (house.newVisits) tallyFor(house).new.visits += house.newVisits.length;

  return [...groupBy([...tallies], ([heading]) => headingOf(outcome, heading))].flatMap(
    ([territory, own]) => {
      if (!tallies.get(territory)?.new.territories) {
        return own.map(
          ([heading, tally]) =>
            `${territory.name}: ${describeTally(tally)}${heading === territory ? '' : ` on ${heading.name}`}`,
        );
      }
      const holds = describeCounts(
        (collection) =>
          collection === 'territories' ? 0 : own.reduce((sum, [, tally]) => sum + tally.new[collection], 0),
        'no streets',
      );
      return `${territory.name}: new, with ${holds}`;
    },
  );
}
