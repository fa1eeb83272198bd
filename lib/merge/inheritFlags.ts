import { groupBy } from '@/lib/basics/groupBy';
import { townsDiffer } from '@/lib/places/identity';
import { FLAG_GROUP } from '@/lib/records/fields/table';
import type { House, Territory } from '@/lib/records/types';

import { placeKey } from './matching/byName';
import type { Levels, Match } from './matching/Level';
import type { Merging } from './request';
import { takeDoNotCall } from './values/othersCopies';
import { withGroupFrom } from './values/ownCopies';
import { rankOf } from './values/rank';

/** By names, so that it also fits a street or territory that was deleted and typed again. */
function addressOf(place: Match | undefined): string {
  return place ? `${addressOf(place.parent)}\u0001${placeKey(place.merged) ?? place.merged.id}` : '';
}

function territoryOf({ parent, merged }: Match): Territory {
  return parent ? territoryOf(parent) : (merged as Territory);
}

/** Passes each deleted house's do-not-call to the houses at its address. Gives those that found an heir. */
export function inheritFlags(levels: Levels, merging: Merging): Set<Match> {
  const houses = (): Match<House>[] => levels.houses.matches() as Match<House>[];
  const donors = houses().filter(({ fate, merged }) => fate !== 'stays' && merged.doNotCall);
  const passedOn = new Set<Match>();
  if (donors.length === 0) return passedOn;

  const streetNames = new Set(donors.map(({ parent }) => addressOf(parent)));
  const streets = new Set<Match | undefined>();
  for (const street of levels.streets.matches()) {
    if (street.fate !== 'stays' || !streetNames.has(addressOf(street))) continue;
    streets.add(street);
    levels.houses.includeChildrenOf(street);
  }
  // A renumbered house is another building that has only taken the number.
  const heirs = groupBy(
    houses().filter(
      ({ fate, parent, merged }) =>
        fate === 'stays' && streets.has(parent) && !merged.editedAt?.number && !merged.othersEditedAt?.number,
    ),
    addressOf,
  );

  for (const donor of donors) {
    for (const heir of heirs.get(addressOf(donor)) ?? []) {
      if (townsDiffer(territoryOf(donor), territoryOf(heir))) continue;
      if (merging.source === 'others') takeDoNotCall(heir, donor.merged, merging);
      else if (rankOf('houses', donor.merged, FLAG_GROUP) > rankOf('houses', heir.merged, FLAG_GROUP))
        heir.merged = withGroupFrom('houses', heir.merged, donor.merged, FLAG_GROUP);
      if (heir.merged.doNotCall) passedOn.add(donor);
    }
  }
  return passedOn;
}
