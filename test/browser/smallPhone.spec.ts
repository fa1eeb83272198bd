import type { Locator } from '@playwright/test';

import { aPerson, aVisit, elmStreet } from '@/test/support/fixtures';

import { expect, test } from './app';

const EARLIER_TODAY = '2027-01-07T09:00:00.000Z';

// 568 points, and the dev panel's bar.
test.use({ viewport: { width: 320, height: 588 } });

const edge = (part: Locator, side: 'top' | 'bottom' | 'height') =>
  part.evaluate((element, name) => element.getBoundingClientRect()[name], side);

async function expectInOrder(...parts: Locator[]) {
  const tops = await Promise.all(parts.map((part) => edge(part, 'top')));
  expect(tops).toEqual([...tops].sort((a, b) => a - b));
}

test('while adding as I walk, the newest door stays clear of the toast and of other ways to add', async ({
  app,
}) => {
  await app.open('/street/elm', elmStreet(0));
  for (let number = 1; number <= 15; number += 2) await app.tap(`Not at home, ${number}`);
  await expect(app.part('toast')).toContainText('15 Elm Street');
  await app.atRest();
  const toastTop = await edge(app.part('toast'), 'top');
  await expect.poll(() => edge(app.door('15'), 'bottom')).toBeLessThanOrEqual(toastTop);
  await expect(app.control(/^Add |^Stop adding/)).toHaveText(['Stop adding as I walk']);
});

test('a house leads with its note and visits, and what changes it follows', async ({ app }) => {
  const records = { ...elmStreet(), visits: [aVisit('h3', EARLIER_TODAY, { outcome: 'conversation' })] };
  Object.assign(records.houses[2], { notes: 'Dog in the garden', lat: 51.5, lng: -0.1 });
  await app.open('/house/h3', records);
  await expect(app.part('visit')).toBeInViewport({ ratio: 1 });
  await expectInOrder(
    app.text('Dog in the garden'),
    app.part('visit'),
    app.control('Edit note'),
    app.control('Do not call'),
  );
});

test('a new return visit starts at the name, and studies and repeats come last', async ({ app }) => {
  await app.open('/house/h3', elmStreet());
  await app.tap('Add return visit');
  await expect(app.field('Person label')).toBeFocused();
  await expectInOrder(
    app.control('Reminder'),
    app.field('Requests'),
    app.control('Look up address'),
    app.control('Study'),
    app.control('Every week'),
  );
});

test('on a Saturday, only the quick date that was tapped is lit', async ({ app, page }) => {
  await page.clock.setSystemTime('2027-01-09T10:00:00.000Z');
  await app.open('/house/h3', elmStreet());
  const ink = (label: string) => app.text(label).evaluate((text) => getComputedStyle(text).color);
  await app.tap('Add return visit', 'Next week');
  const unlit = await ink('Tomorrow');
  await expect.poll(() => ink('Next week')).not.toBe(unlit);
  expect(await ink('Saturday')).toBe(unlit);
  await app.tap('Saturday');
  await expect.poll(() => ink('Next week')).toBe(unlit);
});

test('an unsaved note from days ago opens with its text in view', async ({ app, page }) => {
  await app.open('/house/h3', elmStreet());
  await app.tap('Log visit');
  await app.fill({ 'Conversation notes': 'Baby asleep' });
  await app.tap('Back');
  await page.clock.fastForward('48:00:00');
  await app.tap(/^Unsaved note/);
  await expect(app.control('Date it now')).toBeInViewport();
  const firstLineEnd = (await edge(app.field('Conversation notes'), 'top')) + 36;
  expect(firstLineEnd).toBeLessThan((await edge(app.control('Save'), 'top')) - 12);
});

test('Today keeps “History” whole beside a long count', async ({ app }) => {
  const visits = ['h1', 'h2'].map((id) => aVisit(id, EARLIER_TODAY, { outcome: 'conversation' }));
  await app.open('/', { ...elmStreet(), visits });
  await app.text('2 doors so far, 2 conversations').waitFor();
  expect(await edge(app.text('History'), 'height')).toBe(20);
});

test('with nobody due, the list leads to the next person, whose three ways to reach share a line', async ({
  app,
}) => {
  const tom = aPerson('h3', {
    personLabel: 'Tom',
    nextVisitAt: '2027-01-08T14:30:00.000Z',
    phone: '07700 900123',
  });
  await app.open('/return-visits', { ...elmStreet(), returnVisits: [tom] });
  await expect(app.text('Next: Tomorrow 14:30')).toBeVisible();
  await app.tap('See upcoming', /Tom 3 Elm/);
  expect(await edge(app.control('Maps'), 'top')).toBe(await edge(app.control('Call'), 'top'));
});

test('a row keeps its date on one line', async ({ app }) => {
  const records = { ...elmStreet(), visits: [aVisit('h1', '2026-12-12T10:00:00.000Z')] };
  records.territories[0].campaignStartedAt = '2027-01-01T00:00:00.000Z';
  await app.open('/street/elm', records);
  expect(await app.text(/^Last campaign/).innerText()).toBe('Last campaign:\n12 Dec');
});

test('the street’s hint speaks of Other calls only for a street in no territory', async ({ app }) => {
  await app.open('/return-visit/new', elmStreet());
  await app.fill({ 'Street name': 'Oak Road' });
  await expect(app.text(/is filed under/)).toBeVisible();
  await app.fill({ 'Street name': 'Elm Street' });
  await expect(app.text(/is filed under/)).toHaveCount(0);
});
