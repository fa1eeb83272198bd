import { forgetHousehold } from '@/lib/actions/forget';
import { logVisit } from '@/lib/actions/visits';
import { toInstant } from '@/lib/basics/instants';
import { openRepository } from '@/lib/launch/openRepository';
import { ROOT_KEY } from '@/lib/storage/layout';
import { Device } from '@/test/support/devices';
import { repositoryWith, treeOf } from '@/test/support/exchange';
import { aVisit, elmStreet, testFile } from '@/test/support/fixtures';
import { MemoryStore } from '@/test/support/MemoryStore';
import { nextId, openReady, snapshot } from '@/test/support/repository';

/** Round after round of the same 20 houses. */
async function storeAfter(visitCount: number) {
  const store = new MemoryStore();
  const visits = Array.from({ length: visitCount }, (_, index) =>
    aVisit(`h${(index % 20) + 1}`, toInstant(Date.UTC(2026, 0, 1, index))),
  );
  return { store, whole: treeOf((await repositoryWith({ ...elmStreet(20), visits }, store)).records) };
}

const visitsPartOf = ({ values }: MemoryStore) => [...values].find(([key]) => key.startsWith('v:'))!;
const lengthOf = ({ values }: MemoryStore) => [...values.values()].join('').length;

test('a launch leaves a few scattered visits where they are', async () => {
  const { store } = await storeAfter(2000);
  const before = new Map(store.values);
  await openReady(store);
  expect(store.values).toEqual(before);
});

test('a launch gathers many scattered visits by house, once, and changes none', async () => {
  const { store, whole } = await storeAfter(2100);
  const lengthBefore = lengthOf(store);
  await openReady(store);
  expect(lengthOf(store)).toBeLessThan(lengthBefore);

  const gathered = new Map(store.values);
  expect(treeOf((await openReady(store)).records)).toEqual(whole);
  expect(store.values).toEqual(gathered);
});

test.each(['fail', 'fail-but-land', 'kill'] as const)(
  'migrating from version 1 loses nothing if any write meets a fault: %s',
  async (fault) => {
    const released = new MemoryStore(
      new Map(Object.entries(JSON.parse(testFile('released', 'storage-1.json').toString()))),
    );
    const undisturbed = released.afterRestart();
    const whole = snapshot((await openReady(undisturbed)).records);
    expect(undisturbed.values).not.toEqual(released.values);

    for (let step = 0; step < undisturbed.steps; step++) {
      const store = released.afterRestart();
      store.faultAt = ({ index, operation }) =>
        index === step && (operation === 'set' || operation === 'remove') ? fault : undefined;
      const repository = await openReady(store);
      expect(snapshot(repository.records)).toEqual(whole);
      if (fault !== 'kill')
        await repository.save(logVisit(whole.visits[0].houseId, { outcome: 'not_at_home' })).stored;
      expect(treeOf((await openReady(store.afterRestart())).records)).toEqual(treeOf(repository.records));
    }
  },
);

test('a full phone gets back the room that a killed launch took, even if it cannot gather', async () => {
  const { store: killed } = await storeAfter(2100);
  const keysBefore = [...killed.values.keys()];
  killed.faultAt = ({ operation, key }) => (operation === 'set' && key === ROOT_KEY ? 'kill' : undefined);
  await openReady(killed);
  expect(killed.values.size).toBeGreaterThan(keysBefore.length);

  const full = killed.afterRestart();
  full.faultAt = ({ operation, key }) => (operation === 'set' && key !== ROOT_KEY ? 'fail' : undefined);
  await openReady(full);
  expect([...full.values.keys()]).toEqual(keysBefore);
});

test('forgetting finds a household’s notes in a part whose first row is garbled', async () => {
  const visits = ['', 'Works nights'].map((notes) => aVisit('h1', '2026-06-01T10:00:00.000Z', { notes }));
  const phone = await Device.with({ ...elmStreet(), visits });
  const [key, text] = visitsPartOf(phone.store);
  phone.store.values.set(key, text.slice(60));
  await phone.relaunch('none');
  await phone.repository.save(forgetHousehold('h1')).stored;
  expect([...phone.store.values.values()].join()).not.toContain('Works nights');
});

test('a damaged row is found, and its neighbours keep their house', async () => {
  const store = new MemoryStore();
  const visits = ['a', 'b', 'c'].map((id) => aVisit('h1', '2026-06-01T10:00:00.000Z', { id }));
  await repositoryWith({ ...elmStreet(), visits }, store);
  const [key, text] = visitsPartOf(store);
  const rows = JSON.parse(text);
  rows[1][3] = 99;
  store.values.set(key, JSON.stringify(rows));

  const launch = await openRepository({ store, newId: nextId, checksFields: true });
  if (launch.state !== 'damaged') throw new Error(launch.state);
  expect(launch.recovery.losses).toEqual([{ collection: 'visits', cause: 'field' }]);
  expect(launch.recovery.readable.childrenOf('visits', 'h1')).toMatchObject([
    visits[0],
    { id: 'b' },
    visits[2],
  ]);
});
