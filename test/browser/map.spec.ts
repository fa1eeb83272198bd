import type { Locator } from '@playwright/test';

import { coordinatesOf } from '@/lib/places/address';
import { blankTerritory } from '@/lib/records/blanks';
import { aPerson, elmStreet } from '@/test/support/fixtures';

import { expect, NOW, test } from './app';

const PINS = /^Pin: /;

function people() {
  const records = elmStreet();
  records.territories.push(blankTerritory('south', 'South', NOW));
  records.returnVisits.push(
    aPerson('h3', {
      id: 'ana',
      personLabel: 'Ana',
      lat: 51.49,
      lng: -0.11,
      nextVisitAt: '2027-01-04T09:30:00.000Z',
    }),
    aPerson('h3', { id: 'bo', personLabel: 'Bo', lat: 51.49, lng: -0.11 }),
    aPerson('h2', {
      id: 'cy',
      personLabel: 'Cy',
      lat: 51.4905,
      lng: -0.11,
      nextVisitAt: '2027-01-08T10:00:00.000Z',
    }),
    aPerson('h5', {
      id: 'di',
      personLabel: 'Di',
      lat: 51.5,
      lng: -0.1,
      nextVisitAt: '2027-01-07T15:00:00.000Z',
    }),
    aPerson('h4', { id: 'ed', personLabel: 'Eli', nextVisitAt: '2027-01-07T11:00:00.000Z' }),
  );
  return records;
}

/** All of it is on the screen, and nothing lies over the middle of any of its sides. */
async function expectUncovered(part: Locator) {
  await expect(part).toBeInViewport({ ratio: 0.99 });
  const isOnTop = (element: Element) => {
    const { left, top, width, height } = element.getBoundingClientRect();
    return [
      [0.5, 0.1],
      [0.5, 0.9],
      [0.1, 0.5],
      [0.9, 0.5],
    ].every(([x, y]) => element.contains(document.elementFromPoint(left + x * width, top + y * height)));
  };
  await expect.poll(() => part.evaluate(isOnTop)).toBe(true);
}

test('pins that would overlap are one with a count, which reaches everyone and parts as the map zooms', async ({
  app,
  page,
}) => {
  await app.open('/map', people(), { offline: true });
  await expect(app.text('Map unavailable offline')).toBeVisible();
  await expect(app.control('Pin: Ana, Cy and Bo')).toHaveText('3');
  await expect(app.control(/^Pin: Ana/)).toHaveCSS('color', 'rgb(225, 29, 29)');
  await expect(app.control('Pin: Di')).toHaveCSS('color', 'rgb(139, 61, 255)');
  await app.tap(/^Pin: Ana/, 'Not on map (1)');
  await expect(app.control(/Elm Street/)).toContainText(['Ana', 'Cy', 'Bo', 'Eli']);

  await app.tap('Not on map (1)', 'Show all pins', /^Pin: Ana/);
  await page.mouse.wheel(0, -500);
  await expect(app.control('Pin: Ana and Bo')).toHaveText('2');
  await app.tap('Pin: Cy');
  await expect(app.control(/Elm Street/)).toHaveText([/^Cy/]);
});

test('the map filters by day and territory, and shows my position', async ({ app }) => {
  await app.open('/map', people());
  await app.tap('Any day', 'Today');
  await expect(app.control(/^Pin: (Ana|Di)$/)).toHaveCount(2);
  await app.tap('Today', 'Tomorrow');
  await expect(app.control(PINS)).toHaveAccessibleName('Pin: Cy');
  await expect(app.control(/^Not on map/)).toHaveCount(0);
  await app.tap('All territories', 'South', 'My position');
  await expect(app.text('No pins yet')).toBeVisible();
  await expect(app.page.getByRole('img', { name: 'You are here' })).toBeInViewport();
});

test('a day is ordered by time or the shortest way, and several calls move at once', async ({
  app,
  page,
}) => {
  const order = () =>
    app
      .part('stop')
      .evaluateAll((rows) =>
        rows
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((row) => row.textContent.slice(0, 3)),
      );
  await app.open('/plan?day=2027-01-07', people(), { offline: true });
  await expect.poll(order).toEqual(['1An', '2El', '3Di']);
  await expect(app.text(/^Due since Monday · 3 Elm Street/)).toBeVisible();
  await app.tap('Shortest way');
  await expect.poll(order).toEqual(['1Di', '2An', '3El']);
  await expect(app.control(PINS)).toHaveText(['1', '2']);
  await expect(app.text('3 calls · 1.6 km in straight lines')).toBeVisible();

  await app.tap('Move');
  for (const name of [/Ana/, /Eli/]) await page.getByRole('checkbox', { name }).click();
  await app.tap('Move 2 calls', 'Saturday');
  await expect.poll(order).toEqual(['1Di']);
  await expect
    .poll(async () => (await app.stored()).get('returnVisits', 'ana')?.nextVisitAt)
    .toBe('2027-01-09T09:30:00.000Z');
  await app.tap('Undo');
  await expect.poll(order).toHaveLength(3);
});

test('with location denied, the plan says so and still finds a way', async ({ app }) => {
  await app.open('/plan?day=2027-01-07', people(), { denyLocation: true });
  await app.tap('Shortest way');
  await expect(app.text('Location is off for Doorbook')).toBeVisible();
  await expect(app.control(PINS)).toHaveText(['1', '2']);
});

test.describe('on a small phone with double text', () => {
  test.use({ viewport: { width: 320, height: 588 } });

  test('nothing covers the chosen pin, wherever the map has been dragged', async ({ app, page }) => {
    await app.open('/map', people(), { offline: true, largeText: true });
    const pin = app.control(/^Pin: Ana/);
    const map = (await app.part('map').boundingBox())!;
    const corner = { x: map.x + map.width - 70, y: map.y + map.height - 8 };
    await pin.hover();
    await page.mouse.down();
    await page.mouse.move(corner.x, corner.y, { steps: 4 });
    await page.mouse.up();
    await expect.poll(async () => (await pin.boundingBox())!.x + 24).toBeCloseTo(corner.x, -1);
    await expect(app.part('pin-cards')).toHaveCount(0);

    await page.mouse.click(corner.x, corner.y);
    await expect(app.part('pin-cards')).toBeVisible();
    await expectUncovered(pin);
    await app.tap('Not on map (1)');
    await expectUncovered(pin);
  });

  test('each answer in a form’s Location comes into view above the Save bar', async ({ app, page }) => {
    await app.open('/return-visit/ed/edit', people(), {
      offline: true,
      slowLookup: true,
      denyLocation: true,
      largeText: true,
    });
    await app.tap('Look up address');
    await expectUncovered(app.text(/^Looking…/));
    await page.clock.fastForward(5000);
    await expectUncovered(app.text('Address not found or offline'));
    await app.tap('Place pin');
    await expect(app.part('map')).toBeInViewport({ ratio: 0.99 });
  });
});

test('a pin that was looked up is corrected by hand', async ({ app }) => {
  await app.open('/return-visit/ed/edit', people());
  await app.tap('Look up address');
  await expect(app.text('Pinned at 4 Elm Street')).toBeVisible();
  await expect(app.part('map')).toBeInViewport({ ratio: 0.99 });
  await app.part('map').click({ position: { x: 45, y: 200 } });
  await app.tap('Save', 'Map');

  const records = await app.stored();
  const pin = coordinatesOf(records.get('returnVisits', 'ed'))!;
  expect(pin.lng).toBeLessThan(-0.101);
  expect(coordinatesOf(records.get('houses', 'h4'))).toEqual(pin);
});
