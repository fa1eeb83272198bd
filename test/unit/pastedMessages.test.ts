import { readHouseList } from '@/lib/addresses/readHouseList';
import { houseSummary } from '@/lib/doors/status';
import { partnerMessage } from '@/lib/exchange/export/messages';
import { houseLabel } from '@/lib/places/address';
import type { Records } from '@/lib/records/records';
import { answering, importList, openQuestions, previewOf, streetsOf } from '@/test/support/addresses';
import { repositoryWith } from '@/test/support/exchange';
import { aVisit, elmStreet } from '@/test/support/fixtures';
import { openReady } from '@/test/support/repository';

const YESTERDAY = '2027-01-06T15:00:00.000Z';
const OAK = 'Oak Rd: 1, 3, 5, 7, 9';
const OAK_FLAGGED = 'Oak Rd: 1, 3, 5, 7*, 9';
const ASH = 'Ash Close: 2, 3, 4, 5';

let empty: Records;
beforeAll(async () => {
  empty = (await openReady()).records;
});

/** A spaced slash stands for a line break. */
const paste = (message: string) => previewOf(empty, { text: message.replaceAll(' / ', '\n') });

test.each([
  ['Oak Rd 1-9 odd / Ash Close 2–5 / DNC: 7 Oak Rd', [OAK_FLAGGED, ASH]],
  [
    'Hi, here is your territory / *Elm Street* / • 2, 4a & 6 / do not call 4A / Thanks!',
    ['Elm Street: 2, 4a*, 6'],
  ],
  ['Route 9: 10, 12 / 5th Avenue 3, 5', ['Route 9: 10, 12', '5th Avenue: 3, 5']],
  ['12 Maple St / 14 Maple St Apt 2', ['Maple St: 12, 14 unit 2']],
  ['Calle 45: 127-15, 127B-15', ['Calle 45: 127-15, 127B-15']],
  [
    'Elm Street / NH 2 6 10 / Spoke: 4 / not interested 8',
    ['Elm Street: 2 not_at_home, 6 not_at_home, 10 not_at_home, 4 conversation, 8 not_interested'],
  ],
  ['1. Oak Rd 1-9 (odds) / 2. Ash Close 2 to 5 / Do not calls: 7 Oak Road', [OAK_FLAGGED, ASH]],
  [
    'Hi Sam! Can you do Oak Rd 1-9 odd and Ash Close 2-5 on Saturday? Meet at 10. / Call me on 07700 900123 / Total: 9',
    [OAK, ASH],
  ],
  ['Oak Rd 1-9 odd (DNC 7), Ash Close 2-5', [OAK_FLAGGED, ASH]],
  ['Oak Rd 1-9 odd, DNC 7, Ash Close 2-5', [OAK_FLAGGED, ASH]],
  ['Oak Rd 1-9 odd / DNC: none / Ash Close 2, 3, 4, 5', [OAK, ASH]],
  ['Oak Rd 1-9 odd / Ash Close 2-5 /  / Do not call: / 7 Oak Rd /  / Thanks', [OAK_FLAGGED, ASH]],
  ['Oak Rd: 1, 3, 5 (2 dogs), 7 (DNC), 9', [OAK_FLAGGED]],
  ['1-9 Oak Rd (odd) / Please don’t call at number 7', [OAK_FLAGGED]],
  ['Oak Rd / Odds: 1-9 / 7 Oak Rd is a do-not-call', [OAK_FLAGGED]],
  ['[07/01/2027, 10:32] Sam: Oak Rd 1-9 odd / [07/01/2027, 10:33] Sam: 🚫 7', [OAK_FLAGGED]],
  ['Oak Rd 1-11 odd except 11', [OAK]],
  ['Oak Rd 1-9 odd / Spoke: 0 / Don’t go to 7', [OAK_FLAGGED]],
  [
    'Elm St: nobody home at 2, spoke to 6, 8 not interested',
    ['Elm St: 2 not_at_home, 6 conversation, 8 not_interested'],
  ],
  ['Oak Rd 1-3, 2-4', ['Oak Rd: 1, 3, 2, 4']],
  ['Elm St / 2 NH / 4 - spoke / 6 NH 8 DNC', ['Elm St: 2 not_at_home, 4 conversation, 6 not_at_home, 8*']],
  ['12 Oak Rd flats 1-3 / DNC flat 3', ['Oak Rd: 12 unit 1, 12 unit 2, 12 unit 3*']],
  ['Flat 2, 14 Maple St / 900 Highway 41, Dayton, OH 45402', ['Maple St: 14 unit 2', 'Highway 41: 900']],
  ['Rua 7 de Setembro 120, 122 e 124 / Não visitar: 122', ['Rua 7 de Setembro: 120, 122*, 124']],
  ['Calle Mayor del 2 al 8 pares / No visitar 4 y 6', ['Calle Mayor: 2, 4*, 6*, 8']],
  ['Straße des 17. Juni 2, 4 / Hauptstr. 5, 50667 Köln', ['Straße des 17. Juni: 2, 4', 'Hauptstr.: 5']],
  ['Street\tNumber\tDNC / Oak Rd\t5-7\tx / Oak Rd\t9', ['Oak Rd: 5-7*, 9']],
  ['Oak Rd\t5-7 / Oak Rd\t9\tDNC', ['Oak Rd: 5-7, 9*']],
])('%s', (message, streets) => {
  const preview = paste(message);
  expect(streetsOf(preview)).toEqual(streets);
  expect(openQuestions(preview)).toEqual([]);
  expect(preview.reading.leftOut.filter(({ isDoNotCall }) => isDoNotCall)).toEqual([]);
  const lower = (texts: string[]) => texts.map((text) => text.toLowerCase());
  expect(lower(streetsOf(paste(message.toLowerCase().replaceAll(' / ', '\r\n'))))).toEqual(lower(streets));
});

test('lines that are not used are shown', () => {
  const { leftOut } = paste('Hi, here is your territory / *Elm Street* / • 2, 4a & 6 / Thanks!').reading;
  expect(leftOut.map(({ at, text }) => [at, text])).toEqual([
    [1, 'Hi, here is your territory'],
    [4, 'Thanks!'],
  ]);
});

test.each([
  'DNC the blue house on the corner',
  'DNC the house next to 9',
  'The lady at 7 said do not call',
  'Do not call before 10',
  '7 is no longer a DNC',
  'Oak Rd - DNC',
  'DNC',
  'Do not call: / the red door',
])('“%s” marks nothing, and is shown as unplaced', (line) => {
  const preview = paste(`Oak Rd 1-9 odd / ${line}`);
  expect(streetsOf(preview)).toEqual([OAK]);
  expect(preview.reading.leftOut).toMatchObject([{ text: line.split(' / ').at(-1), isDoNotCall: true }]);
});

test.each([
  ['Mill Lane 2 to 8', 'side', ['Mill Lane: 2, 4, 6, 8']],
  ['Mill Lane 2 to 8', 'all', ['Mill Lane: 2, 3, 4, 5, 6, 7, 8']],
  ['High St 413-419', 'one', ['High St: 413-419']],
  ['Mill Lane: 2, 4, Rose Cottage, 6', 'house', ['Mill Lane: 2, 4, Rose Cottage, 6']],
  ['Mill Lane: 2, 4, Rose Cottage, 6', 'none', ['Mill Lane: 2, 4, 6']],
  ['Oak Rd 1-9 odd / Ash Close 2-5 / DNC 7', 'Oak Rd', [OAK_FLAGGED, ASH]],
  ['Oak Rd 1-9 odd / Niet bellen: 7', 'flag', [OAK_FLAGGED]],
  ['Oak Rd 1-9 odd / DNC 7 Oka Rd', 'Oak Rd', [OAK_FLAGGED]],
  ['Mill Lane: Rose Cottage, 6', 'house', ['Mill Lane: Rose Cottage, 6']],
  ['Calle 45 #12-15', 'one', ['Calle 45: 12-15']],
  ['Elm St: 30 units 101-102 / Not at home: 101', 'flats', ['Elm St: 30 unit 101 not_at_home, 30 unit 102']],
  ['Oak Rd 1, 3, 5 DNC', 'last', ['Oak Rd: 1, 3, 5*']],
  [
    'Ash Close 2-5 / Oak Rd 1-9 odd / DNC: 7 Oak Rd / 3 Ash Close',
    'within',
    ['Ash Close: 2, 3*, 4, 5', OAK_FLAGGED],
  ],
])('“%s” is asked about, and answered with %s', (message, answer, streets) => {
  const preview = paste(message);
  expect(preview.problems.questions).toBeDefined();
  expect(streetsOf(answering(empty, preview, answer))).toEqual(streets);
});

test('a range past the limit is refused, naming its line', () => {
  expect(() => paste('Oak Rd 1 / High St 1-90000')).toThrow(/Line 2: “High St 1-90000”.* at most 500/);
});

test.each([
  ['Oak Rd 1-9 odd / Ash Close 2-5', { name: 'Oak Rd area' }],
  ['North 4 / Oak Rd 1-9 odd', { name: 'North 4' }],
  ['Here is territory 12 / Oak Rd 1-9 odd', { name: 'Territory 12', number: '12' }],
  ['Territory 12 - Northside / Oak Rd 1-9 odd', { name: 'Northside', number: '12' }],
])('“%s” suggests a name', (message, names) => {
  expect(paste(message).taken[0].territory).toMatchObject(names);
});

describe('a reply', () => {
  async function withReply() {
    const repository = await repositoryWith({
      ...elmStreet(8),
      visits: [aVisit('h2', '2027-01-06T09:00:00.000Z')],
    });
    const text = partnerMessage(repository.records, {
      territoryId: 'north',
      streetIds: ['elm'],
      side: 'even',
      onlyToDo: false,
    })
      .replace('Not at home:', 'Not at home: 2, 4 10')
      .replace('Spoke:', 'Spoke: 6 nice lady')
      .replace('New do not call:', 'New do not call:\n8');
    return {
      repository,
      preview: (loggedAt = YESTERDAY) => previewOf(repository.records, { text }, { loggedAt }),
    };
  }

  test('finds its territory, logs what was filled in, and skips a repeat', async () => {
    const { repository, preview } = await withReply();
    const { records } = repository;
    const { doors } = preview().taken[0].streets[0];
    expect(doors.filter(({ repeats }) => repeats.length > 0).map(({ house }) => house.number)).toEqual(['2']);
    expect(doors.filter(({ isNew }) => isNew).map(({ house }) => house.number)).toEqual(['10']);

    await importList(repository, preview());
    expect(['h1', 'h4', 'h6', 'h8'].map((id) => houseSummary(records, id).status)).toEqual([
      'unvisited',
      'not_at_home',
      'contacted',
      'do_not_call',
    ]);
    expect(records.list('visits').filter(({ at }) => at === YESTERDAY)).toHaveLength(4);
    expect(records.get('houses', 'h8')?.doNotCallSince).toBe(YESTERDAY);
    expect(preview('2027-01-06T18:00:00.000Z').merge.changes).toEqual([]);
  });

  test('cannot be logged in the future', async () => {
    expect((await withReply()).preview('2027-01-08T10:00:00.000Z').problems.time).toBeDefined();
  });

  test('another stretch of a known street is a new territory, and a report on it is not', async () => {
    const { records } = await repositoryWith(elmStreet());
    const targets = ['Elm Street 21-29 odd', 'Elm Street NH 21'].map(
      (text) => previewOf(records, { text }).taken[0].target?.name,
    );
    expect(targets).toEqual([undefined, 'North 4']);
  });

  test('a slip needs no street where only one fits', async () => {
    const { records } = await repositoryWith(elmStreet());
    expect(streetsOf(previewOf(records, { text: 'nh 1 3', territoryId: 'north' }))).toEqual([
      'Elm Street: 1 not_at_home, 3 not_at_home',
    ]);
  });
});

test('release 1.0’s list of not-at-homes gives doors and do-not-calls, and logs nothing', () => {
  const preview = paste(
    'Not at home: North 4, No. 12 / Ashford /  / Elm Street / 3 (tried Fri 17:32, Sat 10:00) / Rose Cottage (tried Fri 5:32 PM) / ' +
      '5-7 unit 2 (tried Fri 17:32) /  / Do not call: /  / Elm Street / 12 /  / Broadway / Blue house / 4',
  );
  expect(streetsOf(preview)).toEqual([
    'Elm Street: 3, Rose Cottage, 5-7 unit 2, 12*',
    'Broadway: Blue house*, 4*',
  ]);
  expect(preview.taken[0].territory).toMatchObject({ name: 'North 4', number: '12', town: 'Ashford' });
});

describe('a typed list of houses', () => {
  test.each([
    ['2 4 6 8', ['2', '4', '6', '8']],
    [
      '2, 4a\nBlue farmhouse; 12 1/2, Plot 7, 127-15',
      ['2', '4a', 'Blue farmhouse', '12 1/2', 'Plot 7', '127-15'],
    ],
    ['1-7 odd', ['1', '3', '5', '7']],
  ])('%j', (list, labels) => {
    expect(readHouseList(list, {}).houses.map(houseLabel)).toEqual(labels);
  });

  test('a long run with only spaces between', () => {
    const numbers = Array.from({ length: 60 }, (_, index) => index + 1);
    expect(readHouseList(`Barn, ${numbers.join(' ')}`, {}).houses).toHaveLength(61);
  });

  test('a range is asked about, since it may be one house', () => {
    const { questions, problem } = readHouseList('413-419', {});
    expect(problem).toBe('Choose what “413-419” means');
    const houses = (answer: string) =>
      readHouseList('413-419', { [questions[0].id]: answer }).houses.map(houseLabel);
    expect([houses('one'), houses('side')]).toEqual([['413-419'], ['413', '415', '417', '419']]);
  });
});
