import { coordinatesOf } from '@/lib/places/address';
import { settingsOf } from '@/lib/records/settings';
import { aPerson, aVisit, elmStreet } from '@/test/support/fixtures';

import { expect, App, NOW, test } from './app';

const dueCount = (app: App) => app.control(/^Due return visits/);
const PINNED = { id: 'man', lat: 51.5, lng: -0.1, nextVisitAt: '2027-01-09T10:30:00.000Z' };

test('1. Empty start', async ({ app }) => {
  await app.open();
  await expect(app.text('No territories yet')).toBeVisible();
  await expect(dueCount(app)).toHaveText('Due return visits0');
});

test('2. Create a territory', async ({ app, page }) => {
  await app.open();
  await app.tap('Create territory');
  await app.fill({ Name: 'North 4' });
  await app.tap('Save');
  await expect(app.control(/^North 4/)).toContainText('0 streets');
  // After going back, the browser's address follows a moment behind the screen.
  await expect(page).toHaveURL('/');
  await page.reload();
  await expect(app.control(/^North 4/)).toContainText('0 streets');
});

test('3. Validation', async ({ app }) => {
  await app.open();
  await app.tap('Create territory', 'Save');
  await expect(app.text('Name required')).toBeVisible();
  expect(await app.storedCount('territories')).toBe(0);
});

test('4. Add range', async ({ app }) => {
  await app.open('/', elmStreet(0));
  await app.tap(/^North 4/, /^Elm Street/);
  for (const report of ['5 houses added', '0 houses added, 5 skipped']) {
    await app.tap('Add range');
    await app.fill({ From: '1', To: '9' });
    await app.tap(/^2 ·/, 'Add houses');
    await expect(app.text(report)).toBeVisible();
    await expect.poll(() => app.doorLabels()).toEqual(['1', '3', '5', '7', '9']);
  }
});

test('5. Not at home', async ({ app, page }) => {
  await app.open('/', elmStreet());
  await app.tap(/^North 4/, /^Elm Street/, /^House 3:/, 'Not at home', 'Not at home');
  await expect(app.text('Not at home ×2')).toBeVisible();
  await expect(app.part('visit')).toHaveCount(2);
  await expect.poll(() => app.storedCount('visits')).toBe(2);
  await page.reload();
  await expect(app.part('visit')).toHaveCount(2);
});

test('6. Return visit reminder', async ({ app, page }) => {
  await app.open('/house/h3', elmStreet());
  await app.tap('Add return visit');
  await app.fill({ 'Person label': 'Older man, blue door', 'Next visit': '2027-01-07T10:02' });
  await app.tap('At the time', 'Save');
  await app.expectReminders(['Thu, 7 Jan 2027, 10:02']);
  await app.tap('Back', 'Return Visits');
  await expect(app.text('Nobody is due')).toBeVisible();

  await page.clock.fastForward('02:00');
  await expect(app.text('Return visit reminder')).toBeVisible();
  await expect(app.control(/^Older man/)).toContainText('Due: Today 10:02');
  await app.tap('Open reminder');
  await expect(app.control('Log call')).toBeVisible();
});

test('7. Close a return visit', async ({ app }) => {
  await app.open('/map', { ...elmStreet(), returnVisits: [aPerson('h3', PINNED)] });
  await app.expectReminders(['Sat, 9 Jan 2027, 10:30']);
  await app.tap(/^Pin: /, /^Older man/, 'Close', 'Back');
  await expect(app.text('No pins yet')).toBeVisible();
  await expect(app.control(/^Pin: /)).toHaveCount(0);
  await app.expectReminders([]);
  await app.tap('Return Visits', /^Closed/);
  await expect(app.control(/^Older man/)).toContainText('Closed today');
});

test('8. Map pin', async ({ app }) => {
  await app.open('/', { ...elmStreet(), returnVisits: [aPerson('h3', PINNED)] });
  await app.tap('Map', 'Pin: Older man, blue door');
  await expect(app.control(/^Older man/)).toContainText('3 Elm Street');
  await app.tap(/^Older man/);
  await expect(app.control('Log call')).toBeVisible();
});

test('9. Offline lookup', async ({ app }) => {
  await app.open('/house/h3', elmStreet(), { offline: true });
  await app.tap('Add return visit');
  await app.fill({ 'Person label': 'Lodger' });
  await app.tap('Look up address');
  await expect(app.text('Address not found or offline')).toBeInViewport();
  await app.tap('Save');
  await expect(app.control(/^Lodger/)).toBeVisible();
  expect((await app.stored()).list('returnVisits').map(coordinatesOf)).toEqual([undefined]);
});

test('10. Export', async ({ app }) => {
  await app.open('/', {
    ...elmStreet(),
    visits: [aVisit('h1', NOW, { outcome: 'conversation', notes: 'Private' })],
  });
  await app.tap(/^North 4/, 'Export');
  const { name, text } = await app.shared('Share');
  expect(name).toBe('doorbook-north-4-2027-01-07.csv');
  expect(text.trim().split('\r\n')).toEqual([
    'territory,street,house,unit,status,lastVisitAt,visit count',
    'North 4,Elm Street,1,,contacted,2027-01-07 10:00,1',
    ...[2, 3, 4, 5].map((house) => `North 4,Elm Street,${house},,unvisited,,0`),
  ]);
  await expect.poll(async () => settingsOf(await app.stored()).lastExportAt).toMatch(/^2027-01-07T10/);
});

test('11. Cascading delete', async ({ app }) => {
  await app.open('/', {
    ...elmStreet(),
    returnVisits: [aPerson('h3', { nextVisitAt: '2027-01-06T10:00:00.000Z' })],
  });
  await expect(dueCount(app)).toHaveText('Due return visits1');
  await app.tap(/^North 4/, 'Territory options', 'Edit territory', 'Delete territory');
  await expect(app.dialog).toContainText('1 street, 5 houses and 1 return visit');
  await app.tap('Delete');
  await expect(dueCount(app)).toHaveText('Due return visits0');
  await expect.poll(() => app.storedCount('houses')).toBe(0);
});

test('12. Campaign reset', async ({ app }) => {
  await app.open('/', { ...elmStreet(), visits: [aVisit('h3', '2027-01-02T10:00:00.000Z')] });
  await expect(app.control(/^North 4/)).toContainText('20%');
  await app.tap('Settings', 'Start a new campaign');
  await expect(app.dialog).toContainText('clears 1 not-at-home.');
  await app.tap('Start campaign', 'Territories', /^North 4/);
  await expect(app.control(/^Elm Street/).getByRole('progressbar')).toHaveAttribute('aria-valuenow', '0');
  await app.tap(/^Elm Street/, 'House 3: Unvisited');
  await expect(app.part('visit')).toContainText('Sat 2 Jan, 10:00');
  await expect(app.text('Campaign began 7 Jan')).toBeVisible();
});
