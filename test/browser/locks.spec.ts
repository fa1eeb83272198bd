import { caseRecords } from '@/test/support/fixtures';
import { openWithNode } from '@/test/support/openLocked';

import { expect, test } from './app';
import { lockBackups, loseSecrets } from './locks';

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

test('a phone that loses its secure store stays locked, and sends no open backup unasked', async ({
  app,
}) => {
  await app.open('/settings', caseRecords());
  const lost = await lockBackups(app);
  await app.tap('Lock Doorbook', 'Recognise me', 'At once');
  await loseSecrets(app);
  await app.tap('Recognise me', 'Back up everything', 'Cancel', 'Back up everything');
  const code = await lockBackups(app, 'Make a new code');
  expect(code).not.toBe(lost);
  expect(openWithNode((await app.shared('Back up everything')).text, code)).toContain('Older man');

  await loseSecrets(app);
  await app.tap('Recognise me', 'Back up everything');
  expect((await app.shared('Back up without a lock')).text).toContain('Older man');
  await app.tap('No');
  expect((await app.shared('Back up everything')).text).toContain('Older man');
});
