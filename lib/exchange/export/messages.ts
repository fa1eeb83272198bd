import { houseSummary } from '@/lib/doors/status';
import { triesAt } from '@/lib/doors/tries';
import { formatDateTime, formatWeekdayTime } from '@/lib/format/dates';
import { FLAG_WARNING, OUTCOME_LABELS } from '@/lib/format/words';
import { fullAddress, houseLabel, placeOf, territoryTitle } from '@/lib/places/address';
import { callsOn, orderedHouses, orderedStreets } from '@/lib/places/order';
import { hasNotes } from '@/lib/records/privacy';
import { mustGet, type Records } from '@/lib/records/records';
import type { House, HouseStatus, Visit } from '@/lib/records/types';

import { withWishes } from './noteLines';

function paragraphs(...blocks: (string | undefined)[][]): string {
  return blocks
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

function callLine(call: Visit): string {
  const heading = `${formatDateTime(call.at)}: ${OUTCOME_LABELS[call.outcome]}`;
  return hasNotes(call) ? `${heading}. ${withWishes(call.notes, call)}` : heading;
}

/** One person, and nothing about anyone else at their house. */
export function returnVisitMessage(
  records: Records,
  id: string,
  { withCalls }: { withCalls: boolean },
): string {
  const person = mustGet(records, 'returnVisits', id);
  const place = placeOf(records, person.houseId);
  const nextVisitAt = person.state === 'active' ? person.nextVisitAt : undefined;
  return paragraphs(
    [
      person.personLabel,
      fullAddress(place),
      place.house.doNotCall ? FLAG_WARNING : undefined,
      nextVisitAt && `Next visit: ${formatDateTime(nextVisitAt)}`,
      person.interests && `Interests: ${person.interests}`,
      person.requests && `Requests: ${person.requests}`,
    ],
    withCalls ? callsOn(records, person).map(callLine) : [],
  );
}

/** The addresses of these doors, street by street, with those streets' do-not-calls. */
export function doorsMessage(records: Records, houseIds: readonly string[]): string {
  const chosen = new Set(houseIds);
  const streets = new Set(houseIds.map((id) => placeOf(records, id).street));
  return paragraphs(
    ...[...streets].map((street) => {
      const houses = orderedHouses(records, street.id);
      const flagged = houses.filter(({ doNotCall }) => doNotCall).map(houseLabel);
      const others = houses.filter(({ id, doNotCall }) => chosen.has(id) && !doNotCall).map(houseLabel);
      return [`${street.name}: ${others.join(', ')}`, flagged[0] && `Do not call: ${flagged.join(', ')}`];
    }),
  );
}

/** The not-at-homes of a territory or one of its streets, followed by its do-not-calls. */
export function notAtHomeMessage(records: Records, territoryId: string, streetId?: string): string {
  const territory = mustGet(records, 'territories', territoryId);
  const streets = streetId ? [mustGet(records, 'streets', streetId)] : orderedStreets(records, territoryId);
  const byStreet = (status: HouseStatus, lineOf: (house: House) => string): string[][] =>
    streets.flatMap((street) => {
      const houses = orderedHouses(records, street.id).filter(
        ({ id }) => houseSummary(records, id).status === status,
      );
      return houses.length > 0 ? [[street.name, ...houses.map(lineOf)]] : [];
    });
  const notAtHome = byStreet(
    'not_at_home',
    (house) => `${houseLabel(house)} (tried ${triesAt(records, house.id).map(formatWeekdayTime).join(', ')})`,
  );
  const doNotCall = byStreet('do_not_call', houseLabel);
  return paragraphs(
    [`Not at home: ${territoryTitle(territory)}`, territory.town],
    ...(notAtHome.length > 0 ? notAtHome : [['None']]),
    doNotCall.length > 0 ? ['Do not call:'] : [],
    ...doNotCall,
  );
}
