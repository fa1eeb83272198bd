import * as fc from 'fast-check';

import { nameKey } from '@/lib/basics/text';
import type { ImportAnswers } from '@/lib/exchange/import/planImport';
import { houseLabel } from '@/lib/places/address';
import { houseKey } from '@/lib/places/identity';
import { isStandIn } from '@/lib/records/blanks';
import { fieldsWhere, PRIVATE_TEXT_FIELDS } from '@/lib/records/fields/table';
import type { Records } from '@/lib/records/records';
import {
  everyIdOf,
  fieldsOf,
  PARENT_COLLECTION,
  parentIdOf,
  TREE_COLLECTIONS,
  type TreeCollection,
  type TreeRecord,
} from '@/lib/records/tree';
import type { House, Visit } from '@/lib/records/types';
import type { Receipt } from '@/lib/storage/repository';
import { Device } from '@/test/support/devices';
import { treeOf } from '@/test/support/exchange';
import { anyDeed, FIRST_DEEDS, perform, runs, steadyClock, type Deed } from '@/test/support/histories';
import { snapshot } from '@/test/support/repository';

// My phone and tablet, and a partner's phone.
const [PHONE, TABLET, PARTNER] = [0, 1, 2];
const VALUE_FIELDS = fieldsWhere(({ reach }) => reach !== 'phone');
const isFlagField = (field: string) => field.startsWith('doNotCall');
const isFilled = (value: unknown) => value !== undefined && value !== '';

const anyEvent = fc.noBias(
  fc.record({
    kind: fc.constantFrom(
      ...Array(9).fill('do'),
      'undo',
      'fail',
      'backup',
      'backup',
      'backup',
      'with_notes',
      'no_notes',
    ),
    device: fc.nat(2),
    other: fc.constantFrom(1, 2),
    deed: anyDeed,
  }),
);
const anyEvents = fc.array(anyEvent, { maxLength: 70, size: 'max' });
const anySkews = fc.array(fc.constantFrom(0, -60_000, 60_000, -4e10, 4e10), { minLength: 3, maxLength: 3 });

async function threeDevices(skews: number[]) {
  const clock = steadyClock();
  let made = 0;
  // Out of order, as real ids are.
  const newId = () => `${(++made * 7919) % 1009}-${made}`;
  const devices = await Promise.all(skews.map((skew) => Device.with({}, () => clock() + skew, newId)));
  for (const { repository } of devices) for (const deed of FIRST_DEEDS) perform(repository, deed);
  return devices;
}

const everything = (records: Records) =>
  TREE_COLLECTIONS.flatMap((collection) =>
    records.list(collection).map((record) => ({ collection, record })),
  );

/** Someone else's id may be known to two of my places. */
function successors(records: Records, collection: TreeCollection, id: string): readonly TreeRecord[] {
  const same = records.get(collection, id);
  return same ? [same] : records.list(collection).filter((other) => everyIdOf(other).includes(id));
}

function expectSound(records: Records) {
  const faults = everything(records).filter(({ collection, record }) => {
    const above = PARENT_COLLECTION[collection];
    const person = records.get('returnVisits', fieldsOf(record).returnVisitId as string);
    return (
      (above && !records.get(above, parentIdOf(collection, record))) ||
      (person && person.houseId !== fieldsOf(record).houseId) ||
      records.get('deleted', record.id)
    );
  });
  expect(faults).toEqual([]);
}

/** Imports a file, and checks everything that must hold of any import. */
async function send(from: Device, to: Device, file: string, answers: ImportAnswers) {
  const { records } = to;
  const before = everything(records);
  // After a failed read, a stand-in's values are not the user's, and a call waits to follow its person.
  const settled = before.filter(({ record }) => {
    const { returnVisitId } = record as Visit;
    return !isStandIn(record) && (!returnVisitId || records.get('returnVisits', returnVisitId));
  });
  const whole = snapshot(records);
  const flagged = (device: Device) => device.records.list('houses').filter(({ doNotCall }) => doNotCall);
  const flaggedBefore = flagged(to);

  to.do((await to.import(file, answers)).undo);
  expect(snapshot(records)).toEqual(whole);
  const { changes, doNotCalls } = await to.import(file, answers);
  expectSound(records);
  expect((await to.import(file, answers)).changes).toEqual([]);

  const isMentioned = (house: House) =>
    doNotCalls.some((line) => nameKey(line).startsWith(nameKey(houseLabel(house))));
  const now = (house: House) => successors(records, 'houses', house.id) as House[];
  const stands = (house: House) =>
    now(house).some((other) => other.doNotCall && houseKey(other) === houseKey(house));
  const standsAtAddress = (house: House) => flagged(to).some((other) => houseKey(other) === houseKey(house));
  const unmentioned = [
    ...flaggedBefore.filter((house) => !stands(house) && !isStandIn(house)),
    ...flagged(from).filter(
      (house) => !standsAtAddress(house) && !isStandIn(house) && doNotCalls.length === 0,
    ),
    ...flagged(to).filter((house) => !flaggedBefore.some(({ id }) => everyIdOf(house).includes(id))),
  ].filter((house) => ![house, ...now(house)].some(isMentioned));
  expect(unmentioned).toEqual([]);

  if (answers.owner === 'others' && !answers.chosen?.length) {
    const altered = settled.flatMap(({ collection, record }) =>
      VALUE_FIELDS[collection].filter((field) => {
        const value = fieldsOf(record)[field];
        return (
          !isFlagField(field) &&
          isFilled(value) &&
          fieldsOf(records.get(collection, record.id)!)[field] !== value
        );
      }),
    );
    expect(altered).toEqual([]);
  }
  return changes.length;
}

/** Remembers what the user typed on a device, until they change or delete it there. */
class TypedText {
  private readonly texts = new Map<
    string,
    { collection: TreeCollection; id: string; field: string; text: unknown }
  >();

  constructor(private readonly device: Device) {}

  note(receipt: Receipt | undefined, isTyping: boolean) {
    for (const { collection, id, before, after } of receipt?.changes ?? []) {
      for (const field of PRIVATE_TEXT_FIELDS[collection as TreeCollection] ?? []) {
        const text = after && fieldsOf(after)[field];
        if (after && text === (before && fieldsOf(before)[field])) continue;
        for (const former of before ? everyIdOf(before as TreeRecord) : []) this.texts.delete(former + field);
        if (isTyping && text)
          this.texts.set(id + field, { collection: collection as TreeCollection, id, field, text });
      }
    }
  }

  expectKept({ agreedToDelete = false } = {}) {
    const { records } = this.device;
    for (const [key, { collection, id, field, text }] of this.texts) {
      const held = successors(records, collection, id).flatMap((record) => [
        fieldsOf(record)[field],
        ...records.childrenOf('drafts', record.id).map(({ values }) => values[field]),
      ]);
      if (agreedToDelete && !records.get(collection, id) && (held.length === 0 || records.get('deleted', id)))
        this.texts.delete(key);
      else expect(held).toContain(text);
    }
  }
}

async function swapUntilQuiet(devices: Device[]) {
  for (let changed = 1, rounds = 0; changed > 0; rounds++) {
    expect(rounds).toBeLessThan(7);
    changed = 0;
    for (const from of devices)
      for (const to of devices.filter((device) => device !== from))
        changed += await send(from, to, from.file(), { owner: 'mine', deletions: 'delete' });
  }
  const [first, ...others] = devices.map(({ records }) =>
    JSON.parse(JSON.stringify(treeOf(records), (key, value) => (key === 'importedText' ? undefined : value))),
  );
  for (const tree of others) expect(tree).toEqual(first);
}

test('two people’s three devices lose nothing, whatever they do and send, and end up agreeing', () =>
  fc.assert(
    fc.asyncProperty(anySkews, anyEvents, async (skews, events) => {
      const devices = await threeDevices(skews);
      const typed = devices.map((device) => new TypedText(device));
      const undoable: (Receipt | undefined)[] = [];
      const recovering = new Set<number>();

      for (const { kind, device, other, deed } of events) {
        const own = devices[device];
        const sender = (device + other) % 3;
        const last = undoable[device];
        undoable[device] = kind === 'do' ? perform(own.repository, deed) : undefined;
        typed[device].note(undoable[device], true);
        if (kind === 'undo') typed[device].note(last && own.repository.save(last.undo), false);
        if (kind === 'do' || kind === 'undo') continue;

        if (kind === 'fail') {
          const hadFailed = recovering.delete(device);
          await own.relaunch(hadFailed ? undefined : 'tshrvdx'[deed.variant % 7]);
          // A place deleted meanwhile takes with it what lay unread beneath.
          if (hadFailed) typed[device].expectKept({ agreedToDelete: own.records.list('deleted').length > 0 });
          else recovering.add(device);
          continue;
        }
        const file = devices[sender].file(kind);
        const answers: ImportAnswers = {
          owner: kind === 'no_notes' || [device, sender].includes(PARTNER) ? 'others' : 'mine',
          deletions: deed.variant % 3 === 0 ? 'keep' : 'delete',
        };
        const choices = Object.values(own.plan(file, answers).merge.preview.choices).flat();
        answers.chosen = choices
          .filter((_, index) => deed.variant > 40 && (deed.target >> index) % 2)
          .map(({ key }) => key);
        await send(devices[sender], own, file, answers);
        if (!recovering.has(device))
          typed[device].expectKept({
            agreedToDelete: answers.owner === 'mine' && answers.deletions === 'delete',
          });
      }

      for (const device of devices) await device.relaunch();
      await swapUntilQuiet([devices[PHONE], devices[TABLET]]);
      await swapUntilQuiet(devices);
    }),
    runs(60),
  ));

test('nothing in a partner’s files changes a value on my phone by way of my tablet, do-not-calls aside', () =>
  fc.assert(
    fc.asyncProperty(anySkews, anyEvents, async (skews, events) => {
      const [phone, , partner] = await threeDevices(skews);
      // The tablet only passes files on, so whatever differs there came from the partner.
      const tablet = await Device.with({}, phone.clock, phone.newId);
      const act = (device: Device, deed: Deed) => perform(device.repository, deed);

      for (const { kind, device, deed } of events) {
        if (kind === 'do') act(device === PHONE ? phone : partner, deed);
        else if (kind === 'undo') await tablet.import(phone.file(), { owner: 'mine', deletions: 'delete' });
        else if (device === PARTNER || kind === 'fail')
          await partner.import(phone.file('with_notes'), { owner: 'others' });
        else await tablet.import(partner.file(kind), { owner: 'others' });
      }

      const before = everything(phone.records);
      await phone.import(tablet.file(), { owner: 'mine', deletions: 'delete' });
      for (const { collection, record } of before) {
        const mine = VALUE_FIELDS[collection]
          .filter((field) => !isFlagField(field) && isFilled(fieldsOf(record)[field]))
          .map((field) => [field, fieldsOf(record)[field]]);
        expect(phone.records.get(collection, record.id)).toMatchObject(Object.fromEntries(mine));
      }
    }),
    runs(100),
  ));
