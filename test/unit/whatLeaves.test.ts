import { RecordIndex } from '@/lib/changes/RecordIndex';
import {
  doorsMessage,
  notAtHomeMessage,
  partnerMessage,
  returnVisitMessage,
} from '@/lib/exchange/export/messages';
import { dayPart, partnerPart, personPart } from '@/lib/exchange/export/parts';
import { describePrivate } from '@/lib/exchange/export/privateKinds';
import { fieldsWhere, PRIVATE_TEXT_FIELDS } from '@/lib/records/fields/table';
import { TREE_COLLECTIONS, type TreeCollection } from '@/lib/records/tree';
import { exportText } from '@/test/support/exchange';
import { aPerson, aVisit, elmStreet } from '@/test/support/fixtures';

// Every private text field that the table knows holds a mark, such as «ann.phone».

const NOW = '2027-01-07T10:00:00.000Z';
const FORMATS = ['csv', 'json', 'pdf'] as const;
const WHOLE_STREET = { territoryId: 'north', streetIds: ['elm'], side: 'both', onlyToDo: false } as const;

const lists = {
  ...elmStreet(2),
  returnVisits: [aPerson('h1', { id: 'ann', createdAt: NOW }), aPerson('h1', { id: 'lodger' })],
  visits: [
    aVisit('h1', NOW, { id: 'call', returnVisitId: 'ann' }),
    aVisit('h1', NOW, { id: 'other', returnVisitId: 'lodger' }),
    aVisit('h1', NOW, { id: 'door' }),
    aVisit('h2', NOW, { id: 'out' }),
  ],
};
for (const collection of TREE_COLLECTIONS)
  for (const record of lists[collection])
    for (const name of PRIVATE_TEXT_FIELDS[collection])
      Object.assign(record, { [name]: `«${record.id}.${name}»` });
const records = new RecordIndex(lists);

const marksIn = (text: string) => [...new Set(text.match(/«.+?»/g))].sort();
const marksOf = (collection: TreeCollection, id: string, fields = PRIVATE_TEXT_FIELDS) =>
  fields[collection].map((name) => `«${id}.${name}»`).sort();
const everyMark = (fields: typeof PRIVATE_TEXT_FIELDS) =>
  TREE_COLLECTIONS.flatMap((collection) =>
    lists[collection].flatMap(({ id }) => marksOf(collection, id, fields)),
  ).sort();

test.each(FORMATS)('a %s file with notes holds all private text, but no phone number', (format) => {
  const marks = marksIn(exportText(records, { contents: 'with_notes' }, format));
  const fields = fieldsWhere(({ kind, reach }) => kind === 'text' && reach === 'private');
  // A spreadsheet has no row for the territory itself.
  expect(marks).toEqual(everyMark(format === 'csv' ? { ...fields, territories: [] } : fields));
  expect(marks).toEqual(
    expect.arrayContaining([
      '«elm.notes»',
      '«h1.notes»',
      '«call.scripture»',
      '«call.left»',
      '«ann.nextTopic»',
    ]),
  );
  expect(marks).not.toContain('«ann.phone»');
});

test('a backup holds phone numbers too', () => {
  expect(marksIn(exportText(records))).toEqual(everyMark(PRIVATE_TEXT_FIELDS));
});

test('nothing that is meant for a partner or to hand back holds any', () => {
  const texts = [
    ...FORMATS.map((format) => exportText(records, { contents: 'no_notes' }, format)),
    exportText(partnerPart(records, WHOLE_STREET), { contents: 'no_notes' }),
    exportText(dayPart(records, 'north', NOW), { contents: 'no_notes' }),
    partnerMessage(records, WHOLE_STREET),
    notAtHomeMessage(records, 'north'),
    doorsMessage(records, ['h1', 'h2']),
  ];
  for (const text of texts) expect([text.includes('Elm Street'), marksIn(text)]).toEqual([true, []]);
});

test.each([false, true])(
  'one person goes with all their own text and nobody else’s (calls: %s)',
  (withCalls) => {
    const own = [...marksOf('returnVisits', 'ann'), ...(withCalls ? marksOf('visits', 'call') : [])].sort();
    expect(own).toContain('«ann.phone»');
    expect(marksIn(returnVisitMessage(records, 'ann', { withCalls }))).toEqual(own);
    expect(marksIn(exportText(personPart(records, 'ann', { withCalls }), { contents: 'person' }))).toEqual(
      own,
    );
  },
);

test('Include notes says all that it adds', () => {
  expect(describePrivate('json')).toBe(
    'Adds notes of every kind, pins, person labels, interests, requests, “Next time”, who is a study, next dates, repeats, scriptures and what was left. Never phone numbers.',
  );
  expect(describePrivate('csv')).toBe(
    'Adds notes of every kind, person labels, interests, requests, “Next time”, next dates, scriptures and what was left. Never phone numbers.',
  );
});
