import { aPerson, elmStreet } from '@/test/support/fixtures';

import { expect, test } from './app';

function withDoNotCall(houseCount: number) {
  const records = elmStreet(houseCount);
  records.houses[2].doNotCall = true;
  records.territories[0].campaignStartedAt = '2026-12-01T00:00:00.000Z';
  return records;
}

test('twenty letters of a longer street are six taps, and pass over the do-not-call', async ({
  app,
  page,
}) => {
  await app.open('/street/elm', withDoNotCall(40));
  await app.tap('Street options', 'Select');
  await page.getByRole('checkbox', { name: 'House 1:' }).click();
  await page.mouse.wheel(0, 1200);
  await page.getByRole('checkbox', { name: 'House 21:' }).click();
  await app.tap('All between', 'Letter sent');
  await expect(app.part('toast')).toContainText('20 doors: letter sent');
  await expect(app.door('21')).toContainText('ContactedLetter sent');
  expect(app.taps).toBe(6);
  await expect.poll(() => app.storedCount('visits')).toBe(20);
  await app.tap('Undo');
  await expect.poll(() => app.storedCount('visits')).toBe(0);
});

test('all shown can be logged at an earlier time, shared and deleted, but never a do-not-call', async ({
  app,
}) => {
  await app.open('/street/elm', withDoNotCall(6));
  await app.tap(/^Walking order/, 'Odd', 'Done', 'Street options', 'Select', 'All shown', 'Log outcome');
  await app.fill({ 'Date and time': '2027-01-08T09:00' });
  await expect(app.dialog).toContainText('A visit cannot be in the future');
  await app.fill({ 'Date and time': '2025-06-01T09:00' });
  await expect(app.dialog).toContainText('before the campaign began');
  await app.fill({ 'Date and time': '2027-01-02T15:40' });
  await app.tap('Not at home');
  await expect
    .poll(async () => (await app.stored()).list('visits').map(({ houseId, at }) => `${houseId} ${at}`))
    .toEqual(['h1 2027-01-02T15:40:00.000Z', 'h5 2027-01-02T15:40:00.000Z']);

  await app.tap('Street options', 'Select', 'All shown', 'Share addresses');
  await expect(app.dialog).toContainText('Elm Street: 1, 5');
  await app.tap('Close', 'Delete', 'Delete');
  await expect.poll(() => app.doorLabels()).toEqual(['3']);
  await expect.poll(() => app.storedCount('houses')).toBe(4);
});

test('marking several doors do not call asks about the people called on there', async ({ app }) => {
  await app.open('/street/elm', { ...elmStreet(3), returnVisits: [aPerson('h2', { personLabel: 'Tom' })] });
  await app.tap('Street options', 'Select', 'All shown', 'Log outcome', 'Do not call');
  await expect(app.text(/You also call on “Tom”/)).toBeVisible();
  await app.tap('Mark and close return visit');
  await expect
    .poll(async () => (await app.stored()).list('returnVisits'))
    .toMatchObject([{ state: 'closed' }]);
});
