import { elmStreet } from '@/test/support/fixtures';
import { flatsOf } from '@/test/support/flats';

import { expect, test } from './app';

function withWharfHouse(floors: number, doors: number) {
  const records = elmStreet(2);
  const flats = flatsOf('Wharf House', floors, doors);
  flats[1].doNotCall = true;
  return { ...records, houses: [...records.houses, ...flats] };
}

test('flat 1205 of 204 is within three screens, and Continue reopens the grid after it', async ({
  app,
  page,
}) => {
  await app.open('/street/elm', withWharfHouse(17, 12));
  await app.tap('Wharf House: 204 doors · 203 to do');
  const grid = page.getByRole('radiogroup', { name: 'Doors' });
  await app.control('101: Unvisited').hover();
  await page.mouse.wheel(0, 2 * (await grid.boundingBox())!.height);
  await expect(app.control('1205: Unvisited')).toBeInViewport();
  await app.tap('1205: Unvisited', 'Not at home, 1205');
  await expect.poll(() => app.storedCount('visits')).toBe(1);

  await page.goto('/');
  await app.tap(/^Continue/);
  await expect(app.control('1205: Not at home ×1')).toBeInViewport();
  await expect(app.control('1206: Unvisited')).toBeChecked();
  await app.tap('Back');
  await expect(app.part('building-Wharf House')).toContainText('1 not at home · 1 do not call');
});

test('the bar moves past a do-not-call, back on Undo, on after a form, and leads to the house', async ({
  app,
}) => {
  await app.open('/street/elm/building?number=Wharf House', withWharfHouse(2, 4));
  await app.control('Not at home, 101').dblclick({ delay: 40 });
  await expect(app.control('103: Unvisited')).toBeChecked();
  await app.tap('Undo', 'Answered, 101', 'Log visit with notes', 'Conversation', 'Save');
  await expect(app.control('103: Unvisited')).toBeChecked();

  await app.tap('102: Do not call');
  await expect(app.part('bar').getByRole('button')).toHaveCount(1);
  await app.tap(/· History/);
  await expect(app.control('Do not call')).toBeChecked();
});

test('a building is renamed and deleted as one, and each can be undone', async ({ app }) => {
  await app.open('/street/elm', withWharfHouse(2, 4));
  await app.tap(/^Wharf House:/, 'Building options', 'Rename building');
  await app.fill({ Building: '12' });
  await app.tap('Save');
  await expect(app.text('12 Elm Street')).toBeVisible();
  await app.tap('Undo', 'Building options', 'Delete building');
  await expect(app.dialog).toContainText(/Delete the 8 doors of Wharf House.*do.not.call/);
  await app.tap('Delete');
  await expect.poll(() => app.storedCount('houses')).toBe(2);
  await app.tap('Undo');
  await expect(app.part('building-Wharf House')).toBeInViewport();
});
