import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { currentInstant, type Instant } from '@/lib/basics/instants';
import { houseSummary } from '@/lib/doors/status';
import { triesAt } from '@/lib/doors/tries';
import { formatDate, formatDateTime, formatWeekdayTime } from '@/lib/format/dates';
import { FLAG_WARNING, OUTCOME_LABELS } from '@/lib/format/words';
import { fullAddress, placeOf } from '@/lib/places/address';
import { callsOn, orderedHouses, orderedStreets } from '@/lib/places/order';
import { mustGet, type Records } from '@/lib/records/records';
import type { House, HouseStatus, ReturnVisit, Street, Visit } from '@/lib/records/types';
import { newestWishes } from '@/lib/returnVisits/wishes';

import { doorList, doorName, inQuotes } from './doorList';
import { writtenTitle } from './names';
import { privateTexts, visitText } from './noteLines';
import { partnerDoors, type PartnerChoice } from './parts';

type Lines = (string | false | undefined)[];

const REPLY_LINES = ['Not at home:', 'Spoke:', 'New do not call:'];
const DAYS_IN_WEEK = 7;

function paragraphs(...blocks: Lines[]): string {
  return blocks
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

function callLine(call: Visit): string {
  return [`${formatDateTime(call.at)}: ${OUTCOME_LABELS[call.outcome]}`, visitText(call)]
    .filter(Boolean)
    .join('. ');
}

function stateLine({ state, closedAt, nextVisitAt }: ReturnVisit): string | undefined {
  if (state === 'closed') return closedAt ? `Closed on ${formatDate(closedAt)}` : 'Closed';
  return nextVisitAt && `Next visit: ${formatDateTime(nextVisitAt)}`;
}

/** One person, and nothing about anyone else at their house. */
export function returnVisitMessage(
  records: Records,
  id: string,
  { withCalls }: { withCalls: boolean },
): string {
  const person = mustGet(records, 'returnVisits', id);
  const place = placeOf(records, person.houseId);
  const asShown = { ...person, ...newestWishes(records, person) };
  const [label, ...details] = privateTexts('returnVisits', asShown, 'personal');
  return paragraphs(
    [label, fullAddress(place), place.house.doNotCall && FLAG_WARNING, stateLine(person), ...details],
    withCalls ? callsOn(records, person).map(callLine) : [],
  );
}

function streetName({ name }: Street): string {
  return /[:"\n]/.test(name) ? inQuotes(name) : name;
}

function streetLine(street: Street, houses: readonly House[]): string {
  return `${streetName(street)}: ${doorList(houses)}`.trimEnd();
}

/** Whichever doors are listed, every do-not-call of the street follows: whoever reads it may cross the road. */
function streetWithFlags(records: Records, street: Street, houses: readonly House[]): Lines {
  const flagged = orderedHouses(records, street.id).filter(({ doNotCall }) => doNotCall);
  return [streetLine(street, houses), flagged.length > 0 && `Do not call: ${doorList(flagged)}`];
}

/** The addresses of some doors in one territory. */
export function doorsMessage(records: Records, houseIds: readonly string[]): string {
  const chosen = new Set(houseIds);
  const places = houseIds.map((id) => placeOf(records, id));
  const streets = [...new Set(places.map(({ street }) => street))];
  const isListed = ({ id, doNotCall }: House): boolean => chosen.has(id) && !doNotCall;
  return paragraphs(
    [places[0] && writtenTitle(records, places[0].territory)],
    ...streets.map((street) => [streetLine(street, orderedHouses(records, street.id).filter(isListed))]),
  );
}

/** A partner's doors, with lines for them to fill in and send back. */
export function partnerMessage(records: Records, choice: PartnerChoice): string {
  return paragraphs(
    [
      writtenTitle(records, mustGet(records, 'territories', choice.territoryId)),
      'Please fill in and send back.',
    ],
    ...partnerDoors(records, choice).map(({ street, houses }) => [
      ...streetWithFlags(records, street, houses),
      ...REPLY_LINES,
    ]),
  );
}

/** A weekday alone is clear only within the last week. */
function triesText(tries: readonly Instant[], now: Instant): string {
  const isRecent = (at: Instant): boolean => {
    const daysAgo = differenceInCalendarDays(now, at);
    return daysAgo >= 0 && daysAgo < DAYS_IN_WEEK;
  };
  return tries.every(isRecent)
    ? tries.map(formatWeekdayTime).join(', ')
    : tries.map((at) => formatDateTime(at)).join('; ');
}

/** The not-at-homes of a territory or one of its streets, followed by its do-not-calls. */
export function notAtHomeMessage(
  records: Records,
  territoryId: string,
  streetId?: string,
  now = currentInstant(),
): string {
  const territory = mustGet(records, 'territories', territoryId);
  const onlyStreet = streetId === undefined ? undefined : mustGet(records, 'streets', streetId);
  const streets = onlyStreet ? [onlyStreet] : orderedStreets(records, territoryId);
  const byStreet = (status: HouseStatus, lineOf: (house: House) => string): Lines[] =>
    streets.flatMap((street) => {
      const houses = orderedHouses(records, street.id).filter(
        ({ id }) => houseSummary(records, id).status === status,
      );
      return houses.length > 0 ? [[streetName(street), ...houses.map(lineOf)]] : [];
    });
  const notAtHome = byStreet(
    'not_at_home',
    (house) => `${doorName(house)} (tried ${triesText(triesAt(records, house.id), now)})`,
  );
  const doNotCall = byStreet('do_not_call', doorName);
  return paragraphs(
    [`Not at home: ${writtenTitle(records, territory)}`, territory.town],
    ...notAtHome,
    [notAtHome.length === 0 && (onlyStreet ? `None on ${streetName(onlyStreet)}` : 'None')],
    [doNotCall.length > 0 && 'Do not call:'],
    ...doNotCall,
  );
}
