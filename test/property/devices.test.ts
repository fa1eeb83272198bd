import * as fc from 'fast-check';

import type { ExportScope } from '@/lib/exchange/export/scope';
import { houseKey, streetKey, territoryKey } from '@/lib/places/identity';
import type { Records } from '@/lib/records/records';
import {
  idsOf,
  PARENT_COLLECTION,
  parentIdOf,
  TREE_COLLECTIONS,
  type TreeCollection,
} from '@/lib/records/tree';
import type { Visit } from '@/lib/records/types';
import type { Receipt, Repository } from '@/lib/storage/repository';
import { exportText, importInto, treeOf } from '@/test/support/exchange';
import { anyDeed, FIRST_DEEDS, perform, runs, steadyClock } from '@/test/support/histories';
import { openReady } from '@/test/support/repository';

const anyEvent = fc.noBias(
  fc.record({
    kind: fc.constantFrom('do', 'do', 'do', 'do', 'do', 'undo', 'full', 'notesOff'),
    device: fc.nat(2),
    other: fc.constantFrom(1, 2),
    deed: anyDeed,
    restoreDeleted: fc.constantFrom(false, false, false, false, true),
  }),
);

function expectSound(records: Records) {
  for (const collection of TREE_COLLECTIONS) {
    const above = PARENT_COLLECTION[collection];
    const orphans = records
      .list(collection)
      .filter((record) => above && !records.get(above, parentIdOf(collection, record)));
    expect(orphans).toEqual([]);
  }
  const names = [
    ...records.list('territories').map(territoryKey),
    ...records.list('streets').map((street) => street.territoryId + streetKey(street)),
    ...records.list('houses').map((house) => house.streetId + houseKey(house)),
  ];
  expect(names).toEqual([...new Set(names)]);
}

/** Sends one device's file to another, and checks everything that must hold of any import. */
async function send(
  from: Repository,
  to: Repository,
  contents: ExportScope['contents'],
  restoreDeleted = false,
) {
  const file = exportText(from.records, { contents });
  const { records } = to;
  const visitsBefore = records.list('visits');
  const flagged = [...records.list('houses'), ...from.records.list('houses')].filter(
    ({ doNotCall }) => doNotCall,
  );
  const draftsBefore = records.list('drafts').length;
  const { changes, keptOut } = await importInto(to, file, restoreDeleted);

  expectSound(records);
  expect((await importInto(to, file, restoreDeleted)).changes).toEqual([]);
  expect(records.list('drafts').length).toBeGreaterThanOrEqual(draftsBefore);

  const known = new Set([...visitsBefore, ...from.records.list('visits')].map(({ id }) => id));
  expect(records.list('visits').filter(({ id }) => !known.has(id))).toEqual([]);
  if (keptOut === 0) expect(records.list('visits')).toHaveLength(known.size);

  for (const { id, notes, editedAt } of visitsBefore) {
    const after = records.get('visits', id)!;
    const isKept =
      after.notes === notes || records.childrenOf('drafts', id).some(({ values }) => values.notes === notes);
    const wasErasedLater =
      contents !== 'no_notes' &&
      after.notes === '' &&
      (after.editedAt?.notes ?? '') > (editedAt?.notes ?? '');
    expect(notes === '' || isKept || wasErasedLater).toBe(true);
  }
  for (const house of flagged) {
    const after = records.list('houses').find((other) => idsOf(other).includes(house.id));
    if (after?.doNotCall === false) expect(after.editedAt!.doNotCall > house.editedAt!.doNotCall).toBe(true);
  }
  return changes.length;
}

test('three devices that edit, undo, delete and swap files lose nothing, and end up agreeing', () =>
  fc.assert(
    fc.asyncProperty(fc.array(anyEvent, { maxLength: 70, size: 'max' }), async (events) => {
      // One clock runs a minute slow and one a minute fast.
      const clock = steadyClock();
      const devices = await Promise.all(
        [-60_000, 0, 60_000].map((skew) => openReady(undefined, { clock: () => clock() + skew })),
      );
      for (const device of devices) for (const deed of FIRST_DEEDS) perform(device, deed);
      const undoable = new Map<Repository, Receipt | undefined>();

      for (const { kind, device, other, deed, restoreDeleted } of events) {
        const own = devices[device];
        const last = undoable.get(own);
        undoable.set(own, kind === 'do' ? perform(own, deed) : undefined);
        if (kind === 'undo' && last) own.save(last.undo);
        if (kind === 'full' || kind === 'notesOff') {
          await send(
            devices[(device + other) % 3],
            own,
            kind === 'full' ? 'backup' : 'no_notes',
            restoreDeleted,
          );
        }
      }

      let rounds = 0;
      for (let changed = 1; changed > 0; rounds++) {
        expect(rounds).toBeLessThan(6);
        changed = 0;
        for (const from of devices)
          for (const to of devices) if (from !== to) changed += await send(from, to, 'backup');
      }

      const [first, ...others] = devices.map(({ records }) => undeletedPart(records, devices));
      for (const part of others) expect(part).toEqual(first);
    }),
    runs(120),
  ));

/** The records that no device has deleted, themselves or through something above them. */
function undeletedPart(records: Records, devices: Repository[]) {
  const gone = new Set(devices.flatMap((device) => device.records.list('deleted').map(({ id }) => id)));
  const tree: Record<TreeCollection, Visit[]> = treeOf(records);
  return TREE_COLLECTIONS.flatMap((collection) =>
    tree[collection].flatMap((record) => {
      if ([...idsOf(record), parentIdOf(collection, record)].some((id) => gone.has(id))) gone.add(record.id);
      if (gone.has(record.id)) return [];
      return gone.has(record.returnVisitId!) ? { ...record, returnVisitId: undefined } : record;
    }),
  );
}
