import { groupBy } from '@/lib/basics/groupBy';
import type { Change } from '@/lib/changes/changeSet';
import type { Visit } from '@/lib/records/types';

import type { WholeStore } from './readStore';

// Visits are stored in the order that they are logged, and are far quicker to open house by house.

const FIRST_VERSION_WITH_ROWS = 2;
const FEW_STRAYS = 2000;
const STRAY_SHARE = 0.1;

/**
 * For the writer alone: takes every visit out and adds it again, house by house, if that is due.
 * It is also the migration from version 1, whose parts are sound as they are, only longer.
 */
export function regathering({ version, parts }: WholeStore, strays: number): Change[] {
  const collection = 'visits';
  const lists = parts
    .filter((part) => part.collection === collection)
    .map(({ records }) => records as Visit[]);
  const tolerated = Math.max(FEW_STRAYS, lists.reduce((sum, { length }) => sum + length, 0) * STRAY_SHARE);
  if (version >= FIRST_VERSION_WITH_ROWS && strays <= tolerated) return [];
  return [...groupBy(lists.flat(), ({ houseId }) => houseId).values()].flat().flatMap((visit) => [
    { collection, id: visit.id, before: visit, after: undefined },
    { collection, id: visit.id, before: undefined, after: visit },
  ]);
}
