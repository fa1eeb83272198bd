import { cachedByIdentity } from '@/lib/basics/cachedByIdentity';
import { compareStrings, plainDigits } from '@/lib/basics/text';
import { houseLabel } from '@/lib/places/address';
import { looseHouseKey } from '@/lib/places/identity';
import { orderedHouses } from '@/lib/places/order';
import { cachedById, type Records } from '@/lib/records/records';
import type { House, HouseNumber } from '@/lib/records/types';

import { buildingNumbered, type Building } from './buildings';
import { houseSummary } from './status';

const NUMBERED = /^(\D*)(\d{1,9})(?!\d)(.*)$/;
const LETTER = /^[a-z]$/i;
const ALONG_ONE_SIDE = 2;
/** A longer stride between two doors is taken for a gap in the street. */
const LONGEST_STRIDE = 10;

/** "Plot 12b" in its three parts. */
interface Numbered {
  before: string;
  value: number;
  after: string;
}

function readNumber(text: string): Numbered | undefined {
  const [, before = '', digits, after = ''] = NUMBERED.exec(plainDigits(text.trim())) ?? [];
  return digits === undefined ? undefined : { before, value: Number(digits), after };
}

/** One up or down. Undefined for a name, and below 1. */
export function stepped(text: string, by: 1 | -1): string | undefined {
  const number = readNumber(text);
  return number && number.value + by >= 1 ? `${number.before}${number.value + by}` : undefined;
}

/** The latest first: those logged, or failing that those added. */
function lastTwoNumbers(records: Records, streetId: string): (Numbered | undefined)[] {
  const doors = orderedHouses(records, streetId).flatMap((house) => {
    const number = readNumber(house.number);
    return number ? { house, number, loggedAt: houseSummary(records, house.id).lastWorked?.createdAt } : [];
  });
  const logged = doors.filter(({ loggedAt }) => loggedAt !== undefined);
  const [last, ...earlier] = (logged.length > 0 ? logged : doors)
    .sort(
      (a, b) =>
        compareStrings(a.loggedAt ?? '', b.loggedAt ?? '') ||
        compareStrings(a.house.createdAt, b.house.createdAt),
    )
    .reverse();
  return [last?.number, earlier.find(({ house }) => house.number !== last?.house.number)?.number];
}

function nextLetter(last: Numbered, previous: Numbered): string | undefined {
  if (last.value !== previous.value || !LETTER.test(last.after) || !LETTER.test(previous.after))
    return undefined;
  const direction = compareStrings(last.after.toLowerCase(), previous.after.toLowerCase());
  return LETTER.exec(String.fromCharCode(last.after.charCodeAt(0) + direction))?.[0];
}

function strideBetween(from: number, to: number, isDoNotCall: (value: number) => boolean): number {
  const stride = to - from;
  if (stride === 0) return ALONG_ONE_SIDE;
  // Walking past a do-not-call does not lengthen the stride.
  if (Math.abs(stride) > ALONG_ONE_SIDE && isDoNotCall(from + stride / 2)) return stride / 2;
  const isRegular = Math.abs(stride) <= LONGEST_STRIDE || to % stride === 0;
  const hasStartedAgain = stride < -ALONG_ONE_SIDE && to + stride < 1;
  return isRegular && !hasStartedAgain ? stride : ALONG_ONE_SIDE;
}

/** Empty once a count downwards has run out. */
function following(records: Records, streetId: string, last: Numbered, previous = last): string {
  const letter = nextLetter(last, previous);
  if (letter) return `${last.before}${last.value}${letter}`;

  const isDoNotCall = (value: number): boolean =>
    doorNamed(records, streetId, `${last.before}${value}`).house?.doNotCall ?? false;
  const next = last.value + strideBetween(previous.value, last.value, isDoNotCall);
  return next >= 1 ? `${last.before}${next}` : '';
}

export const guessNextDoor = cachedById((records, streetId): string => {
  const [last, previous] = lastTwoNumbers(records, streetId);
  return last ? following(records, streetId, last, previous) : '1';
});

/** The guess on walking past this door without logging it. */
export function doorAfter(records: Records, streetId: string, text: string): string {
  const passed = readNumber(text);
  return passed ? following(records, streetId, passed, lastTwoNumbers(records, streetId)[0]) : '';
}

/** A do-not-call at 12A must be found under "12 a", and in another script's digits. */
function looseKey(label: string): string {
  return looseHouseKey({ number: plainDigits(label) }).replace(/ (?=\D)|(\D) /g, '$1');
}

const byLooseKey = cachedByIdentity(
  (street: readonly House[]) =>
    new Map<string, HouseNumber>([
      ...street.map(({ number }) => [looseKey(number), { number }] as const),
      ...street.map((house) => [looseKey(houseLabel(house)), house] as const),
    ]),
);

/** What the street already has under this text: one house, or the flats that share it as their number. */
export function doorNamed(
  records: Records,
  streetId: string,
  text: string,
): { house?: House; flats?: Building } {
  const exact = buildingNumbered(records, streetId, text);
  const like = exact ? undefined : byLooseKey(orderedHouses(records, streetId)).get(looseKey(text));
  const building = like ? buildingNumbered(records, streetId, like.number) : exact;
  const house = building?.houses.find(({ unit }) => unit === like?.unit);
  return house ? { house } : { flats: building };
}
