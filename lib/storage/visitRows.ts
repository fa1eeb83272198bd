import { fieldsOf } from '@/lib/records/tree';
import type { Outcome, Visit } from '@/lib/records/types';

// Visits are nine tenths of a store, and their fields' names half of each. So a usual visit is stored as a row.

/** A row holds an outcome's place in this list, which may therefore only grow at its end. */
const ROW_OUTCOMES: readonly Outcome[] = [
  'not_at_home',
  'conversation',
  'literature_left',
  'not_interested',
  'do_not_call',
];

/** In place of a house's id: that of the visit before. */
const SAME_HOUSE = '';

type Tap = [id: string, houseId: string, at: string, outcome: number];
type Row = Tap | [...Tap, notes: string, interests: string, requests: string, createdAt: string];

function visitOf(row: Row, houseId: string): Visit {
  const isTap = row.length === 4;
  return {
    id: row[0],
    houseId,
    at: row[2],
    outcome: ROW_OUTCOMES[row[3]] as Outcome,
    notes: isTap ? '' : row[4],
    interests: isTap ? '' : row[5],
    requests: isTap ? '' : row[6],
    createdAt: isTap ? row[2] : row[7],
  };
}

const ROW_FIELDS = visitOf(['', '', '', 0], '');

/** A visit with any other field is stored as it is. */
function asRowIfUsual(visit: Visit, previous: Visit | undefined): Row | Visit {
  for (const name in visit) if (!(name in ROW_FIELDS) && fieldsOf(visit)[name] !== undefined) return visit;
  const { id, houseId, at, createdAt, notes, interests, requests } = visit;
  const outcome = ROW_OUTCOMES.indexOf(visit.outcome);
  if (outcome < 0 || !houseId) return visit;
  // Text always has its house beside it, so that forgetting finds it even in a garbled part.
  if (createdAt !== at || notes !== '' || interests !== '' || requests !== '')
    return [id, houseId, at, outcome, notes, interests, requests, createdAt];
  return [id, houseId === previous?.houseId ? SAME_HOUSE : houseId, at, outcome];
}

/** `previous` is the visit that they follow in their part. */
export function asRows(visits: readonly Visit[], previous: Visit | undefined): (Row | Visit)[] {
  return visits.map((visit, index) => asRowIfUsual(visit, index > 0 ? visits[index - 1] : previous));
}

/** In place, since every launch waits for it. */
export function expandRows(entries: unknown[]): void {
  for (let index = 0; index < entries.length; index++) {
    const entry = entries[index];
    if (!Array.isArray(entry)) continue;
    const previousId = (entries[index - 1] as Visit | undefined)?.houseId;
    // One string for all of a house's visits takes less memory, and less time to compare.
    const isSameHouse = entry[1] === SAME_HOUSE || entry[1] === previousId;
    entries[index] = visitOf(entry as Row, isSameHouse ? previousId : entry[1]);
  }
}
