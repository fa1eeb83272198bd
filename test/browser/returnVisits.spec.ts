import { coordinatesOf } from '@/lib/places/address';
import { blankTerritory } from '@/lib/records/blanks';
import type { ReturnVisit } from '@/lib/records/types';
import { aPerson, aVisit, elmStreet } from '@/test/support/fixtures';
import { snapshot } from '@/test/support/repository';

import { expect, NOW, test } from './app';

const SATURDAY = '2027-01-09T10:30:00.000Z';
const withPerson = (details: Partial<ReturnVisit> = {}) => ({
  ...elmStreet(),
  returnVisits: [aPerson('h3', { id: 'man', nextVisitAt: SATURDAY, ...details })],
});

test('“Save and add return visit” carries the wishes over, and makes the visit their first call', async ({
  app,
}) => {
  await app.open('/house/h3', elmStreet());
  await app.tap('Log visit', 'Conversation');
  await app.fill({ Interests: 'History', Requests: 'Large print' });
  await app.tap('Save and add return visit');
  await app.fill({ 'Person label': 'Lodger' });
  await app.tap('Back', 'Add return visit');
  await expect(app.field('Requests')).toHaveValue('Large print');
  await app.tap('Save');
  await expect(app.part('visit')).toContainText('Call on Lodger');
  expect((await app.stored()).list('returnVisits')).toMatchObject([{ interests: 'History' }]);

  // Meeting someone is still part of working the street.
  await app.tap('Back');
  await expect(app.control(/^Continue/)).toContainText('Elm Street, at 3');
});

test('a row leaves the date alone, a call asks for the next, and Undo restores date and reminder', async ({
  app,
}) => {
  await app.open('/street/elm', withPerson());
  await app.tap('Not at home, 3');
  await expect(app.door('3')).toContainText('Return visitDue Sat 10:30');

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
  await app.tap('Upcoming', /^Older man/, 'Close', 'Reopen');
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
  await expect(app.control(/^Met at the market/)).toContainText('8 Far Lane');
  await expect(app.text('Reminders off – enable in Settings')).toBeVisible();
  await app.expectReminders([]);

  await page.clock.fastForward('25:00:00');
  await app.tap('Due');
  await expect(app.control(/^Met at the market/)).toBeVisible();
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

test('with location denied, an address is looked up and its pin corrected by hand', async ({ app }) => {
  await app.open('/return-visit/man/edit', withPerson(), { denyLocation: true });
  await app.tap('Look up address');
  await expect(app.control(/^Use .* location$/)).toHaveCount(0);
  await expect(app.field('Address to look up')).toHaveValue('3 Elm Street');
  await expect(app.text('Pinned at 51.50100, -0.10040')).toBeVisible();
  await app.part('map').click({ position: { x: 20, y: 200 } });
  await app.tap('Save', 'Map');

  const records = await app.stored();
  const pin = coordinatesOf(records.get('returnVisits', 'man'))!;
  expect(pin.lng).toBeLessThan(-0.102);
  expect(coordinatesOf(records.get('houses', 'h3'))).toEqual(pin);
});

test('the current location, and then the house’s, can be used', async ({ app }) => {
  const records = withPerson();
  Object.assign(records.houses[2], { lat: 1, lng: 2 });
  await app.open('/return-visit/man/edit', records);
  await app.tap('Use current location');
  await expect(app.text('Pinned at 51.50250, -0.09800')).toBeVisible();
  await app.tap('Use house location');
  await expect(app.text('Pinned at 1.00000, 2.00000')).toBeVisible();
});

test('offline, the map reaches both people at one pin, lists those without one, and filters', async ({
  app,
}) => {
  const records = withPerson({ lat: 51.5, lng: -0.1 });
  records.returnVisits.push(
    aPerson('h3', { personLabel: 'Lodger', lat: 51.5, lng: -0.1, nextVisitAt: NOW }),
    aPerson('h4', { personLabel: 'Student' }),
    aPerson('h5', { personLabel: 'Teacher', lat: 51.501, lng: -0.101, nextVisitAt: SATURDAY }),
  );
  records.territories.push(blankTerritory('south', 'South', NOW));
  await app.open('/map', records, { offline: true });
  await expect(app.text('Map unavailable offline')).toBeVisible();
  await expect(app.control(/^Pin: Lodger/)).toHaveCSS('color', 'rgb(225, 29, 29)');
  await expect(app.control('Pin: Teacher')).toHaveCSS('color', 'rgb(139, 61, 255)');

  await app.tap(/^Pin: Lodger/, 'Not on map (1)');
  await expect(app.control(/Elm Street/)).toContainText(['Lodger', 'Older man', 'Student']);
  await app.tap('Not on map (1)', 'All territories', 'South');
  await expect(app.text('No pins yet')).toBeVisible();
});
