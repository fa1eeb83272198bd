import { editVisit } from '@/lib/actions/visits';
import { importInto, treeOf } from '@/test/support/exchange';
import { testFile } from '@/test/support/fixtures';
import { MemoryStore } from '@/test/support/MemoryStore';
import { openReady, snapshot } from '@/test/support/repository';

// What users stored or exported with a release must open whole in every later one. Never edit these files.

const PHONES_OWN = ['notificationId', 'importedText'];
const textOf = (name: string) => testFile('released', `${name}.json`).toString();

describe.each(['1', '1.1'])('release %s', (release) => {
  test('its store opens whole, and takes a save', async () => {
    const records = JSON.parse(textOf(`records-${release}`));
    const store = new MemoryStore(new Map(Object.entries(JSON.parse(textOf(`storage-${release}`)))));
    const repository = await openReady(store, { checksFields: true });
    expect(snapshot(repository.records)).toMatchObject(records);

    await repository.save(editVisit(records.visits[0].id, { notes: 'Later' })).stored;
    expect(treeOf((await openReady(store)).records).visits).toMatchObject([
      { notes: 'Later' },
      ...records.visits.slice(1),
    ]);
  });

  test('its backup imports whole', async () => {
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
});
