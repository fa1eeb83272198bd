import { useMemo } from 'react';

import { useRecords } from '@/hooks/records/useRecords';
import { orderedTerritories } from '@/lib/places/order';
import type { Territory } from '@/lib/records/types';
import { territorySearch } from '@/lib/search/territorySearch';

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
