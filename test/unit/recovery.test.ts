import { deletePlace } from '@/lib/actions/deletePlace';
import { saveTerritory } from '@/lib/actions/territories';
import { watchSafetyCopy, withSafetyCopy } from '@/lib/backup/safetyCopy';
import { openRepository, type OpenOptions } from '@/lib/launch/openRepository';
import { TREE_COLLECTIONS } from '@/lib/records/tree';
import type { SafetyCopy } from '@/lib/services/files';
import { ROOT_KEY } from '@/lib/storage/layout';
import { exportText, importInto, repositoryWith, treeOf } from '@/test/support/exchange';
import { caseRecords } from '@/test/support/fixtures';
import { MemoryStore } from '@/test/support/MemoryStore';
import { nextId, openReady } from '@/test/support/repository';

async function storedCases() {
  const store = new MemoryStore();
  const repository = await repositoryWith(caseRecords(), store);
  const keyOf = (prefix: string) => [...store.values.keys()].find((key) => key.startsWith(`${prefix}:`))!;
  return {
    store,
    repository,
    keyOf,
    whole: treeOf(repository.records),
    backup: exportText(repository.records),
  };
}

async function recoveryOf(store: MemoryStore, options: Partial<OpenOptions> = {}) {
  const before = new Map(store.values);
  const opening = await openRepository({ store, newId: nextId, ...options });
  expect(store.values).toEqual(before);
  if (opening.state !== 'damaged') throw new Error(`The store opened as ${opening.state}`);
  return opening.recovery;
}

test('a newer storage version is left untouched', async () => {
  const store = new MemoryStore(new Map([[ROOT_KEY, '{"version":2}']]));
  expect(await openRepository({ store, newId: nextId })).toEqual({ state: 'newer' });
  expect([...store.values.values()]).toEqual(['{"version":2}']);
});

test.each([undefined, '', '{"version":1', 'null'])(
  'with a root of %p, every part is still recovered',
  async (root) => {
    const { store, whole } = await storedCases();
    if (root === undefined) store.values.delete(ROOT_KEY);
    else store.values.set(ROOT_KEY, root);
    const recovery = await recoveryOf(store);
    await recovery.keep(recovery.readable);
    expect(treeOf((await openReady(store)).records)).toEqual(whole);
  },
);

test.each(['t', 's', 'h', 'r'])(
  'with part %s unreadable, no visit is lost, and a backup puts all back in place',
  async (prefix) => {
    const { store, keyOf, whole, backup } = await storedCases();
    store.values.set(keyOf(prefix), '[{"id":"cut sho');
    const recovery = await recoveryOf(store);
    expect(recovery.readable.list('visits')).toHaveLength(whole.visits.length);
    expect(exportText(recovery.readable).includes('"Recovered"')).toBe(prefix !== 'r');
    expect((await importInto(await openReady(), exportText(recovery.readable))).counts.visits.added).toBe(
      whole.visits.length,
    );

    const repository = await recovery.keep(recovery.readable);
    await importInto(repository, backup);
    // A lost house with a do-not-call visit comes back flagged, and this file has no dated clearing to undo that.
    if (prefix === 'h')
      Object.assign(whole.houses.at(-1), { doNotCall: true, doNotCallSince: '2026-12-05T10:00:00.000Z' });
    const mended = treeOf(repository.records);
    for (const collection of TREE_COLLECTIONS)
      expect(mended[collection]).toEqual(expect.arrayContaining(whole[collection]));
  },
);

test('an unread part outlives Keep and later launches, and goes only with Erase', async () => {
  const { store, keyOf } = await storedCases();
  const key = keyOf('v');
  store.values.set(key, 'x'.repeat(3_000_000));
  const recovery = await recoveryOf(store);
  expect(recovery.readable.list('houses')).toHaveLength(18);
  await recovery.keep(recovery.readable);
  const repository = await openReady(store);
  await repository.save(saveTerritory({ name: 'South' })).stored;
  expect(store.values.has(key)).toBe(true);

  await repository.eraseAll();
  expect([...store.values.keys()]).toEqual([ROOT_KEY]);
});

test('being killed at any step of Keep loses nothing that could be read', async () => {
  const { store: start, keyOf, whole } = await storedCases();
  start.values.delete(keyOf('s'));
  for (let step = 0; step < 14; step++) {
    const store = start.afterRestart();
    const recovery = await recoveryOf(store);
    const last = store.steps + step;
    store.faultAt = ({ index }) => (index === last ? 'kill' : undefined);
    await Promise.allSettled([recovery.keep(recovery.readable)]);

    const opening = await openRepository({ store: store.afterRestart(), newId: nextId });
    const records =
      opening.state === 'ready'
        ? opening.repository.records
        : (await recoveryOf(store.afterRestart())).readable;
    expect(treeOf(records).visits).toEqual(whole.visits);
  }
});

test.each(['keys', 't', 'v'])(
  'records left behind by a passing failure (%s) return at the next launch, unless deleted since',
  async (failing) => {
    const { store, keyOf, whole } = await storedCases();
    const badKey = keyOf(failing);
    store.faultAt = ({ operation, key }) =>
      operation === failing || (key && key === badKey) ? 'fail' : undefined;
    const recovery = await recoveryOf(store);
    store.faultAt = () => undefined;
    const { houseId } = whole.visits[0];
    await (await recovery.keep(recovery.readable)).save(deletePlace('houses', houseId)).stored;

    const { territories, visits } = treeOf((await openReady(store)).records);
    expect(territories).toEqual(whole.territories);
    expect(visits).toEqual(whole.visits.filter((visit) => failing === 'keys' || visit.houseId !== houseId));
    expect(JSON.parse(store.values.get(ROOT_KEY)!).unread).toEqual([]);
  },
);

describe('the safety copy', () => {
  async function watched() {
    const { repository, store } = await storedCases();
    const phone = {
      time: Date.UTC(2027, 0, 7, 9),
      writes: 0,
      file: undefined as { text: string; at: number } | undefined,
    };
    const copy: SafetyCopy = {
      writtenAt: async () => phone.file?.at,
      read: async () => phone.file!.text,
      write: async (text) =>
        void Object.assign(phone, { writes: phone.writes + 1, file: { text, at: phone.time } }),
      remove: async () => (phone.file = undefined),
    };
    const watch = watchSafetyCopy(repository, copy, () => phone.time);
    const change = async (name: string) => {
      await repository.save(saveTerritory({ name })).stored;
      await new Promise(setImmediate);
    };
    return { repository, store, phone, copy, watch, change };
  }

  test('is renewed once on each day with changes, and again on leaving the app', async () => {
    const { phone, watch, change } = await watched();
    await change('A');
    await change('B');
    expect(phone.writes).toBe(1);
    phone.time += 86_400_000;
    await change('C');
    await change('D');
    expect(phone.writes).toBe(2);
    await watch.catchUp();
    await watch.catchUp();
    expect(phone.writes).toBe(3);
    expect(phone.file?.text).toContain('"D"');
  });

  test('brings the records back after the store wipes itself', async () => {
    const { repository, copy, change } = await watched();
    await change('A');
    const wiped = new MemoryStore();
    const recovery = await recoveryOf(wiped, { hadRecords: async () => true });
    await recovery.keep(await withSafetyCopy(recovery.readable, copy, nextId));
    expect(treeOf((await openReady(wiped)).records)).toEqual(treeOf(repository.records));
  });

  test('goes with Erase', async () => {
    const { repository, phone, change } = await watched();
    await change('A');
    await repository.eraseAll();
    await new Promise(setImmediate);
    expect(phone.file).toBeUndefined();
  });
});
