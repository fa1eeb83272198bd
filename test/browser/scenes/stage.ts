import { sampleRecords } from '@/dev/samples/sampleRecords';
import type { SampleShape } from '@/dev/samples/shapes';
import type { Switches } from '@/dev/switches';
import { blankTerritory } from '@/lib/records/blanks';
import { DEFAULT_SETTINGS } from '@/lib/records/settings';
import { EARLIER_VERSION, type RecordLists } from '@/lib/records/types';
import { aVisit, elmStreet } from '@/test/support/fixtures';
import { MemoryStore } from '@/test/support/MemoryStore';

import { App, NOW } from '../app';

export interface Scene {
  path: string;
  /** Text that proves which screen opened. */
  shows: string | RegExp;
  /** Stored besides the sample records. */
  extra?: Partial<RecordLists>;
  /** The sample records, unless `empty`. `damage` spoils the store before launch. */
  empty?: boolean;
  damage?: (store: MemoryStore) => unknown;
  switches?: Switches;
  taps?: (string | RegExp)[];
  act?: (app: App) => Promise<unknown>;
}

export type Scenes = (stage: ReturnType<typeof stageFor>) => Record<string, Scene>;

/** The records that scenes start from, and the paths to some of them. */
export function stageFor(shape: SampleShape) {
  const records = sampleRecords(shape, Date.parse(NOW));
  const bare = elmStreet(1);
  records.territories.push(
    { ...blankTerritory('bare', 'Wharf', NOW), archived: true },
    { ...bare.territories[0], name: 'Yew Hill' },
  );
  records.streets.push(bare.streets[0], { ...bare.streets[0], id: 'unbuilt', name: 'New Lane' });
  records.houses.push(...bare.houses);
  const [person] = records.returnVisits;
  records.visits.push(
    aVisit(person.houseId, '2026-07-14T18:20:00.000Z', {
      id: 'old',
      outcome: 'conversation',
      notes: 'Works shifts.',
      requests: 'Large print',
    }),
  );
  const drafts = [
    { id: 'typed', ownerId: 'old', form: 'visit', values: { interests: 'Gardening' }, savedAt: NOW },
    {
      id: 'replaced',
      ownerId: 'old',
      form: EARLIER_VERSION,
      values: { notes: 'Works nights.' },
      savedAt: NOW,
    },
  ];

  const territory = `/territory/${records.territories[0].id}`;
  const street = `/street/${records.streets[0].id}`;
  const house = `/house/${person.houseId}`;
  const flagged = `/house/${records.houses[4].id}`;
  const returnVisit = `/return-visit/${person.id}`;

  return {
    records: {
      ...records,
      drafts,
      settings: [{ ...DEFAULT_SETTINGS, changedSince: '2026-11-01T00:00:00.000Z' }],
    },
    person,
    territory,
    street,
    house,
    flagged,
    returnVisit,
  };
}
