import { at, tomsStreet } from '@/test/support/people';

import { expect, test } from './app';

test('a house under Other calls outlasts its last draft until the form closes', async ({ app }) => {
  const { territories, streets, houses } = tomsStreet();
  await app.open('/', {
    territories: [{ ...territories[0], name: 'Other calls' }],
    streets,
    houses: houses.slice(0, 1),
    drafts: [
      { id: 'draft', ownerId: 'h1', form: 'visit', values: { notes: 'Half' }, savedAt: at('01-06 10:00') },
    ],
  });
  await app.tap(/^Other calls/, /^Elm Street/, /^House 1/, 'Log visit');
  await app.fill({ 'Conversation notes': '' });
  await expect.poll(() => app.storedCount('drafts')).toBe(0);
  await expect(app.field('Conversation notes')).toBeVisible();
  await app.tap('Back');
  await expect.poll(() => app.storedCount('territories')).toBe(0);
});
