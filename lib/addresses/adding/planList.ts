import { within, type Steps } from '@/lib/basics/steps';
import { territoryTitle } from '@/lib/places/address';
import { territoryKey } from '@/lib/places/identity';
import { FIELDS } from '@/lib/records/fields/table';
import { textProblem } from '@/lib/records/limits';
import type { Records } from '@/lib/records/records';

import { pickedTarget, type ListRequest } from '../choices';
import type { ListedTerritory } from '../reading';
import { findTarget, likelyTarget, namesakesOf } from './findTarget';
import type { Planning } from './planStreets';
import { planTerritory, type PlannedTerritory } from './planTerritory';
import { nameTerritories, type NamedTerritory } from './territoryNames';

export interface ListPlan {
  territories: PlannedTerritory[];
  nameProblem?: string;
  /** Set where a list names one territory and is going into another. */
  warning?: string;
}

function nameProblemOf(records: Records, named: NamedTerritory): string | undefined {
  const isTaken = namesakesOf(records, named).some((own) => territoryKey(own) === territoryKey(named));
  return isTaken
    ? 'You already have a territory with this name'
    : textProblem(FIELDS.territories.name, named.name);
}

/** Where each of a list's territories goes, and the records that it would bring there. */
export function* planList(
  listed: readonly ListedTerritory[],
  request: ListRequest,
  planning: Planning,
): Steps<ListPlan> {
  const { records } = planning;
  const isAlone = listed.length === 1;
  const plan: ListPlan = { territories: [] };
  for (const [index, asListed] of nameTerritories(listed).entries()) {
    const picked = pickedTarget(request, asListed.listed.key, isAlone);
    const target =
      picked === undefined
        ? likelyTarget(records, asListed, request.source)
        : records.get('territories', picked);
    const named = isAlone ? { ...asListed, name: request.choices.name?.trim() ?? asListed.name } : asListed;

    if (isAlone && !target) plan.nameProblem = nameProblemOf(records, named);
    const meant = isAlone && target && !named.listed.isUnnamed ? findTarget(records, asListed) : undefined;
    if (meant && meant !== target) plan.warning = `This list is for ${territoryTitle(meant)}.`;
    plan.territories.push(
      yield* within(
        index / listed.length,
        (index + 1) / listed.length,
        planTerritory(named, target, planning),
      ),
    );
  }
  return plan;
}
