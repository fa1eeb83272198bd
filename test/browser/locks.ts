import type { App } from './app';

/** From Settings, through the first code and back. Gives the code as it was shown. */
export async function lockBackups(app: App, button = 'Lock backups') {
  await app.tap(button);
  const code = await app.part('backup-code').innerText();
  await app.tap('I have written it down');
  await app.fill({ 'Backup code': code.replace(/\s/g, ' ').toLowerCase() });
  await app.tap('Confirm code');
  await app.control('Show backup code').waitFor();
  return code;
}

/** As when Android resets its keystore. */
export async function loseSecrets({ page }: App) {
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage))
      if (key.startsWith('doorbook-secret-')) localStorage.removeItem(key);
  });
  await page.waitForURL('/settings');
  await page.reload();
}
