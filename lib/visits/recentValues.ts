import { nameKey } from '@/lib/basics/text';
import { placeOf } from '@/lib/places/address';
import { newestFirst } from '@/lib/places/order';
import type { Records } from '@/lib/records/records';
import { settingsOf } from '@/lib/records/settings';
import type { Visit } from '@/lib/records/types';

/** The fields whose values come round again from door to door. */
export const REPEATED_FIELDS = ['scripture', 'left'] as const;
export type RepeatedField = (typeof REPEATED_FIELDS)[number];

const MOST_REMEMBERED = 40;
/** Opening the form must cost the same however many records there are. */
const MOST_LOOKED_AT = 3000;

export function hasRepeatedValue(visit: Partial<Visit>): boolean {
  return REPEATED_FIELDS.some((name) => visit[name]);
}

export function withRecentVisit(records: Records, id: string): string[] {
  return [...new Set([id, ...(settingsOf(records).recentVisitIds ?? [])])].slice(0, MOST_REMEMBERED);
}

/** Outwards from the house. These fill in for visits that were typed on another phone. */
function visitsNearby(records: Records, houseId: string): Visit[] {
  const { street, territory } = placeOf(records, houseId);
  const found: Visit[] = [];
  let lookedAt = 0;
  const streets = [street, ...records.childrenOf('streets', territory.id), ...records.list('streets')];
  for (const id of new Set(streets.map((each) => each.id))) {
    for (const house of records.childrenOf('houses', id)) {
      if (lookedAt >= MOST_LOOKED_AT) return found;
      const visits = records.childrenOf('visits', house.id).slice(-MOST_LOOKED_AT);
      found.push(...visits.filter(hasRepeatedValue));
      lookedAt += 1 + visits.length;
    }
  }
  return found;
}

/** The latest first, each once however it was spelled. */
export function recentValues(records: Records, houseId: string): Record<RepeatedField, string[]> {
  const typedHere = (settingsOf(records).recentVisitIds ?? []).flatMap(
    (id) => records.get('visits', id) ?? [],
  );
  const visits = [
    ...typedHere,
    ...visitsNearby(records, houseId).sort(newestFirst).slice(0, MOST_REMEMBERED),
  ];
  const valuesOf = (name: RepeatedField): string[] => {
    const values = visits.flatMap((visit) => visit[name] || []);
    const keys = values.map((value) => nameKey(value));
    return values.filter((value, index) => keys.indexOf(nameKey(value)) === index);
  };
  return { scripture: valuesOf('scripture'), left: valuesOf('left') };
}
