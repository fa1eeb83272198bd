import { groupBy } from '@/lib/basics/groupBy';
import type { Change } from '@/lib/changes/changeSet';
import type { Visit } from '@/lib/records/types';

import type { Part } from './layout';
import type { WholeStore } from './readStore';

// Visits are stored in the order that they are logged, and are far quicker to open house by house.

const FIRST_VERSION_WITH_ROWS = 2;
const FEW_STRAYS = 2000;
const STRAY_SHARE = 0.1;

function isScattered(parts: readonly Part[]): boolean {
  let visits = 0;
  let strays = 0;
  let lastHouseId = '';
  for (const { collection, records } of parts) {
    if (collection === 'houses') strays -= records.length;
    if (collection !== 'visits') continue;
    visits += records.length;
    for (const { houseId } of records as Visit[]) {
      if (houseId !== lastHouseId) strays += 1;
      lastHouseId = houseId;
    }
  }
  return strays > Math.max(FEW_STRAYS, visits * STRAY_SHARE);
}

/**
 * For the writer alone: takes every visit out and adds it again, house by house, if that is due.
 * It is also the migration from version 1, whose parts are sound as they are, only longer.
 */
export function regathering({ version, parts }: WholeStore): Change[] {
  if (version >= FIRST_VERSION_WITH_ROWS && !isScattered(parts)) return [];
  const collection = 'visits';
  const stored = parts.flatMap((part) => (part.collection === collection ? (part.records as Visit[]) : []));
  return [...groupBy(stored, ({ houseId }) => houseId).values()].flat().flatMap((visit) => [
    { collection, id: visit.id, before: visit, after: undefined },
    { collection, id: visit.id, before: undefined, after: visit },
  ]);
}
