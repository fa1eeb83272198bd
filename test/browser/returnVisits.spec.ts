import type { ReturnVisit } from '@/lib/records/types';
import { aPerson, aVisit, elmStreet } from '@/test/support/fixtures';
import { snapshot } from '@/test/support/repository';

import { expect, NOW, test } from './app';

const SATURDAY = '2027-01-09T10:30:00.000Z';
const withPerson = (details: Partial<ReturnVisit> = {}) => ({
  ...elmStreet(),
  returnVisits: [aPerson('h3', { id: 'man', nextVisitAt: SATURDAY, ...details })],
});

test('a row leaves the date alone, a call asks for the next, and Undo restores date and reminder', async ({
  app,
}) => {
  await app.open('/street/elm', withPerson());
  await app.tap('Not at home, 3');
  await expect(app.door('3')).toContainText('Return visitNext Sat 10:30');

  await app.tap('Answered, 3', 'Call on Older man, blue door', 'Not at home', 'Save');
  await expect(app.dialog.getByRole('button')).toContainText([
    'Keep',
    'Tomorrow',
    'Next week',
    'Pick a date',
    'Not now',
  ]);
  await app.expectReminders([]);
  await app.tap('Pick a date');
  await app.fill({ 'Next visit': '2027-02-01T18:00' });
  await app.tap('Save');
  await app.expectReminders(['Mon, 1 Feb 2027, 18:00']);

  await app.tap('Undo');
  await app.expectReminders(['Sat, 9 Jan 2027, 10:30']);
  expect(await app.storedCount('visits')).toBe(1);
});

test('“Not now” leaves the person under No date, and reopening brings the reminder back', async ({ app }) => {
  await app.open('/return-visits', withPerson({ reminderLeadMin: 1440 }));
  await app.tap('Upcoming 1', /Older man/, 'Close', 'Reopen');
  await app.expectReminders(['Fri, 8 Jan 2027, 10:30']);
  await app.tap('Not at home', 'Not now', 'Back');
  await expect(app.text('No date')).toBeVisible();
  await expect(app.control(/^Older man/)).toContainText('Not scheduled');
});

test('with notifications denied, one added from its tab saves under Other calls and still comes due', async ({
  app,
  page,
}) => {
  await app.open('/return-visits', elmStreet(), { denyReminders: true });
  await app.tap('Add return visit');
  await app.fill({ 'Person label': 'Met at the market', 'Street name': 'Far Lane', 'House number': '8' });
  await app.tap('Tomorrow', 'Save');
  await expect(app.control(/Met at the market/)).toContainText('8 Far Lane');
  await expect(app.text('Reminders off – enable in Settings')).toBeVisible();
  await app.expectReminders([]);

  await page.clock.fastForward('25:00:00');
  await app.tap('Due 1');
  await expect(app.control(/Met at the market/)).toBeVisible();
  await app.tap('Territories');
  await expect(app.control(/^Other calls/)).toBeVisible();
});

test('deleting a person keeps their calls, and can erase the text', async ({ app }) => {
  await app.open('/house/h3', {
    ...withPerson(),
    visits: [aVisit('h3', NOW, { returnVisitId: 'man', notes: 'Private' })],
  });
  await app.tap(/^Older man/, 'Return visit options', 'Delete return visit', 'Delete and erase call notes');
  await expect(app.part('visit')).toHaveText('Not at homeToday 10:00');
  await app.expectReminders([]);
  expect(JSON.stringify(snapshot(await app.stored()))).not.toMatch(/Private|Older man/);
});
