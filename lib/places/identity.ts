import { cachedByIdentity } from '@/lib/basics/cachedByIdentity';
import { groupBy } from '@/lib/basics/groupBy';
import { nameKey } from '@/lib/basics/text';
import type { Records } from '@/lib/records/records';
import type { HouseNumber, Street, Territory } from '@/lib/records/types';

// Two siblings with the same key are the same place.

export function territoryKey({ name, number }: Pick<Territory, 'name' | 'number'>): string {
  return nameKey(name, number);
}

export function streetKey({ name }: Pick<Street, 'name'>): string {
  return nameKey(name);
}

export function houseKey({ number, unit }: HouseNumber): string {
  return nameKey(number, unit);
}

/** Equal for "4a", "4 A", "4-A" and "4/A", so that a mark on one is not lost on a twin. */
export function looseHouseKey(door: HouseNumber): string {
  return houseKey(door).replace(/^(\d+)[ /-](?=(?:[A-Z]|BIS|TER)\0)/, '$1');
}

export function findSame<Name, T extends Name>(
  siblings: readonly T[],
  keyOf: (named: Name) => string,
  wanted: Name,
): T | undefined {
  const key = keyOf(wanted);
  return siblings.find((sibling) => keyOf(sibling) === key);
}

/** The house written just so or, failing that, one whose letter is joined another way. */
export function findHouse<T extends HouseNumber>(siblings: readonly T[], wanted: HouseNumber): T | undefined {
  return (
    findSame<HouseNumber, T>(siblings, houseKey, wanted) ??
    findSame<HouseNumber, T>(siblings, looseHouseKey, wanted)
  );
}

const byName = cachedByIdentity((all: readonly Territory[]) => groupBy(all, ({ name }) => nameKey(name)));

export function territoriesNamed(records: Records, name: string): readonly Territory[] {
  return byName(records.list('territories')).get(nameKey(name)) ?? [];
}

/** Namesake territories in different towns are different places. */
export function townsDiffer(a: Pick<Territory, 'town'>, b: Pick<Territory, 'town'>): boolean {
  return !!a.town && !!b.town && nameKey(a.town) !== nameKey(b.town);
}
