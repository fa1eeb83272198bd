import { plainDigits } from '@/lib/basics/text';
import { FIELDS } from '@/lib/records/fields/table';
import { InputError, MAX_HOUSES_AT_ONCE, refuseIfAny, textProblem } from '@/lib/records/limits';
import type { HouseNumber } from '@/lib/records/types';

// Each way of typing many houses at once. A problem is reported under the name of its input.

const MAX_DIGITS = 9;
const MAX_DOORS_PER_FLOOR = 99;
const ALPHABET = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const LETTER = /^\s*[a-z]\s*$/i;
/** Unseen, but they come along with digits copied from right-to-left text. */
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;

export const BUILDING_RULE = { ...FIELDS.houses.number, label: 'Building' };

function wholeNumberProblem(typed: string): string | undefined {
  if (!/^\d+$/.test(typed)) return 'Enter a whole number, such as 12';
  return typed.length > MAX_DIGITS ? `Use at most ${MAX_DIGITS} digits` : undefined;
}

function wholeNumbers<Field extends string>(
  typed: Record<NoInfer<Field>, string>,
  fields: Field[],
): Record<Field, number> {
  const entries = fields.map(
    (field) => [field, plainDigits(typed[field]).replace(DIRECTION_MARKS, '').trim()] as const,
  );
  refuseIfAny(Object.fromEntries(entries.map(([field, text]) => [field, wholeNumberProblem(text)])));
  return Object.fromEntries(entries.map(([field, text]) => [field, Number(text)])) as Record<Field, number>;
}

function refuseTooMany(field: string, count: number): void {
  if (count <= MAX_HOUSES_AT_ONCE) return;
  throw new InputError({
    [field]: `That makes ${count.toLocaleString('en')} houses. Add at most ${MAX_HOUSES_AT_ONCE} at a time.`,
  });
}

function countUp<Field extends string>(
  typed: Record<NoInfer<Field>, string>,
  [first, last]: [Field, Field],
  step: number,
): string[] {
  const { [first]: from, [last]: to } = wholeNumbers(typed, [first, last]);
  if (to < from) throw new InputError({ [last]: `The range runs backwards. Enter ${from} or more.` });
  const count = Math.floor((to - from) / step) + 1;
  refuseTooMany(last, count);
  return Array.from({ length: count }, (_, index) => String(from + index * step));
}

function lettersBetween({ firstUnit, lastUnit }: Record<'firstUnit' | 'lastUnit', string>): string[] {
  const problemOf = (typed: string): string | undefined =>
    LETTER.test(typed) ? undefined : 'Enter one letter, A to Z';
  refuseIfAny({ firstUnit: problemOf(firstUnit), lastUnit: problemOf(lastUnit) });
  const [from = 0, to = 0] = [firstUnit, lastUnit].map((typed) =>
    ALPHABET.indexOf(typed.trim().toUpperCase()),
  );
  if (to < from)
    throw new InputError({ lastUnit: `The range runs backwards. Enter ${ALPHABET[from]} or later.` });
  return ALPHABET.slice(from, to + 1);
}

function inBuilding(building: string, units: () => string[]): HouseNumber[] {
  refuseIfAny({ building: textProblem(BUILDING_RULE, building) });
  return units().map((unit) => ({ number: building.trim(), unit }));
}

export function rangeOfHouses(typed: { from: string; to: string; step: 1 | 2 }): HouseNumber[] {
  return countUp(typed, ['from', 'to'], typed.step).map((number) => ({ number }));
}

export function listOfHouses(list: string): HouseNumber[] {
  const numbers = list
    .split(/[,;\n，、؛،]/)
    .map((number) => number.trim())
    .filter(Boolean);
  if (numbers.length === 0) throw new InputError({ list: 'Enter at least one house number' });
  refuseTooMany('list', numbers.length);
  refuseIfAny({ list: numbers.map((number) => textProblem(FIELDS.houses.number, number)).find(Boolean) });
  return numbers.map((number) => ({ number }));
}

export function rangeOfUnits(
  typed: Record<'building' | 'firstUnit' | 'lastUnit', string> & { isLettered?: boolean },
): HouseNumber[] {
  return inBuilding(typed.building, () =>
    typed.isLettered || LETTER.test(typed.firstUnit)
      ? lettersBetween(typed)
      : countUp(typed, ['firstUnit', 'lastUnit'], 1),
  );
}

interface Floors extends Record<'building' | 'floors' | 'doors', string> {
  isLettered?: boolean;
  /** Besides the floors counted. */
  hasGroundFloor?: boolean;
}

/** Two floors of two doors are 101, 102, 201 and 202, or 1A, 1B, 2A and 2B. A ground floor's start with G. */
export function floorsOfUnits({ isLettered, hasGroundFloor, ...typed }: Floors): HouseNumber[] {
  return inBuilding(typed.building, () => {
    const { floors, doors } = wholeNumbers(typed, ['floors', 'doors']);
    const mostDoors = isLettered ? ALPHABET.length : MAX_DOORS_PER_FLOOR;
    refuseIfAny({
      floors: floors < 1 && !hasGroundFloor ? 'Enter 1 or more' : undefined,
      doors: doors < 1 || doors > mostDoors ? `Enter 1 to ${mostDoors}` : undefined,
    });
    const lowest = hasGroundFloor ? 0 : 1;
    const count = (floors - lowest + 1) * doors;
    refuseTooMany('doors', count);
    return Array.from({ length: count }, (_, index) => {
      const door = index % doors;
      const floor = lowest + Math.floor(index / doors);
      return `${floor || 'G'}${isLettered ? ALPHABET[door] : String(door + 1).padStart(2, '0')}`;
    });
  });
}
