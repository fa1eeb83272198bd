import { orderedStreets } from '@/lib/places/order';
import { NO_ADDRESS, OTHER_CALLS, placeholderNumber } from '@/lib/places/otherCalls';
import { aPerson, aVisit, elmStreet } from '@/test/support/fixtures';

import { expect, test } from './app';

test('a new street opens, a corrected range loses its error, and switching to List keeps it', async ({
  app,
  page,
}) => {
  await app.open('/territory/north', elmStreet());
  await app.tap('Add street');
  await app.fill({ 'Street name': 'Moor Road', 'Street note': 'Park by the chapel' });
  await app.tap('Save');
  await expect(app.control('Street note')).toBeVisible();
  await app.tap('Add range');
  await app.fill({ From: '٩', To: '٣' });
  await app.tap('Add houses');
  await expect(page.getByRole('alert')).toContainText('backwards');
  await app.fill({ From: '٢' });
  await expect(page.getByRole('alert')).toHaveCount(0);

  await app.tap('List');
  await expect(app.text('2 houses: 2, 3')).toBeInViewport();
  await app.fill({ 'House numbers': 'Barn' });
  await app.tap('Clear Range', 'Undo', 'Add houses');
  await expect.poll(() => app.doorLabels()).toEqual(['2', '3', 'Barn']);
});

test('a house keeps a note and a pin, and a pin alone is kept as a draft', async ({ app }) => {
  await app.open('/house/h3', elmStreet());
  await app.tap('Add a note', 'Use current location');
  await app.control('Remove pin').waitFor();
  await app.tap('Back', 'Add a note');
  await app.fill({ 'House note': 'Dog in the garden' });
  await app.tap('Save');
  await expect(app.text('Pinned')).toBeVisible();
  await expect(app.text('Dog in the garden')).toBeVisible();
  expect((await app.stored()).get('houses', 'h3')).toMatchObject({
    notes: 'Dog in the garden',
    lat: expect.any(Number),
  });
});

test('two taps on one arrow move a street twice', async ({ app }) => {
  const records = elmStreet();
  records.streets.push(
    ...['Oak', 'Yew'].map((id, index) => ({ ...records.streets[0], id, name: id, sortIndex: index + 1 })),
  );
  await app.open('/territory/north/order', records);
  await app.tap('Yew');
  await app.control('Move up, Yew').dblclick();
  await expect
    .poll(async () => orderedStreets(await app.stored(), 'north').map(({ id }) => id))
    .toEqual(['Yew', 'elm', 'Oak']);
});

test('Show all unfolds one visit, and still only that one after scrolling', async ({ app, page }) => {
  const visits = Array.from({ length: 28 }, (_, index) =>
    aVisit('h3', new Date(Date.UTC(2026, 11, 28 - index)).toISOString(), {
      notes: `Start ${index}. ${'Words '.repeat(80)}End ${index}.`,
    }),
  );
  const scrollTo = (index: number, by: number) =>
    expect(async () => {
      await page.mouse.wheel(0, by);
      await expect(app.text(new RegExp(`^Start ${index}\\.`))).toBeVisible({ timeout: 200 });
    }).toPass({ intervals: [0] });
  await app.open('/house/h3', { ...elmStreet(), visits });
  await app.control('Show all').first().click();
  await expect(app.text(/End \d+\.$/)).toHaveText(/End 0\.$/);
  await scrollTo(27, 900);
  await expect(app.text(/End [1-9]\d*\.$/)).toHaveCount(0);
  await scrollTo(0, -900);
  await expect(app.text(/End \d+\.$/)).toHaveText(/End 0\.$/);
});

test('the street of people with no address offers no way to add houses', async ({ app }) => {
  const records = { ...elmStreet(1), returnVisits: [aPerson('h1')] };
  records.territories[0].name = OTHER_CALLS;
  records.streets[0].name = NO_ADDRESS;
  records.houses[0].number = placeholderNumber('h1');
  await app.open('/street/elm', records);
  await expect(app.door(NO_ADDRESS)).toBeVisible();
  await expect(app.control(/^Add /)).toHaveCount(0);
  await app.tap('Street options');
  await expect(app.control(/^Add /)).toHaveText(['Add a note']);
});
