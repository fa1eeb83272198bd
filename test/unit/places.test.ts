import { addHouses, editHouse, listedHousesProblem } from '@/lib/actions/houses';
import { addReturnVisit, editReturnVisit } from '@/lib/actions/returnVisits';
import { addStreet } from '@/lib/actions/streets';
import { saveTerritory } from '@/lib/actions/territories';
import { logVisit } from '@/lib/actions/visits';
import type { Action } from '@/lib/changes/changeSet';
import { houseLabel, placeOf } from '@/lib/places/address';
import { floorsOfUnits, listOfHouses, rangeOfHouses } from '@/lib/places/houseBatches';
import { orderedHouses } from '@/lib/places/order';
import { fileAddressUnder } from '@/lib/places/typedAddress';
import { InputError, type FieldProblems } from '@/lib/records/limits';
import { repositoryWith } from '@/test/support/exchange';
import { elmStreet } from '@/test/support/fixtures';
import { saveAdding } from '@/test/support/repository';

function problemsOf(attempt: () => unknown) {
  try {
    attempt();
  } catch (error) {
    if (error instanceof InputError) return error.problems;
    throw error;
  }
  return {};
}

test('houses are in natural order, with those that have no digit last, as added', async () => {
  const repository = await repositoryWith(elmStreet(0));
  const units = [
    { number: '12', unit: '10' },
    { number: '12', unit: '2' },
  ];
  repository.save(
    addHouses('elm', [
      ...listOfHouses('Yew Lodge, 12A, 421 1/2, Barn, 10, 12, 100, ２, 421, 007, 12½'),
      ...units,
    ]),
  );
  expect(orderedHouses(repository.records, 'elm').map(houseLabel).join()).toBe(
    '２,007,10,12,12 unit 2,12 unit 10,12½,12A,100,421,421 1/2,Yew Lodge,Barn',
  );
});

test('uniqueness ignores case and outer spaces, and keeps number and unit apart', async () => {
  const repository = await repositoryWith(elmStreet(1));
  repository.save(
    addHouses('elm', [
      { number: '4a' },
      { number: ' 4A ' },
      { number: '1', unit: '12' },
      { number: '11', unit: '2' },
    ]),
  );
  expect(orderedHouses(repository.records, 'elm').map(houseLabel)).toEqual([
    '1',
    '1 unit 12',
    '4a',
    '11 unit 2',
  ]);
});

test('17 floors of 12 doors are 101 to 112, up to 1701 to 1712', () => {
  const units = floorsOfUnits({ building: '5', floors: '17', doors: '12' }).map(({ unit }) => unit);
  expect([units.length, units[0], units[11], units[12], units.at(-1)]).toEqual([
    204,
    '101',
    '112',
    '201',
    '1712',
  ]);
});

test.each([
  ['a', '9', { from: 'Enter a whole number, such as 12' }],
  ['1', '2.5', { to: 'Enter a whole number, such as 12' }],
  ['9', '1', { to: 'The range runs backwards. Enter 9 or more.' }],
  [' １', '500', {}],
  ['1', '501', { to: 'That makes 501 houses. Add at most 500 at a time.' }],
  ['1', '999999999', { to: 'That makes 999,999,999 houses. Add at most 500 at a time.' }],
])('the range %s to %s', (from, to, problems) => {
  expect(problemsOf(() => rangeOfHouses({ from, to, step: 1 }))).toEqual(problems);
});

test.each<[Action, FieldProblems]>([
  [saveTerritory({ name: '  ' }), { name: 'Name required' }],
  [saveTerritory({ name: 'x'.repeat(61) }), { name: 'Name can hold 60 characters. Remove 1.' }],
  [saveTerritory({ name: '🏠'.repeat(60) }), {}],
  [saveTerritory({ name: 'NORTH 4 ' }), { name: 'A territory with this name and number already exists' }],
  [saveTerritory({ name: 'North 4', number: '2' }), {}],
  [addStreet('north', ' elm\u00a0street'), { name: 'This territory already has a street with this name' }],
  [editHouse('h1', { number: '2' }), { number: '2 is already on this street' }],
  [
    logVisit('h1', { at: '2999-01-01T00:00:00.000Z' }),
    { outcome: 'Choose an outcome', at: 'A visit cannot be in the future' },
  ],
  [addReturnVisit({ street: '', number: '1' }, {}), { street: 'Street name required' }],
  [addReturnVisit('h1', {}), { personLabel: 'Person label required' }],
])('input %# is judged at its field', async (action, problems) => {
  const repository = await repositoryWith(elmStreet());
  expect(problemsOf(() => repository.save(action))).toEqual(problems);
});

test('one of two namesake territories can still be edited', async () => {
  const [north] = elmStreet().territories;
  const repository = await repositoryWith({
    territories: [north, { ...north, id: 'twin', town: 'Eastwick' }],
  });
  repository.save(saveTerritory({ name: 'North 4', town: ' Ashford ' }, 'north'));
  expect(repository.records.get('territories', 'north')?.town).toBe('Ashford');
});

test.each(['4 a', '4-A'])(
  'someone typed at “%s” lives at 4A, whose do-not-call then applies',
  async (number) => {
    const street = elmStreet(1);
    street.houses[0].number = '4A';
    const repository = await repositoryWith(street);
    repository.save(
      addReturnVisit({ street: 'Elm Street', number, territoryId: 'north' }, { personLabel: 'Tom' }),
    );
    expect(repository.records.list('returnVisits')).toMatchObject([{ houseId: 'h1' }]);
  },
);

test('a typed address goes to the territory that has its street, and otherwise to Other calls', async () => {
  const repository = await repositoryWith(elmStreet());
  const { records } = repository;
  for (const street of ['elm street', 'Far Lane', 'far lane ']) {
    repository.save(
      addReturnVisit(fileAddressUnder(records, { street, number: '3' }, ''), { personLabel: 'Someone' }),
    );
  }
  const places = records.list('returnVisits').map(({ houseId }) => placeOf(records, houseId));
  expect(places.map(({ territory }) => territory.name)).toEqual(['North 4', 'Other calls', 'Other calls']);
  expect(records.list('houses')).toHaveLength(6);
});

test('the first pin at a house becomes the house’s, and follows a correction but not a second person', async () => {
  const repository = await repositoryWith(elmStreet());
  const [first] = await saveAdding(
    repository,
    'returnVisits',
    addReturnVisit('h1', { personLabel: 'A', lat: 0, lng: 0 }),
  );
  repository.save(addReturnVisit('h1', { personLabel: 'B', lat: 2, lng: 2 }));
  expect(repository.records.get('houses', 'h1')).toMatchObject({ lat: 0, lng: 0 });
  repository.save(editReturnVisit(first, { lat: 3, lng: 3 }));
  expect(repository.records.get('houses', 'h1')).toMatchObject({ lat: 3, lng: 3 });
});

test('a named building’s units stay together and in order, whenever they were added', async () => {
  const repository = await repositoryWith(elmStreet(0));
  repository.save(
    addHouses('elm', [
      { number: 'Rose Ct', unit: '10' },
      { number: 'Ivy Ct' },
      { number: 'Rose Ct', unit: '2' },
    ]),
  );
  expect(orderedHouses(repository.records, 'elm').map(houseLabel)).toEqual([
    'Rose Ct unit 2',
    'Rose Ct unit 10',
    'Ivy Ct',
  ]);
});

test.each([
  ['8, 2', '2 is already on this street'],
  ['8a\n8A', '8A is in the list twice'],
])('the repeat in the list %j is pointed out', async (list, problem) => {
  const { records } = await repositoryWith(elmStreet());
  expect(listedHousesProblem(records, 'elm', listOfHouses(list))).toBe(problem);
});
