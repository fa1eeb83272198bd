import { nameKey } from '@/lib/basics/text';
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

export function findSame<Name, T extends Name>(
  siblings: readonly T[],
  keyOf: (named: Name) => string,
  wanted: Name,
): T | undefined {
  const key = keyOf(wanted);
  return siblings.find((sibling) => keyOf(sibling) === key);
}

/** Namesake territories in different towns are different places. */
export function townsDiffer(a: Pick<Territory, 'town'>, b: Pick<Territory, 'town'>): boolean {
  return !!a.town && !!b.town && nameKey(a.town) !== nameKey(b.town);
}
