import { expect, test } from './app';

test('taps are counted as the page receives them', async ({ app, page }) => {
  await app.open('/territory/new');
  await expect(app.field('Name')).toBeFocused();
  await app.fill({ Name: 'North 4' });
  await app.flip('Offline');
  expect(app.taps, 'a field that the app focused, and the dev panel').toBe(0);

  await app.field('Notes').fill('By the river');
  expect(app.taps, 'a field that had to be reached').toBe(1);

  await app.field('Name').click();
  expect(app.taps, 'a press that also moves the cursor').toBe(2);

  await page.mouse.dblclick(200, 600);
  await expect.poll(() => app.taps, 'presses that no helper made').toBe(4);
});
