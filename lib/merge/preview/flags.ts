import type { Match } from '@/lib/merge/matching/Level';
import { houseLabel } from '@/lib/places/address';
import { houseKey } from '@/lib/places/identity';
import { hasStandInName } from '@/lib/records/blanks';
import type { House } from '@/lib/records/types';

import { nameOf, type Outcome } from './outcome';

const isFlagged = ({ doNotCall }: House): boolean => doNotCall;

function newsOf(outcome: Outcome, match: Match<House>): (string | false | undefined)[] {
  const { local, incoming, merged, fate } = match;
  if (fate !== 'stays') {
    if (outcome.passedOn.has(match)) return [fate === 'deleted' && 'passes to the house now at this address'];
    return [local.some(isFlagged) ? 'deleted' : 'not taken, since you deleted that house'];
  }
  if (!merged.doNotCall) return [local.some(isFlagged) ? 'cleared' : 'not taken, since you cleared it'];

  const isElsewhere = (copy: House): boolean => !hasStandInName(copy) && houseKey(copy) !== houseKey(merged);
  const before = local.find(isElsewhere);
  const theirs = incoming.filter(isFlagged).find(isElsewhere);
  return [
    (local.length === 0 || !local.every(isFlagged)) && 'set',
    before && `renumbered from ${houseLabel(before)}`,
    theirs && `is ${houseLabel(theirs)} in the file, and that number is not taken`,
  ];
}

/** Every do-not-call that is set, cleared, deleted, renumbered or not taken. */
export function flagNewsOf(outcome: Outcome): string[] {
  return (
    (outcome.levels.houses.matches() as Match<House>[])
      .filter(
        ({ local, incoming, merged }) =>
          merged.doNotCall || local.some(isFlagged) || incoming.some(isFlagged),
      )
      .map((match) => ({ match, news: newsOf(outcome, match).filter(Boolean).join(', ') }))
      .filter(({ news }) => news !== '')
      // A long list is folded, so those that may need action come first.
      .sort((a, b) => Number(a.news === 'set') - Number(b.news === 'set'))
      .map(({ match, news }) => `${nameOf(outcome, match.merged)}: ${news}`)
  );
}
