import { rememberedWalks } from '@/lib/doors/walkMemory';
import { aVisit, elmStreet } from '@/test/support/fixtures';

import { expect, test } from './app';

const UPRIGHT = { width: 600, height: 960 };
const TURNED = { width: 960, height: 600 };

function withLanes(houseCount: number, laneCount: number) {
  const records = elmStreet(houseCount);
  const [elm] = records.streets;
  for (let sortIndex = 1; sortIndex <= laneCount; sortIndex++)
    records.streets.push({ ...elm, id: `lane${sortIndex}`, name: `Lane ${sortIndex}`, sortIndex });
  records.houses.push({ ...records.houses[0], id: 'other', streetId: 'lane1' });
  return records;
}

test('a double tap says ×2, and Undo steps back through the run', async ({ app }) => {
  await app.open('/street/elm', elmStreet());
  await app.tap('Not at home, 1');
  await app.control('Not at home, 3').dblclick();
  for (const message of [
    '3 Elm Street: not at home ×2',
    '3 Elm Street: not at home',
    '1 Elm Street: not at home',
  ]) {
    await expect(app.text(message)).toBeInViewport();
    await app.tap('Undo');
  }
  await expect(app.part('toast')).toHaveCount(0);
  await expect.poll(() => app.storedCount('visits')).toBe(0);
});

test('tapping the filter again keeps the place and the Undo', async ({ app }) => {
  await app.open('/street/elm?resumeAt=h100', elmStreet(200));
  await app.tap('To do', 'Answered, 100', 'Conversation', 'To do');
  await expect(app.door('100')).toHaveCount(0);
  await expect(app.door('101')).toBeInViewport();
  await app.tap('Undo');
  await expect(app.door('100')).toContainText('Unvisited');
  await expect(app.door('100')).toBeInViewport({ ratio: 0.9 });
});

test('a short street resumed at its last door shows them all', async ({ app }) => {
  await app.open('/street/elm?resumeAt=h7', elmStreet(7));
  for (const door of ['1', '7']) await expect(app.door(door)).toBeInViewport();
});

test('after a new campaign, Continue shows the doors to do', async ({ app }) => {
  await app.open('/', { ...elmStreet(40), visits: [aVisit('h30', '2027-01-02T15:40:00.000Z')] });
  await app.tap(/^Continue/, 'Not at home', 'Back', /^North 4/, 'Territory options', 'Start a new campaign');
  await app.tap('Start campaign', 'Back', /^Continue.*from the start/);
  await expect(app.door('1')).toBeInViewport();
  await expect(app.control('All')).toBeChecked();
});

test('houses that are added or restored come into view, even on the other side', async ({ app, page }) => {
  await app.open('/street/elm?resumeAt=h50', elmStreet(100));
  await app.tap(/^House 52:/, 'House options', 'Delete house', 'Delete');
  await app.door('54').hover();
  await page.mouse.wheel(0, 2000);
  await expect(app.door('53')).not.toBeInViewport();
  await app.tap('Undo');
  await expect(app.door('52')).toBeInViewport();

  await app.tap(/^Walking order/, 'Odd', 'Done', 'Street options', 'Add a list');
  await app.fill({ 'House numbers': '200' });
  await app.tap('Add houses');
  await expect(app.door('200')).toBeInViewport();
});

test('a restored street comes into view', async ({ app, page }) => {
  await app.open('/territory/north', withLanes(1, 40));
  await app.tap(/^Elm Street/, 'Street options', 'Delete street', 'Delete');
  await app.control(/^Lane 2 /).hover();
  await page.mouse.wheel(0, 2000);
  await expect(app.control(/^Lane 1 /)).not.toBeInViewport();
  await app.tap('Undo');
  await expect(app.control(/^Elm Street/)).toBeInViewport();
});

test('on a tablet a street keeps its order and place through a turn, another street and a restart', async ({
  app,
  page,
}) => {
  await page.setViewportSize(UPRIGHT);
  await app.open('/', withLanes(200, 1));
  await app.tap(/^North 4/, /^Elm Street/, /^Walking order/, 'Odd', 'Reversed', 'Done');
  await app.door('197').hover();
  await page.mouse.wheel(0, 30.5 * (await app.door('197').boundingBox())!.height);
  await expect.poll(async () => rememberedWalks(await app.stored())[0]?.placeId).toBe('h139');
  const expectSamePlace = async () => {
    await expect(app.door('139')).toBeInViewport();
    await expect(app.control('Walking order: Odd, reversed')).toBeVisible();
  };

  await page.setViewportSize(TURNED);
  await expect(app.control(/^Lane 1/)).toBeVisible();
  await expectSamePlace();
  await app.tap(/^Lane 1/, 'Not at home, 1');
  expect((await app.part('toast').boundingBox())!.x).toBeGreaterThan((await app.door('1').boundingBox())!.x);
  await app.tap('Undo', /^Elm Street/);
  await expectSamePlace();

  await page.setViewportSize(UPRIGHT);
  await expect(app.control(/^Lane 1/)).toHaveCount(0);
  await app.tap('Back', 'Back');
  await expect(app.control('Settings')).toBeVisible();
  await page.goto('/street/elm');
  await expectSamePlace();
});
