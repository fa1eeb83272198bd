import { EARLIER_VERSION } from '@/lib/records/types';
import { aPerson, aVisit, elmStreet } from '@/test/support/fixtures';

import { expect, NOW, test } from './app';

const records = () => ({
  ...elmStreet(),
  returnVisits: [aPerson('h3', { personLabel: 'María', state: 'closed', closedAt: NOW })],
  visits: Array.from({ length: 21 }, (_, index) =>
    aVisit('h2', `2026-03-${String(28 - index).padStart(2, '0')}T10:00:00.000Z`, {
      notes: `Bees, part ${index + 1}`,
    }),
  ),
  drafts: [
    { id: 'old', ownerId: 'north', form: EARLIER_VERSION, values: { notes: 'Gate code' }, savedAt: NOW },
  ],
});

test('Home finds an address, every note and an earlier version, and keeps up with changes', async ({
  app,
  page,
}) => {
  const find = (text: string) => app.fill({ 'Search territories': text });
  await app.open('/', records());
  await find('3 Elm');
  await expect(app.part('result')).toHaveText([/^3 Elm Street/, /^María/, /Bees, part 3/]);
  await find('elm stret');
  await expect(app.text('Near misses')).toBeVisible();

  await find('bees');
  await app.text('Bees, part 1').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.control('More notes')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await app.tap('More notes', /Bees, part 21/);
  await expect(page.getByRole('heading', { name: '2 Elm Street' })).toBeVisible();
  await app.tap('Back');

  await find('code gate');
  await app.tap(/Earlier version/, 'Discard this version', 'Discard', 'Back');
  await expect(app.text('Nothing found')).toBeVisible();
});

test('Return Visits finds someone who is closed, without their accent', async ({ app }) => {
  await app.open('/return-visits', records());
  await app.tap('Search');
  await app.fill({ 'Search return visits': 'maria' });
  await app.tap(/^María/);
  await expect(app.control('Reopen')).toBeVisible();
  expect(app.taps).toBe(2);
});
