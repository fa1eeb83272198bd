import { retryUnstoredDrafts } from '@/lib/drafts/retryUnstored';
import { forgetHousehold } from '@/lib/actions/forget';
import { forgetUnstoredDrafts, holdUnstoredDraft, useUnstoredDrafts } from '@/lib/stores/drafts.store';
import { MemoryStore } from '@/test/support/MemoryStore';
import { openReady, setUpStreet } from '@/test/support/repository';

let stop: () => void;

async function withRefusedDraft() {
  const store = new MemoryStore();
  const repository = await openReady(store);
  const [ownerId] = (await setUpStreet(repository)).houseIds;
  jest.useFakeTimers();
  stop = retryUnstoredDrafts(repository);
  holdUnstoredDraft({ id: 'held', ownerId, form: 'visit', values: { notes: 'A long talk' }, savedAt: '' });
  const afterRestart = async () => {
    jest.useRealTimers();
    return (await openReady(store.afterRestart())).records.list('drafts');
  };
  return { store, repository, ownerId, afterRestart };
}

afterEach(() => stop());

test('a refused draft is stored once there is room, with no further typing', async () => {
  const { store, afterRestart } = await withRefusedDraft();
  store.faultAt = () => 'fail';
  await jest.advanceTimersByTimeAsync(20_000);
  expect(useUnstoredDrafts.getState().drafts).toHaveLength(1);

  store.faultAt = () => undefined;
  await jest.advanceTimersByTimeAsync(5000);
  expect(useUnstoredDrafts.getState().drafts).toEqual([]);
  expect(await afterRestart()).toMatchObject([{ values: { notes: 'A long talk' } }]);
});

test('it is not stored behind a slow save that forgets its household', async () => {
  const { store, repository, ownerId, afterRestart } = await withRefusedDraft();
  store.pause = () => new Promise((resolve) => setTimeout(resolve, 10_000));
  void repository
    .save(forgetHousehold(ownerId, { marksDoNotCall: true }))
    .stored.then(() => forgetUnstoredDrafts(() => true));
  await jest.advanceTimersByTimeAsync(90_000);
  expect(await afterRestart()).toEqual([]);
});

test('it is dropped however its household came to be forgotten', async () => {
  const { repository, ownerId, afterRestart } = await withRefusedDraft();
  await repository.save(forgetHousehold(ownerId)).stored;
  await jest.advanceTimersByTimeAsync(5000);
  expect([useUnstoredDrafts.getState().drafts, await afterRestart()]).toEqual([[], []]);
});
