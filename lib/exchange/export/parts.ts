import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { toInstant, type Instant } from '@/lib/basics/instants';
import { RecordIndex } from '@/lib/changes/RecordIndex';
import { houseSummary, isFollowUp, isInCampaign, isToDo } from '@/lib/doors/status';
import { isOnSide } from '@/lib/doors/walking';
import { counted, describeCounts } from '@/lib/format/words';
import { placeOf } from '@/lib/places/address';
import { callsOn, orderedHouses, orderedStreets } from '@/lib/places/order';
import { blankTerritory } from '@/lib/records/blanks';
import { copier } from '@/lib/records/privacy';
import { mustGet, type Records } from '@/lib/records/records';
import type { House, Street, Territory, Visit } from '@/lib/records/types';
import type { WalkingOrder } from '@/lib/records/walk';
import { newestWishes } from '@/lib/returnVisits/wishes';

// Parts of the records, each as an index of its own. What is not in the index cannot get into the file.

export interface PartnerChoice {
  territoryId: string;
  streetIds: readonly string[];
  side: WalkingOrder['side'];
  onlyToDo: boolean;
}

export function partnerDoors(
  records: Records,
  { territoryId, streetIds, side, onlyToDo }: PartnerChoice,
): { street: Street; houses: House[] }[] {
  const isTheirs = (house: House): boolean =>
    isOnSide(house, side) && (!onlyToDo || isToDo(houseSummary(records, house.id).status));
  return orderedStreets(records, territoryId)
    .filter(({ id }) => streetIds.includes(id))
    .map((street) => ({ street, houses: orderedHouses(records, street.id).filter(isTheirs) }));
}

/** Enough to say which territory it is, without its notes, dates or campaign. */
function nameOnly({ id, name, number, town, createdAt, formerIds }: Territory): Territory {
  return { ...blankTerritory(id, name, createdAt), number, town, formerIds };
}

/** The visits made while working the street. One at which somebody was met goes without its link to them. */
function doorVisits(records: Records, house: House, isWanted: (visit: Visit) => boolean): Visit[] {
  const people = records.childrenOf('returnVisits', house.id);
  return records
    .childrenOf('visits', house.id)
    .filter((visit) => isWanted(visit) && !isFollowUp(visit, people))
    .map(
      ({ returnVisitId: _person, editedAt: { returnVisitId: _linkedAt, ...editedAt } = {}, ...visit }) => ({
        ...visit,
        editedAt,
      }),
    );
}

/** A partner's doors with this campaign's visits to them, and the do-not-calls of both sides. */
export function partnerPart(records: Records, choice: PartnerChoice): Records {
  const territory = mustGet(records, 'territories', choice.territoryId);
  const doors = partnerDoors(records, choice);
  const houses = doors.flatMap(({ street, houses: theirs }) => [
    ...theirs.filter(({ doNotCall }) => !doNotCall),
    ...records.childrenOf('houses', street.id).filter(({ doNotCall }) => doNotCall),
  ]);
  return new RecordIndex({
    territories: [territory],
    streets: doors.map(({ street }) => street),
    houses,
    visits: houses.flatMap((house) => doorVisits(records, house, (visit) => isInCampaign(visit, territory))),
  });
}

/** The doors that the user logged or added in a territory on that day, and all its do-not-calls. */
export function dayPart(records: Records, territoryId: string, day: Instant): Records {
  const [start, end] = [toInstant(startOfDay(day)), toInstant(startOfDay(addDays(day, 1)))];
  const isThatDay = (at: Instant): boolean => at >= start && at < end;
  const streets = records.childrenOf('streets', territoryId);
  const everyHouse = streets.flatMap(({ id }) => records.childrenOf('houses', id));
  const visits = everyHouse
    .filter(({ id }) => (houseSummary(records, id).lastVisitAt ?? '') >= start)
    .flatMap((house) => doorVisits(records, house, ({ at, fromOthers }) => isThatDay(at) && !fromOthers));
  const visited = new Set(visits.map(({ houseId }) => houseId));
  const houses = everyHouse.filter(
    ({ id, doNotCall, createdAt, fromOthers }) =>
      visited.has(id) || doNotCall || (isThatDay(createdAt) && !fromOthers),
  );
  const walked = new Set(houses.map(({ streetId }) => streetId));
  return new RecordIndex({
    territories: [mustGet(records, 'territories', territoryId)],
    streets: streets.filter(({ id }) => walked.has(id)),
    houses,
    visits,
  });
}

/** One person and their address. Notes on the house, street and territory may be about others, so they stay. */
export function personPart(records: Records, id: string, { withCalls }: { withCalls: boolean }): Records {
  const person = mustGet(records, 'returnVisits', id);
  const { house, street, territory } = placeOf(records, person.houseId);
  return new RecordIndex({
    territories: [nameOnly(territory)],
    streets: [copier('streets', 'shared')(street)],
    houses: [copier('houses', 'shared')(house)],
    returnVisits: [{ ...person, ...(!withCalls && newestWishes(records, person)) }],
    visits: withCalls ? callsOn(records, person) : [],
  });
}

/** "1 street, 10 houses and 4 visits, with 1 do-not-call". */
export function describePart(part: Records): string {
  const counts = describeCounts((collection) =>
    collection === 'territories' ? 0 : part.list(collection).length,
  );
  const flagged = part.list('houses').filter(({ doNotCall }) => doNotCall).length;
  return flagged > 0 ? `${counts}, with ${counted(flagged, 'do-not-call')}` : counts;
}
