import { editVisit } from '@/lib/actions/visits';
import { ROOT_KEY, STORAGE_VERSION } from '@/lib/storage/layout';
import { importInto, treeOf } from '@/test/support/exchange';
import { testFile } from '@/test/support/fixtures';
import { MemoryStore } from '@/test/support/MemoryStore';
import { openReady, snapshot } from '@/test/support/repository';

// What users stored or exported with a release must open whole in every later one. Never edit these files.

const PHONES_OWN = ['notificationId', 'importedText'];
const textOf = (name: string) => testFile('released', `${name}.json`).toString();

test.each(['1', '1.1', '1.1-rows'])('store %s opens whole, and takes a save', async (release) => {
  const records = JSON.parse(textOf(`records-${release}`));
  const store = new MemoryStore(new Map(Object.entries(JSON.parse(textOf(`storage-${release}`)))));
  const repository = await openReady(store, { checksFields: true });
  expect(snapshot(repository.records)).toMatchObject(records);
  expect(JSON.parse(store.values.get(ROOT_KEY)!).version).toBe(STORAGE_VERSION);
  expect(snapshot((await openReady(store.afterRestart())).records)).toEqual(snapshot(repository.records));

  await repository.save(editVisit(records.visits[0].id, { notes: 'Later' })).stored;
  expect(treeOf((await openReady(store)).records).visits).toMatchObject([
    { notes: 'Later' },
    ...records.visits.slice(1),
  ]);
});

test.each(['1', '1.1'])('backup %s imports whole', async (release) => {
  const { settings, drafts, deleted, ...tree } = JSON.parse(textOf(`records-${release}`), (key, value) =>
    PHONES_OWN.includes(key) ? undefined : value,
  );
  const repository = await openReady();
  await importInto(repository, textOf(`export-${release}`), {}, '2027-02-01T00:00:00.000Z');
  expect(snapshot(repository.records)).toMatchObject({
    ...tree,
    ...(release !== '1' && { drafts, deleted }),
    settings: [{ theme: 'dark', defaultLeadMin: 1440 }],
  });
});
