import { mapInSteps, type Steps } from '@/lib/basics/steps';
import { findLocal } from '@/lib/merge/matching/byId';
import { blankTerritory } from '@/lib/records/blanks';
import type { TreeLists } from '@/lib/records/descendants';
import type { Records } from '@/lib/records/records';
import type { Territory } from '@/lib/records/types';

import { contentId } from './contentId';
import { territoryIdOf } from './findTarget';
import { streetPlanner, type PlannedStreet, type Planning } from './planStreets';
import type { NamedTerritory } from './territoryNames';

export interface PlannedTerritory {
  key: string;
  label: string;
  /** The territory on this phone that it adds to. Without one, it is new. */
  target: Territory | undefined;
  territory: Territory;
  streets: readonly PlannedStreet[];
}

function unusedId(records: Records, id: string): string {
  return findLocal(records, 'territories', id) ? unusedId(records, contentId(id)) : id;
}

export function* planTerritory(
  named: NamedTerritory,
  target: Territory | undefined,
  planning: Planning,
): Steps<PlannedTerritory> {
  const { listed, label, town } = named;
  const { name, number } = target ?? named;
  const id = target?.id ?? unusedId(planning.records, territoryIdOf(named));
  const territory = {
    ...blankTerritory(id, name, planning.now),
    ...(number && { number }),
    ...(town && { town }),
  };
  const streets = yield* mapInSteps(listed.streets, 1, streetPlanner(id, planning));
  return { key: listed.key, label, target, territory, streets };
}

export function listsOf(planned: readonly PlannedTerritory[]): TreeLists {
  const streets = planned.flatMap((each) => each.streets);
  const doors = streets.flatMap((each) => each.doors);
  return {
    territories: planned.map(({ territory }) => territory),
    streets: streets.map(({ street }) => street),
    houses: doors.map(({ house }) => house),
    returnVisits: [],
    visits: doors.flatMap(({ visits }) => visits),
  };
}
