import { newestFirst, orderedVisits } from '@/lib/places/order';
import { hasNotes } from '@/lib/records/privacy';
import type { Records } from '@/lib/records/records';
import type { ReturnVisit, Visit } from '@/lib/records/types';

/** What the visit form was opened for. */
export interface VisitTarget {
  houseId: string;
  /** The visit to edit. */
  visit?: Visit;
  /** The person whom a new visit is a call on. */
  person?: ReturnVisit;
}

export function personCalledOn(records: Records, visit: Visit | undefined): ReturnVisit | undefined {
  return visit?.returnVisitId ? records.get('returnVisits', visit.returnVisitId) : undefined;
}

/** The newest earlier visit with notes. For a call, only that person's count: others may live there too. */
export function lastNoted(records: Records, { houseId, visit, person }: VisitTarget): Visit | undefined {
  const personId = (person ?? personCalledOn(records, visit))?.id;
  return orderedVisits(records, houseId).find(
    (other) =>
      (!personId || other.returnVisitId === personId) &&
      (!visit || newestFirst(visit, other) < 0) &&
      hasNotes(other),
  );
}
