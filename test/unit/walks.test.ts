import { storeRecords } from '@/dev/samples/storeRecords';
import { rememberWalk } from '@/lib/actions/walks';
import type { Action } from '@/lib/changes/changeSet';
import { WHOLE_STREET } from '@/lib/doors/walking';
import { openingWalk, recalledWalk, rememberedWalks, resumePoint } from '@/lib/doors/walkMemory';
import { orderedHouses } from '@/lib/places/order';
import { DEFAULT_SETTINGS } from '@/lib/records/settings';
import type { RecordLists } from '@/lib/records/types';
import type { WalkingOrder } from '@/lib/records/walk';
import { asStepOfRun, hideToast, showToast, takeToastAction, useToastStore } from '@/lib/stores/toast.store';
import { aVisit, elmStreet } from '@/test/support/fixtures';
import { MemoryStore } from '@/test/support/MemoryStore';
import { nextId, openReady } from '@/test/support/repository';

const ELM = { id: 'elm', streetId: 'elm' };
const order: WalkingOrder = { filter: 'not_at_home', side: 'odd', reversed: true };

async function workedStreet(extra: Partial<RecordLists> = {}) {
  const store = new MemoryStore();
  await storeRecords(
    store,
    { ...elmStreet(), visits: [aVisit('h3', '2026-06-01T10:00:00.000Z')], ...extra },
    nextId,
  );
  const repository = await openReady(store);
  return { store, repository, records: repository.records };
}

test('each walk is kept apart, and over a restart', async () => {
  const { store, repository } = await workedStreet();
  repository.save(rememberWalk(ELM, { order, placeId: 'h3' }));
  await repository.save(rememberWalk({ ...ELM, id: 'h1' }, { placeId: 'h1' })).stored;
  expect(recalledWalk((await openReady(store)).records, ELM)).toEqual({ order, placeId: 'h3' });
  expect(repository.save(rememberWalk(ELM, { order })).changes).toEqual([]);
});

test('only the latest 200 walks are kept, and none of a street that has gone', async () => {
  const { repository, records } = await workedStreet();
  for (let id = 0; id <= 200; id++) repository.save(rememberWalk({ ...ELM, id: String(id) }, { order }));
  repository.save(rememberWalk({ id: 'gone', streetId: 'gone' }, { order }));
  const ids = rememberedWalks(records).map(({ id }) => id);
  expect([ids.length, ids[0], ids.at(-1)]).toEqual([200, '200', '1']);
});

test('the one walk that release 1.0 stored is taken up', async () => {
  const settings = { ...DEFAULT_SETTINGS, lastWalk: { streetId: 'elm', order } };
  const { records } = await workedStreet({ settings: [settings] });
  expect(recalledWalk(records, ELM).order).toEqual(order);
});

test('a new campaign shows every door from the start, and undoing it brings the walk back', async () => {
  const { repository, records } = await workedStreet();
  repository.save(rememberWalk(ELM, { order, placeId: 'h3' }));
  const campaign: Action = (_, { now }) => ({
    put: { territories: [{ ...records.list('territories')[0], campaignStartedAt: now }] },
  });
  const { undo } = repository.save(campaign);
  expect(recalledWalk(records, ELM)).toEqual({ order: { ...WHOLE_STREET, reversed: true } });
  expect(resumePoint(records)).toMatchObject({ street: { id: 'elm' }, house: undefined });
  repository.save(undo);
  expect(recalledWalk(records, ELM)).toEqual({ order, placeId: 'h3' });
});

test('a street never opens with its doors, or the door to resume at, filtered away', async () => {
  const { repository, records } = await workedStreet();
  const opening = (resumeAtId?: string) =>
    openingWalk(records, ELM, orderedHouses(records, 'elm'), resumeAtId);
  repository.save(rememberWalk(ELM, { order }));
  expect(opening('h2')).toEqual({ order: { ...order, side: 'both' }, placeId: 'h2' });
  repository.save(() => ({ remove: { visits: [records.list('visits')[0].id] } }));
  expect(opening().order).toEqual({ ...order, filter: 'all' });
});

test('Undo steps back through a run of taps, past one that failed, and not past another change', () => {
  const undone: string[] = [];
  const tap = (door: string) =>
    asStepOfRun(() => showToast(door, [{ label: 'Undo', onPress: () => undone.push(door) }]));
  tap('1');
  showToast('Street deleted');
  const [, failed] = [tap('3'), tap('5'), tap('7')];
  hideToast(failed);
  for (let toast; (toast = useToastStore.getState().toast);) takeToastAction(toast.actions[0]);
  expect(undone).toEqual(['7', '3']);
});
