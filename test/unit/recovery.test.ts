import { deletePlace } from '@/lib/actions/deletePlace';
import { setDoNotCall } from '@/lib/actions/doNotCall';
import { keepDraft } from '@/lib/actions/drafts';
import { editHouse } from '@/lib/actions/houses';
import { changeSettings } from '@/lib/actions/settings';
import { saveTerritory } from '@/lib/actions/territories';
import { editVisit } from '@/lib/actions/visits';
import { finish } from '@/lib/basics/steps';
import { contextOf } from '@/lib/changes/changeSet';
import { Launcher } from '@/lib/launch/Launcher';
import { openRepository, type OpenOptions } from '@/lib/launch/openRepository';
import { callsOn } from '@/lib/places/order';
import { FIELD_GROUPS } from '@/lib/records/fields/table';
import { withSafetyCopy } from '@/lib/recovery/rejoin';
import { describeLosses, describeRead } from '@/lib/recovery/report';
import { partsAmong, ROOT_KEY } from '@/lib/storage/layout';
import { Device } from '@/test/support/devices';
import { exportText, importInto, repositoryWith, treeOf } from '@/test/support/exchange';
import { filledRecords } from '@/test/support/filledRecords';
import { aPerson, aVisit, caseRecords, elmStreet } from '@/test/support/fixtures';
import { MemoryStore } from '@/test/support/MemoryStore';
import { nextId, openReady } from '@/test/support/repository';

const LAST_YEAR = '2026-06-01T10:00:00.000Z';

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
  const launch = await openRepository({ store, newId: nextId, ...options });
  expect(store.values).toEqual(before);
  if (launch.state !== 'damaged') throw new Error(`The store opened as ${launch.state}`);
  return launch.recovery;
}

test('a newer storage version is left untouched', async () => {
  const store = new MemoryStore(new Map([[ROOT_KEY, '{"version":3}']]));
  expect(await openRepository({ store, newId: nextId })).toEqual({ state: 'newer' });
  expect([...store.values.values()]).toEqual(['{"version":3}']);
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
    const newPhone = await openReady();
    await importInto(newPhone, exportText(recovery.readable));
    expect(newPhone.records.list('visits')).toHaveLength(whole.visits.length);

    const repository = await recovery.keep(recovery.readable);
    await importInto(repository, backup);
    // A lost house with a do-not-call visit comes back flagged, and this file has no dated clearing to undo that.
    if (prefix === 'h')
      Object.assign(whole.houses.at(-1), { doNotCall: true, doNotCallSince: '2026-12-05T10:00:00.000Z' });
    expect(treeOf(repository.records)).toMatchObject(whole);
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

    const launch = await openRepository({ store: store.afterRestart(), newId: nextId });
    const records =
      launch.state === 'ready'
        ? launch.repository.records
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

describe('after a part fails to read once', () => {
  async function withNewerWork() {
    const phone = await Device.with({
      ...elmStreet(),
      visits: [aVisit('h2', LAST_YEAR, { id: 'v', notes: 'Old' })],
    });
    const backup = phone.file();
    phone.do(setDoNotCall('h1'), editVisit('v', { notes: 'New' }));
    return { phone, backup, newer: treeOf(phone.records) };
  }

  test.each(['h', 'v'])('an older backup does not win over part %s', async (prefix) => {
    const { phone, backup, newer } = await withNewerWork();
    await phone.relaunch(prefix);
    await phone.import(backup, { owner: 'mine' });
    await phone.relaunch();
    expect(treeOf(phone.records)).toEqual(newer);
    expect(phone.records.list('drafts')).toEqual([]);
  });

  test.each(['h', 'v'])('nor does an older safety copy win over part %s', async (prefix) => {
    const { phone, backup, newer } = await withNewerWork();
    await phone.repository.settled();
    phone.store.faultAt = ({ key }) => (key?.startsWith(`${prefix}:`) ? 'fail' : undefined);
    const recovery = await recoveryOf(phone.store);
    phone.store.faultAt = () => undefined;
    await recovery.keep(finish(withSafetyCopy(recovery, backup, contextOf(phone))));
    await phone.relaunch();
    expect(treeOf(phone.records)).toEqual(newer);
  });

  test('a note rewritten meanwhile wins, and the unread one becomes an Earlier version', async () => {
    const { phone, backup } = await withNewerWork();
    await phone.relaunch('v');
    await phone.import(backup, { owner: 'mine' });
    phone.do(editVisit('v', { notes: 'Newest' }));
    await phone.relaunch();
    expect(phone.records.get('visits', 'v')?.notes).toBe('Newest');
    expect(phone.records.list('drafts')).toMatchObject([{ ownerId: 'v', values: { notes: 'New' } }]);
  });

  test('a person comes back with their calls, even one edited meanwhile', async () => {
    const person = aPerson('h1');
    const call = aVisit('h1', LAST_YEAR, { returnVisitId: person.id });
    const phone = await Device.with({ ...elmStreet(), returnVisits: [person], visits: [call] });
    await phone.relaunch('r');
    phone.do(editVisit(call.id, { notes: 'Meanwhile' }));
    await phone.relaunch();
    expect(callsOn(phone.records, person)).toMatchObject([{ id: call.id, notes: 'Meanwhile' }]);
  });

  test.each([
    ['flagged', setDoNotCall('h1'), { number: '1', doNotCall: true }],
    ['numbered', editHouse('h1', { number: '1a' }), { number: '1a', doNotCall: false }],
  ])('a house %s while "Recovered" keeps that, and all of the real one', async (_name, edit, edited) => {
    const street = elmStreet(1);
    const houses = [{ ...street.houses[0], lat: 51, lng: 1 }];
    const phone = await Device.with({ ...street, houses, visits: [aVisit('h1', LAST_YEAR)] });
    await phone.relaunch('h');
    expect(phone.houses('Recovered')).toHaveLength(1);
    phone.do(edit);
    await phone.relaunch();
    expect(phone.records.list('houses')).toMatchObject([{ ...houses[0], ...edited }]);
    expect(phone.file()).not.toContain('Recovered');
  });

  test('drafts and settings come back too', async () => {
    const phone = await Device.with(elmStreet());
    phone.do(
      keepDraft({ ownerId: 'h1', form: 'visit' }, { notes: 'Half' }),
      changeSettings({ theme: 'dark' }),
    );
    await phone.relaunch('d');
    await phone.relaunch('c');
    phone.do(changeSettings({ defaultLeadMin: 0 }));
    await phone.relaunch();
    expect(phone.records.list('drafts')).toMatchObject([{ values: { notes: 'Half' } }]);
    expect(phone.records.list('settings')).toMatchObject([{ theme: 'dark', defaultLeadMin: 0 }]);
  });
});

test('the report counts only what was read, and says what is missing and why', async () => {
  const { store, keyOf, whole } = await storedCases();
  store.values.delete(keyOf('t'));
  store.values.set(keyOf('s'), '[{"id');
  store.faultAt = ({ key }) => (key === keyOf('h') ? 'fail' : undefined);
  const { readable, losses } = await recoveryOf(store);
  expect(describeRead(readable)).toBe(
    `${whole.returnVisits.length} return visits and ${whole.visits.length} visits`,
  );
  expect(describeLosses(losses)).toEqual([
    'Some territories are missing, because they are gone from the phone’s storage.',
    'Some streets are missing, because their stored text is damaged.',
    'Some houses are missing, because the phone failed to read them. That may pass.',
  ]);
});

test('the safety copy brings the records back after the store wipes itself', async () => {
  const { whole, backup } = await storedCases();
  const wiped = new MemoryStore();
  const recovery = await recoveryOf(wiped, { hadRecords: async () => true });
  await recovery.keep(finish(withSafetyCopy(recovery, backup, contextOf({ newId: nextId }))));
  expect(treeOf((await openReady(wiped)).records)).toEqual(whole);
});

test('any one damaged field is found after a failure, and mended so that a backup puts it right', async () => {
  const start = new MemoryStore();
  const { records } = await repositoryWith(filledRecords(), start);
  for (const [key, text] of [...start.values].filter(([name]) => /^[tshrv]:/.test(name))) {
    const [record] = JSON.parse(text);
    const { collection } = partsAmong([key])[0];
    for (const field of Object.keys(record)) {
      const store = start.afterRestart();
      store.values.set(
        key,
        JSON.stringify([{ ...record, [field]: field.endsWith('ditedAt') ? 7 : { a: 1 } }]),
      );
      const launcher = new Launcher({ store, newId: nextId });
      await launcher.open();
      await launcher.checkAfterFailure();
      expect([field, launcher.current()?.state]).toEqual([field, 'damaged']);
      await launcher.recover((recovery) => recovery.keep(recovery.readable));

      const repository = await openReady(store, { checksFields: true });
      await importInto(await openReady(), exportText(repository.records));
      await importInto(repository, exportText(records));
      if (FIELD_GROUPS[collection].some(([lead]) => lead === field))
        expect(repository.records.get(collection, record.id)).toHaveProperty(field, record[field]);
    }
  }
});

test('opening again gives the same writer, and one that has been replaced can write no more', async () => {
  const store = new MemoryStore();
  await repositoryWith({ ...elmStreet(), visits: [aVisit('h1', 'never')] }, store);
  const launcher = new Launcher({ store, newId: nextId });
  const [first, second] = await Promise.all([launcher.open(), launcher.open()]);
  expect(second).toBe(first);

  await launcher.checkAfterFailure();
  const saving = first?.state === 'ready' && first.repository.save(saveTerritory({ name: 'South' })).stored;
  await expect(saving).rejects.toThrow('closed');
});
