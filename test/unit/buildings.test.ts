import { storeRecords } from '@/dev/samples/storeRecords';
import { setDoNotCall } from '@/lib/actions/doNotCall';
import { LETTER_SENT, logAtEach, renameBuilding } from '@/lib/actions/doors';
import { logVisit } from '@/lib/actions/visits';
import { buildingNumbered, buildingProgress, isBuilding, rowsOf } from '@/lib/doors/buildings';
import { cursorAt, followVisits } from '@/lib/doors/cursor';
import { layOutGrid } from '@/lib/doors/grid';
import type { House } from '@/lib/records/types';
import { elmStreet } from '@/test/support/fixtures';
import { flatsOf } from '@/test/support/flats';
import { MemoryStore } from '@/test/support/MemoryStore';
import { nextId, openReady } from '@/test/support/repository';

async function wharfHouse(others: House[] = []) {
  const store = new MemoryStore();
  await storeRecords(
    store,
    { ...elmStreet(0), houses: [...flatsOf('Wharf House', 2, 4), ...others] },
    nextId,
  );
  const repository = await openReady(store);
  const { records } = repository;
  return { repository, records, building: buildingNumbered(records, 'elm', 'wharf  house')! };
}

test('flats become one row from eight units, and that row holds the doors shown', () => {
  const sizes = (all: House[], shown = all) =>
    rowsOf(all, shown).map((row) => (isBuilding(row) ? row.houses.length : 'door'));
  const street = [...elmStreet(1).houses, ...flatsOf('2', 1, 8)];
  expect(sizes(flatsOf('2', 1, 7))).toEqual(Array(7).fill('door'));
  expect(sizes(street)).toEqual(['door', 8]);
  expect(sizes(street, street.slice(0, 3))).toEqual(['door', 2]);
});

test.each([
  [12, 6, [6, 6, 6, 6]],
  [4, 6, [4, 4]],
  [7, 6, [4, 3, 4, 3]],
  [2, 6, [4]],
  [12, 20, [12, 12]],
])('two floors of %i doors, with room for %i, make rows of %j', (doors, room, lengths) => {
  const flats = flatsOf('2', 2, doors);
  expect(layOutGrid(flats, flats, room).rows.map(({ length }) => length)).toEqual(lengths);
});

test('a ground floor and lettered doors start rows too, and filtered doors run on', () => {
  const [flat] = flatsOf('2', 1, 1);
  const flats = ['GA', 'GB', 'GC', '1A', '1B', '1C', '2A', '2B', '2C'].map((unit) => ({ ...flat, unit }));
  const rows = (shown: House[]) =>
    layOutGrid(flats, shown, 6).rows.map((row) => row.map(({ unit }) => unit).join());
  expect(rows(flats)).toEqual(['GA,GB,GC', '1A,1B,1C', '2A,2B,2C']);
  expect(rows(flats.slice(2, 5))).toEqual(['GC,1A,1B']);
});

test('the chosen door moves past finished doors, comes back on Undo, and ends at any that were skipped', async () => {
  const { repository, records, building } = await wharfHouse();
  repository.save(setDoNotCall('f103'));
  repository.save(logVisit('f104', { outcome: 'conversation' }));
  let cursor = cursorAt(records, 'f102');
  repository.subscribe(() => (cursor = followVisits(records, building.houses, cursor)));
  const knock = () => repository.save(logVisit(cursor.houseId, { outcome: 'not_at_home' }));

  const [first, second] = [knock(), knock()];
  expect(cursor.houseId).toBe('f202');
  repository.save(second.undo);
  repository.save(first.undo);
  expect(cursor.houseId).toBe('f102');

  const way = Array.from({ length: 6 }, () => knock() && cursor.houseId);
  expect(way).toEqual(['f201', 'f202', 'f203', 'f204', 'f101', 'f101']);
});

test('a building is renamed as one, unless a door would then be listed twice', async () => {
  const { repository, records, building } = await wharfHouse([{ ...flatsOf('9', 1, 1)[0], id: 'other' }]);
  expect(() => repository.save(renameBuilding(building, '9'))).toThrow(
    '9 unit 101 is already on this street',
  );
  expect(() => repository.save(renameBuilding(building, ' '))).toThrow('Building required');
  repository.save(renameBuilding(building, 'WHARF HOUSE'));
  repository.save(renameBuilding(building, ' 12 '));
  expect(records.list('houses').filter(({ number }) => number === '12')).toHaveLength(8);
});

test('letters are logged at one time, with their mark, and never at a do-not-call', async () => {
  const { repository, records, building } = await wharfHouse();
  repository.save(setDoNotCall('f103'));
  const at = '2026-12-01T10:00:00.000Z';
  const { undo } = repository.save(
    logAtEach(
      building.houses.map(({ id }) => id),
      { ...LETTER_SENT, at },
    ),
  );
  expect(records.list('visits')).toMatchObject(
    Array(7).fill({ outcome: 'literature_left', byLetter: true, at }),
  );
  expect(buildingProgress(records, building)).toMatchObject({
    answered: 7,
    doNotCall: 1,
    visited: 7,
    toDo: 0,
  });
  repository.save(undo);
  expect(records.list('visits')).toEqual([]);
});
