import { cachedByIdentity } from '@/lib/basics/cachedByIdentity';
import type { Instant } from '@/lib/basics/instants';
import { sortedBy } from '@/lib/basics/text';
import type { Records } from '@/lib/records/records';
import type { ReturnVisit } from '@/lib/records/types';

export type DueState = 'due' | 'upcoming' | 'no_date' | 'closed';

export type DueGroups = Record<DueState, ReturnVisit[]>;

export function dueStateOf(
  { state, nextVisitAt }: Pick<ReturnVisit, 'state' | 'nextVisitAt'>,
  now: Instant,
): DueState {
  if (state === 'closed') return 'closed';
  if (nextVisitAt === undefined) return 'no_date';
  return nextVisitAt <= now ? 'due' : 'upcoming';
}

const soonestFirst = cachedByIdentity((returnVisits: readonly ReturnVisit[]) =>
  sortedBy(returnVisits, ({ nextVisitAt = 'undated', createdAt, id }) => nextVisitAt + createdAt + id),
);

/** Active ones soonest first, and closed ones most recently closed first. */
export function groupByDueState(returnVisits: readonly ReturnVisit[], now: Instant): DueGroups {
  const groups: DueGroups = { due: [], upcoming: [], no_date: [], closed: [] };
  for (const returnVisit of soonestFirst(returnVisits))
    groups[dueStateOf(returnVisit, now)].push(returnVisit);
  return { ...groups, closed: sortedBy(groups.closed, ({ closedAt = '' }) => closedAt).reverse() };
}

const activeOnly = cachedByIdentity((returnVisits: readonly ReturnVisit[]) =>
  soonestFirst(returnVisits).filter(({ state }) => state === 'active'),
);

/** Soonest first. */
export function activeReturnVisits(records: Records, houseId: string): readonly ReturnVisit[] {
  return activeOnly(records.childrenOf('returnVisits', houseId));
}
