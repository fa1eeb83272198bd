import { groupBy } from '@/lib/basics/groupBy';
import { MAX_HOUSES_AT_ONCE } from '@/lib/records/limits';
import type { HouseNumber } from '@/lib/records/types';

// Doors as a message writes them: short for a person, and with only one reading when pasted back.

const WHOLE_NUMBER = /^[1-9]\d*$/;
const PLAIN_NUMBER = /^[1-9]\d{0,4}[a-z]?$/i;
const PLAIN_UNIT = /^(\d{1,4}[a-z]?|[a-z]\d{0,4})$/i;
const SHORTEST_RANGE = 4;
/** The reader takes only so many in a row, so a longer list names its building again. */
const MOST_UNITS_IN_A_ROW = 200;

export function inQuotes(text: string): string {
  return `"${text.replace(/"/g, '""').replace(/\s+/g, ' ')}"`;
}

function numberName(number: string): string {
  return PLAIN_NUMBER.test(number) ? number : inQuotes(number);
}

function unitName(unit: string): string {
  return PLAIN_UNIT.test(unit) ? unit : inQuotes(unit);
}

/** `12`, `12 unit 4`, or in quotes where it could be taken for a range, a list or a street: `"413-419"`. */
export function doorName({ number, unit }: HouseNumber): string {
  return unit ? `${numberName(number)} unit ${unitName(unit)}` : numberName(number);
}

interface Series {
  steps: readonly number[];
  nameOf: (text: string) => string;
  afterRange: (first: number, step: number) => string;
}

const STREET: Series = {
  steps: [1, 2],
  nameOf: numberName,
  afterRange: (first, step) => (step === 1 ? ' all' : first % 2 === 1 ? ' odd' : ' even'),
};
const BUILDING: Series = { steps: [1], nameOf: unitName, afterRange: () => '' };

/** Names each text in turn, except that the longest run from each whole number becomes one range. */
function withRanges(texts: readonly string[], { steps, nameOf, afterRange }: Series): string[] {
  const isCounted = (text: string): boolean => WHOLE_NUMBER.test(nameOf(text));
  const unlisted = new Set(texts.filter(isCounted).map(Number));
  const runFrom = (first: number, step: number): { step: number; length: number } => {
    let length = 0;
    while (length < MAX_HOUSES_AT_ONCE && unlisted.has(first + length * step)) length += 1;
    return { step, length };
  };

  return texts.flatMap((text) => {
    if (!isCounted(text)) return nameOf(text);
    const first = Number(text);
    if (!unlisted.has(first)) return [];
    const run = steps.map((step) => runFrom(first, step)).reduce((a, b) => (b.length > a.length ? b : a));
    const last = run.length < SHORTEST_RANGE ? first : first + (run.length - 1) * run.step;
    for (let number = first; number <= last; number += run.step) unlisted.delete(number);
    return last === first ? text : `${first}-${last}${afterRange(first, run.step)}`;
  });
}

function buildingLists(number: string, flats: readonly HouseNumber[]): string[] {
  if (flats.length === 1) return flats.map(doorName);
  const units = withRanges(
    flats.map(({ unit = '' }) => unit),
    BUILDING,
  );
  const lists: string[] = [];
  while (units.length > 0)
    lists.push(`${numberName(number)} units ${units.splice(0, MOST_UNITS_IN_A_ROW).join(', ')}`);
  return lists;
}

/** "2-20 even, 24, 26a; 30 units 101-112, 201-212", from houses in the street's order. */
export function doorList(houses: readonly HouseNumber[]): string {
  const numbers = houses.flatMap(({ number, unit }) => (unit ? [] : number));
  const buildings = groupBy(
    houses.filter(({ unit }) => unit),
    ({ number }) => number,
  );
  return [
    withRanges(numbers, STREET).join(', '),
    ...[...buildings].flatMap(([number, flats]) => buildingLists(number, flats)),
  ]
    .filter(Boolean)
    .join('; ');
}
