import { treeOf } from '@/test/support/exchange';
import { aPerson, aVisit, elmStreet } from '@/test/support/fixtures';

import { expect, test } from './app';

test('bad input gets a message at its field, and loses nothing typed', async ({ app, page }) => {
  await app.open('/', elmStreet());
  const cases: [string, Record<string, string>, string][] = [
    ['/territory/new', { Name: 'n'.repeat(61), Notes: 'Kept' }, 'Name can hold 60 characters. Remove 1.'],
    ['/street/new?territoryId=north', { 'Street name': '  ' }, 'Street name required'],
    ['/house/h1/edit', { 'House number': '2' }, '2 is already on this street'],
    ['/street/elm/add-houses?method=list', { 'House numbers': '7, 3' }, '3 is already on this street'],
    ['/street/elm/add-houses', { From: 'one', To: '9' }, 'Enter a whole number, such as 12'],
    ['/street/elm/add-houses', { From: '9', To: '1' }, 'The range runs backwards. Enter 9 or more.'],
    [
      '/street/elm/add-houses',
      { From: '1', To: '999999999' },
      'That makes 999,999,999 houses. Add at most 500 at a time.',
    ],
  ];
  for (const [path, values, message] of cases) {
    await page.goto(path);
    await app.fill(values);
    await app.tap(/^(Save|Add houses)$/);
    await expect(page.getByRole('alert')).toHaveText(message);
    for (const [label, value] of Object.entries(values)) await expect(app.field(label)).toHaveValue(value);
  }
  expect(treeOf(await app.stored())).toEqual(elmStreet());
});

for (const gap of [0, 120]) {
  test(`a double tap on Save, ${gap} ms apart, makes one record`, async ({ app, page }) => {
    await app.open('/house/h3', elmStreet());
    await app.tap('Add return visit');
    await app.fill({ 'Person label': 'Lodger' });
    await app.readyForTaps();
    // Over the spot where the house's own "Not at home" is about to appear.
    const { x, y } = (await app.control('Save').boundingBox())!;
    await page.mouse.dblclick(x + 30, y + 20, { delay: gap / 2 });
    await expect(app.control(/^Lodger/)).toBeVisible();
    expect([
      await app.storedCount('returnVisits'),
      await app.storedCount('visits'),
      await app.storedCount('drafts'),
    ]).toEqual([1, 0, 0]);
  });
}

test('the visit form preselects nothing, shows the last note and judges the time', async ({ app }) => {
  const records = {
    ...elmStreet(),
    visits: [aVisit('h3', '2026-07-14T18:20:00.000Z', { notes: 'Works shifts' })],
  };
  records.territories[0].campaignStartedAt = '2026-12-01T00:00:00.000Z';
  await app.open('/house/h3', records);
  await app.tap('Log visit');
  await expect(app.text('Last note, 14 Jul 2026')).toBeVisible();
  await app.fill({ 'Date and time': '2027-01-08T10:00' });
  await app.tap('Save');
  await expect(app.page.getByRole('alert')).toHaveText([
    'A visit cannot be in the future',
    'Choose an outcome',
  ]);

  await app.fill({ 'Date and time': '2026-11-30T10:00' });
  await expect(app.text(/will not change the status/)).toBeVisible();
  await app.tap('Conversation', 'Save');
  await expect(app.text('Unvisited')).toBeVisible();
  await app.tap(/^Conversation Mon/);
  await app.fill({ 'Date and time': '2026-12-02T10:00' });
  await app.tap('Save');
  await expect(app.text('Contacted')).toBeVisible();
  await app.tap(/^Conversation Wed/, 'Delete visit');
  await expect(app.text('Unvisited')).toBeVisible();
  await app.tap('Undo');
  await expect(app.text('Contacted')).toBeVisible();
});

test('4,001 pasted characters are all kept, block Save with the reason, and return after a reload', async ({
  app,
  page,
}) => {
  const pasted = 'あ'.repeat(4001);
  await app.open('/visit/new?houseId=h3', elmStreet());
  await app.tap('Conversation');
  await app.field('Conversation notes').focus();
  await page.keyboard.insertText(pasted);
  await app.tap('Save');
  await expect(app.text('4,001 / 4,000')).toBeVisible();
  await expect(app.text('Conversation notes can hold 4,000 characters. Remove 1.')).toBeInViewport();
  expect(await app.storedCount('visits')).toBe(0);

  await page.reload();
  await expect(app.field('Conversation notes')).toHaveValue(pasted);
  await expect(app.control('Conversation')).toBeChecked();
  await app.tap('Discard draft');
  await expect(app.field('Conversation notes')).toHaveValue('');
  await expect.poll(() => app.storedCount('drafts')).toBe(0);
});

test('typed text survives a failed save and then Back, even though no draft can be stored', async ({
  app,
}) => {
  await app.open('/house/h3', elmStreet(), { failWrites: true });
  await app.tap('Log visit', 'Conversation');
  await app.fill({ Interests: 'Gardening' });
  await app.tap('Save');
  await expect(app.text('Not saved: 3 Elm Street')).toBeVisible();
  await app.tap('Dismiss', 'Back', 'Log visit');
  await app.flip('Fail writes');
  await app.tap('Save');
  await expect(app.part('visit')).toContainText('Interests Gardening');
  await app.tap('Log visit');
  await expect(app.field('Interests')).toHaveValue('');
});

test.describe('in Auckland', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  for (const [name, time, reading] of [
    ['23:50', '2027-01-07T10:50:00.500Z', '23:50'],
    ['the second 02:30 of the night the clocks go back', '2027-04-03T14:30:00.500Z', '2:30'],
  ]) {
    test(`a visit at ${name} keeps its instant through three edits`, async ({ app, page }) => {
      await app.open('/house/h3', elmStreet());
      await page.clock.setSystemTime(time);
      await app.tap('Log visit', 'Conversation', 'Save');
      await expect(app.part('visit')).toContainText(reading);
      const [{ at }] = (await app.stored()).list('visits');
      expect(at.slice(0, 16)).toBe(time.slice(0, 16));

      for (const notes of ['One', 'Two', 'Three']) {
        await app.tap(/^Conversation /);
        await app.field('Date and time').focus();
        await app.fill({ 'Conversation notes': notes });
        await app.tap('Save');
        await expect.poll(async () => (await app.stored()).list('visits')).toMatchObject([{ at, notes }]);
      }
    });
  }
});

test('undoing a saved visit gives its text back as a draft', async ({ app }) => {
  await app.open('/house/h3', elmStreet());
  await app.tap('Log visit', 'Conversation');
  await app.fill({ 'Conversation notes': 'A long talk' });
  await app.tap('Save');
  await app.control('Log visit').waitFor();
  await app.tap('Undo', 'Log visit');
  await expect(app.field('Conversation notes')).toHaveValue('A long talk');
});

test('an old draft shows the newer text that it would replace, and leaves a newer date alone', async ({
  app,
}) => {
  const person = aPerson('h3', { interests: 'Newer', nextVisitAt: '2027-03-01T10:00:00.000Z' });
  const typed = {
    values: { interests: 'Drafted', nextVisitAt: '2027-02-01T10:00:00.000Z' },
    base: { interests: 'Old', nextVisitAt: '' },
  };
  const drafts = [
    { id: 'draft', ownerId: person.id, form: 'return visit', savedAt: person.createdAt, ...typed },
  ];
  await app.open(`/return-visit/${person.id}/edit`, { ...elmStreet(), returnVisits: [person], drafts });
  await expect(app.field('Interests')).toHaveValue('Drafted');
  await expect(app.text('Saving it replaces this newer text: Newer')).toBeVisible();
  await expect(app.field('Next visit')).toHaveValue('2027-03-01T10:00');
});
