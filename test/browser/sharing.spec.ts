import { sampleRecords } from '@/dev/samples/sampleRecords';
import { SAMPLES } from '@/dev/samples/shapes';
import { editVisit } from '@/lib/actions/visits';
import { RecordIndex } from '@/lib/changes/RecordIndex';
import { exportText, repositoryWith } from '@/test/support/exchange';
import { aPerson, aVisit, caseRecords, CASES_TEXT, elmStreet } from '@/test/support/fixtures';
import { MemoryStore } from '@/test/support/MemoryStore';
import { snapshot } from '@/test/support/repository';

import { expect, NOW, test } from './app';
import { copyBrowserStore } from './indexedDb';

test('notes are off each time the sheet opens, and the summary says what will leave', async ({ app }) => {
  await app.open('/settings', caseRecords());
  await app.tap('Export', 'Include notes', 'PDF');
  await expect(app.part('preview')).toContainText(/1 territory, 18 houses, with notes.*Works shifts/);
  expect((await app.shared('Share')).text).toContain('Works shifts');

  await app.tap('Export', /^Territory: All/, 'North 4, No. 12', 'JSON');
  await expect(app.part('preview')).toContainText('1 territory, 18 houses, no notes');
  await expect(app.text('This file is not a backup')).toBeVisible();
  expect((await app.shared('Share')).text).not.toMatch(/Works shifts|Older man/);
  await expect(app.control('Back up everything')).toContainText('No backup file created yet');
});

test('a return visit and a street’s not-at-homes are shared as previewed', async ({ app, page }) => {
  const records = caseRecords();
  const sent = page.getByRole('dialog', { name: 'Shared text' }).locator('pre');
  await app.open(`/return-visit/${records.returnVisits[0].id}`, records);
  await app.tap('Share return visit');
  await expect(app.part('preview')).not.toContainText('Asked us');
  await app.tap('Include call notes');
  const previewed = await app.part('preview').innerText();
  expect(previewed).toMatch(/^Older man, blue door\n12 unit 2, Elm Street\n.*Asked us to come back/s);
  await app.tap('Share');
  await expect(sent).toHaveText(previewed);

  await page.goto(`/street/${records.streets[0].id}`);
  await app.tap('Street options', 'Share not-at-homes', 'Share');
  await expect(sent).toContainText('2 (tried Sat 10:00, Sat 15:30)');
});

test('a bad file, a cancelled preview and a full disk all leave the store as it was', async ({
  app,
  page,
}) => {
  await app.open('/settings', elmStreet());
  const before = (await copyBrowserStore(page)).values;
  await app.pick(CASES_TEXT.replace('"conversation"', '"maybe"'));
  await expect(app.dialog).toContainText("North 4, Elm Street, house 3: unknown outcome 'maybe'");
  await app.tap('OK');
  await app.pick(CASES_TEXT);
  await app.tap('Cancel');
  await app.flip('Fail writes');
  await app.pick(CASES_TEXT);
  await app.tap('Import records');
  await expect(app.dialog).toContainText('Your records are unchanged.');
  await app.tap('OK', 'Cancel', 'Territories');
  await expect(app.control(/^North 4/)).toHaveCount(1);
  expect((await copyBrowserStore(page)).values).toEqual(before);
});

test('an import restores deleted records only when asked, and keeps replaced text as an earlier version', async ({
  app,
  page,
}) => {
  const records = { ...elmStreet(), visits: [aVisit('h1', NOW, { id: 'visit', notes: 'Mine' })] };
  const tablet = await repositoryWith({ ...records, returnVisits: [aPerson('h2', { id: 'gone' })] });
  tablet.save(editVisit('visit', { notes: 'Theirs' }));
  await app.open('/settings', { ...records, deleted: [{ id: 'gone' }] });

  await app.pick(exportText(tablet.records));
  await expect(app.text('0 new, 1 updated, 7 unchanged')).toBeVisible();
  await expect(app.text('1 Elm Street (North 4)')).toBeVisible();
  await app.tap('Restore 1 deleted record', 'Import records');
  await expect(app.text('Imported 1 new record, 1 updated')).toBeVisible();

  await page.goto('/visit/visit');
  await expect(app.field('Conversation notes')).toHaveValue('Theirs');
  await app.tap('Use this version', 'Save');
  await expect
    .poll(async () => snapshot(await app.stored()))
    .toMatchObject({ visits: [{ notes: 'Mine' }], drafts: [] });
});

test('a large import shows its progress', async ({ app, page }) => {
  await app.open();
  const seen = page.getByRole('progressbar', { name: 'Reading the file' }).waitFor();
  await app.pick(exportText(new RecordIndex(sampleRecords(SAMPLES['Ten times'], Date.parse(NOW)))));
  await seen;
  await app.tap('Import records');
  await expect(app.text('Imported 119,200 new records, 0 updated')).toBeVisible({ timeout: 60_000 });
});

test('the recovery screen exports what can be read, and writes nothing until told to', async ({
  app,
  page,
}) => {
  const store = new MemoryStore();
  await repositoryWith(caseRecords(), store);
  store.values.delete('t:1');
  await app.openOver(store);
  await app.tap('Try again');
  await expect(app.text('The records still cannot all be read')).toBeVisible();
  expect((await app.shared('Export what can be read')).text).toContain('Works shifts');
  expect((await copyBrowserStore(page)).values).toEqual(store.values);

  await app.tap('Keep what was read', 'Keep and carry on');
  await expect(app.control(/^Recovered/)).toContainText('1 street');
});

test('on a small phone with large text, the export sheet scrolls to Share', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 588 });
  await app.open('/settings', elmStreet(), { largeText: true });
  await app.tap('Export', 'JSON');
  await page.mouse.wheel(0, 3000);
  await expect(app.control('Share')).toBeInViewport({ ratio: 1 });
});
