import type { Records } from '@/lib/records/records';
import type { House, HouseStatus } from '@/lib/records/types';

import { houseSummary, isToDo } from './status';

/** The chosen door of a grid. */
export interface Cursor {
  houseId: string;
  /** How many visits it had when it was chosen. */
  visits: number;
  /** Where logging moved it from. */
  from?: Cursor;
}

export function cursorAt(records: Records, houseId: string, from?: Cursor): Cursor {
  return { houseId, visits: records.childrenOf('visits', houseId).length, from };
}

/** The next door to do. Past the end it goes back only for a skipped door, not for one just tried. */
export function nextToDo(records: Records, doors: readonly House[], afterId?: string): House | undefined {
  const start = doors.findIndex(({ id }) => id === afterId) + 1;
  const firstOf = (some: readonly House[], isWanted: (status: HouseStatus) => boolean): House | undefined =>
    some.find(({ id }) => records.get('houses', id) && isWanted(houseSummary(records, id).status));
  return firstOf(doors.slice(start), isToDo) ?? firstOf(doors, (status) => status === 'unvisited');
}

function doorsBehind({ from }: Cursor): Set<string> {
  const ids = new Set<string>();
  for (let step = from; step; step = step.from) ids.add(step.houseId);
  return ids;
}

/** Moves on once the chosen door has a new visit, however it was logged, and back if that is undone or not saved. */
export function followVisits(records: Records, doors: readonly House[], cursor: Cursor): Cursor {
  const { houseId, from } = cursor;
  const isLogged = (at: Cursor): boolean => records.childrenOf('visits', at.houseId).length > at.visits;
  if (from && !isLogged(from)) return from;
  if (isLogged(cursor)) {
    const tried = doorsBehind(cursor);
    const untried = doors.filter(({ id }) => id === houseId || !tried.has(id));
    return cursorAt(records, nextToDo(records, untried, houseId)?.id ?? houseId, cursor);
  }
  const now = cursorAt(records, houseId, from);
  return now.visits === cursor.visits ? cursor : now;
}
