import * as fc from 'fast-check';

import { deleteVisit } from '@/lib/actions/visits';
import { OUTCOMES } from '@/lib/records/types';
import { repositoryWith, treeOf } from '@/test/support/exchange';
import { aVisit, elmStreet } from '@/test/support/fixtures';
import { runs } from '@/test/support/histories';
import { MemoryStore } from '@/test/support/MemoryStore';
import { openReady } from '@/test/support/repository';

const AT = '2026-06-01T10:00:00.000Z';

/** The long one makes a house's visits run on from one part into the next. */
const anyNote = fc.constantFrom('', '', '"0",\n[]', 'é'.repeat(4000));
const anyDetails = fc.record(
  {
    houseId: fc.constantFrom('h1', 'h1', 'h1', 'h2'),
    outcome: fc.constantFrom(...OUTCOMES),
    notes: anyNote,
    interests: anyNote,
    requests: anyNote,
    createdAt: fc.constantFrom(AT, '2026-06-02T10:00:00.000Z'),
    scripture: fc.constantFrom(undefined, undefined, 'Psalm 23'),
  },
  { requiredKeys: ['houseId'] },
);

test('visits come back as they were saved, whichever are added or deleted beside them', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(anyDetails, { minLength: 10, maxLength: 40 }),
      fc.nat(9),
      async (details, cut) => {
        const visits = details.map((each) => aVisit(each.houseId, AT, each));
        const store = new MemoryStore();
        const repository = await repositoryWith({ ...elmStreet(), visits: visits.slice(0, cut) }, store);
        for (const action of [() => ({ put: { visits: visits.slice(cut) } }), deleteVisit(visits[cut].id)]) {
          await repository.save(action).stored;
          expect(treeOf((await openReady(store.afterRestart())).records)).toEqual(treeOf(repository.records));
        }
      },
    ),
    runs(60),
  ));
