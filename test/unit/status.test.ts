import { toInstant } from '@/lib/basics/instants';
import { RecordIndex } from '@/lib/changes/RecordIndex';
import { percentVisited, streetProgress } from '@/lib/doors/progress';
import { houseSummary, type HouseSummary } from '@/lib/doors/status';
import { timesTried } from '@/lib/doors/tries';
import { hiddenByFilter, housesToWalk, WHOLE_STREET } from '@/lib/doors/walking';
import { houseLabel } from '@/lib/places/address';
import { orderedHouses } from '@/lib/places/order';
import type { House } from '@/lib/records/types';
import type { WalkingOrder } from '@/lib/records/walk';
import { caseRecords, CASES_TEXT } from '@/test/support/fixtures';

const records = new RecordIndex(caseRecords());
const [street] = JSON.parse(CASES_TEXT).territories[0].streets;
const houses: (House & HouseSummary)[] = street.houses;

test.each(houses.map((house) => [houseLabel(house), house] as const))('case house %s', (_label, expected) => {
  const { status, notAtHomeCount, lastVisitAt = null } = houseSummary(records, expected.id);
  expect([status, notAtHomeCount, lastVisitAt]).toEqual([
    expected.status,
    expected.notAtHomeCount,
    expected.lastVisitAt,
  ]);
});

test('the case street has 13 of 18 visited, 6 not at home and 8 to do', () => {
  expect(streetProgress(records, street.id)).toMatchObject({
    visited: 13,
    houses: 18,
    notAtHome: 6,
    toDo: 8,
  });
});

test.each([
  [0, 0, 0],
  [0, 500, 0],
  [1, 500, 1],
  [13, 18, 72],
  [499, 500, 99],
  [500, 500, 100],
])('%i of %i reads %i%%', (visited, total, percent) => {
  expect(percentVisited({ visited, houses: total })).toBe(percent);
});

test.each<[Partial<WalkingOrder>, string]>([
  [{ filter: 'to_do' }, '1,2,4,7,8,9,12,12A,14,15'],
  [{ filter: 'not_at_home', side: 'even', reversed: true }, '14,12A,12,8,4,2'],
  [{ side: 'odd' }, '1,3,5,7,9,11,15,Blue farmhouse'],
])('walking %j keeps do-not-calls in view', (change, labels) => {
  const order = { ...WHOLE_STREET, ...change };
  const all = orderedHouses(records, street.id);
  const walk = housesToWalk(all, order, hiddenByFilter(records, all, order.filter));
  expect(walk.map(houseLabel).join()).toBe(labels);
});

test.each([
  [['2027-01-07T16:59'], ['weekday_daytime']],
  [['2027-01-07T17:00'], ['weekday_evening']],
  [
    ['2027-01-09T18:00', '2027-01-08T09:00', '2027-01-08T19:00'],
    ['weekday_daytime', 'weekday_evening', 'weekend'],
  ],
])('tries at %j cover %j', (tries, times) => {
  expect(timesTried(tries.map((time) => toInstant(new Date(time))))).toEqual(times);
});
