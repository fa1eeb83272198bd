import { blankTerritory } from '@/lib/records/blanks';
import { aPerson, aVisit } from '@/test/support/fixtures';
import { at, tomsStreet } from '@/test/support/people';

import { expect, NOW, test } from './app';

function twoDays() {
  const records = tomsStreet({ nextVisitAt: at('01-07 14:30'), nextTopic: 'Lesson 11', isStudy: true });
  for (let hour = 10; hour < 18; hour++)
    records.returnVisits.push(
      aPerson('h1', {
        personLabel: `Ann ${hour}`,
        nextTopic: `Topic ${hour}`,
        nextVisitAt: at(`01-08 ${hour}:00`),
      }),
    );
  records.visits.push(
    aVisit('h3', '2026-12-31T14:30:00.000Z', { outcome: 'conversation', returnVisitId: 'tom' }),
    aVisit('h5', '2026-06-02T14:30:00.000Z'),
    aVisit('h2', at('01-07 09:00'), { outcome: 'conversation' }),
  );
  records.territories.push(blankTerritory('south', 'South', NOW));
  return records;
}

test('Today shows the calls to come and the doors done, and leads to each month', async ({ app }) => {
  await app.open('/', twoDays());
  await expect(app.control(/Tom/)).toHaveText('14:30TomLesson 11 · 3 Elm Street');
  await app.tap(/^Continue/, 'Not at home, 4', 'Back', /^2 doors so far, 1 conversation/);
  await expect(app.part('month').nth(1)).toHaveText(
    'December 20261 door1 conversation1 call1 person studied with',
  );
  await expect(app.text('June 2026')).toBeVisible();
  await app.tap(/^Today/, '4 Elm Street', 'Log visit', 'Conversation', 'Save', 'Back');
  await expect(app.control(/^Today/)).toContainText('2 doors · 2 conversations');
});

test('tomorrow’s eight are reviewed in two taps, and the lists narrow', async ({ app }) => {
  await app.open('/', twoDays());
  await app.tap('Return Visits');
  await expect(app.text('You have a call later today, at 14:30.')).toBeVisible();
  await app.tap('Upcoming 9');
  await expect(app.text('Tomorrow · 8')).toBeVisible();
  await expect(app.text(/^Topic/)).toHaveCount(8);
  expect(app.taps).toBe(2);

  await app.tap('Studies');
  await expect(app.control(/Elm Street/)).toHaveText([
    '14:30TomStudyLesson 113 Elm Street · spoke last week',
  ]);
  await app.tap('All territories', 'South');
  await expect(app.control('Upcoming 0')).toBeVisible();
  await app.tap('Show everyone');
  await expect(app.control('Upcoming 9')).toBeVisible();
});

test('on a tablet the person opens beside the list, clear of the toast, and stays when it is turned', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1024, height: 700 });
  await app.open('/return-visits', twoDays());
  await app.tap('Upcoming 9', /Lesson 11/, 'Reschedule', 'Saturday');
  await expect(app.control(/Ann 10/)).toBeVisible();
  const topOf = async (name: string) => (await app.control(name).boundingBox())!.y;
  await expect.poll(() => topOf('Undo')).toBeLessThan((await topOf('Log call')) - 48);
  await page.setViewportSize({ width: 700, height: 1024 });
  await app.tap('Return visit options', 'Delete return visit', 'Delete');
  await expect(app.control('Upcoming 8')).toBeVisible();
});

test('a new territory, one whose deletion is undone and a search result are in view on Home', async ({
  app,
  page,
}) => {
  const territories = Array.from({ length: 30 }, (_, index) =>
    blankTerritory(`t${index}`, `Mid ${index}`, NOW),
  );
  await app.open('/', { territories });
  for (const name of ['Zetland', 'Abbey']) {
    await app.tap('New territory');
    await app.fill({ Name: name });
    await app.tap('Save');
    await expect(app.text(name)).toBeInViewport();
  }
  await app.tap(/^Abbey/, 'Territory options', 'Edit territory', 'Delete territory', 'Delete');
  await app.text('Mid 1').hover();
  await page.mouse.wheel(0, 9000);
  await expect(app.text('Zetland')).toBeInViewport();
  await app.tap('Undo');
  await expect(app.text('Abbey')).toBeInViewport();

  await app.text('Abbey').hover();
  await page.mouse.wheel(0, 9000);
  await app.fill({ 'Search territories': 'Mid' });
  await expect(app.control(/^Mid 0/)).toBeInViewport();
});
