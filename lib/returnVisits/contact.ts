import type { Instant } from '@/lib/basics/instants';
import { callsOn } from '@/lib/places/order';
import type { Records } from '@/lib/records/records';
import type { ReturnVisit, Visit } from '@/lib/records/types';

export interface LastContact {
  spokeAt: Instant | undefined;
  /** The not-at-homes since then. */
  timesOut: number;
}

export function wasSpoken({ outcome, byLetter }: Visit): boolean {
  return outcome !== 'not_at_home' && !byLetter;
}

export function wasRefused(call: Visit | undefined): boolean {
  return call?.outcome === 'not_interested' || call?.outcome === 'do_not_call';
}

/** From the user's own calls. */
export function lastContact(records: Records, person: ReturnVisit): LastContact {
  let timesOut = 0;
  for (const call of callsOn(records, person).filter(({ fromOthers }) => !fromOthers)) {
    if (wasSpoken(call)) return { spokeAt: call.at, timesOut };
    if (call.outcome === 'not_at_home') timesOut += 1;
  }
  return { spokeAt: undefined, timesOut };
}
