import { elmStreet, testFile } from '@/test/support/fixtures';

import { expect, test } from './app';

const SIX_STREETS = `Hi Sam, here is territory 12
Oak Rd 1-19 odd
Ash Close 2–11
Mill Lane 2 to 18
Quay Side 1-15
High St 20-40
Route 9: 10, 12, 14a
DNC: 7 Oak Rd, 4 Mill Lane and 12 Route 9
Thanks!`;

test('a message with six streets and three do-not-calls takes at most six taps', async ({ app }) => {
  await app.open();
  await app.tap('Paste addresses');
  await app.fill({ Addresses: SIX_STREETS });
  await app.tap('One side (9)', 'Same for the other 2', 'Import records');
  await expect(app.text('Added 1 territory, 6 streets and 51 houses, with 3 do-not-calls')).toBeInViewport();
  expect(app.taps).toBe(4);
  expect((await app.stored()).list('territories')).toMatchObject([{ name: 'Territory 12', number: '12' }]);
});

test('a partner’s ten not-at-homes from yesterday take at most eight taps, and count once', async ({
  app,
}) => {
  await app.open('/territory/north', elmStreet(20));
  const enterReply = async () => {
    await app.tap('Partner', 'Enter their reply or slip');
    await app.fill({ Addresses: 'Elm Street\nNot at home: 2 4 6 8 10 12 14 16 18 20' });
    await app.tap('Yesterday');
  };
  await enterReply();
  await app.tap('Import records');
  await expect(app.text('Added 10 visits')).toBeInViewport();
  expect(app.taps).toBe(4);
  const days = (await app.stored()).list('visits').map(({ at }) => at.slice(0, 10));
  expect(days).toEqual(Array(10).fill('2027-01-06'));

  await enterReply();
  await expect(app.text('10 repeats are skipped.')).toBeVisible();
});

test('a spreadsheet waits for its unknown status and its ticks, and can be undone', async ({ app }) => {
  await app.open();
  await app.pick(testFile('cases', 'addresses', 'scheduler.csv'), 'scheduler.csv');
  await app.tap('Import records');
  await expect(app.text('Answer this first')).toBeInViewport();
  await app.tap('Do not call', 'Import records');
  await expect(app.text('Tick the territories to import')).toBeInViewport();
  expect(await app.storedCount('houses')).toBe(0);

  await app.tap('Select all', 'Import records');
  await expect(app.text('Added 2 territories, 2 streets and 9 houses, with 3 do-not-calls')).toBeInViewport();
  await app.tap('Undo');
  await expect(app.text('No territories yet')).toBeVisible();
});

test('a message saved as a text file is read as if pasted', async ({ app }) => {
  await app.open();
  await app.pick('Oak Rd 1-9 odd\nDNC 7', 'note.txt');
  await expect(app.text('Do not call: 7')).toBeVisible();
});
