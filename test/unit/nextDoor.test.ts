import { setDoNotCall } from '@/lib/actions/doNotCall';
import { addAndLog } from '@/lib/actions/doors';
import { addHouses } from '@/lib/actions/houses';
import { doorAfter, doorNamed, guessNextDoor, stepped } from '@/lib/doors/nextDoor';
import { nextDoorCaption } from '@/lib/format/doorWords';
import { openReady, setUpStreet } from '@/test/support/repository';

async function streetWith(listed: string[] = []) {
  let time = Date.UTC(2027, 0, 7);
  const repository = await openReady(undefined, { clock: () => (time += 1000) });
  const { streetId, houseIds } = await setUpStreet(repository, listed);
  const walk = (numbers: string[]) =>
    numbers.map((number) => repository.save(addAndLog(streetId, number, 'not_at_home')));
  return { repository, records: repository.records, streetId, houseIds, walk };
}

test.each([
  [[], '1'],
  [['2'], '4'],
  [['1', '2'], '3'],
  [['13', '15'], '17'],
  [['40', '38'], '36'],
  [['1204', '1210'], '1216'],
  [['100', '200'], '300'],
  [['15', '61'], '63'],
  [['61', '15'], '17'],
  [['9', '2'], '4'],
  [['3', '1'], ''],
  [['10', '12a'], '14'],
  [['12', '12a'], '14'],
  [['12A', '12B'], '12C'],
  [['12b', '12a'], '14'],
  [['Plot 3', 'Plot 4'], 'Plot 5'],
  [['5', '7', 'Blue farmhouse'], '9'],
  [['٣', '٥'], '7'],
])('after %j the guess is "%s"', async (numbers, guess) => {
  const { records, streetId, walk } = await streetWith();
  walk(numbers);
  expect(guessNextDoor(records, streetId)).toBe(guess);
});

test('a listed street carries on from its end, until a door is logged', async () => {
  const { records, streetId, walk } = await streetWith(['2', '4', '6', '8']);
  expect(guessNextDoor(records, streetId)).toBe('10');
  walk(['2']);
  expect([guessNextDoor(records, streetId), records.list('houses').length]).toEqual(['4', 4]);
});

test('a do-not-call warns, and walking past it keeps the stride', async () => {
  const { repository, records, streetId, houseIds, walk } = await streetWith(['7']);
  repository.save(setDoNotCall(houseIds[0]));
  walk(['3', '5']);
  expect(nextDoorCaption(records, streetId, guessNextDoor(records, streetId)).isWarning).toBe(true);
  expect(doorAfter(records, streetId, '7')).toBe('9');
  walk(['9']);
  expect(guessNextDoor(records, streetId)).toBe('11');
});

test('one Undo takes back the visit, the house and the guess', async () => {
  const { repository, records, streetId, walk } = await streetWith();
  repository.save(walk(['2', '4', '6'])[2].undo);
  expect([records.list('houses').length, records.list('visits').length]).toEqual([2, 2]);
  expect(guessNextDoor(records, streetId)).toBe('6');
});

test('typed text finds a house however it is written, a flat by its label, and flats by their number', async () => {
  const { repository, records, streetId } = await streetWith(['12A']);
  repository.save(addHouses(streetId, [{ number: '14', unit: '2' }]));
  for (const text of [' 12a ', '12 a', '12-A', '١٢A'])
    expect(doorNamed(records, streetId, text).house?.number).toBe('12A');
  expect(doorNamed(records, streetId, '1 4')).toEqual({});
  expect(doorNamed(records, streetId, '14 Unit 2').house?.unit).toBe('2');
  expect(doorNamed(records, streetId, '14')).toEqual({ flats: expect.objectContaining({ number: '14' }) });
});

test('the steps go by one, and not below 1 or from a name', () => {
  expect([stepped('17', 1), stepped('12b', -1), stepped('1', -1), stepped('Barn', 1)]).toEqual([
    '18',
    '11',
    undefined,
    undefined,
  ]);
});
