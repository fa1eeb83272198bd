import { MAX_HOUSES_AT_ONCE } from '@/lib/records/limits';
import type { HouseNumber } from '@/lib/records/types';

// Doors as a message writes them: short for a person, and with only one reading when pasted back.

const WHOLE_NUMBER = /^[1-9]\d{0,5}$/;
const PLAIN_NUMBER = /^[1-9]\d{0,5}[a-z]?$/i;
const PLAIN_UNIT = /^(\d+[a-z]?|[a-z]\d*)$/i;
const SHORTEST_RANGE = 4;

export function quoted(text: string): string {
  return `"${text.replace(/"/g, '""').replace(/\s+/g, ' ')}"`;
}

/** `12`, `12 unit 4`, or in quotes where it could be taken for a range, a list or a street: `"413-419"`. */
export function doorName({ number, unit }: HouseNumber): string {
  const building = PLAIN_NUMBER.test(number) ? number : quoted(number);
  return unit ? `${building} unit ${PLAIN_UNIT.test(unit) ? unit : quoted(unit)}` : building;
}

function wholeNumberOf({ number, unit }: HouseNumber): number | undefined {
  return !unit && WHOLE_NUMBER.test(number) ? Number(number) : undefined;
}

/** Takes the longest run that starts at `first` out of `unlisted`, and names it. */
function takeRun(unlisted: Set<number>, first: number): string {
  const runOf = (step: number): number[] => {
    const run: number[] = [];
    for (let next = first; unlisted.has(next) && run.length < MAX_HOUSES_AT_ONCE; next += step)
      run.push(next);
    return run;
  };
  const [bothSides, oneSide] = [runOf(1), runOf(2)];
  const longest = oneSide.length > bothSides.length ? oneSide : bothSides;
  const run = longest.length >= SHORTEST_RANGE ? longest : [first];
  run.forEach((number) => unlisted.delete(number));
  if (run.length === 1) return String(first);
  const side = first % 2 === 1 ? 'odd' : 'even';
  return `${first}-${run.at(-1)} ${run === oneSide ? side : 'all'}`;
}

/** "2-20 even, 24, 26a", from houses in the street's order. */
export function doorList(houses: readonly HouseNumber[]): string {
  const unlisted = new Set(houses.flatMap((house) => wholeNumberOf(house) ?? []));
  return houses
    .flatMap((house) => {
      const number = wholeNumberOf(house);
      if (number === undefined) return doorName(house);
      return unlisted.has(number) ? takeRun(unlisted, number) : [];
    })
    .join(', ');
}
