import type { App } from './app';

/** From Settings, through the first code and back. Gives the code as it was shown. */
export async function lockBackups(app: App) {
  await app.tap('Lock backups');
  const code = await app.part('backup-code').innerText();
  await app.tap('I have written it down');
  await app.fill({ 'Backup code': code.replace(/\s/g, ' ').toLowerCase() });
  await app.tap('Confirm code');
  await app.control('Show backup code').waitFor();
  return code;
}
