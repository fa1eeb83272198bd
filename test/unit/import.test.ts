import { sampleRecords } from '@/dev/samples/sampleRecords';
import { SAMPLES } from '@/dev/samples/shapes';
import { RecordIndex } from '@/lib/changes/RecordIndex';
import { FileError } from '@/lib/exchange/format';
import { isTooDense } from '@/lib/exchange/import/isTooDense';
import { exportText, importInto, planOf, treeOf } from '@/test/support/exchange';
import { caseRecords, CASES_TEXT, elmStreet, testFile } from '@/test/support/fixtures';
import { openReady } from '@/test/support/repository';

/** The status cases with one thing changed at house 3. */
function withHouse3(house: object, visit: object = {}) {
  const file = JSON.parse(CASES_TEXT);
  const third = file.territories[0].streets[0].houses[2];
  Object.assign(third.visits[0], visit);
  Object.assign(third, house);
  return JSON.stringify(file);
}

const AT_HOUSE_3 = 'North 4, Elm Street, house 3: ';
const thousands = exportText(new RecordIndex(sampleRecords(SAMPLES.Usual, Date.UTC(2027, 0, 7))));
const lastOutcome = thousands.lastIndexOf('"outcome":"') + '"outcome":"'.length;

test.each<[string, string | Uint8Array, string | RegExp]>([
  ['an empty file', '', 'The file is empty.'],
  ['{}', '{}', 'not a Doorbook export'],
  ['null', 'null', 'not a Doorbook export'],
  ['a cut-off backup', CASES_TEXT.slice(0, 9000), 'not JSON, or it was cut short'],
  ['a CSV', testFile('cases', 'statuses.csv'), 'not JSON'],
  ['a photo', testFile('..', 'assets', 'icon.png'), 'not JSON text in UTF-8'],
  ['a legacy encoding', Buffer.from(CASES_TEXT.replace('Elm', 'École'), 'latin1'), 'not JSON text in UTF-8'],
  ['schemaVersion 2', '{"schemaVersion":2}', 'newer version of Doorbook'],
  ['no territories', '{"schemaVersion":1}', 'The file: territories is missing'],
  ['100,000 nested brackets', '['.repeat(100_000) + ']'.repeat(100_000), 'not a Doorbook export'],
  [
    'those brackets as a territory',
    `{"schemaVersion":1,"territories":${'['.repeat(100_000)}${']'.repeat(100_000)}}`,
    'Territory 1: id is missing',
  ],
  [
    '30 February',
    withHouse3({}, { at: '2026-02-30T10:00:00Z' }),
    `${AT_HOUSE_3}at '2026-02-30T10:00:00Z' is an impossible date`,
  ],
  ['a time with no offset', withHouse3({}, { at: '2026-02-03T10:00' }), 'needs a date, a time and an offset'],
  ['an unknown outcome', withHouse3({}, { outcome: 'maybe' }), `${AT_HOUSE_3}unknown outcome 'maybe'`],
  ['an over-long note', withHouse3({}, { notes: 'x'.repeat(4001) }), 'is longer than 4,000 characters'],
  ['a repeated id', withHouse3({ id: 'same' }, { id: 'same' }), `${AT_HOUSE_3}repeated id 'same'`],
  [
    'a call on another house’s person',
    withHouse3({}, { returnVisitId: '00000000-0000-4000-8000-000000000001' }),
    'no return visit of this house',
  ],
  ['a latitude past the pole', withHouse3({ lat: 91, lng: 0 }), `${AT_HOUSE_3}lat '91' is out of range`],
  ['half a pin', withHouse3({ lat: 1 }), `${AT_HOUSE_3}a pin needs both lat and lng`],
  ['a null among the visits', withHouse3({ visits: [null] }), `${AT_HOUSE_3}an entry is not a record`],
  [
    'one bad record among thousands',
    `${thousands.slice(0, lastOutcome)}x${thousands.slice(lastOutcome)}`,
    /^West End 2, .+, house 30: unknown outcome 'x/,
  ],
  ['40 MB of nested brackets', '['.repeat(20_000_000) + ']'.repeat(20_000_000), 'more entries than any'],
  ['millions of empty objects', `[${'{},'.repeat(3_000_000)}{}]`, 'more entries than any'],
  ['millions of numbers', `[${'0,'.repeat(7_000_000)}0]`, 'more entries than any'],
  [
    'a deletion with no id',
    '{"schemaVersion":1,"territories":[],"deleted":[{}]}',
    'The deleted ids: id is missing',
  ],
  [
    'a visit with the id of a house here',
    withHouse3({}, { id: 'h1' }),
    'another kind of record on this phone has it',
  ],
])('%s is refused with its cause, before there is anything to save', (_name, content, cause) => {
  const planning = () => planOf(new RecordIndex(elmStreet()), content);
  expect(planning).toThrow(FileError);
  expect(planning).toThrow(cause);
});

const reversedKeys = (_key: string, value: unknown) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;

test.each([
  ['a byte-order mark', `\ufeff${CASES_TEXT}`],
  ['CRLF', CASES_TEXT.replace(/\n/g, '\r\n')],
  ['tabs and another key order', JSON.stringify(JSON.parse(CASES_TEXT), reversedKeys, '\t')],
  [
    'nulls, unknown fields and a bare number',
    withHouse3(
      { number: 3, unit: '', lat: null, colour: 'red', status: 'stale', streetId: 'wrong' },
      { createdAt: null, editedAt: null },
    ),
  ],
  ['another spelling of a time', withHouse3({}, { at: '2026-12-05 11:30+0130' })],
])('a file saved with %s imports like the original', async (_name, content) => {
  const repository = await openReady();
  await importInto(repository, content);
  expect(treeOf(repository.records)).toEqual(treeOf(new RecordIndex(caseRecords())));
});

test('a note full of brackets is not taken for a dense file', () => {
  const note = '[{,\\"'.repeat(1_100_000);
  expect(isTooDense(`{"notes":"${note}"}`)).toBe(false);
});

test('a file of 2,000 houses with one number comes in whole, and the preview points them out', async () => {
  const street = elmStreet(2000);
  const file = exportText(
    new RecordIndex({ ...street, houses: street.houses.map((house) => ({ ...house, number: '7' })) }),
  );
  const repository = await openReady();
  expect((await importInto(repository, file)).notices).toEqual({
    sameName: new Set(['7 Elm Street (North 4)']),
  });
  expect(repository.records.list('houses')).toHaveLength(2000);
});
