import { parse } from 'papaparse';

import { finish } from '@/lib/basics/steps';
import { RecordIndex } from '@/lib/changes/RecordIndex';
import { doorList } from '@/lib/exchange/export/doorList';
import { exportFile } from '@/lib/exchange/export/exportFile';
import { doorsMessage, notAtHomeMessage, returnVisitMessage } from '@/lib/exchange/export/messages';
import type { ExportScope } from '@/lib/exchange/export/scope';
import { formatDate, formatDateTime, formatWeekdayTime } from '@/lib/format/dates';
import { territoryTitle } from '@/lib/places/address';
import type { Records } from '@/lib/records/records';
import type { Territory } from '@/lib/records/types';
import type { FileFormat } from '@/lib/services/files';
import { previewOf } from '@/test/support/addresses';
import { exportText } from '@/test/support/exchange';
import { aPerson, aVisit, elmStreet } from '@/test/support/fixtures';

const NOW = '2027-01-07T10:00:00.000Z';

const nameOf = (records: Records, scope: ExportScope, format: FileFormat = 'csv') =>
  finish(exportFile(records, format, { ...scope, now: NOW })).name;

/** Copies of North 4 with one house each, under the ids `0`, `1` and so on. */
function namesakes(...details: Partial<Territory>[]) {
  const { territories, streets, houses } = elmStreet(1);
  return new RecordIndex({
    territories: details.map((own, n) => ({ ...territories[0], id: `${n}`, ...own })),
    streets: details.map((_, n) => ({ ...streets[0], id: `s${n}`, territoryId: `${n}` })),
    houses: details.map((_, n) => ({ ...houses[0], id: `h${n}`, streetId: `s${n}` })),
  });
}

test.each(['csv', 'json', 'pdf'] as const)('the name of a %s file says if it has notes', (format) => {
  const records = namesakes({});
  expect([
    nameOf(records, { territoryId: '0', contents: 'no_notes' }, format),
    nameOf(records, { territoryId: '0', contents: 'with_notes' }, format),
    nameOf(records, { contents: 'with_notes' }, format),
  ]).toEqual(
    ['north-4', 'north-4-with-notes', 'all-territories-with-notes'].map(
      (middle) => `doorbook-${middle}-2027-01-07.${format}`,
    ),
  );
});

test('territories with one name differ in their files’ names and rows, exported together or apart', () => {
  const records = namesakes(
    { number: '12' },
    { number: '13', name: 'NORTH 4', town: 'Ashford' },
    { number: '13', town: 'Dover' },
    { number: '14', name: 'Old Town' },
  );
  const ids = ['0', '1', '2', '3'];
  const cellsOf = (territoryId?: string) =>
    parse<Record<string, string>>(exportText(records, { territoryId, contents: 'no_notes' }, 'csv'), {
      header: true,
      skipEmptyLines: true,
    }).data.map(({ territory }) => territory);

  expect(cellsOf()).toEqual([
    'North 4, No. 12',
    'NORTH 4, No. 13 (Ashford)',
    'North 4, No. 13 (Dover)',
    'Old Town',
  ]);
  expect(ids.flatMap((id) => cellsOf(id))).toEqual(cellsOf());
  expect(ids.map((territoryId) => nameOf(records, { territoryId, contents: 'no_notes' }))).toEqual(
    ['north-4-no-12', 'north-4-no-13-ashford', 'north-4-no-13-dover', 'old-town-no-14'].map(
      (middle) => `doorbook-${middle}-2027-01-07.csv`,
    ),
  );
});

test.each([
  ['Territory 12', '12', 'Territory 12'],
  ['North 4b', '4B', 'North 4b'],
  ['12', '12', '12'],
  ['Territory 112', '12', 'Territory 112, No. 12'],
  ['12 Acres', '12', '12 Acres, No. 12'],
])('“%s”, with the number %s, is shown as “%s”', (name, number, title) => {
  expect(territoryTitle({ name, number })).toBe(title);
});

test('“Territory 12” goes out with its number once, unless it has a namesake, and is known again', () => {
  const twelve = { name: 'Territory 12', number: '12' };
  const cases = [
    [namesakes(twelve), 'Territory 12', 'territory-12'],
    [namesakes(twelve, { name: twelve.name }), 'Territory 12, No. 12', 'territory-12-no-12'],
  ] as const;
  for (const [records, title, slug] of cases) {
    const text = doorsMessage(records, ['h0']);
    expect(text.split('\n')[0]).toBe(title);
    expect(previewOf(records, { text }).taken.map(({ target }) => target?.id)).toEqual(['0']);
    expect(nameOf(records, { territoryId: '0', contents: 'no_notes' })).toBe(
      `doorbook-${slug}-2027-01-07.csv`,
    );
  }
});

test('the longest name fits a file system', () => {
  const longest = { name: '東'.repeat(60), number: '区'.repeat(20), town: '京'.repeat(80) };
  const name = nameOf(namesakes(longest, longest), { territoryId: '0', contents: 'with_notes' }, 'json');
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});

test('a street with no not-at-homes is named, though its territory has some', () => {
  const lists = elmStreet();
  lists.streets.push({ ...lists.streets[0], id: 'mill', name: 'Mill Lane' });
  const records = new RecordIndex({ ...lists, visits: [aVisit('h1', NOW)] });
  expect(notAtHomeMessage(records, 'north', 'mill')).toBe('Not at home: North 4\n\nNone on Mill Lane');
});

test.each([
  ['six days ago', '2027-01-01T00:05:00.000Z', formatWeekdayTime],
  ['this weekday last week', '2026-12-31T17:32:00.000Z', formatDateTime],
  ['nine weeks ago', '2026-11-06T17:32:00.000Z', formatDateTime],
  ['a wrong clock’s next week', '2027-01-12T17:32:00.000Z', formatDateTime],
])('a try from %s cannot be taken for another day', (_when, at, format) => {
  const records = new RecordIndex({ ...elmStreet(), visits: [aVisit('h1', at)] });
  expect(notAtHomeMessage(records, 'north', undefined, NOW)).toContain(`1 (tried ${format(at)})`);
});

test('a closed return visit says so wherever it is shared, and gives no next date', () => {
  const person = aPerson('h1', { state: 'closed', closedAt: NOW, nextVisitAt: '2027-02-01T10:00:00.000Z' });
  const records = new RecordIndex({ ...elmStreet(), returnVisits: [person] });
  expect(returnVisitMessage(records, person.id, { withCalls: true })).toBe(
    `Older man, blue door\n1 Elm Street\nClosed on ${formatDate(NOW)}`,
  );
  for (const format of ['csv', 'pdf'] as const)
    expect(exportText(records, { contents: 'with_notes' }, format)).toContain('Return visit, closed | Older');
});

test.each([
  ['2|4|6|8|10|12|14|16|18|20|24|26a', '2-20 even, 24, 26a'],
  ['1|2|3|4|5|6|8|10|12|14', '1-6 all, 8-14 even'],
  ['1|3|3a|5|7|20', '1-7 odd, 3a, 20'],
  ['1|2|3', '1, 2, 3'],
  ['2|4/1|4/2|4/3|4/4|4/B|5/1|6', '2, 6; 4 units 1-4, B; 5 unit 1'],
  [
    '007|12/4|12/2, left|413-419|The "Old" Barn',
    '"007", "413-419", "The ""Old"" Barn"; 12 units 4, "2, left"',
  ],
])('the doors %s are written as %s', (doors, text) => {
  const houses = doors.split('|').map((door) => ({ number: door.split('/')[0], unit: door.split('/')[1] }));
  expect(doorList(houses)).toBe(text);
});

test('chosen addresses leave out a do-not-call, even from inside a range', () => {
  const lists = elmStreet(9);
  lists.houses[4].doNotCall = true;
  const ids = lists.houses.map(({ id }) => id);
  expect(doorsMessage(new RecordIndex(lists), ids)).toBe('North 4\n\nElm Street: 1-4 all, 6-9 all');
});
