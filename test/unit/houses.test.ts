import { addHouses, addRange, editHouse, moveNamedHouse } from '@/lib/actions/houses';
import { saveVisit } from '@/lib/actions/saveVisit';
import { editStreet } from '@/lib/actions/streets';
import {
  ALL_BLANK,
  batchOf,
  splitBatch,
  withUnitsApart,
  type BatchValues,
} from '@/lib/addresses/typedBatches';
import { houseLabel } from '@/lib/places/address';
import { namedBuildings, orderedHouses } from '@/lib/places/order';
import type { HouseNumber } from '@/lib/records/types';
import { exportText, importInto, repositoryWith, treeOf } from '@/test/support/exchange';
import { aPerson, elmStreet } from '@/test/support/fixtures';

const BLANK: BatchValues = {
  ...ALL_BLANK,
  method: 'range',
  step: '1',
  numbering: 'run',
  marking: 'numbers',
  groundFloor: 'off',
};
const flats = (typed: Partial<BatchValues>) => batchOf('flats', { ...BLANK, building: '12', ...typed });
const range = (from: string, to: string) => batchOf('range', { ...BLANK, from, to, step: '2' });
const named = (...numbers: string[]) => numbers.map((number) => ({ number }));

async function streetOf(numbers: HouseNumber[]) {
  const repository = await repositoryWith(elmStreet(0));
  repository.save(addHouses('elm', numbers));
  return { repository, labels: () => orderedHouses(repository.records, 'elm').map(houseLabel).join() };
}

test.each<[Partial<BatchValues>, string]>([
  [{ firstUnit: 'e', lastUnit: ' H' }, 'E F G H'],
  [{ numbering: 'floors', floors: '2', doors: '2', groundFloor: 'on' }, 'G01 G02 101 102 201 202'],
  [{ numbering: 'floors', floors: '١', doors: '۲', groundFloor: 'on', marking: 'letters' }, 'GA GB 1A 1B'],
])('flats typed as %j are %s, and sort that way', async (typed, units) => {
  const { labels } = await streetOf(flats(typed).reverse());
  expect(labels().replaceAll('12 unit ', '').replaceAll(',', ' ')).toBe(units);
});

test.each<[Partial<BatchValues>, string]>([
  [{ firstUnit: 'D', lastUnit: 'A' }, 'The range runs backwards. Enter D or later.'],
  [{ firstUnit: 'A', lastUnit: '4' }, 'Enter one letter, A to Z'],
  [{ numbering: 'floors', floors: '2', doors: '27', marking: 'letters' }, 'Enter 1 to 26'],
  [{ numbering: 'floors', floors: '50', doors: '10', groundFloor: 'on' }, 'That makes 510 houses.'],
])('flats typed as %j are refused', (typed, problem) => {
  expect(() => flats(typed)).toThrow(problem);
});

test.each([
  ['٨', '١٢'],
  ['۸', '\u200f۱۲'],
  ['८', '१२'],
  ['８', '12'],
])('a range from %s to %s is 8, 10 and 12', (from, to) => {
  expect(range(from, to)).toEqual(named('8', '10', '12'));
});

test('a range skips a number that has flats, or is there in other digits', async () => {
  const { repository, labels } = await streetOf([{ number: '12', unit: 'A' }, { number: '١٤' }]);
  repository.save(addRange('elm', range('10', '16')));
  expect(labels()).toBe('10,12 unit A,١٤,16');
});

test('a range inside a list only covers its numbers, so it too skips those already there', () => {
  const { covered } = splitBatch(
    'list',
    { ...BLANK, list: '2 4, 7-9, Barn' },
    named('2', '4', '7', '8', '9', 'Barn'),
  );
  expect(covered).toEqual(named('7', '8', '9'));
});

test('named houses move with their flats, after the numbers, and a new one joins at the end', async () => {
  const court = ['1', '2'].map((unit) => ({ number: 'Court', unit }));
  const { repository, labels } = await streetOf([
    ...named('Yew', 'Barn'),
    ...court,
    ...named('Barn 2', 'Plot 7', '9'),
  ]);
  expect(labels()).toBe('9,Plot 7,Yew,Barn,Court unit 1,Court unit 2,Barn 2');
  repository.save(moveNamedHouse(namedBuildings(repository.records, 'elm')[3].id, -3));
  repository.save(addHouses('elm', named('Ash', '10')));
  expect(labels()).toBe('9,10,Court unit 1,Court unit 2,Plot 7,Yew,Barn,Barn 2,Ash');
});

test('a house’s new pin reaches those who had its old one, and nobody with a pin of their own', async () => {
  const repository = await repositoryWith({
    ...elmStreet(),
    returnVisits: [aPerson('h1', { id: 'same' }), aPerson('h1', { id: 'own', lat: 9, lng: 9 })],
  });
  repository.save(editHouse('h1', { lat: 1, lng: 1 }));
  repository.save(editHouse('h1', { lat: 2, lng: 2 }));
  expect(['same', 'own'].map((id) => repository.records.get('returnVisits', id)?.lat)).toEqual([2, 9]);
});

test('a note can be given to one of two namesakes, and an emptied one is stored as absent', async () => {
  const lists = elmStreet(2);
  lists.houses[1].number = '1';
  lists.streets.push({ ...lists.streets[0], id: 'twin' });
  const repository = await repositoryWith(lists);
  const notes = () => [
    repository.records.get('houses', 'h1')?.notes,
    repository.records.get('streets', 'elm')?.notes,
  ];
  for (const [typed, stored] of [
    ['Dog', 'Dog'],
    [' ', undefined],
  ]) {
    repository.save(editHouse('h1', { notes: typed }));
    repository.save(editStreet('elm', { notes: typed }));
    expect(notes()).toEqual([stored, stored]);
  }
});

test('notes, pins, order and Call again reach another phone by a backup, and no text leaves with notes off', async () => {
  const { repository } = await streetOf(named('Yew', 'Barn'));
  const { records } = repository;
  const other = await repositoryWith({});
  await importInto(other, exportText(records));

  const houseId = orderedHouses(records, 'elm')[1].id;
  const input = { outcome: 'conversation', scripture: 'SECRET', left: 'SECRET' } as const;
  repository.save(moveNamedHouse(houseId, -1));
  repository.save(editHouse(houseId, { notes: 'SECRET', lat: 1, lng: 2 }));
  repository.save(editStreet('elm', { notes: 'SECRET' }));
  repository.save(
    saveVisit({ houseId }, { input, callAgain: { personLabel: 'SECRET', nextTopic: 'SECRET' } }),
  );
  await importInto(other, exportText(records));
  expect(treeOf(other.records)).toMatchObject(treeOf(records));
  expect(exportText(records, { contents: 'no_notes' })).not.toContain('SECRET');
});

test('release 1.0’s draft of a run of flats is not read as a range of houses', () => {
  const typed = { building: '5', from: '1', to: '30' };
  expect(withUnitsApart(typed, 'flats')).toEqual({ building: '5', firstUnit: '1', lastUnit: '30' });
  expect(withUnitsApart(typed, 'range')).toBe(typed);
  expect(withUnitsApart({ ...typed, marking: 'numbers' }, 'flats')).toMatchObject(typed);
});
