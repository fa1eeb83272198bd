import { coordinatesOf } from '@/lib/places/address';
import { aVisit } from '@/test/support/fixtures';
import { at, tomsStreet } from '@/test/support/people';

import { expect, test, type App } from './app';

const TOM = '/return-visit/tom';
const storedTom = async (app: App) => (await app.stored()).get('returnVisits', 'tom');

async function doubleTap(app: App, name: string) {
  await app.control(name).scrollIntoViewIfNeeded();
  await app.readyForTaps();
  const { x, y } = (await app.control(name).boundingBox())!;
  await app.page.mouse.dblclick(x + 30, y + 24, { delay: 40 });
}

test.describe('when the clocks change', () => {
  test.use({ timezoneId: 'Europe/London' });

  test('a weekly study takes five taps from Home, and stays at 10:00', async ({ app, page }) => {
    await page.clock.setSystemTime(at('03-25 11:07'));
    await app.open('/', tomsStreet({ nextVisitAt: at('03-25 10:00'), repeatWeeks: 1, isStudy: true }));
    await app.tap(/Tom/, 'Log call', 'Conversation', 'Save');
    await expect(app.dialog.getByRole('button').nth(1)).toHaveText('Every weekThu 1 Apr, 10:00');
    await app.tap('Every week');
    await expect(app.text('Next: Thu 1 Apr, 10:00 · every week')).toBeVisible();
    expect(app.taps).toBe(5);

    await app.tap('Reschedule', 'Skip once');
    await expect.poll(() => storedTom(app)).toMatchObject({ nextVisitAt: at('04-08 09:00'), repeatWeeks: 1 });
  });
});

test('an unanswered prompt leaves Keep on the person, through a restart', async ({ app, page }) => {
  await app.open(TOM, tomsStreet({ nextVisitAt: at('02-08 18:00') }));
  await app.tap('Not at home');
  await expect(app.control('Not now')).toBeVisible();
  await page.mouse.click(20, 20);
  await app.tap('Close');
  await page.goto('/');
  await app.tap(/^1 person needs a next date/);
  await expect(app.control('Keep')).toContainText('Mon 8 Feb, 18:00');
  await app.expectReminders([]);
  await app.tap('Keep');
  await app.expectReminders(['Mon, 8 Feb 2027, 18:00']);
});

test('a double tap does one thing, where its button is replaced', async ({ app }) => {
  await app.open(TOM, tomsStreet({ clearedVisitAt: at('02-08 18:00'), phone: '020 7946 0018' }));
  for (const [name, next] of [
    ['Keep', 'Close'],
    ['Close', 'Reopen'],
    ['Reopen', 'Log call'],
  ]) {
    await doubleTap(app, name);
    await expect(app.control(next)).toBeVisible();
    await expect(app.dialog).toHaveCount(0);
  }
  expect(await app.storedCount('visits')).toBe(0);
  await doubleTap(app, 'Not at home');
  await expect(app.control('Not now')).toBeVisible();
  expect(await app.storedCount('visits')).toBe(1);
});

test('the newest request shows, and Not interested offers to close', async ({ app }) => {
  await app.open(TOM, tomsStreet({ requests: 'Large print' }));
  await app.tap('Log call', 'Not interested');
  await app.fill({ Requests: 'No more leaflets' });
  await app.tap('Save', 'Close return visit');
  await expect(app.text('Closed today')).toBeVisible();
  await expect(app.text('Requests No more leaflets')).toHaveCount(2);
  await expect(app.text(/Large print/)).toHaveCount(0);
});

test('a reminder that has come, or cannot, is put in plain words', async ({ app }) => {
  await app.open(TOM, tomsStreet({ nextVisitAt: at('01-08 09:30'), reminderLeadMin: 1440 }));
  await expect(app.text('The reminder’s time has passed')).toBeVisible();
  await app.tap('Reschedule', 'Next week', 'Reschedule');
  await expect(app.control('Tomorrow')).toContainText('No reminder');
  await app.tap('Tomorrow');
  await expect(app.text(/^No reminder: too soon/)).toBeVisible();
  await expect(app.text('The reminder’s time has passed')).toBeVisible();
  await app.tap('Return visit options', 'Delete return visit');
  await expect(app.text('Their details and reminder are deleted.')).toBeVisible();
});

test('a changed date, or a changed pin, is kept as a draft', async ({ app }) => {
  await app.open(TOM, tomsStreet({ lat: 1, lng: 2, reminderLeadMin: 1440 }));
  const edit = ['Return visit options', 'Edit return visit'];
  await app.tap(...edit, 'Tomorrow');
  await expect(app.text('No reminder, as that is less than a day away.')).toBeInViewport();
  await app.tap('Back', ...edit);
  await expect(app.field('Next visit')).toHaveValue(/^2027-01-08/);
  await app.tap('Save', ...edit, 'Remove pin', 'Back', ...edit);
  await expect(app.text('No pin yet')).toBeVisible();
});

test('someone met on a bus is called, and later moves to a pinned house with their calls', async ({
  app,
}) => {
  const records = { ...tomsStreet(), returnVisits: [] };
  Object.assign(records.houses[4], { lat: 1, lng: 2 });
  await app.open('/return-visits', records);
  await app.tap('Add return visit');
  await app.fill({ 'Person label': 'Ann', 'Phone number': '+44 (0)20 7946 0018' });
  await app.tap('Save', /^Ann/, 'Log call', 'Conversation', 'Save', 'Saturday');
  await expect(app.text('No address · Other calls')).toBeVisible();
  await expect(app.control('Maps')).toHaveCount(0);

  await app.tap('Return visit options', 'Edit return visit');
  await app.fill({ 'Street name': 'elm street', 'House number': '5' });
  await app.tap('Save');
  await expect(app.text('5 Elm Street · North 4')).toBeVisible();
  const stored = await app.stored();
  expect(stored.list('visits')).toMatchObject([{ houseId: 'h5' }]);
  expect(stored.list('returnVisits').map(coordinatesOf)).toEqual([{ lat: 1, lng: 2 }]);
  expect(stored.list('territories')).toHaveLength(1);

  await app.tap('Call');
  await expect(app.text('tel:+442079460018')).toBeVisible();
});

test('a return visit abandoned in 1.0 does not give its conversation to the next person', async ({ app }) => {
  const values = { personLabel: 'Lodger', firstCallId: 'met' };
  await app.open('/house/h1/add-return-visit', {
    ...tomsStreet(),
    visits: [aVisit('h1', at('01-06 10:00'), { id: 'met', outcome: 'conversation' })],
    drafts: [{ id: 'draft', ownerId: 'h1', form: 'return visit', values, savedAt: at('01-06 10:05') }],
  });
  await expect(app.field('Person label')).toHaveValue('Lodger');
  await app.fill({ 'Person label': 'Ann' });
  await app.tap('Save');
  await expect.poll(() => app.storedCount('returnVisits')).toBe(2);
  expect((await app.stored()).get('visits', 'met')?.returnVisitId).toBeUndefined();
});

test('nothing is offered that cannot work: a filter with no use, or a reminder while they are off', async ({
  app,
}) => {
  await app.open('/return-visits', tomsStreet({ nextVisitAt: at('02-08 18:00') }), { denyReminders: true });
  await app.tap('Upcoming 1');
  await expect(app.control(/^(Studies|All territories)$/)).toHaveCount(0);
  await app.tap(/Tom/);
  await expect(app.text('Reminders off – enable in Settings')).toBeInViewport();
  await expect(app.control('Reschedule')).toBeVisible();
  await expect(app.text(/^Reminder: /)).toHaveCount(0);
});

test('on a tablet, someone found by search opens beside the results', async ({ app, page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await app.open('/return-visits', tomsStreet());
  await app.tap('Search');
  await app.fill({ 'Search return visits': 'tom' });
  await app.tap(/^Tom/);
  await expect(app.control('Log call')).toBeVisible();
  await expect(app.part('result')).toBeVisible();
});
