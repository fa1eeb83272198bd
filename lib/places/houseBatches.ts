import { FIELDS } from '@/lib/records/fields/table';
import { InputError, MAX_HOUSES_AT_ONCE, refuseIfAny, textProblem } from '@/lib/records/limits';
import type { HouseNumber } from '@/lib/records/types';

// Each way of typing many houses at once. A problem is reported under the name of its input.

const MAX_DIGITS = 9;
const MAX_DOORS_PER_FLOOR = 99;

export const BUILDING_RULE = { ...FIELDS.houses.number, label: 'Building' };

function wholeNumberProblem(typed: string): string | undefined {
  if (!/^\d+$/.test(typed)) return 'Enter a whole number, such as 12';
  return typed.length > MAX_DIGITS ? `Use at most ${MAX_DIGITS} digits` : undefined;
}

function wholeNumbers<Field extends string>(typed: Record<Field, string>): Record<Field, number> {
  const entries = Object.entries<string>(typed).map(
    ([field, text]) => [field, text.normalize('NFKC').trim()] as const,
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

function countUp(typed: { from: string; to: string }, step: number): string[] {
  const { from, to } = wholeNumbers({ from: typed.from, to: typed.to });
  if (to < from) throw new InputError({ to: `The range runs backwards. Enter ${from} or more.` });
  const count = Math.floor((to - from) / step) + 1;
  refuseTooMany('to', count);
  return Array.from({ length: count }, (_, index) => String(from + index * step));
}

function inBuilding(building: string, units: () => string[]): HouseNumber[] {
  refuseIfAny({ building: textProblem(BUILDING_RULE, building) });
  return units().map((unit) => ({ number: building.trim(), unit }));
}

export function rangeOfHouses(typed: { from: string; to: string; step: 1 | 2 }): HouseNumber[] {
  return countUp(typed, typed.step).map((number) => ({ number }));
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

export function rangeOfUnits(typed: { building: string; from: string; to: string }): HouseNumber[] {
  return inBuilding(typed.building, () => countUp(typed, 1));
}

/** Two floors of three doors are 101, 102, 103, 201, 202 and 203. */
export function floorsOfUnits(typed: { building: string; floors: string; doors: string }): HouseNumber[] {
  return inBuilding(typed.building, () => {
    const { floors, doors } = wholeNumbers({ floors: typed.floors, doors: typed.doors });
    refuseIfAny({
      floors: floors < 1 ? 'Enter 1 or more' : undefined,
      doors: doors < 1 || doors > MAX_DOORS_PER_FLOOR ? `Enter 1 to ${MAX_DOORS_PER_FLOOR}` : undefined,
    });
    refuseTooMany('doors', floors * doors);
    return Array.from({ length: floors * doors }, (_, index) =>
      String((Math.floor(index / doors) + 1) * 100 + (index % doors) + 1),
    );
  });
}
