import { groupBy } from '@/lib/basics/groupBy';
import { toInstant, type Instant } from '@/lib/basics/instants';
import { localDay } from '@/lib/format/localTime';
import { findLocal } from '@/lib/merge/matching/byId';
import { findHouse, findSame, houseKey, looseHouseKey, streetKey } from '@/lib/places/identity';
import type { Records } from '@/lib/records/records';
import type { House, Outcome, Street, Visit } from '@/lib/records/types';

import type { ListedDoor, ListedStreet } from '../reading';
import { looseStreetKey } from '../words/streets';
import { contentId } from './contentId';
import { byLooseName } from './findTarget';

/** A listed door as the records that it would bring. */
export interface PlannedDoor {
  house: House;
  isNew: boolean;
  visits: readonly Visit[];
  /** Outcomes that the door already has on that day. */
  repeats: readonly Outcome[];
}

export interface PlannedStreet {
  street: Street;
  isNew: boolean;
  doors: readonly PlannedDoor[];
}

export interface Planning {
  records: Records;
  now: Instant;
  /** When the outcomes in a message happened. */
  loggedAt: Instant;
}

const NONE: readonly never[] = [];

/** Named doors keep the order in which they were added, and of two visits at one time the later entry counts. */
function inTurn(now: Instant, turn: number): Instant {
  return toInstant(Date.parse(now) + turn);
}

function planVisits(
  houseId: string,
  outcomes: readonly Outcome[],
  { records, now, loggedAt }: Planning,
): Pick<PlannedDoor, 'visits' | 'repeats'> {
  const day = localDay(loggedAt);
  const idOf = (outcome: Outcome): string => contentId(houseId, outcome, day);
  const isRepeat = (outcome: Outcome): boolean =>
    records.get('visits', idOf(outcome)) !== undefined ||
    records
      .childrenOf('visits', houseId)
      .some((visit) => visit.outcome === outcome && localDay(visit.at) === day);
  const visits = outcomes
    .filter((outcome) => !isRepeat(outcome))
    .map((outcome, index) => ({
      id: idOf(outcome),
      houseId,
      at: loggedAt,
      outcome,
      notes: '',
      interests: '',
      requests: '',
      // Nobody knocks again once a door has been answered.
      createdAt: inTurn(now, outcome === 'not_at_home' ? 0 : index + 1),
    }));
  return { visits, repeats: outcomes.filter(isRepeat) };
}

/**
 * The id for an address that no house has now. If an earlier import's house has been renumbered since, it is
 * not added again, but neither does it take a do-not-call or a visit that is meant for this address.
 */
function idOfUnlisted(id: string, door: ListedDoor, records: Records): string {
  const renumbered = findLocal(records, 'houses', id) as House | undefined;
  const bringsNews = door.outcomes !== undefined || (door.doNotCall && !renumbered?.doNotCall);
  return renumbered && bringsNews ? idOfUnlisted(contentId(id), door, records) : id;
}

function planDoors(streetId: string, doors: readonly ListedDoor[], planning: Planning): PlannedDoor[] {
  const { records, now } = planning;
  const own = groupBy(records.childrenOf('houses', streetId), looseHouseKey);
  return doors.map((door, index) => {
    const { doNotCall, doNotCallSince, notes, lat, lng, outcomes } = door;
    const alike = own.size > 0 ? own.get(looseHouseKey(door)) : undefined;
    const stored = alike && findHouse(alike, door);
    const { number, unit } = stored ?? door;
    const id = stored?.id ?? idOfUnlisted(contentId(streetId, houseKey(door)), door, records);
    const house: House = {
      id,
      streetId,
      number,
      doNotCall,
      createdAt: /^\d/.test(number) ? now : inTurn(now, index),
    };
    if (unit) house.unit = unit;
    if (doNotCallSince && localDay(doNotCallSince) <= localDay(now)) house.doNotCallSince = doNotCallSince;
    if (outcomes?.includes('do_not_call')) house.doNotCallSince = planning.loggedAt;
    if (notes) house.notes = notes;
    if (lat !== undefined) Object.assign(house, { lat, lng });
    const isNew = !findLocal(records, 'houses', id);
    return outcomes
      ? { house, isNew, ...planVisits(id, outcomes, planning) }
      : { house, isNew, visits: NONE, repeats: NONE };
  });
}

/** A list speaks by address, so a street or house that the territory has keeps its own id. */
export function streetPlanner(
  territoryId: string,
  planning: Planning,
): (listed: ListedStreet) => PlannedStreet {
  const { records, now } = planning;
  const streets = records.childrenOf('streets', territoryId);
  let lastPlace = streets.reduce((last, { sortIndex }) => Math.max(last, sortIndex), -1);
  return ({ name, doors }) => {
    const key = looseStreetKey(name);
    const namesakes = byLooseName(streets).get(key) ?? [];
    const madeId = contentId(territoryId, key);
    const own =
      findSame(namesakes, streetKey, { name }) ??
      namesakes[0] ??
      (findLocal(records, 'streets', madeId) as Street | undefined);
    const street = {
      id: own?.id ?? madeId,
      territoryId,
      name: own?.name ?? name,
      sortIndex: own?.sortIndex ?? ++lastPlace,
      createdAt: now,
    };
    return { street, isNew: !own, doors: planDoors(street.id, doors, planning) };
  };
}
