import { sampleRecords } from '@/dev/samples/sampleRecords';
import { SAMPLES } from '@/dev/samples/shapes';
import { deletePlace } from '@/lib/actions/deletePlace';
import { keepDraft } from '@/lib/actions/drafts';
import { addHouses, editHouse } from '@/lib/actions/houses';
import { addReturnVisit, editReturnVisit } from '@/lib/actions/returnVisits';
import { deleteVisit, logVisit } from '@/lib/actions/visits';
import { houseSummary } from '@/lib/doors/status';
import { MissingRecordError } from '@/lib/records/records';
import { COLLECTIONS } from '@/lib/records/tree';
import { MAX_PART_LENGTH, ROOT_KEY } from '@/lib/storage/layout';
import { addedIds } from '@/lib/storage/repository';
import { repositoryWith } from '@/test/support/exchange';
import { aPerson, elmStreet } from '@/test/support/fixtures';
import { SECRET } from '@/test/support/histories';
import { MemoryStore } from '@/test/support/MemoryStore';
import { openReady, saveAdding, setUpStreet, snapshot } from '@/test/support/repository';

const notAtHome = (houseId: string) => logVisit(houseId, { outcome: 'not_at_home' });

async function street(houseCount = 5) {
  const store = new MemoryStore();
  const repository = await repositoryWith(elmStreet(houseCount), store);
  const reopened = async () => snapshot((await openReady(store.afterRestart())).records);
  return { store, repository, records: repository.records, reopened };
}

test('a logged visit shows before it is written, and is there after reopening', async () => {
  const { repository, records, reopened } = await street();
  const { stored } = repository.save(notAtHome('h1'));
  expect(houseSummary(records, 'h1')).toMatchObject({ status: 'not_at_home', notAtHomeCount: 1 });
  await stored;
  expect(await reopened()).toEqual(snapshot(records));
});

test('when one of fifty queued saves fails, the other forty-nine keep their ids and are stored', async () => {
  const { store, repository, records, reopened } = await street();
  let roots = 0;
  store.pause = () => new Promise(setImmediate);
  store.faultAt = ({ operation, key }) =>
    operation === 'set' && key === ROOT_KEY && ++roots === 20 ? 'fail-but-land' : undefined;

  const receipts = Array.from({ length: 50 }, (_, index) =>
    repository.save(notAtHome(`h${(index % 5) + 1}`)),
  );
  const results = await Promise.allSettled(receipts.map(({ stored }) => stored));

  expect(results.flatMap(({ status }, index) => (status === 'rejected' ? index : []))).toEqual([19]);
  const keptIds = receipts.flatMap((receipt, index) => (index === 19 ? [] : addedIds(receipt, 'visits')));
  expect(
    records
      .list('visits')
      .map(({ id }) => id)
      .sort(),
  ).toEqual(keptIds);
  expect(await reopened()).toEqual(snapshot(records));
});

test('a save that depended on a failed one is dropped with it', async () => {
  const { store, repository, records } = await street();
  const failingStep = store.steps;
  store.faultAt = ({ index }) => (index === failingStep ? 'fail' : undefined);
  const adding = repository.save(addHouses('elm', [{ number: '9' }]));
  const logging = repository.save(notAtHome(addedIds(adding, 'houses')[0]));

  await expect(adding.stored).rejects.toThrow('failed to set');
  await expect(logging.stored).rejects.toThrow(MissingRecordError);
  expect(records.list('visits')).toEqual([]);
});

test('only edited fields are stamped, groups together, and always later than before', async () => {
  const repository = await openReady(undefined, { clock: () => Date.UTC(2027, 0, 7) });
  const [id] = (await setUpStreet(repository)).houseIds;
  expect(repository.records.get('houses', id)?.editedAt).toBeUndefined();

  repository.save(editHouse(id, { number: '7' }));
  repository.save(editHouse(id, { number: '7', unit: 'B' }));
  expect(repository.save(editHouse(id, { number: '7', unit: 'B' })).changes).toEqual([]);
  expect(repository.records.get('houses', id)?.editedAt).toEqual({
    number: '2027-01-07T00:00:00.001Z',
    unit: '2027-01-07T00:00:00.001Z',
  });
});

test('deleting cascades to drafts and remembers the ids, and Undo forgets them again', async () => {
  const { repository, records } = await street(2);
  repository.save(addReturnVisit('h1', { personLabel: 'Lodger' }));
  repository.save(notAtHome('h1'));
  repository.save(keepDraft({ ownerId: 'h1', form: 'visit' }, { notes: 'Half typed' }));
  const before = snapshot(records);

  const { undo } = repository.save(deletePlace('territories', 'north'));
  expect(COLLECTIONS.filter((name) => records.list(name).length > 0)).toEqual(['settings', 'deleted']);
  expect(records.list('deleted')).toHaveLength(6);

  repository.save(undo);
  expect(snapshot(records)).toEqual(before);
});

test('undoing a call restores the date, the flag and their times, but not over a later edit', async () => {
  const person = aPerson('h1', { nextVisitAt: '2027-02-01T10:00:00.000Z' });
  const repository = await repositoryWith({ ...elmStreet(1), returnVisits: [person] });
  const { records } = repository;
  const { undo } = repository.save(
    logVisit('h1', { outcome: 'do_not_call', returnVisitId: person.id }, { closeReturnVisits: true }),
  );
  expect(records.get('returnVisits', person.id)).toMatchObject({ state: 'closed', nextVisitAt: undefined });

  repository.save(editReturnVisit(person.id, { interests: 'History' }));
  repository.save(undo);
  expect(records.list('houses')).toEqual(elmStreet(1).houses);
  expect(records.list('returnVisits')).toEqual([
    { ...person, interests: 'History', editedAt: { interests: expect.any(String) } },
  ]);
});

test('deleted and erased text leaves the store, and no key is ever used twice', async () => {
  const { store, repository } = await street();
  const written: string[] = [];
  store.faultAt = ({ operation, key }) =>
    void (operation === 'set' && key !== ROOT_KEY && written.push(key!));
  const [id] = await saveAdding(
    repository,
    'visits',
    logVisit('h1', { outcome: 'conversation', notes: SECRET }),
  );
  await repository.save(deleteVisit(id)).stored;
  expect([...store.values.values()].join()).not.toContain(SECRET);

  await repository.eraseAll();
  expect([...store.values.keys()]).toEqual([ROOT_KEY]);
  await setUpStreet(await openReady(store));
  expect(written).toEqual([...new Set(written)]);
});

test('a pasted draft too large for Android to read back is refused, and the store still opens', async () => {
  const { repository, records, reopened } = await street();
  const { stored } = repository.save(
    keepDraft({ ownerId: 'h1', form: 'visit' }, { notes: 'あ'.repeat(800_000) }),
  );
  await expect(stored).rejects.toThrow('too large');
  expect(await reopened()).toEqual(snapshot(records));
});

test.each([
  ['100,000 visits', SAMPLES['Ten times']],
  ['1,000 visits of maximum length in Japanese', { ...SAMPLES.Small, visits: 1000, noteLength: 4000 }],
])('%s save and reopen under Android’s limit', async (_name, shape) => {
  const store = new MemoryStore();
  const sample = sampleRecords(shape, Date.UTC(2027, 0, 7));
  await repositoryWith(sample, store);

  expect(Math.max(...[...store.values.values()].map((value) => value.length))).toBeLessThanOrEqual(
    MAX_PART_LENGTH,
  );
  const { records } = await openReady(store.afterRestart());
  expect(records.list('visits')).toHaveLength(shape.visits);
  expect(
    sample.visits.filter(
      (visit) => JSON.stringify(records.get('visits', visit.id)) !== JSON.stringify(visit),
    ),
  ).toEqual([]);
});
