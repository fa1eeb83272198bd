import { houseSummary } from '@/lib/doors/status';
import { formatDate } from '@/lib/format/dates';
import { streetAddress } from '@/lib/places/address';
import { orderedHouses } from '@/lib/places/order';
import type { Records } from '@/lib/records/records';
import type { HouseStatus } from '@/lib/records/types';

import { noteLines } from './noteLines';
import { includesNotes, streetsIn, type ExportScope } from './scope';

const SAMPLE_SIZE = 3;

export interface SampleRow {
  id: string;
  address: string;
  status: HouseStatus;
  note: string | undefined;
}

/** The first few houses of an export. With notes on, it shows those that have some, since they matter most. */
export function sampleOf(records: Records, scope: ExportScope): SampleRow[] {
  const rows: SampleRow[] = [];
  for (const { street } of streetsIn(records, scope)) {
    for (const house of orderedHouses(records, street.id)) {
      const note = includesNotes(scope) ? noteLines(records, house, formatDate)[0] : undefined;
      if (includesNotes(scope) && !note) continue;
      rows.push({
        id: house.id,
        address: streetAddress({ house, street }),
        status: houseSummary(records, house.id).status,
        note,
      });
      if (rows.length === SAMPLE_SIZE) return rows;
    }
  }
  return rows.length === 0 && includesNotes(scope)
    ? sampleOf(records, { ...scope, contents: 'no_notes' })
    : rows;
}
