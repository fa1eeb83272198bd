import type { Locator } from '@playwright/test';

import { sampleRecords } from '@/dev/samples/sampleRecords';
import { SAMPLES } from '@/dev/samples/shapes';
import { orderedStreets } from '@/lib/places/order';
import { aPerson, elmStreet } from '@/test/support/fixtures';

import { expect, NOW, test } from './app';

const sample = () => sampleRecords(SAMPLES.Small, Date.parse(NOW));

test('an archived territory keeps its return visits live, and can be restored', async ({ app }) => {
  await app.open('/', { ...elmStreet(), returnVisits: [aPerson('h1', { nextVisitAt: NOW })] });
  await app.tap(/^North 4/, 'Territory options', 'Archive', 'Back');
  await expect(app.text('No territories in use')).toBeVisible();
  await expect(app.control(/^Due return visits/)).toContainText('1');
  await app.tap('Archived (1)', /^North 4/, 'Restore', 'Back');
  await expect(app.text('Nothing is archived')).toBeVisible();
});

test('streets are renamed, deleted and sorted, and A–Z keeps the manual order for later', async ({ app }) => {
  const records = sample();
  const order = async () =>
    orderedStreets(await app.stored(), records.territories[0].id)
      .map(({ name }) => name[0])
      .join('');
  await app.open('/', records);
  await app.tap(/^North 4/, /^Elm Street/, 'Street options', 'Rename street');
  await app.fill({ 'Street name': 'Yew Street' });
  await app.tap('Save', /^House 2:/, 'House options', 'Delete house', 'Delete');
  await expect(app.part('totals')).toContainText('of 19 visited');
  await app.tap('Back', /^Orchard Close/, 'Street options', 'Delete street');
  await expect(app.dialog).toContainText('20 houses');
  await app.tap('Delete', 'Territory options', 'Sort streets', 'Station Lane', 'Move up, Station Lane');
  await expect.poll(order).toBe('YSH');
  await app.tap('A–Z');
  await expect.poll(order).toBe('HSY');
  await app.tap('Manual order');
  await expect.poll(order).toBe('YSH');
});

test('a tablet shows streets beside the doors, and keeps the street and its filter when turned', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 960, height: 600 });
  await app.open('/', sample());
  await app.tap(/^North 4/, /^Harbour Road/, 'To do');
  for (const [width, height, lists] of [
    [600, 960, 0],
    [960, 600, 1],
  ]) {
    await page.setViewportSize({ width, height });
    await expect(app.control(/^Elm Street/)).toHaveCount(lists);
    await expect(page.getByRole('heading', { name: 'Harbour Road' })).toBeVisible();
    await expect(app.control('To do')).toBeChecked();
  }
});

test('the theme and default lead time last, and the permission status follows the phone', async ({
  app,
  page,
}) => {
  await app.open('/settings', elmStreet());
  await expect(app.control('Reminder permission')).toContainText('Allowed');
  await app.tap('Dark', '1 day before');
  await app.flip('Deny notifications');
  await expect(app.control('Reminder permission')).toContainText('Not allowed');
  await page.goto('/house/h1/add-return-visit');
  await expect(app.control('1 day before')).toBeChecked();
  await expect(page.getByRole('heading').first()).toHaveCSS('color', 'rgb(241, 243, 247)');
});

test('a link to a deleted record says so, and leads home', async ({ app, page }) => {
  await app.open();
  for (const noun of ['territory', 'street', 'house', 'visit', 'return visit']) {
    await page.goto(`/${noun.replace(' ', '-')}/gone`);
    await expect(app.text(`This ${noun} has been deleted`)).toBeVisible();
  }
  await app.tap('Go to Territories');
  await expect(app.text('No territories yet')).toBeVisible();
});

test('an Undo that fails is offered until it works', async ({ app, page }) => {
  await app.open('/territory/north', elmStreet());
  await app.tap(/^Elm Street/, 'Street options', 'Delete street', 'Delete');
  await app.flip('Fail writes');
  await app.tap('Undo', 'Dismiss');
  await page.clock.fastForward('05:00');
  await app.flip('Fail writes');
  await app.tap('Undo');
  await expect.poll(() => app.storedCount('houses')).toBe(5);
});

test('the first door is logged within six taps of the first launch, and Back retraces the way', async ({
  app,
}) => {
  await app.open();
  for (const way of ['Create territory', 'Paste addresses', 'Import'])
    await expect(app.control(way)).toBeInViewport();
  await app.tap('Create territory');
  await app.fill({ Name: 'North 4' });
  await app.tap('Save and add a street');
  await app.fill({ 'Street name': 'Elm Street' });
  await app.tap('Save');
  await app.fill({ 'Next door': '3' });
  await app.tap('Not at home, 3');
  await expect(app.door('3')).toContainText('Not at home ×1');
  expect(app.taps).toBe(5);

  await app.tap('Back');
  await expect(app.control('1 not at home')).toBeVisible();
  await app.tap('Back');
  await expect(app.control(/^North 4/)).toContainText('1 street');
});

test('addresses pasted from the New territory form go into the territory that was being typed', async ({
  app,
}) => {
  await app.open('/territory/new');
  await app.fill({ Name: 'North 4' });
  await app.tap('Paste addresses');
  await app.fill({ Addresses: 'Elm Street: 2-8 even' });
  await app.tap('Import records');
  await expect.poll(() => app.storedCount('houses')).toBe(4);
  expect((await app.stored()).list('territories')).toMatchObject([{ name: 'North 4' }]);
});

test('on a small phone, the way from a new territory to its streets has nothing in front of it', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 588 });
  const top = async (part: Locator) => (await part.boundingBox())!.y;
  await app.open('/', sample());
  await app.tap(/^North 4/);
  await expect(app.control(/ houses · /).nth(1)).toBeInViewport({ ratio: 1 });
  expect(await top(app.control('Export'))).toBe(await top(app.control(/^\d+ not at home$/)));

  await app.tap('Back', 'New territory');
  expect(await top(app.control('Paste addresses'))).toBeGreaterThan(await top(app.field('Name')));
  expect(await top(app.control('Save'))).toBe(await top(app.control('Save and add a street')));
  await app.fill({ Name: 'Abbey' });
  await app.tap('Save', /^Abbey/);
  expect(await top(app.control('Export'))).toBeGreaterThan(await top(app.control('Add street')));
});

test('a number that ends a territory’s name is not shown again', async ({ app }) => {
  const records = elmStreet();
  await app.open('/', {
    ...records,
    territories: [{ ...records.territories[0], name: 'Territory 27', number: '27' }],
  });
  await expect(app.control(/^Territory 27/)).not.toContainText('No. 27');
  await app.tap(/^Territory 27/);
  await expect(app.text('Streets')).toBeVisible();
  await expect(app.text(/No\. 27/)).toHaveCount(0);
});
