import { caseRecords } from '@/test/support/fixtures';
import { openWithNode } from '@/test/support/openLocked';

import { expect, test } from './app';
import { lockBackups } from './locks';

test('a backup locked by the dev entry opens with Node’s crypto, and on an erased phone with its code', async ({
  app,
}) => {
  const records = caseRecords();
  await app.open('/settings', records);
  const code = await lockBackups(app);
  const { name, text } = await app.shared('Back up everything');
  await app.tap('Yes, it is saved');
  expect([name, app.taps]).toEqual(['doorbook-backup-2027-01-07-locked.json', 5]);
  expect(openWithNode(text, code)).toContain('Older man, blue door');

  await app.tap('Erase all data', 'Erase everything');
  await app.pick(text);
  await app.fill({ 'Backup code': code.replace(/\s/g, '-') });
  await app.tap('Open backup', 'Import records');
  await expect.poll(() => app.storedCount('visits')).toBe(records.visits.length);
});

test('the dev panel acts out a refusal and a removed passcode', async ({ app, page }) => {
  await app.open('/settings', caseRecords());
  await app.tap('Lock Doorbook', 'Recognise me', 'At once');
  await app.flip('Refuse face, fingerprint and passcode');
  await page.goto('/');
  await app.tap('Unlock');
  await expect(app.text('Doorbook is locked')).toBeVisible();
  expect(await page.locator('body').innerText()).not.toContain('Territories');

  await app.flip('No passcode on the phone');
  await app.tap('Unlock', 'Settings');
  await expect(app.text('This phone no longer has a passcode')).toBeVisible();
});
