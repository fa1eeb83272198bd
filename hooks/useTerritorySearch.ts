import { useMemo } from 'react';

import { orderedTerritories } from '@/lib/records/order';
import { territorySearch } from '@/lib/records/search';
import type { Territory } from '@/lib/records/types';

import { useRecords } from './useRecords';

/** With no query, the territories in use. A query looks through the archived ones too. */
export function useTerritorySearch(query: string): Territory[] {
  const territories = useRecords(orderedTerritories);
  const streets = useRecords((records) => records.list('streets'));
  const isSearching = query.trim() !== '';
  const search = useMemo(
    () => (isSearching ? territorySearch(territories, streets) : undefined),
    [isSearching, territories, streets],
  );
  return useMemo(
    () => search?.(query) ?? territories.filter(({ archived }) => !archived),
    [search, query, territories],
  );
}
