import { EPOCH } from '@/lib/basics/instants';
import { callsOn } from '@/lib/places/order';
import type { Records } from '@/lib/records/records';
import type { ReturnVisit } from '@/lib/records/types';

export const WISH_NAMES = ['interests', 'requests'] as const;
export type WishName = (typeof WISH_NAMES)[number];

/** Each from the person's own details or from a call, whichever was written last. Neither overwrites the other. */
export function newestWishes(records: Records, person: ReturnVisit): Record<WishName, string> {
  const calls = callsOn(records, person);
  const newest = (name: WishName): string => {
    const call = calls.find((each) => each[name] !== '');
    const writtenAt = person.editedAt?.[name] ?? (person[name] === '' ? EPOCH : person.createdAt);
    return call && (call.editedAt?.[name] ?? call.createdAt) > writtenAt ? call[name] : person[name];
  };
  return { interests: newest('interests'), requests: newest('requests') };
}
