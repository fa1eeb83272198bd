import { aPerson, aVisit, elmStreet } from '@/test/support/fixtures';

import { expect, test } from './app';

const LAST_WEEK = '2026-12-31T10:00:00.000Z';

test('a conversation, with a return visit next week, takes 7 taps in one form', async ({ app, page }) => {
  await app.open('/street/elm', elmStreet());
  app.taps = 0;
  await app.tap('Answered, 3', 'Log visit with notes', 'Conversation');
  await app.fill({ 'Conversation notes': 'Works nights' });
  await app.tap('Call again');
  await expect(app.field('Person label')).toBeFocused();
  await expect(app.field('Next visit')).toBeInViewport({ ratio: 1 });
  await page.keyboard.type('Tom\nWhy?');
  await app.tap('Next week', 'Save');
  await expect(app.door('3')).toContainText('Return visit');
  expect(app.taps).toBe(7);

  const records = await app.stored();
  const [tom] = records.list('returnVisits');
  expect(tom).toMatchObject({
    personLabel: 'Tom',
    nextTopic: 'Why?',
    nextVisitAt: '2027-01-14T10:00:00.000Z',
  });
  expect(records.list('visits')).toMatchObject([{ notes: 'Works nights', returnVisitId: tom.id }]);
  await app.expectReminders(['Thu, 14 Jan 2027, 9:00']);
});

test('Call again shows when editing, needs a name, and asks first at a do-not-call', async ({ app }) => {
  const records = {
    ...elmStreet(),
    visits: [aVisit('h1', LAST_WEEK, { id: 'talk', outcome: 'conversation' })],
  };
  records.houses[0].doNotCall = true;
  await app.open('/house/h1', records);
  await app.tap(/^Conversation /, 'Call again', 'Save');
  await expect(app.text('Person label required')).toBeInViewport();
  await app.fill({ 'Person label': 'The son' });
  await app.tap('Save', 'Cancel');
  expect(await app.storedCount('returnVisits')).toBe(0);
  await app.tap('Save', 'Add anyway');
  await expect(app.part('visit')).toContainText('Call on The son');
});

test('an abandoned Call again never becomes another person’s', async ({ app }) => {
  await app.open('/house/h3', elmStreet());
  await app.tap('Log visit', 'Conversation', 'Call again');
  await app.fill({ Interests: 'His', 'Person label': 'Tom', 'Next time': 'His question' });
  await app.tap('Call again', 'Call again');
  await expect(app.field('Person label')).toHaveValue('Tom');
  await app.tap('Call again', 'Back', 'Log visit', 'Call again');
  await expect(app.field('Next time')).toHaveValue('');
  await app.tap('Call again', 'Save', 'Add return visit');
  await app.fill({ 'Person label': 'Ann' });
  await app.tap('Save');
  await expect(app.control(/^Ann/)).toBeVisible();
  const records = await app.stored();
  expect(records.list('returnVisits')).toMatchObject([{ personLabel: 'Ann', interests: '' }]);
  expect(records.list('visits').map(({ returnVisitId }) => returnVisitId)).toEqual([undefined]);
});

test('a call shows its own person’s last note, offers recent values and renews Next time', async ({
  app,
}) => {
  await app.open('/return-visit/tom', {
    ...elmStreet(),
    returnVisits: [aPerson('h3', { id: 'tom', nextTopic: 'Lesson 1' }), aPerson('h3', { id: 'ann' })],
    visits: [
      aVisit('h3', LAST_WEEK, { returnVisitId: 'tom', notes: 'His words' }),
      aVisit('h3', '2027-01-02T10:00:00.000Z', {
        returnVisitId: 'ann',
        notes: 'Her words',
        scripture: 'Rev 21:4',
      }),
    ],
  });
  await app.tap('Log call', 'Conversation', 'Rev 21:4');
  await app.tap('Clear Scripture');
  await expect(app.field('Scripture')).toHaveValue('');
  await app.tap('Rev 21:4');
  await expect(app.text(/^H.. words/)).toHaveText('His words');

  const notes = app.field('Conversation notes');
  await app.fill({ 'Conversation notes': 'A line\n'.repeat(15), Left: 'Tract', 'Next time': 'Lesson 2' });
  expect(await notes.evaluate((box) => box.scrollHeight - box.clientHeight)).toBe(0);
  await expect(app.text(/ \/ 4,000$/)).toHaveCount(0);
  await app.tap('Save', 'Next week');
  await expect(app.part('visit').filter({ hasText: 'Left Tract' })).toContainText('Scripture Rev 21:4');
  await expect(app.text('Lesson 2')).toBeVisible();
});

test('a form begun in the morning points out its time in the evening', async ({ app, page }) => {
  await app.open('/house/h3', elmStreet());
  await app.tap('Log visit');
  await app.fill({ 'Conversation notes': 'Begun' });
  await app.tap('Back', 'Not at home');
  await page.clock.fastForward('08:30:00');
  await app.tap('Log visit', 'Conversation');
  await expect(app.text('This draft is dated Today 10:00')).toBeInViewport();
  await app.tap('Date it now', 'Save');
  await expect(app.text('Contacted')).toBeVisible();
});
