import { groupBy } from '@/lib/basics/groupBy';
import { compareStrings, naturalKey, sortedBy } from '@/lib/basics/text';
import type { House } from '@/lib/records/types';

const HAS_DIGIT = /\d/;
const STARTS_WITH_DIGIT = /^\d/;
const COUNT_AT_END = / \d+$/;
const ON_GROUND_FLOOR = /^g(\d+|[a-z])$/;

export function isNamed({ number }: Pick<House, 'number'>): boolean {
  return !STARTS_WITH_DIGIT.test(naturalKey(number));
}

/** G01 and GA come before the numbered floors, in a building that has any. */
function inUnitOrder(doors: House[]): House[] {
  if (doors.length === 1) return doors;
  const hasFloors = doors.some(({ unit = '' }) => STARTS_WITH_DIGIT.test(unit));
  return sortedBy(doors, ({ unit, id }) => {
    const key = unit ? naturalKey(unit) : '';
    return `${hasFloors && ON_GROUND_FLOOR.test(key) ? '\u0001' : ''}${key}\u0000${id}`;
  });
}

/** Numbers in natural order, then the names that were put in order by hand, then other names as they were added. */
export function inHouseOrder(houses: readonly House[]): House[] {
  const buildings = groupBy(houses, ({ number }) => naturalKey(number));
  const natural: string[] = [];
  const named: { key: string; place: number; addedAt: string }[] = [];

  buildings.forEach((doors, key) => {
    if (STARTS_WITH_DIGIT.test(key)) return natural.push(key);
    const place = doors.reduce((least, { sortIndex = least }) => Math.min(least, sortIndex), Infinity);
    // "Plot 7" is a number of sorts, but "Barn 2" beside "Barn" is a second house of that name.
    const stem = key.replace(COUNT_AT_END, '');
    const isNumbered = HAS_DIGIT.test(stem) || !buildings.has(stem);
    if (isNumbered && place === Infinity) return natural.push(key);
    const [addedAt = ''] = doors.map(({ createdAt }) => createdAt).sort();
    return named.push({ key, place, addedAt });
  });

  named.sort((a, b) => a.place - b.place || compareStrings(a.addedAt + a.key, b.addedAt + b.key));
  return [...natural.sort(), ...named.map(({ key }) => key)].flatMap((key) =>
    inUnitOrder(buildings.get(key) ?? []),
  );
}
