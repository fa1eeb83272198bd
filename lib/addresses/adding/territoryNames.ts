import { groupBy } from '@/lib/basics/groupBy';
import { nameKey } from '@/lib/basics/text';
import { territoryTitle } from '@/lib/places/address';
import type { TextRule } from '@/lib/records/fields/field';
import { FIELDS } from '@/lib/records/fields/table';
import type { Territory } from '@/lib/records/types';

import type { ListedTerritory } from '../reading';
import { clipped } from '../words/plain';
import { splitTitle } from '../words/splitTitle';

/** A list's territory, with what it would be called here. */
export interface NamedTerritory extends Pick<Territory, 'name' | 'number' | 'town'> {
  listed: ListedTerritory;
  /** As the list knows it: "No. 12". */
  label: string;
  /** Another in the list differs only by category. */
  hasTwin: boolean;
}

function fitted({ max }: TextRule, text: string): string {
  return clipped(text.trim(), max);
}

function named(listed: ListedTerritory, hasTwin: boolean): NamedTerritory {
  const { category, town } = listed;
  const own = listed.name && !listed.number ? splitTitle(listed.name) : listed;
  const aside = hasTwin && category ? ` (${category})` : '';
  const rules = FIELDS.territories;
  const name = fitted(
    rules.name,
    own.name ? own.name + aside : `${category ?? 'Territory'} ${own.number ?? ''}`,
  );
  const number = own.number && fitted(rules.number, own.number);
  const label = own.name || !number ? territoryTitle({ name, number }) : `No. ${number}${aside}`;
  return { listed, name, number, town: town && fitted(rules.town, town), label, hasTwin };
}

export function nameTerritories(territories: readonly ListedTerritory[]): NamedTerritory[] {
  const titleKey = ({ name, number }: ListedTerritory): string => nameKey(name, number);
  const twins = groupBy(territories, titleKey);
  return territories.map((listed) => named(listed, (twins.get(titleKey(listed))?.length ?? 0) > 1));
}

/** "north-side" for "north-side (1).xlsx". */
export function nameOfFile(fileName: string): string {
  return fileName.replace(/(?: ?\(\d+\))?(?:\.[a-z]{2,4})?$/i, '').trim() || 'Addresses';
}
