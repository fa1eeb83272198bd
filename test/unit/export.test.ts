import { parse } from 'papaparse';

import { sampleRecords } from '@/dev/samples/sampleRecords';
import { SAMPLES } from '@/dev/samples/shapes';
import { finish } from '@/lib/basics/steps';
import { RecordIndex } from '@/lib/changes/RecordIndex';
import { exportFile } from '@/lib/exchange/export/exportFile';
import { notAtHomeMessage, returnVisitMessage } from '@/lib/exchange/export/messages';
import { formatDate } from '@/lib/format/dates';
import { exportText, importInto } from '@/test/support/exchange';
import { aPerson, caseRecords, CASES_TEXT, elmStreet, testFile } from '@/test/support/fixtures';
import { openReady } from '@/test/support/repository';

const cases = new RecordIndex(caseRecords());
const [territory] = cases.list('territories');

test('the status cases import, and export as their CSV byte for byte', async () => {
  const repository = await openReady();
  await importInto(repository, CASES_TEXT);
  expect(exportText(repository.records, { contents: 'no_notes' }, 'csv')).toBe(
    testFile('cases', 'statuses.csv').toString(),
  );
});

test('the notes cell has a line for each visit with text and each return visit', () => {
  const { data } = parse<Record<string, string>>(exportText(cases, { contents: 'with_notes' }, 'csv'), {
    header: true,
  });
  expect(data.find(({ unit }) => unit === '2')?.notes.split('\n')).toEqual([
    '2026-12-05 10:00 | Asked us to come back.',
    'Return visit, next 2027-01-09 10:30 | Older man, blue door | Interests: Family life | Requests: Large print',
  ]);
});

function houseCell(number: string) {
  const lists = elmStreet(1);
  lists.houses[0].number = number;
  const csv = exportText(new RecordIndex(lists), { contents: 'no_notes' }, 'csv');
  return /Elm Street,(.*),,unvisited/s.exec(csv)![1];
}

test.each(['=1+1', '+44', '-2', '@home', '＝1+1', ' \t=1', '=A1\nsecond line'])(
  '%j cannot run as a formula',
  (text) => {
    expect(houseCell(text).replace(/^"|"$/g, '')).toBe(`'${text}`);
  },
);

test.each([
  '1-3',
  '1/2',
  '421 1/2',
  '007',
  '12E3',
  '1.50',
  '1,000',
  '5%',
  '(5)',
  '10:30',
  '5 May',
  'Mar-4',
  '1 A',
  'TRUE',
  '１２',
  '123456789012',
])('%j cannot turn into a date or another number', (text) => {
  expect(houseCell(text)).toBe(`"\t${text}"`);
});

test.each(['0', '12', '12A', '4E', 'North 4', 'May Cottage 2', 'Σπίτι 3', '3丁目'])(
  '%j is left alone',
  (text) => {
    expect(houseCell(text)).toBe(text);
  },
);

test.each([
  ['North 4', 'north-4'],
  ['../a/b', 'a-b'],
  ['Βόρεια 東区 🏠', 'βόρεια-東区'],
  ['con:*?"<>|\u202e\u0000%#', 'con'],
  ['...', 'territory'],
])('a territory named %j makes a safe file name', (name, slug) => {
  const records = new RecordIndex({ territories: [{ ...territory, name }] });
  const options = {
    territoryId: territory.id,
    contents: 'no_notes',
    now: '2027-01-07T10:00:00.000Z',
  } as const;
  expect(finish(exportFile(records, 'csv', options)).name).toBe(`doorbook-${slug}-no-12-2027-01-07.csv`);
});

test('the report prints markup in a name as typed, with the campaign’s first and last dates', () => {
  const lists = caseRecords();
  lists.streets[0].name = '<b>Elm</b> & "Oak"';
  const page = exportText(new RecordIndex(lists), { contents: 'no_notes' }, 'pdf');
  expect(page).toContain('&lt;b&gt;Elm&lt;/b&gt; &amp; &quot;Oak&quot;');
  expect(page).not.toContain('<b>');
  expect(page).toContain(
    `First worked ${formatDate('2026-12-01T09:00:00Z')} · Last worked ${formatDate('2027-01-02T11:15:00Z')}`,
  );
  expect(page).toContain('13 of 18 (72%)');
});

test('the not-at-home text lists tries, and then the do-not-calls', () => {
  const text = notAtHomeMessage(cases, territory.id).replace(/ \(tried .*\)/g, '*');
  expect(text).toBe(
    'Not at home: North 4, No. 12\n\nElm Street\n2*\n4*\n8*\n9*\n12*\n12A*\n\nDo not call:\n\nElm Street\n14\n15',
  );
});

test('only a backup has settings, and no file has a notification id', () => {
  const records = new RecordIndex({
    ...elmStreet(),
    returnVisits: [aPerson('h1', { notificationId: 'on-this-phone' })],
  });
  expect(JSON.parse(exportText(records)).settings).toEqual({ defaultLeadMin: 60, theme: 'system' });
  expect(JSON.parse(exportText(records, { contents: 'with_notes' }))).not.toHaveProperty('settings');
  expect(exportText(records)).not.toContain('notificationId');
});

test('a backup too large to import again is refused', () => {
  const records = new RecordIndex(
    sampleRecords({ ...SAMPLES.Small, visits: 2900, noteLength: 4000 }, Date.now()),
  );
  expect(() => exportText(records)).toThrow('would pass 100 MB');
});

test('a return visit’s text warns a partner of a do-not-call', () => {
  const lodger = cases.list('returnVisits').find(({ personLabel }) => personLabel.startsWith('Lodger'))!;
  expect(returnVisitMessage(cases, lodger.id, { withCalls: false })).toBe(
    'Lodger, side door\n15 Elm Street\nThis house is marked do not call',
  );
});
