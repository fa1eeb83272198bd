import { sampleRecords } from '@/dev/samples/sampleRecords';
import { SAMPLES } from '@/dev/samples/shapes';
import { deletePlace } from '@/lib/actions/deletePlace';
import { editVisit } from '@/lib/actions/visits';
import { RecordIndex } from '@/lib/changes/RecordIndex';
import { exportText, repositoryWith } from '@/test/support/exchange';
import { aPerson, aVisit, caseRecords, CASES_TEXT, elmStreet } from '@/test/support/fixtures';
import { MemoryStore } from '@/test/support/MemoryStore';
import { snapshot } from '@/test/support/repository';

import { expect, NOW, test } from './app';
import { copyBrowserStore } from './indexedDb';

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
  await app.tap('Mine', 'Import records');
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
  await app.tap('Mine');
  await expect(app.text('North 4: 1 updated visit on Elm Street')).toBeVisible();
  await app.tap('Restore Older man, blue door, 2 Elm Street (North 4)');
  await expect(app.text('North 4: 1 new return visit and 1 updated visit on Elm Street')).toBeVisible();
  await app.tap('Import records');
  await expect(app.text('Records imported')).toBeVisible();

  await page.goto('/visit/visit');
  await expect(app.field('Conversation notes')).toHaveValue('Theirs');
  await app.tap('Use this version', 'Save');
  await expect
    .poll(async () => snapshot(await app.stored()))
    .toMatchObject({ visits: [{ notes: 'Mine' }], drafts: [] });
});

test('whose file it is and its deletions have no default, and Undo restores the exact state', async ({
  app,
  page,
}) => {
  const tablet = await repositoryWith(elmStreet());
  tablet.save(deletePlace('houses', 'h2'));
  await app.open('/settings', elmStreet());
  const before = snapshot(await app.stored());
  await app.pick(exportText(tablet.records));
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await app.tap('Import records');
  await expect(app.text('First say whose file it is.')).toBeInViewport();
  await app.tap("Someone else's");
  await expect(app.text('Nothing new')).toBeVisible();
  await app.tap('Mine', 'Import records');
  await expect(app.text('First choose Delete or Keep, above.')).toBeInViewport();
  await app.tap('Delete', 'Import records');
  await expect.poll(() => app.storedCount('houses')).toBe(4);

  await page.clock.fastForward('05:00');
  await app.tap('Undo');
  await expect.poll(async () => snapshot(await app.stored())).toEqual(before);
});

test('a partner’s doors take one button, and can be undone until the next change', async ({ app }) => {
  const partner = await repositoryWith({
    ...elmStreet(),
    visits: [aVisit('h1', '2027-01-06T10:00:00.000Z')],
  });
  await app.open('/settings', elmStreet());
  await app.pick(exportText(partner.records, { contents: 'no_notes' }));
  await expect(app.text('North 4: 1 new visit on Elm Street')).toBeInViewport();
  await app.tap('Import records', 'OK');
  await expect(app.control('Undo import')).toBeVisible();
  await app.tap('Start a new campaign', 'Start campaign');
  await expect(app.control('Undo import')).toHaveCount(0);
});

test('a damaged field leads to recovery, and the next launch is sound', async ({ app, page }) => {
  // React reports the crash that leads there.
  page.removeAllListeners('console');
  await app.open('/', { ...elmStreet(), territories: [{ ...elmStreet().territories[0], name: null }] });
  await expect(app.text(/Some territories have a damaged detail/)).toBeVisible();
  await app.tap('Keep what was read', 'Keep and carry on');
  await expect(app.control(/^Recovered/)).toContainText('1 street');
  await page.reload();
  await expect(app.control(/^Recovered/)).toBeVisible();
});

test('a large import shows its progress', async ({ app, page }) => {
  await app.open();
  const seen = page.getByRole('progressbar', { name: 'Reading the file' }).waitFor();
  await app.pick(exportText(new RecordIndex(sampleRecords(SAMPLES['Ten times'], Date.parse(NOW)))));
  await seen;
  await app.tap('Import records');
  await expect(app.text('Records imported')).toBeVisible({ timeout: 60_000 });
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
  await expect(app.text(/Some territories are missing, because they are gone/)).toContainText(
    'could read 1 street,',
  );
  expect(await app.shared('Export what can be read')).toMatchObject({
    name: expect.stringMatching(/^doorbook-recovered-/),
    text: expect.stringContaining('Works shifts'),
  });
  expect((await copyBrowserStore(page)).values).toEqual(store.values);

  await app.tap('Keep what was read', 'Keep and carry on');
  await expect(app.control(/^Recovered/)).toContainText('1 street');
});

test('the second of two imports in a row can be undone', async ({ app }) => {
  await app.open('/settings', elmStreet());
  for (const houseId of ['h1', 'h2']) {
    const partner = new RecordIndex({
      ...elmStreet(),
      visits: [aVisit(houseId, NOW, { id: `at-${houseId}` })],
    });
    await app.pick(exportText(partner, { contents: 'no_notes' }));
    await app.tap('Import records');
    await expect(app.control('Import records')).toBeHidden();
  }
  await app.tap('Undo');
  await expect.poll(async () => snapshot(await app.stored())).toMatchObject({ visits: [{ id: 'at-h1' }] });
});

test('the message that stays after an import hides no page’s last control', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 588 });
  const records = sampleRecords(SAMPLES.Small, Date.parse(NOW));
  records.territories.push({ ...elmStreet().territories[0], name: 'Wharf', archived: true });
  await app.open('/');
  await app.pick(exportText((await repositoryWith(records)).records));
  await app.tap('Import records');

  const expectClearOfToast = async (name: string) => {
    const control = app.control(name);
    await expect(async () => {
      await control.evaluate((element) => element.scrollIntoView());
      const [{ y, height }, toast] = [
        (await control.boundingBox())!,
        (await app.part('toast').boundingBox())!,
      ];
      expect(y + height).toBeLessThanOrEqual(toast.y);
    }).toPass({ timeout: 10_000 });
  };
  await expect(app.text('Records imported')).toBeInViewport({ ratio: 1 });
  await expectClearOfToast('Archived (1)');
  await app.tap('Settings');
  await expectClearOfToast('Erase all data');
  await app.tap('Territories', /^North 4/);
  await expectClearOfToast('Paste addresses');
});

test('a file that brings nothing says so, and leaves nothing to undo', async ({ app }) => {
  await app.open('/settings', elmStreet());
  await app.pick(exportText(await app.stored()));
  await app.tap('Import records');
  await expect(app.part('toast')).toHaveText('Nothing new: you already have all of this');
  await expect(app.control('Import')).toBeVisible();
  await expect(app.control('Undo import')).toHaveCount(0);
});

test('the preview of a person who was handed over names them and their address', async ({ app }) => {
  const person = aPerson('h3', { personLabel: 'Daniel' });
  await app.open(`/return-visit/${person.id}`, { ...elmStreet(), returnVisits: [person] });
  await app.tap('Return visit options', 'Hand over');
  const file = await app.shared('Share');
  await app.tap('Keep open', 'Back', 'Settings', 'Erase all data', 'Erase everything');
  await app.pick(file.text);
  await expect(app.text('Daniel · 3 Elm Street')).toBeInViewport();
});
