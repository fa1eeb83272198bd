import * as fc from 'fast-check';

import { RecordIndex } from '@/lib/changes/RecordIndex';
import { allLooseNotes } from '@/lib/drafts/looseNotes';
import { NO_ADDRESS, placeholderNumber } from '@/lib/places/otherCalls';
import { blankTerritory } from '@/lib/records/blanks';
import { TEXT_FIELDS } from '@/lib/records/fields/table';
import { TREE_COLLECTIONS } from '@/lib/records/tree';
import { EARLIER_VERSION, type RecordLists } from '@/lib/records/types';
import { prepareCatalogue } from '@/lib/search/catalogue';
import { describeHit } from '@/lib/search/describeHit';
import type { Marked } from '@/lib/search/excerpt';
import { FIRST_LIMITS, search, type SearchOptions } from '@/lib/search/search';
import { aPerson, aVisit, elmStreet } from '@/test/support/fixtures';
import { runs } from '@/test/support/histories';

const NOW = '2027-01-07T10:00:00.000Z';

const bracketed = (text: Marked) => text.map((piece, index) => (index % 2 ? `[${piece}]` : piece)).join('');

/** Each result as its section, title and excerpts, with the matches in brackets. */
function results(source: Partial<RecordLists> | RecordIndex, query: string, options: SearchOptions = {}) {
  const records = source instanceof RecordIndex ? source : new RecordIndex(source);
  return search(records, query, { drafts: allLooseNotes(records, []), ...options }).flatMap(
    ({ kind, found }) =>
      found.map((each) => {
        const { title, state, excerpts } = describeHit(records, each, { isNote: kind === 'notes', now: NOW });
        const texts = excerpts.map(({ label, text }) => `${label}: ${bracketed(text)}`);
        return [kind, bracketed(title), state, ...texts].filter(Boolean).join(' | ');
      }),
  );
}

const withNote = (notes: string) => ({ ...elmStreet(), visits: [aVisit('h3', NOW, { notes })] });

function town() {
  const records = elmStreet(31);
  records.territories.push(
    { ...blankTerritory('seven', 'Riverside', NOW), number: '07', archived: true },
    { ...blankTerritory('named', 'North 7', NOW), number: '17' },
  );
  records.streets.push({ ...records.streets[0], id: 'chapel', territoryId: 'named', name: 'Chapel Row' });
  records.houses.push(
    { ...records.houses[0], id: '3a', number: '3A' },
    { ...records.houses[0], id: 'flat', unit: '3' },
  );
  records.returnVisits.push(
    aPerson('h3', { id: 'maria', personLabel: 'María', phone: '07700 900123', state: 'closed' }),
  );
  return records;
}

test.each(
  TREE_COLLECTIONS.flatMap((collection) =>
    TEXT_FIELDS[collection].map((name) => [collection, name] as const),
  ),
)('the text in %s.%s is found and shown', (collection, name) => {
  const lists = { ...elmStreet(1), returnVisits: [aPerson('h1')], visits: [aVisit('h1', NOW)] };
  const record = Object.assign(lists[collection][0], { [name]: 'Zebra' });
  const records = new RecordIndex(lists);
  const [{ kind, found }] = search(records, 'zebra');
  expect(found[0].hit.record).toBe(record);
  expect(JSON.stringify(describeHit(records, found[0], { isNote: kind === 'notes', now: NOW }))).toContain(
    '"Zebra"',
  );
});

test.each(['3 Elm', 'elm 3', ' ELM,  3 '])('"%s" finds that house first, and neither 13 nor 30', (query) => {
  expect(results(town(), query)).toEqual([
    'addresses | [3] [Elm] Street',
    'addresses | [3]A [Elm] Street',
    'addresses | 1 unit [3], [Elm] Street',
    'people | María | Closed',
  ]);
});

test.each(['No. 7', 'no 7', 'no.7', '#7', '7', '07'])(
  '"%s" finds the territory with that number first',
  (query) => {
    expect(results(town(), query)[0]).toBe('territories | Riverside | Archived');
  },
);

test('Return Visits puts people first, except for a territory asked for by number', () => {
  const records = { ...town(), returnVisits: [aPerson('h7', { personLabel: 'Tom' })] };
  expect(results(records, 'elm', { first: 'people' })[0]).toBe('people | Tom');
  expect(results(records, 'No. 7', { first: 'people' })[0]).toMatch('Riverside');
});

test.each([
  ['chapel', ['streets | [Chapel] Row', 'territories | North 7']],
  ['Baker Street', []],
  ['chaple row', ['near | [Chapel] [Row]', 'near | North 7']],
  ['30 elm stret', ['near | [30] [Elm] [Street]']],
  ['marie', ['near | [María] | Closed']],
  ['07700900123', ['people | María | Closed | Phone number: 07700 900123']],
  ['.*', []],
  ['?', []],
  ['elm '.repeat(60), []],
])('"%s" finds %j', (query, expected) => {
  expect(results(town(), query)).toEqual(expected);
});

test.each([
  ['Met José at the café', 'CAFE jose', 'Met [José] at the [café]'],
  ['Met Jose\u0301 today', 'josé', 'Met [Jose\u0301] today'],
  ['O’Brien wasn’t in', "wasn't o'brien", '[O’Brien] [wasn’t] in'],
  ['Große Straße, Łódź', 'strasse lodz', 'Große [Straße], [Łódź]'],
  ['ΟΔΟΣ: Καλημέρα', 'καλημερα οδοσ', '[ΟΔΟΣ]: [Καλημέρα]'],
  ['夕方が良いそうです。', '良い', '夕方が[良い]そうです。'],
  ['👍🏽 two\n\ndogs', 'dogs', '👍🏽 two [dogs]'],
  [
    `${'é word '.repeat(200)}needle ${'after it '.repeat(200)}`,
    'needle',
    `…word ${'é word '.repeat(4)}[needle] ${'after it '.repeat(6)}after…`,
  ],
])('note %# is found whatever the case, accents and order, with the words around', (note, query, excerpt) => {
  expect(results(withNote(note), query)).toEqual([`notes | 3 Elm Street | Conversation notes: ${excerpt}`]);
});

test('words far apart in a note each get an excerpt, and no emoji is cut in half', () => {
  const [result] = results(withNote(`cat${'😀'.repeat(300)}xdog`), 'dog cat');
  expect(result).toMatch(/\[dog\].*\[cat\]/);
  expect(() => encodeURIComponent(result)).not.toThrow();
});

test('a person or a street narrows the notes, but does not match them by itself', () => {
  const visits = [
    aVisit('h3', NOW, { returnVisitId: 'maria', notes: 'Has a dog' }),
    aVisit('h4', NOW, { notes: 'Loud dog' }),
  ];
  const notes = (query: string) =>
    results({ ...town(), visits }, query).filter((line) => line.startsWith('notes'));
  expect(notes('dog maria')).toEqual(['notes | [María] | Closed | Conversation notes: Has a [dog]']);
  expect([notes('elm dog').length, notes('chapel dog').length, notes('elm maria').length]).toEqual([2, 0, 0]);
});

test('unsaved notes and earlier versions are found by their text alone', () => {
  const drafts = [
    {
      id: 'a',
      ownerId: 'h2',
      form: 'visit',
      values: { notes: 'Likes roses', outcome: 'conversation' },
      savedAt: NOW,
    },
    {
      id: 'b',
      ownerId: 'north',
      form: EARLIER_VERSION,
      values: { notes: 'Roses by the gate' },
      savedAt: '2026-01-01T00:00:00.000Z',
    },
  ] as RecordLists['drafts'];
  expect(results({ ...elmStreet(), drafts }, 'roses')).toEqual([
    'notes | 2 Elm Street | Unsaved note: Likes [roses]',
    'notes | North 4 | Earlier version: [Roses] by the gate',
  ]);
  expect(results({ ...elmStreet(), drafts }, 'conversation')).toEqual([]);
});

test('someone with no address is found, and their placeholder house is not', () => {
  const records = { ...elmStreet(1), returnVisits: [aPerson('h1', { personLabel: 'Ada on the bus' })] };
  records.streets[0].name = NO_ADDRESS;
  records.houses[0].number = placeholderNumber('ada0ada0ada0');
  expect(results(records, 'ad')).toEqual(['people | [Ad]a on the bus']);
});

test('text is no longer found once it is changed, and only its street is read again', () => {
  const lists = { ...town(), visits: [aVisit('far', NOW, { notes: 'Parrot' })] };
  lists.houses.push({ ...lists.houses[0], id: 'far', streetId: 'chapel' });
  const records = new RecordIndex(lists);
  expect(prepareCatalogue(records, Infinity)).toBe(true);
  const read = jest.spyOn(records, 'childrenOf');
  expect(results(records, 'parrot')).toHaveLength(1);

  const [before] = lists.visits;
  records.apply([{ collection: 'visits', id: before.id, before, after: { ...before, notes: 'Budgie' } }]);
  expect([results(records, 'parrot').length, results(records, 'budgie').length]).toEqual([0, 1]);
  expect(read.mock.calls.filter(([collection]) => collection === 'visits')).toEqual([['visits', 'far']]);
});

test('until every territory has been read, those that have are searched, and nothing is called a near miss', () => {
  const records = new RecordIndex(town());
  prepareCatalogue(records, Infinity);
  const before = records.get('streets', 'chapel')!;
  records.apply([{ collection: 'streets', id: before.id, before, after: { ...before, name: 'Elm Stret' } }]);
  expect(prepareCatalogue(records, -1)).toBe(false);
  expect(results(records, 'elm street', { isPartial: true })[0]).toBe('streets | [Elm] [Street]');
  expect(results(records, 'stret', { isPartial: true })).toEqual([]);
});

test('the notes found are the newest of those that reading each one would find', () => {
  const words = (most: number) =>
    fc.array(fc.constantFrom('dog', 'cat', 'elm', 'row', '3', '13'), { minLength: 1, maxLength: most });
  const notes = fc.array(fc.record({ house: fc.constantFrom('h3', 'h13', 'far'), said: words(3) }), {
    maxLength: 30,
  });
  const ADDRESSES = { h3: ['3', 'elm'], h13: ['13', 'elm'], far: ['1', 'row'] };
  fc.assert(
    fc.property(notes, words(3), (written, query) => {
      const lists = town();
      lists.houses.push({ ...lists.houses[0], id: 'far', streetId: 'chapel' });
      lists.visits = written.map(({ house, said }, index) =>
        aVisit(house, new Date(Date.parse(NOW) - index * 1000).toISOString(), {
          id: String(index),
          notes: said.join(' '),
        }),
      );
      const expected = written.flatMap(({ house, said }, index) =>
        query.some((word) => said.includes(word)) &&
        query.every((word) => [...said, ...ADDRESSES[house]].includes(word))
          ? String(index)
          : [],
      );
      const sections = search(new RecordIndex(lists), query.join(' '), {
        limits: { ...FIRST_LIMITS, notes: 3 },
      });
      const { found = [], hasMore = false } = sections.find(({ kind }) => kind === 'notes') ?? {};
      expect([found.map(({ hit }) => hit.record.id), hasMore]).toEqual([
        expected.slice(0, 3),
        expected.length > 3,
      ]);
    }),
    runs(300),
  );
});
