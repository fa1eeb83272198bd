import { aPerson, aVisit, caseRecords, CASES_TEXT, elmStreet } from '@/test/support/fixtures';

import { expect, NOW, test } from './app';

test('notes are off each time the sheet opens, and the summary says what will leave', async ({ app }) => {
  await app.open('/settings', caseRecords());
  await app.tap('Export', 'Include notes', 'PDF');
  await expect(app.part('preview')).toContainText(/1 territory, 18 houses, with notes.*Works shifts/);
  expect((await app.shared('Share')).text).toContain('Works shifts');

  await app.tap('Export', /^Territory: All/, 'North 4, No. 12', 'JSON');
  await expect(app.part('preview')).toContainText('1 territory, 18 houses, no notes');
  await expect(app.text('This file is not a backup')).toBeVisible();
  expect((await app.shared('Share')).text).not.toMatch(/Works shifts|Older man/);
  await expect(app.text('No backup yet')).toBeVisible();
});

test('a return visit and a street’s not-at-homes are shared as previewed', async ({ app, page }) => {
  const records = caseRecords();
  const sent = page.getByRole('dialog', { name: 'Shared text' }).locator('pre');
  await app.open(`/return-visit/${records.returnVisits[0].id}`, records);
  await app.tap('Share return visit');
  await expect(app.part('preview')).not.toContainText('Asked us');
  await app.tap('Include call notes');
  const previewed = await app.part('preview').innerText();
  expect(previewed).toMatch(/^Older man, blue door\n12 unit 2, Elm Street\n.*Asked us to come back/s);
  await app.tap('Share');
  await expect(sent).toHaveText(previewed);

  await page.goto(`/street/${records.streets[0].id}`);
  await app.tap('Street options', 'Share not-at-homes', 'Share');
  await expect(sent).toContainText(/2 \(tried Sat,? 5 Dec 2026, 10:00; Sat,? 12 Dec 2026, 15:30\)/);
});

test('on a small phone with large text, the export sheet scrolls to Share', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 588 });
  await app.open('/settings', elmStreet(), { largeText: true });
  await app.tap('Export', 'JSON');
  await page.mouse.wheel(0, 3000);
  await expect(app.control('Share')).toBeInViewport({ ratio: 1 });
});

test('a partner gets one side of a street as a message or a file, and sends the day’s doors', async ({
  app,
  page,
}) => {
  const records = elmStreet(12);
  records.streets.push({ ...records.streets[0], id: 'mill', name: 'Mill Lane' });
  Object.assign(records.houses[11], { doNotCall: true, notes: 'Has a dog' });
  await app.open('/territory/north', records);
  await app.tap('Partner', 'Share');
  await expect(app.dialog).toContainText('Choose their doors');
  await app.tap('OK', "Send today's doors");
  await expect(app.dialog).toContainText('Nothing to send yet');
  await app.tap('OK', 'Even');
  await page.getByRole('checkbox', { name: 'Elm Street' }).click();
  await app.tap('Doorbook file');
  const file = await app.shared('Share');
  expect(file.name).toBe('doorbook-north-4-partner-2027-01-07.json');
  expect(file.text.match(/(?<="number":")\d+|Has a dog|Mill Lane/g)).toEqual([
    '2',
    '4',
    '6',
    '8',
    '10',
    '12',
  ]);
  await app.tap('Message', 'Share');
  await expect(page.getByRole('dialog', { name: 'Shared text' })).toContainText(
    'Elm Street: 2-12 even Do not call: 12 Not at home: Spoke: New do not call:',
  );

  await page.goto('/territory/north');
  await app.tap(/^Elm Street/, 'Not at home, 2', 'Back', 'Territory options');
  const [{ streets }] = JSON.parse((await app.shared("Send today's doors")).text).territories;
  expect(streets).toMatchObject([
    {
      houses: [
        { number: '2', visits: [{ outcome: 'not_at_home' }] },
        { number: '12', doNotCall: true },
      ],
    },
  ]);
});

test('a territory is handed back and archived in three taps, and can be worked again', async ({ app }) => {
  await app.open('/territory/north/edit', {
    ...elmStreet(),
    visits: [aVisit('h1', NOW, { notes: 'Has a dog' })],
  });
  await app.fill({ Received: '2026-11-28', 'Due back': '2026-02-28' });
  await app.tap('Save');
  await expect(app.text('This is before the territory was received')).toBeInViewport();
  await app.fill({ 'Due back': '2027-02-28' });
  await app.tap('Save');
  await expect(app.control(/^North 4/)).toContainText('Due back 28 Feb');
  await app.tap(/^North 4/, 'Hand back', 'Share', 'Not now');
  await expect(app.text('Received 28 Nov 2026 · due back 28 Feb')).toBeVisible();

  app.taps = 0;
  await app.tap('Hand back');
  const { text } = await app.shared('Share');
  await app.tap('Archive');
  await expect(app.text('Received 28 Nov 2026 · due back 28 Feb · returned 7 Jan')).toBeVisible();
  expect(app.taps).toBe(3);
  expect(text).toMatch(/Returned.*7 Jan 2027/);
  expect(text).not.toContain('Has a dog');

  await app.tap('Work it again');
  await expect(app.text('Received 7 Jan')).toBeVisible();
  await expect(app.control('0 not at home')).toBeVisible();
});

test('a person is handed over as a file, and then closed here if the user agrees', async ({ app }) => {
  await app.open('/return-visit/ann', {
    ...elmStreet(),
    returnVisits: [
      aPerson('h1', { id: 'ann', personLabel: 'Ann' }),
      aPerson('h1', { personLabel: 'Lodger' }),
    ],
    visits: [aVisit('h1', NOW, { returnVisitId: 'ann', notes: 'Works shifts' })],
  });
  const state = async () => (await app.stored()).get('returnVisits', 'ann')?.state;
  await app.tap('Return visit options', 'Hand over');
  expect((await app.shared('Share')).text.match(/Ann|Lodger|Works shifts/g)).toEqual(['Ann']);
  await app.tap('Keep open', 'Return visit options', 'Hand over', 'Include calls');
  const { name, text } = await app.shared('Share');
  expect([name, await state()]).toEqual(['doorbook-return-visit-with-notes-2027-01-07.json', 'active']);
  expect(text.match(/Ann|Lodger|Works shifts/g)).toEqual(['Works shifts', 'Ann']);
  await app.tap('Close return visit');
  await expect.poll(state).toBe('closed');
});

test('a file opened from elsewhere shows its preview over an open sheet, and waits for a tap', async ({
  app,
  page,
}) => {
  await app.open('/settings');
  await app.tap('Export');
  await page.evaluate((text) => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([text], 'north.json'));
    dispatchEvent(new DragEvent('drop', { dataTransfer }));
  }, CASES_TEXT);
  await expect(app.control('Import records')).toBeVisible();
  expect(await app.storedCount('houses')).toBe(0);
  await expect(app.control('Include notes')).toHaveCount(0);
});

test('someone who lives outside every territory is in no export of them all until notes are on', async ({
  app,
}) => {
  await app.open('/return-visit/new', elmStreet());
  await app.fill({ 'Person label': 'Daniel', 'Street name': 'Station Approach', 'House number': '18' });
  await app.tap('Save', 'Settings', 'Export');
  await expect(app.part('preview')).toContainText(
    /^1 territory, 5 houses, no notes.*“Other calls” stays out/,
  );
  expect((await app.shared('Share')).text).not.toMatch(/Other calls|Station Approach/);

  await app.tap('Export', 'Include notes');
  await expect(app.part('preview')).not.toContainText('stays out');
  expect((await app.shared('Share')).text).toContain('Other calls,Station Approach,18');
});
