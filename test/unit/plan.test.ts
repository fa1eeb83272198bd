import * as fc from 'fast-check';

import { RecordIndex } from '@/lib/changes/RecordIndex';
import { callsByDay, dayToPlan } from '@/lib/plan/days';
import { formatDistance, metresBetween } from '@/lib/plan/distance';
import { shortestWay } from '@/lib/plan/shortestWay';
import { stopsOf } from '@/lib/plan/stops';
import type { Coordinates } from '@/lib/records/types';
import { groupByDueState } from '@/lib/returnVisits/due';
import { aPerson, elmStreet } from '@/test/support/fixtures';
import { runs } from '@/test/support/histories';

const local = (time: string) => new Date(time).toISOString();
const NOW = local('2027-01-07T08:00');

const place = fc
  .tuple(fc.nat(3000), fc.nat(3000))
  .map(([north, east]) => ({ lat: 51.5 + north / 1e5, lng: east / 1e5 }));
const places = (count: number) => fc.array(place, { minLength: count, maxLength: count });

function lengthOf(way: Coordinates[], start = way[0]) {
  return way.reduce((sum, stop, index) => sum + metresBetween(way[index - 1] ?? start, stop), 0);
}

/** Tries every order. */
function leastLength(stops: Coordinates[], start?: Coordinates) {
  const legsFrom = (from?: Coordinates) => stops.map((to) => (from ? metresBetween(from, to) : 0));
  const legs = stops.map(legsFrom);
  const isUsed = stops.map(() => false);
  let least = Infinity;
  const extend = (onward: number[], length: number, left: number) => {
    if (left === 0 && length < least) least = length;
    for (let next = 0; left > 0 && next < stops.length; next++) {
      if (isUsed[next]) continue;
      isUsed[next] = true;
      extend(legs[next], length + onward[next], left - 1);
      isUsed[next] = false;
    }
  };
  extend(legsFrom(start), 0, stops.length);
  return least;
}

test.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9])(
  'the way through %i stops is the shortest of all orders',
  (count) => {
    fc.assert(
      fc.property(places(count), fc.option(place, { nil: undefined, freq: 3 }), (stops, start) => {
        const way = shortestWay(stops, start);
        expect([way.length, new Set(way).size]).toEqual([count, count]);
        expect(lengthOf(way, start)).toBeCloseTo(leastLength(stops, start), 6);
      }),
      runs(25),
    );
  },
);

test('with ten stops, the quick way is within a twentieth of the shortest', () => {
  fc.assert(
    fc.property(places(10), place, (stops, start) => {
      expect(lengthOf(shortestWay(stops, start), start)).toBeLessThanOrEqual(
        leastLength(stops, start) * 1.05 + 1,
      );
    }),
    { seed: 1, numRuns: 4 },
  );
});

test('a day of 500 stops keeps every one, and follows a line from end to end', () => {
  const stops = Array.from({ length: 500 }, (_, index) => ({ lat: 0, lng: ((index * 137) % 500) / 1000 }));
  expect(shortestWay(stops, { lat: 0, lng: -1 })).toEqual([...stops].sort((a, b) => a.lng - b.lng));
});

test('distances follow the globe, across the date line too', () => {
  expect(metresBetween({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111_195, 0);
  expect(metresBetween({ lat: 60, lng: 0 }, { lat: 60, lng: 0.01 })).toBeCloseTo(556, 0);
  expect([248, 996, 2240, 9960].map(formatDistance)).toEqual(['250 m', '1.0 km', '2.2 km', '10 km']);
});

test('today has the overdue calls too, and another day only its own', () => {
  const times = { late: '2027-01-04T10:00', tonight: '2027-01-07T23:59', midnight: '2027-01-08T00:00' };
  const people = Object.entries(times).map(([id, time]) => aPerson('h1', { id, nextVisitAt: local(time) }));
  people.push(aPerson('h1'), aPerson('h1', { state: 'closed', nextVisitAt: NOW }));
  const days = [...callsByDay(groupByDueState(people, NOW), NOW)];
  expect(days.map(([day, calls]) => [day, ...calls.map(({ id }) => id)])).toEqual([
    ['2027-01-07', 'late', 'tonight'],
    ['2027-01-08', 'midnight'],
  ]);
});

test.each([undefined, 'soon', '2027-02-31', '2027-01-06'])('asked for %s, the plan is for today', (day) => {
  expect(dayToPlan(day, NOW)).toBe('2027-01-07');
});

test('those with no pin follow the shortest way by street, but keep their place by time', () => {
  const lists = elmStreet(10);
  lists.streets.push({ ...lists.streets[0], id: 'ash', name: 'Ash Lane' });
  lists.houses.push({ ...lists.houses[8], id: 'ash9', streetId: 'ash' });
  const calls = [
    aPerson('h10'),
    aPerson('h1', { lat: 0, lng: 0.02 }),
    aPerson('h2'),
    aPerson('h3', { lat: 0, lng: 0.01 }),
    aPerson('ash9'),
  ];
  const stops = (order: 'time' | 'shortest') =>
    stopsOf(new RecordIndex(lists), calls, order, { lat: 0, lng: 0 }).map(({ person, metres }) =>
      metres ? `${person.houseId} ${formatDistance(metres)}` : person.houseId,
    );
  expect(stops('shortest')).toEqual(['h3 1.1 km', 'h1 1.1 km', 'ash9', 'h2', 'h10']);
  expect(stops('time')).toEqual(['h10', 'h1 2.2 km', 'h2', 'h3 1.1 km', 'ash9']);
});
