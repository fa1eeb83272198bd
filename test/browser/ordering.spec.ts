import type { Page } from '@playwright/test';

import { orderedHouses } from '@/lib/places/order';
import { elmStreet } from '@/test/support/fixtures';

import { expect, test } from './app';

interface Pointer {
  down: (x: number, y: number) => Promise<unknown>;
  move: (x: number, y: number) => Promise<unknown>;
  up: () => Promise<unknown>;
}

const POINTERS: Record<string, (page: Page) => Promise<Pointer>> = {
  mouse: async ({ mouse }) => ({
    down: (x, y) => mouse.move(x, y).then(() => mouse.down()),
    move: (x, y) => mouse.move(x, y),
    up: () => mouse.up(),
  }),
  finger: async (page) => {
    const screen = await page.context().newCDPSession(page);
    return {
      down: (x, y) =>
        screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] }),
      move: (x, y) => screen.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] }),
      up: () => screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
    };
  },
};

test.use({ hasTouch: true });

for (const [name, pointerFor] of Object.entries(POINTERS)) {
  test(`a ${name} drags named houses into place`, async ({ app, page }) => {
    const records = elmStreet(3);
    ['Ash', 'Barn', 'Croft'].forEach((number, index) => (records.houses[index].number = number));
    await app.open('/street/elm/order', records);
    const pointer = await pointerFor(page);
    const handle = async (house: string) => (await page.getByTestId(`drag-${house}`).boundingBox())!;
    const order = async () => orderedHouses(await app.stored(), 'elm').map(({ number }) => number);

    // The first 2 steps only start the drag, so 12 end exactly on the other row's place.
    const drag = async (house: string, onto: string, steps: number) => {
      await page.getByTestId(`drag-${house}`).click({ trial: true });
      const [from, to] = [await handle(house), await handle(onto)];
      await pointer.down(from.x + 20, from.y + 20);
      for (let step = 1; step <= steps; step++) {
        await page.evaluate(() => new Promise(requestAnimationFrame));
        await pointer.move(from.x + 20, from.y + 20 + ((to.y - from.y) * step) / 10);
      }
      await expect.poll(async () => Math.abs((await handle(onto)).y - to.y)).toBeGreaterThan(10);
      await pointer.up();
    };

    await drag('Ash', 'Croft', 12);
    await expect.poll(order).toEqual(['Barn', 'Croft', 'Ash']);
    await drag('Croft', 'Barn', 15);
    await expect.poll(order).toEqual(['Croft', 'Barn', 'Ash']);
    await app.tap('Ash', 'Move up, Ash');
    await expect.poll(order).toEqual(['Croft', 'Ash', 'Barn']);
    await expect(page.getByRole('radio')).toHaveText(['Croft', 'Ash', 'Barn']);
  });
}
