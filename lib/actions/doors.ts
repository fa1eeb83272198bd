import { chain } from '@/lib/changes/chain';
import type { Action } from '@/lib/changes/changeSet';
import { buildingNumbered, type Building } from '@/lib/doors/buildings';
import { doorNamed } from '@/lib/doors/nextDoor';
import { BUILDING_RULE } from '@/lib/places/houseBatches';
import { houseKey } from '@/lib/places/identity';
import { refuseIfAny, textProblem } from '@/lib/records/limits';
import { MissingRecordError, mustGet } from '@/lib/records/records';
import type { Outcome, Visit } from '@/lib/records/types';

import type { FlagChoices } from './doNotCall';
import { addHouses, alreadyThere } from './houses';
import { logVisit } from './visits';

/** What is logged at each of several doors. */
export type SharedVisit = Pick<Visit, 'outcome'> & Partial<Pick<Visit, 'at' | 'byLetter'>>;

export const LETTER_SENT: SharedVisit = { outcome: 'literature_left', byLetter: true };

/** One save, so that one Undo takes back both the visit and the house. */
export function addAndLog(streetId: string, number: string, outcome: Outcome): Action {
  return chain(addHouses(streetId, [{ number }]), (records, context) => {
    const { house } = doorNamed(records, streetId, number);
    if (!house) throw new MissingRecordError();
    return logVisit(house.id, { outcome })(records, context);
  });
}

/** Passes over do-not-calls. */
export function logAtEach(houseIds: readonly string[], visit: SharedVisit, choices?: FlagChoices): Action {
  return (records, context) => {
    const open = houseIds.filter((id) => !mustGet(records, 'houses', id).doNotCall);
    return chain(...open.map((id) => logVisit(id, visit, choices)))(records, context);
  };
}

export function renameBuilding({ id, streetId, houses }: Building, typed: string): Action {
  return (records) => {
    const number = typed.trim();
    const renamed = houses.map((house) => ({ ...mustGet(records, 'houses', house.id), number }));
    const namesake = buildingNumbered(records, streetId, number);
    const taken = new Set(namesake?.id === id ? [] : namesake?.houses.map(houseKey));
    const twin = renamed.find((house) => taken.has(houseKey(house)));
    refuseIfAny({
      number: textProblem(BUILDING_RULE, number) ?? (twin && alreadyThere(twin)),
    });
    return { put: { houses: renamed } };
  };
}
