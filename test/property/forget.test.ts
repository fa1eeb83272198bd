import * as fc from 'fast-check';
import { inspect } from 'node:util';

import { deletePlace } from '@/lib/actions/deletePlace';
import { forgetHousehold } from '@/lib/actions/forget';
import { addHouses } from '@/lib/actions/houses';
import { addReturnVisit } from '@/lib/actions/returnVisits';
import { watchSafetyCopy } from '@/lib/backup/safetyCopy';
import { watchSharedFiles } from '@/lib/backup/sharedFiles';
import { toInstant } from '@/lib/basics/instants';
import { chain } from '@/lib/changes/chain';
import type { Action } from '@/lib/changes/changeSet';
import { choiceKey } from '@/lib/merge/request';
import type { Field } from '@/lib/records/fields/field';
import { FIELDS } from '@/lib/records/fields/table';
import { TREE_COLLECTIONS, type TreeCollection } from '@/lib/records/tree';
import { EARLIER_VERSION, NO_PARENT } from '@/lib/records/types';
import { wantedReminders } from '@/lib/reminders/wanted';
import { exportText, importInto, planOf, repositoryWith } from '@/test/support/exchange';
import { aPerson, aVisit, elmStreet } from '@/test/support/fixtures';
import { runs, SECRET } from '@/test/support/histories';
import { MemorySafetyCopy } from '@/test/support/MemorySafetyCopy';
import { MemoryStore } from '@/test/support/MemoryStore';
import { openReady } from '@/test/support/repository';

const YEAR = 365 * 86_400_000;

/** A value of each kind that nothing else holds, for the household, its neighbours and whoever comes after. */
const THEIRS = { text: SECRET, number: 51.987654, instant: '2041-02-03T04:05:06.789Z', flag: true };
const NEIGHBOURS = { text: 'Next door', number: 12.3, instant: '2042-01-01T00:00:00.000Z', flag: true };
const NEWCOMERS = { ...NEIGHBOURS, text: 'Newcomer' };
const MARK = new RegExp([THEIRS.text, THEIRS.number, THEIRS.instant].join('|'));

type Marks = typeof THEIRS;

/** Every private field in the table, so that one added later is marked too. */
function marked(collection: TreeCollection, marks: Marks) {
  const fields = Object.entries<Field>(FIELDS[collection]).filter(
    ([name, { reach }]) => (reach === 'private' || reach === 'personal') && name !== 'forgottenAt',
  );
  return Object.fromEntries(
    fields.map(([name, field]) => [name, 'of' in field ? field.of[0] : marks[field.kind as keyof Marks]]),
  );
}

const WRITINGS = ['house', 'person', 'visit', 'call', 'draft', 'earlier', 'unfiled', 'deletion'] as const;
type Writing = (typeof WRITINGS)[number];

function write(kind: Writing, number: string, marks: Marks): Action {
  return (records, { now, newId }) => {
    const houseId = `h${number}`;
    const [person] = records.childrenOf('returnVisits', houseId);
    const [visit] = records.childrenOf('visits', houseId);
    const said = { ...marked('visits', marks), returnVisitId: kind === 'call' ? person?.id : undefined };
    const draft = (ownerId: string, form: string, address = {}) => ({
      put: {
        drafts: [{ id: newId(), ownerId, form, values: { interests: marks.text, ...address }, savedAt: now }],
      },
    });
    switch (kind) {
      case 'house':
        return { put: { houses: [{ ...records.get('houses', houseId)!, ...marked('houses', marks) }] } };
      case 'person':
        return {
          put: { returnVisits: [aPerson(houseId, { ...marked('returnVisits', marks), createdAt: now })] },
        };
      case 'visit':
      case 'call':
        return { put: { visits: [aVisit(houseId, now, { ...said, outcome: 'conversation' })] } };
      case 'draft':
        return draft(person?.id ?? houseId, 'visit');
      case 'earlier':
        return draft(visit?.id ?? houseId, EARLIER_VERSION);
      case 'unfiled':
        return draft(NO_PARENT, 'return-visit', { street: 'elm street ', number });
      case 'deletion':
        return { remove: { returnVisits: person ? [person.id] : [], visits: visit ? [visit.id] : [] } };
    }
  };
}

/** With every copy that the app keeps, looked after by the app's own watches. */
async function device(clock: () => number) {
  const store = new MemoryStore();
  await repositoryWith(elmStreet(), store);
  const repository = await openReady(store, { clock });
  const copy = new MemorySafetyCopy(clock);
  const cached: string[] = [];
  const removeSharedFiles = async (before: number) => void (before === Infinity && cached.splice(0));
  const { catchUp } = watchSafetyCopy(repository, copy, clock);
  watchSharedFiles(repository, { removeSharedFiles }, () => undefined);

  return {
    records: repository.records,
    save: (action: Action) => repository.save(action).stored,
    async write(kinds: readonly Writing[], number: string, marks: Marks) {
      for (const kind of kinds) await repository.save(write(kind, number, marks)).stored;
    },
    async backUp() {
      await catchUp();
      cached.push(exportText(repository.records));
      return cached.at(-1)!;
    },
    /** Takes all that the preview offers, and gives the preview's words. */
    async import(file: string, owner: 'mine' | 'others' = 'mine') {
      const { lists } = planOf(repository.records, file).file;
      const chosen = TREE_COLLECTIONS.flatMap((collection) =>
        lists[collection].flatMap(({ id }) => [
          choiceKey('restore', id),
          ...Object.keys(FIELDS[collection]).map((field) => choiceKey('take', id, field)),
        ]),
      );
      const { changes, ...preview } = await importInto(
        repository,
        file,
        { owner, chosen, deletions: 'keep' },
        toInstant(clock()),
      );
      return inspect(preview, { depth: null });
    },
    async everything() {
      await new Promise(setImmediate);
      return [...store.values.values(), copy.file?.text, ...cached, exportText(repository.records)].join(
        '\n',
      );
    },
  };
}

const anyWritings = fc.array(fc.constantFrom(...WRITINGS), { maxLength: 10 });
const anyHousehold = fc.record({
  onBoth: anyWritings,
  onPhone: anyWritings,
  onTablet: anyWritings,
  /** How far ahead the phone's clock was while it wrote. It is right again by the time of forgetting. */
  clockError: fc.constantFrom(0, YEAR, -YEAR),
  marksDoNotCall: fc.boolean(),
});
type Household = typeof anyHousehold extends fc.Arbitrary<infer T> ? T : never;

/** A phone that has just forgotten number 3, and a tablet that has not heard. */
async function forgotten({ onBoth, onPhone, onTablet, clockError, marksDoNotCall }: Household) {
  let time = Date.UTC(2027, 0, 7);
  let error = 0;
  const phone = await device(() => (time += 1000) + error);
  const tablet = await device(() => (time += 1000));
  await phone.write(WRITINGS.slice(0, -1), '4', NEIGHBOURS);
  error = clockError;
  // What the phone no longer holds is judged by its date alone, so that date must not lie in the future.
  const isFair = (kind: Writing) => kind !== 'deletion' || clockError <= 0;
  await phone.write(['house', 'person', 'call', ...onBoth.filter(isFair)], '3', THEIRS);
  const older = [await phone.backUp()];
  await tablet.import(older[0]);
  await phone.write(onPhone.filter(isFair), '3', THEIRS);
  await tablet.write(onTablet, '3', THEIRS);
  older.push(await phone.backUp(), await tablet.backUp());
  expect(await phone.everything()).toMatch(MARK);

  const neighbours = () => exportText(phone.records).split(NEIGHBOURS.text).length;
  const before = neighbours();
  error = 0;
  await phone.save(forgetHousehold('h3', { marksDoNotCall }));
  expect(neighbours()).toBe(before);
  return { phone, tablet, older };
}

function expectEmptyHouse({ records }: Awaited<ReturnType<typeof device>>, doNotCall: boolean) {
  expect(records.get('houses', 'h3')).toMatchObject({ number: '3', doNotCall });
  expect([...records.childrenOf('visits', 'h3'), ...records.childrenOf('returnVisits', 'h3')]).toEqual([]);
  expect(wantedReminders(records, '2027').map(({ at }) => at)).toEqual([NEIGHBOURS.instant]);
}

test('a forgotten household is nowhere on the phone, even after importing older backups', () =>
  fc.assert(
    fc.asyncProperty(anyHousehold, fc.constantFrom('mine', 'others'), async (household, owner) => {
      const { phone, older } = await forgotten(household);
      expect(await phone.everything()).not.toMatch(MARK);
      for (const backup of older) expect(await phone.import(backup, owner)).not.toMatch(MARK);
      expect(await phone.everything()).not.toMatch(MARK);
      expectEmptyHouse(phone, household.marksDoNotCall);
    }),
    runs(40),
  ));

test('the next backup erases them on the other device, and what was written there afterwards stays', () =>
  fc.assert(
    fc.asyncProperty(anyHousehold, async (household) => {
      const { phone, tablet, older } = await forgotten(household);
      expect(await tablet.import(await phone.backUp())).toContain('3 Elm Street');
      expect(await tablet.everything()).not.toMatch(MARK);
      expectEmptyHouse(tablet, household.marksDoNotCall);

      await tablet.write(['house', 'person', 'call'], '3', NEWCOMERS);
      await phone.import(await tablet.backUp());
      for (const either of [phone, tablet]) {
        for (const backup of older) await either.import(backup);
        expect(await either.everything()).not.toMatch(MARK);
        expect(either.records.get('houses', 'h3')).toMatchObject(marked('houses', NEWCOMERS));
        for (const collection of ['returnVisits', 'visits'] as const)
          expect(either.records.childrenOf(collection, 'h3')).toMatchObject([marked(collection, NEWCOMERS)]);
      }
    }),
    runs(30),
  ));

const anyDeletion = fc.constantFrom(
  deletePlace('houses', 'h3'),
  deletePlace('streets', 'elm'),
  deletePlace('territories', 'north'),
  chain(deletePlace('houses', 'h3'), addHouses('elm', [{ number: '3' }])),
);

test('they stay forgotten if their house is deleted, and then restored from an older backup', () =>
  fc.assert(
    fc.asyncProperty(anyHousehold, anyDeletion, async (household, deletion) => {
      const { phone, tablet, older } = await forgotten(household);
      await phone.save(deletion);
      await tablet.import(await phone.backUp());
      expect(await tablet.everything()).not.toMatch(MARK);
      for (const backup of older) expect(await phone.import(backup)).not.toMatch(MARK);
      expect(await phone.everything()).not.toMatch(MARK);
    }),
    runs(30),
  ));

test('someone with no address leaves no empty house, and stays forgotten', async () => {
  const phone = await device(Date.now);
  await phone.save(addReturnVisit(undefined, { personLabel: SECRET, lat: THEIRS.number, lng: 0 }));
  const older = await phone.backUp();
  expect(older).toMatch(MARK);
  await phone.save(forgetHousehold(phone.records.list('returnVisits')[0].houseId));
  expect(phone.records.list('territories')).toMatchObject([{ name: 'North 4' }]);
  expect(await phone.import(older)).not.toMatch(MARK);
  expect(await phone.everything()).not.toMatch(MARK);
});
