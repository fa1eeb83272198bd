import { editVisit } from '@/lib/actions/visits';
import { importInto, treeOf } from '@/test/support/exchange';
import { testFile } from '@/test/support/fixtures';
import { MemoryStore } from '@/test/support/MemoryStore';
import { openReady, snapshot } from '@/test/support/repository';

// What users stored or exported with a release must open whole in every later one. Never edit these files.

const released = (name: string) => JSON.parse(testFile('released', name).toString());
const { settings, drafts, deleted, ...tree } = released('records-1.json');

test('a store of version 1 opens whole, and takes a save', async () => {
  const store = new MemoryStore(new Map(Object.entries(released('storage-1.json'))));
  const repository = await openReady(store);
  expect(snapshot(repository.records)).toMatchObject({ ...tree, settings, drafts, deleted });

  await repository.save(editVisit(tree.visits[0].id, { notes: 'Later' })).stored;
  expect(treeOf((await openReady(store)).records).visits).toMatchObject([
    { notes: 'Later' },
    ...tree.visits.slice(1),
  ]);
});

test('an export of version 1 imports whole', async () => {
  const repository = await openReady();
  await importInto(repository, testFile('released', 'export-1.json'));
  expect(snapshot(repository.records)).toMatchObject({
    ...tree,
    settings: [{ theme: 'dark', defaultLeadMin: 1440 }],
  });
});
