import { startOfMonth } from 'date-fns/startOfMonth';

import { toInstant, type Instant } from '@/lib/basics/instants';
import { callsOn } from '@/lib/places/order';
import type { Records } from '@/lib/records/records';
import type { ReturnVisit, Visit } from '@/lib/records/types';

import { wasRefused, wasSpoken } from './contact';

// `isStudy` is false only for a study that has ended, and its stamp then says when. So past months keep their totals.

/** What `isStudy` becomes with the switch off. One turned on this month, with no call since, was a slip. */
export function studyOnceOff(records: Records, person: ReturnVisit, now: Instant): false | undefined {
  if (!person.isStudy) return person.isStudy;
  const since = person.editedAt?.isStudy ?? person.createdAt;
  const wasHeld =
    since < toInstant(startOfMonth(now)) ||
    callsOn(records, person).some(({ createdAt }) => createdAt >= since);
  return wasHeld ? false : undefined;
}

export function wasStudy(call: Visit, person: ReturnVisit | undefined): boolean {
  if (!wasSpoken(call) || wasRefused(call) || person?.isStudy === undefined) return false;
  return person.isStudy || call.at <= (person.editedAt?.isStudy ?? '');
}
