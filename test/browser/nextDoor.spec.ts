import { elmStreet } from '@/test/support/fixtures';

import { expect, test } from './app';

test('ten not-at-homes on an unlisted street take at most 13 taps, and Undo takes back door after door', async ({
  app,
  page,
}) => {
  await app.open('/street/elm', elmStreet(0));
  // The dearest start: neither the first number nor the stride is the one guessed.
  for (let number = 40; number > 30; number--) {
    if (number > 38) await app.fill({ 'Next door': String(number) });
    await app.tap(`Not at home, ${number}`);
  }
  await expect(app.door('31')).toBeInViewport({ ratio: 0.9 });
  expect(app.taps).toBe(12);

  await app.tap('Undo', 'Undo');
  await expect
    .poll(async () => [await app.storedCount('houses'), await app.storedCount('visits')])
    .toEqual([8, 8]);
  await page.reload();
  await expect(app.field('Next door')).toHaveValue('32');
  await app.control('Not at home, 32').dblclick({ delay: 40 });
  await expect(app.field('Next door')).toHaveValue('31');
});

test('Next door logs to a listed house, warns at a do-not-call, and takes a name', async ({ app, page }) => {
  const records = elmStreet(3);
  records.houses[2].doNotCall = true;
  await app.open('/street/elm', records);
  await app.tap('Add as I walk');
  await app.fill({ 'Next door': '1' });
  await app.part('bar').getByRole('button', { name: 'Not at home, 1' }).click();
  await expect(app.door('1')).toContainText('Not at home ×1');

  await expect(page.getByRole('alert')).toHaveText('Do not call at this door');
  await app.tap('Not at home, 3', 'Skip this door');
  await expect(app.field('Next door')).toHaveValue('5');

  await app.fill({ 'Next door': ' ' });
  await app.part('bar').getByRole('button', { name: 'Not at home' }).click();
  await expect(page.getByRole('alert')).toHaveText('House number required');

  await app.fill({ 'Next door': 'Blue farmhouse' });
  await app.tap('Answered, Blue farmhouse', 'Log visit with notes', 'Conversation', 'Save');
  await expect(app.door('Blue farmhouse')).toContainText('Conversation · 10:00');
  await expect
    .poll(async () => [await app.storedCount('houses'), await app.storedCount('visits')])
    .toEqual([4, 2]);
});

test('a form opened by Next door lists the house only if something is typed or saved', async ({ app }) => {
  await app.open('/street/elm', elmStreet(0));
  await app.fill({ 'Next door': '14' });
  await app.tap('Answered, 14', 'Log visit with notes', 'Conversation', 'Back');
  await expect(app.text('No houses yet')).toBeVisible();
  await expect(app.field('Next door')).toHaveValue('14');
  await expect.poll(() => app.storedCount('houses')).toBe(0);

  await app.tap('Answered, 14', 'Log visit with notes');
  await app.fill({ 'Conversation notes': 'Baby asleep' });
  await app.tap('Back');
  await expect(app.door('14')).toContainText('Unsaved note');

  await app.fill({ 'Next door': '16' });
  await app.tap('Answered, 16', 'Log visit with notes');
  await app.field('Conversation notes').waitFor();
  await app.flip('Fail writes');
  await app.fill({ 'Conversation notes': 'Held in memory' });
  await app.text('This text is kept only while Doorbook stays open').waitFor();
  await app.flip('Fail writes');
  await app.tap('Back');
  await expect(app.door('16')).toContainText('Unsaved note');
  expect(await app.storedCount('houses')).toBe(2);
});
