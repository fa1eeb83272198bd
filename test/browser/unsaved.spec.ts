import { aVisit, elmStreet } from '@/test/support/fixtures';

import { expect, NOW, test } from './app';

test('an unsaved note shows everywhere after a restart, and discarding it has Undo', async ({
  app,
  page,
}) => {
  await app.open('/visit/knock', { ...elmStreet(), visits: [aVisit('h3', NOW, { id: 'knock' })] });
  await app.fill({ 'Conversation notes': 'A long talk' });
  await expect.poll(() => app.storedCount('drafts')).toBe(1);

  await page.goto('/street/elm');
  await expect(app.door('3')).toContainText('Unsaved note');
  await app.tap(/^House 3:/);
  await expect(app.part('visit')).toContainText('Unsaved note');
  await app.tap('House options', 'Delete house');
  await expect(app.dialog).toContainText('Unsaved note');

  await page.goto('/');
  await app.tap('Unsaved note 3 Elm Street', 'Delete visit');
  await expect(app.dialog).toContainText('Unsaved note');
  await app.tap('Cancel', 'Discard draft');
  await expect(app.field('Conversation notes')).toHaveValue('');
  await app.tap('Undo');
  await expect(app.field('Conversation notes')).toHaveValue('A long talk');
  await app.tap('Discard draft', 'Back', 'Undo', /^Unsaved note/);
  await expect(app.field('Conversation notes')).toHaveValue('A long talk');
});

test('failed saves show newest first beneath every button, and go with a good retry or Erase', async ({
  app,
  page,
}) => {
  const banner = page.getByRole('alert');
  const failures = banner.getByText(/^Not saved/);
  await app.open('/', elmStreet(6), { failWrites: true });
  await app.tap(/^North 4/, /^Elm Street/, ...[1, 2, 3, 4, 5, 6].map((door) => `Not at home, ${door}`));
  await expect(failures.first()).toHaveText('Not saved: 6 Elm Street: not at home');
  await app.tap(/^\d more$/);
  await expect(app.dialog).toContainText('1 Elm Street: not at home');

  await app.tap('OK', 'Answered, 1', 'Log visit with notes');
  await app.fill({ 'Conversation notes': 'A line\n'.repeat(40) });
  await expect(app.text('This text is kept only while Doorbook stays open')).toBeInViewport({ ratio: 1 });
  const save = (await app.control('Save').boundingBox())!;
  expect((await banner.boundingBox())!.y).toBeGreaterThanOrEqual(save.y + save.height);

  await app.flip('Fail writes');
  await expect.poll(() => app.storedCount('drafts')).toBe(1);
  await expect(app.text(/kept only while/)).toHaveCount(0);
  await app.tap('Back', 'Not at home, 6');
  await expect(failures.first()).toHaveText('Not saved: 5 Elm Street: not at home');
  await app.tap('Back');
  await app.tap('Back', 'Settings', 'Erase all data', 'Erase everything');
  await expect(banner).toHaveCount(0);
});
