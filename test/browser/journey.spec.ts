import { ROOT_KEY } from '@/lib/storage/layout';
import { treeOf } from '@/test/support/exchange';

import { expect, test } from './app';
import { copyBrowserStore } from './indexedDb';

// Like every browser test, this fails if a request leaves for another host or anything is logged.
test('a whole journey: set up, work the doors, hand back, and move to a new phone', async ({ app, page }) => {
  test.slow();
  const addStreetWith = async (name: string, way: string[], values: Record<string, string>) => {
    await app.tap('Add street');
    await app.fill({ 'Street name': name });
    await app.tap('Save', ...way);
    await app.fill(values);
    await app.tap('Add houses');
  };
  const knock = (...labels: (string | number)[]) =>
    app.tap(...labels.map((label) => `Not at home, ${label}`));

  await app.open();
  await app.tap('Create territory');
  await app.fill({ Name: 'North 4', Number: '12', Town: 'Eastwick' });
  await app.tap('Save', /^North 4/);

  await addStreetWith('Elm Street', ['Add range'], { From: '1', To: '12' });
  await knock(1, 2, 4, 5, 6, 7, 8);
  await app.tap('Answered, 3', 'Log visit with notes', 'Conversation');
  await app.fill({ 'Conversation notes': 'Καλημέρα 🌻', Interests: 'History' });
  await app.tap('Call again');
  await app.fill({ 'Person label': 'Older man, blue door' });
  await app.tap(
    'Next week',
    'Save',
    /^House 3:/,
    'Add a note',
    'Look up address',
    'Save',
    'Back',
    'Answered, 9',
    'Do not call',
    'Mark do not call',
    'Back',
  );

  await addStreetWith('Mill Court', ['Add flats', 'By floors'], {
    Building: '5',
    Floors: '20',
    'Doors per floor': '10',
  });
  await app.tap(/^5: /);
  await knock(101, 102, 103, 104, 105, 106, 107, 108, 109);
  await app.tap('Back');
  await expect(app.part('totals')).toContainText('9 of 200 visited');
  await app.tap('Back');

  await addStreetWith('Moor Road', ['Add a list'], { 'House numbers': 'Yew Lodge\nBlue farmhouse\nBarn' });
  await knock('Yew Lodge', 'Blue farmhouse');
  expect(await app.doorLabels()).toEqual(['Yew Lodge', 'Blue farmhouse', 'Barn']);
  await expect.poll(() => app.storedCount('visits')).toBe(20);

  await page.clock.fastForward('08:00:00');
  await page.goto('/');
  await app.tap(
    'Map',
    /^Pin: Older man/,
    'Territories',
    /^North 4/,
    '18 not at home',
    'Answered, 1',
    'Literature left',
    'Back',
    'Export',
    'PDF',
  );
  const handBack = (await app.shared('Share')).text;
  expect(handBack).toContain('20 of 215 houses visited');
  expect(handBack).not.toMatch(/Καλημέρα|Older man|History/);
  await app.tap('Territory options', 'Archive', 'Back', 'Settings');

  const backup = await app.shared('Back up everything');
  expect(backup.name).toBe('doorbook-backup-2027-01-07.json');
  await app.tap('Yes, it is saved');
  const before = treeOf(await app.stored());
  await app.tap('Erase all data', 'Erase everything', 'Territories');
  await app.expectReminders([]);
  await expect.poll(async () => [...(await copyBrowserStore(page)).values.keys()]).toEqual([ROOT_KEY]);

  await app.pick(
    `\ufeff${JSON.stringify(JSON.parse(backup.text), null, 4).replace(/\n/g, '\r\n')}`,
    'backup.txt',
  );
  await expect(app.text('Territories that arrive archived')).toBeVisible();
  await app.tap('Import records');
  await expect(app.control('Archived (1)')).toBeVisible();
  await expect.poll(async () => treeOf(await app.stored())).toMatchObject(before);
});
