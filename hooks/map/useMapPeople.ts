import { useMemo } from 'react';

import { useNow } from '@/hooks/clock/useClock';
import { useRecords } from '@/hooks/records/useRecords';
import { useTerritory } from '@/hooks/territories/useTerritories';
import { pinsOf } from '@/lib/map/pins';
import { callsByDay, dayToPlan } from '@/lib/plan/days';
import type { Territory } from '@/lib/records/types';
import { groupByDueState, type DueGroups } from '@/lib/returnVisits/due';
import { narrowed } from '@/lib/returnVisits/lists';
import { useMapStore } from '@/lib/stores/map.store';

export interface MapPeople extends ReturnType<typeof pinsOf> {
  territory: Territory | undefined;
  day: string | undefined;
  /** Everyone in the territory, whatever their day. */
  groups: DueGroups;
}

/** Who is on the map, and who would be if they had a pin, under its filters. */
export function useMapPeople(): MapPeople {
  const filter = useMapStore();
  const now = useNow();
  const territory = useTerritory(filter.territoryId);
  const people = useRecords((records) =>
    narrowed(records, { onlyStudies: false, territoryId: territory?.id }),
  );
  const day = filter.day && dayToPlan(filter.day, now);

  return useMemo(() => {
    const groups = groupByDueState(people, now);
    const shown = day ? groupByDueState(callsByDay(groups, now).get(day) ?? [], now) : groups;
    return { territory, day, groups, ...pinsOf(shown) };
  }, [people, now, territory, day]);
}
