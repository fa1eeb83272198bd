import { logVisit } from '@/lib/actions/visits';
import { houseSummary } from '@/lib/records/status';
import { MemoryStore } from '@/test/support/MemoryStore';
import { openReady, setUpStreet, snapshot } from '@/test/support/repository';

test('a logged visit shows before it is written, and is there after reopening', async () => {
  const store = new MemoryStore();
  const repository = await openReady(store);
  const { houseIds } = await setUpStreet(repository);

  const { stored } = repository.save(logVisit(houseIds[0], { outcome: 'not_at_home' }));
  expect(houseSummary(repository.records, houseIds[0])).toMatchObject({
    status: 'not_at_home',
    notAtHomeCount: 1,
  });
  await stored;

  const reopened = await openReady(store.afterRestart());
  expect(snapshot(reopened.records)).toEqual(snapshot(repository.records));
});
