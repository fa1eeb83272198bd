import { sampleRecords } from '@/dev/samples/sampleRecords';
import { SAMPLES } from '@/dev/samples/shapes';
import { rememberedWalks } from '@/lib/doors/walkMemory';
import { OUTCOME_LABELS } from '@/lib/format/words';
import { aPerson, aVisit, elmStreet } from '@/test/support/fixtures';

import { expect, App, NOW, test } from './app';

const SATURDAY = '2027-01-02T15:40:00.000Z';

test('a not-at-home is one tap, with a tick and an announcement, and one more undoes it', async ({
  app,
  page,
}) => {
  await app.open('/street/elm', elmStreet());
  const felt = await page.evaluateHandle(() => {
    const events: string[] = [];
    for (const kind of ['haptic', 'announce'])
      addEventListener(kind, (event) => events.push((event as CustomEvent).detail));
    return events;
  });
  await app.tap('Not at home, 3');
  await expect(app.door('3')).toContainText('Not at home ×1');
  expect([app.taps, await felt.jsonValue()]).toEqual([1, ['tick', '3 Elm Street: not at home']]);

  await app.tap('Undo');
  await expect(app.door('3')).toContainText('Unvisited');
  await expect.poll(() => app.storedCount('visits')).toBe(0);
  expect(app.taps).toBe(2);
});

for (const outcome of ['conversation', 'literature_left', 'not_interested'] as const) {
  test(`${outcome} is two taps, and the toast leads to its notes`, async ({ app }) => {
    await app.open('/street/elm', elmStreet());
    await app.tap('Answered, 2', OUTCOME_LABELS[outcome]);
    await expect(app.door('2')).toContainText('Contacted');
    expect(app.taps).toBe(2);

    await app.tap('Add notes');
    await app.fill({ 'Conversation notes': 'Has a dog' });
    await app.tap('Save');
    await expect
      .poll(async () => (await app.stored()).list('visits'))
      .toMatchObject([{ outcome, notes: 'Has a dog' }]);
  });
}

test('from launch a not-at-home is two taps, at the last door and in the last order', async ({
  app,
  page,
}) => {
  await app.open('/street/elm?resumeAt=h101', elmStreet(200));
  await app.tap('Not at home, 101', /^Walking order/, 'Odd', 'Reversed', 'Done');
  await expect.poll(async () => rememberedWalks(await app.stored())[0]?.order.reversed).toBe(true);

  await page.goto('/');
  app.taps = 0;
  await app.tap(/^Continue.*Elm Street, at 101/);
  await expect(app.door('101')).toBeInViewport();
  await expect(app.door('99')).toBeInViewport();
  await app.tap('Not at home, 99');
  await expect(app.door('99')).toContainText('Not at home ×1');
  expect(app.taps).toBe(2);
  expect((await app.doorLabels()).join()).toContain('101,99,97');

  await app.tap('Back', /^North 4/, /^Elm Street/);
  await expect(app.door('99')).toBeInViewport();
  expect((await app.doorLabels()).join()).toContain('101,99,97');
});

for (const [width, largeText] of [
  [390, false],
  [320, false],
  [320, true],
] as const) {
  test(`at ${width} points${largeText ? ' with large text' : ''}, rows hold still and the toast covers none`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height: 1500 });
    await app.open(
      '/',
      { ...elmStreet(30), visits: ['h1', 'h2', 'h3'].map((id) => aVisit(id, SATURDAY)) },
      { largeText },
    );
    const boxes = () => Promise.all(['1', '2', '3'].map((label) => app.door(label).boundingBox()));

    for (const way of [
      [/^North 4/, '3 not at home'],
      ['Back', /^Elm Street/, 'To do'],
    ]) {
      await app.tap(...way);
      await expect(app.door('3')).toBeInViewport();
      const before = await boxes();
      await app.tap(...Array(5).fill('Not at home, 1'), 'Answered, 2', 'Do not call', 'Mark do not call');
      expect(await boxes()).toEqual(before);
      await app.tap('Undo', 'Answered, 2', 'Conversation');
      expect(await boxes()).toEqual(before);
      await app.control('Undo').click({ trial: true });
      expect((await app.part('toast').boundingBox())!.y).toBeGreaterThanOrEqual(
        (await app.part('totals').boundingBox())!.y,
      );
      await app.tap('Undo');
    }
  });
}

test('a filter applies again when chosen, and never hides a do-not-call', async ({ app }) => {
  await app.open('/street/elm', elmStreet(4));
  await app.tap(
    'To do',
    'Answered, 1',
    'Conversation',
    'Not at home, 2',
    'Answered, 3',
    'Do not call',
    'Mark do not call',
    'To do',
  );
  await expect.poll(() => app.doorLabels()).toEqual(['2', '3', '4']);
  await app.tap('Not at home');
  await expect.poll(() => app.doorLabels()).toEqual(['2', '3']);
  await expect(app.door('3')).toHaveText('3Do not callSince Jan 2027');
});

test.describe('fifty taps at once on a slow store', () => {
  async function hammer(app: App, failingSave?: number) {
    await app.open('/street/elm', elmStreet(), { slowWrites: true });
    await expect(app.door('5')).toBeVisible();
    await app.page.evaluate((failing) => {
      const { put } = IDBObjectStore.prototype;
      let roots = 0;
      IDBObjectStore.prototype.put = function (value, key) {
        if (key === 'doorbook' && ++roots === failing) throw new Error('The disk is full');
        return put.call(this, value, key);
      };
      for (let tap = 0; tap < 50; tap++)
        document.querySelector<HTMLElement>(`[aria-label="Not at home, ${(tap % 5) + 1}"]`)!.click();
    }, failingSave);
  }

  async function expectCounts(app: App, counts: number[]) {
    const stored = async () => {
      const records = await app.stored();
      return counts.map((_, index) => records.childrenOf('visits', `h${index + 1}`).length);
    };
    await expect.poll(stored, { timeout: 60_000 }).toEqual(counts);
    for (const [index, count] of counts.entries())
      await expect(app.control(`House ${index + 1}: Not at home ×${count}`)).toBeVisible();
  }

  test('give exactly fifty visits', async ({ app }) => {
    await hammer(app);
    await expectCounts(app, [10, 10, 10, 10, 10]);
  });

  test('with one failed write give forty-nine, and an error that names the house', async ({ app, page }) => {
    await hammer(app, 24);
    await expectCounts(app, [10, 10, 10, 9, 10]);
    await expect(page.getByRole('alert').getByText(/^Not saved/)).toHaveText([
      'Not saved: 4 Elm Street: not at home',
    ]);
  });
});

test('the not-at-home list marks the times tried, and filters by them', async ({ app }) => {
  const tries = { h1: [NOW], h2: [SATURDAY, '2027-01-04T18:05:00.000Z'], h3: [SATURDAY] };
  const visits = Object.entries(tries).flatMap(([id, times]) => times.map((at) => aVisit(id, at)));
  const records = { ...elmStreet(), visits };
  records.houses[4].doNotCall = true;
  await app.open('/territory/north/not-at-home', records);
  await expect.poll(() => app.doorLabels()).toEqual(['1', '2', '3', '5']);
  await expect(app.door('2')).toContainText('×2 · last Mon 4 Jan');
  await expect(app.door('2').getByTestId('tried')).toHaveText(['Eve', 'Wknd']);

  await app.tap('Untried now');
  await expect(app.part('totals')).toHaveText('2 doors have not been tried in the daytime on a weekday');
  await app.tap('Not at home, 2');
  await expect(app.door('2').getByTestId('tried')).toHaveText(['Day', 'Eve', 'Wknd']);
  expect(await app.doorLabels()).toEqual(['2', '3', '5']);
  await app.tap('Untried now');
  await expect.poll(() => app.doorLabels()).toEqual(['3', '5']);
  await app.tap('3 tries or more');
  await expect.poll(() => app.doorLabels()).toEqual(['2', '5']);
});

test('do not call is never set, cleared or walked past with one tap', async ({ app }) => {
  await app.open('/house/h3', elmStreet());
  const flag = app.page.getByRole('switch', { name: 'Do not call' });
  await flag.dblclick();
  await app.tap('Cancel');
  await expect(flag).not.toBeChecked();

  await app.tap('Do not call', 'Mark do not call', /^Do not call since 7 Jan 2027/);
  await app.fill({ 'Do not call since': '2025-03-18' });
  await app.tap(
    'Save',
    'Do not call',
    'Cancel',
    'Not at home',
    'Cancel',
    'Log visit',
    'Cancel',
    'Add return visit',
  );
  await app.fill({ 'Person label': 'Lodger' });
  await app.tap('Save', 'Cancel');
  expect([await app.storedCount('visits'), await app.storedCount('returnVisits')]).toEqual([0, 0]);

  await app.tap('Save', 'Add anyway', 'Do not call', 'Clear do not call');
  await expect(app.text('Return visit')).toBeVisible();
  await app.tap('Undo');
  await expect(app.text('Do not call since 18 Mar 2025')).toBeVisible();
});

test('flagging offers to close the return visit, and re-labelling or deleting asks about the flag', async ({
  app,
}) => {
  await app.open('/street/elm', { ...elmStreet(), returnVisits: [aPerson('h3')] });
  await app.tap('Answered, 3', 'Do not call', 'Mark and close return visit', 'House 3: Do not call');
  await expect(app.control(/^Older man/)).toContainText('Closed today');

  await app.tap(/^Do not call Today/, 'Not interested', 'Save', 'Clear do not call');
  await expect(app.text('Contacted')).toBeVisible();
  await app.tap('Undo', /^Do not call Today/, 'Delete visit', 'Keep do not call');
  await expect(app.part('visit')).toHaveCount(0);
  await expect(app.control('Do not call')).toBeChecked();
});

test('a new campaign for one territory leaves the others alone, and can be undone', async ({ app }) => {
  await app.open('/', sampleRecords(SAMPLES.Small, Date.parse(NOW)));
  const cards = () => Promise.all([/^North 4/, /^Riverside/].map((name) => app.control(name).textContent()));
  const before = await cards();
  await app.tap(/^North 4/, 'Territory options', 'Start a new campaign', 'Start campaign', 'Back');
  expect(await cards()).toEqual([expect.stringMatching(/ 0 not at home\D*0%/), before[1]]);
  await app.tap('Undo');
  await expect.poll(cards).toEqual(before);
});

test('the second half of a double tap on a street does not log the door that appears under it', async ({
  app,
  page,
}) => {
  await app.open('/territory/north', elmStreet(12));
  const { y } = (await app.control(/^Elm Street/).boundingBox())!;
  await page.mouse.dblclick(240, y + 30, { delay: 60 });
  await expect(app.door('1')).toBeVisible();
  await app.readyForTaps();
  const underThumb = (top: number) => document.elementFromPoint(240, top)?.closest('button')?.ariaLabel;
  expect(await page.evaluate(underThumb, y + 30)).toMatch(/^Not at home, /);
  await expect(app.part('totals')).toContainText('0 of 12 visited');
});

test('a long street keeps its place while a house is open', async ({ app }) => {
  await app.open('/street/elm?resumeAt=h150', elmStreet(200));
  await app.tap('Not at home, 153');
  const before = await app.door('153').boundingBox();
  await app.tap(/^House 153:/, 'Back');
  await app.readyForTaps();
  expect(await app.door('153').boundingBox()).toEqual(before);
});
