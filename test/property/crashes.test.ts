import * as fc from 'fast-check';
import { isDeepStrictEqual } from 'node:util';

import { saveTerritory } from '@/lib/actions/territories';
import { openRepository } from '@/lib/launch/openRepository';
import type { Repository } from '@/lib/storage/repository';
import { importInto } from '@/test/support/exchange';
import { CASES_TEXT } from '@/test/support/fixtures';
import { afterHistory, anyDeed, anyHistory, perform, runs, type Deed } from '@/test/support/histories';
import { MemoryStore, type Fault } from '@/test/support/MemoryStore';
import { nextId, openReady, snapshot } from '@/test/support/repository';

/** Long enough that a few visits span several parts. */
const NOTE_LENGTH = 3500;

/** The fault at the chosen step, and at the step after it, where the writer is trying to clean up. */
const FAULTS: [Fault, Fault?][] = [
  ['fail'],
  ['fail-but-land'],
  ['kill'],
  ['fail-but-land', 'fail'],
  ['fail-but-land', 'fail-but-land'],
  ['fail-but-land', 'kill'],
];

const OPERATIONS: Record<string, (repository: Repository, deed: Deed) => Promise<unknown> | undefined> = {
  'any save': (repository, deed) => perform(repository, deed, NOTE_LENGTH)?.stored,
  'a cascade': (repository) =>
    repository.save((records) => ({
      remove: { territories: records.list('territories').map(({ id }) => id) },
    })).stored,
  'an erase': (repository) => repository.eraseAll(),
  'an import': (repository) => importInto(repository, CASES_TEXT),
};

async function launch(store: MemoryStore) {
  let made = 0;
  return openReady(store, { clock: () => Date.UTC(2027, 5, 1), newId: () => `new-${made++}` });
}

const nextLaunchFinds = async (store: MemoryStore) => snapshot((await launch(store.afterRestart())).records);

test.each(Object.entries(OPERATIONS))(
  'a fault at any step of %s leaves the old records or the new',
  (_name, operate) =>
    fc.assert(
      fc.asyncProperty(anyHistory(25), anyDeed, async (history, deed) => {
        const start = new MemoryStore();
        const before = snapshot((await afterHistory(history, start, NOTE_LENGTH)).records);

        const healthy = start.afterRestart();
        const rehearsal = await launch(healthy);
        const firstStep = healthy.steps;
        await operate(rehearsal, deed);
        const after = snapshot(rehearsal.records);
        expect(await nextLaunchFinds(healthy)).toEqual(after);

        for (let step = firstStep; step < healthy.steps; step++) {
          for (const faults of FAULTS) {
            const store = start.afterRestart();
            const repository = await launch(store);
            store.faultAt = ({ index }) => faults[index - step];
            const [{ status }] = await Promise.allSettled([operate(repository, deed)]);

            const shown = snapshot(repository.records);
            const found = await nextLaunchFinds(store);
            expect(shown).toEqual(status === 'fulfilled' ? after : before);
            // Only when putting the old root back fails too can the store be ahead of the screen.
            if (faults.length === 1 || !isDeepStrictEqual(found, after)) expect(found).toEqual(shown);

            if (faults.includes('kill')) continue;
            store.faultAt = () => undefined;
            await repository.save(saveTerritory({ name: 'Afterwards' })).stored;
            expect(await nextLaunchFinds(store)).toEqual(snapshot(repository.records));
          }
        }
      }),
      runs(12),
    ),
);

test('a fault at any step of a launch is never taken for an empty store, and loses nothing', () =>
  fc.assert(
    fc.asyncProperty(anyHistory(15), async (history) => {
      const start = new MemoryStore();
      const records = snapshot((await afterHistory(history, start, NOTE_LENGTH)).records);
      start.values.set('v:99999', '[{"id":"from a save that was cut short"}]');
      const healthy = start.afterRestart();
      await launch(healthy);
      expect(healthy.values.has('v:99999')).toBe(false);

      for (let step = 0; step < healthy.steps; step++) {
        for (const faults of FAULTS) {
          const store = start.afterRestart();
          store.faultAt = ({ index }) => faults[index - step];
          const opening = await openRepository({ store, newId: nextId });
          if (opening.state === 'ready') expect(snapshot(opening.repository.records)).toEqual(records);
          else expect(store.values).toEqual(start.values);
          expect(await nextLaunchFinds(store)).toEqual(records);
        }
      }
    }),
    runs(5),
  ));
