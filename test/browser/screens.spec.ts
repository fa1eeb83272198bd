import { AxeBuilder } from '@axe-core/playwright';

import { SAMPLES } from '@/dev/samples/shapes';
import { storeRecords } from '@/dev/samples/storeRecords';
import { MemoryStore } from '@/test/support/MemoryStore';
import { nextId } from '@/test/support/repository';

import { expect, test } from './app';
import { SCENES } from './scenes';
import { stageFor } from './scenes/stage';

// LOOKS=all widens the run, and SCREENSHOTS=folder keeps a picture of each scene.
const LOOKS = {
  'phone-light': { width: 390, height: 844, dark: false, largeText: false, sample: SAMPLES.Small },
  'small-dark-large-long': {
    width: 320,
    height: 588,
    dark: true,
    largeText: true,
    sample: SAMPLES['Long names'],
  },
  ...(process.env.LOOKS === 'all' && {
    'small-light': { width: 320, height: 588, dark: false, largeText: false, sample: SAMPLES.Small },
    'phone-dark-long': {
      width: 390,
      height: 844,
      dark: true,
      largeText: false,
      sample: SAMPLES['Long names'],
    },
    'phone-light-large': { width: 390, height: 844, dark: false, largeText: true, sample: SAMPLES.Small },
    'tablet-dark': { width: 1024, height: 768, dark: true, largeText: false, sample: SAMPLES.Small },
    'tablet-light-large': { width: 768, height: 1024, dark: false, largeText: true, sample: SAMPLES.Small },
  }),
};

/** Controls too small for a thumb, and text that runs off the side of the screen. */
function layoutFaults() {
  const inView = (element: Element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"], aside');
  const scrollsSideways = (element: Element | null): boolean =>
    !!element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const faulty = (selector: string, fault: string, isFaulty: (box: DOMRect, element: Element) => boolean) =>
    [...document.querySelectorAll(selector)]
      .filter((element) => inView(element) && isFaulty(element.getBoundingClientRect(), element))
      .map((element) => `${fault}: ${element.ariaLabel ?? element.textContent}`);
  return [
    ...faulty(
      'button, input, textarea, [role=radio], [role=switch], [role=tab]',
      'too small',
      (box) => Math.min(box.width, box.height) < 47.5,
    ),
    ...faulty(
      '[dir=auto]',
      'off screen',
      (box, element) => (box.left < -1 || box.right > innerWidth + 1) && !scrollsSideways(element),
    ),
  ];
}

for (const [look, { width, height, dark, largeText, sample }] of Object.entries(LOOKS)) {
  test.describe(look, () => {
    test.use({ viewport: { width, height }, colorScheme: dark ? 'dark' : 'light' });
    const stage = stageFor(sample);
    const scenes = Object.entries(SCENES).flatMap(([group, make]) =>
      Object.entries(make(stage)).map(([name, scene]) => [`${group}: ${name}`, scene] as const),
    );

    for (const [name, scene] of scenes) {
      test(`${name} is accessible and fits`, async ({ app, page }) => {
        const store = new MemoryStore();
        if (!scene.empty) await storeRecords(store, stage.records, nextId);
        if (scene.extra) await storeRecords(store, scene.extra, nextId);
        scene.damage?.(store);
        await app.openOver(store, scene.path, { largeText, ...scene.switches });
        await app.tap(...(scene.taps ?? []));
        await scene.act?.(app);
        await expect(app.text(scene.shows).first()).toBeVisible();
        // Sheets and toasts slide in, and contrast cannot be judged halfway.
        await app.atRest();

        if (process.env.SCREENSHOTS) {
          await page.screenshot({
            path: `${process.env.SCREENSHOTS}/${look}/${name.replace(/\W+/g, '-')}.png`,
          });
        }
        expect.soft(await page.evaluate(layoutFaults)).toEqual([]);
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`)).toEqual([]);
      });
    }
  });
}
