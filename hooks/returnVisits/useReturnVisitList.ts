import { useMemo } from 'react';

import { useNow, useToday } from '@/hooks/clock/useClock';
import { useRecords } from '@/hooks/records/useRecords';
import { useTerritory } from '@/hooks/territories/useTerritories';
import type { Instant } from '@/lib/basics/instants';
import type { ReturnVisit, Territory } from '@/lib/records/types';
import { sectionsOf, todaysCalls, type Section, type Segment } from '@/lib/returnVisits/lists';
import { useReturnVisitsStore } from '@/lib/stores/returnVisits.store';

import { useDueGroups } from './useDueGroups';

interface ListedPerson {
  id: string;
  person: ReturnVisit;
  section: Section;
}

export interface ReturnVisitList {
  segment: Segment;
  onlyStudies: boolean;
  territory: Territory | undefined;
  /** A filter is offered only where it could narrow the list, or already does. */
  offers: { studies: boolean; territory: boolean };
  counts: Record<Segment, number>;
  rows: ListedPerson[];
  today: ReturnVisit[];
  /** The soonest date that is still to come. */
  nextAt: Instant | undefined;
}

export function useReturnVisitList(): ReturnVisitList {
  const { segment, onlyStudies = false, territoryId } = useReturnVisitsStore();
  const territory = useTerritory(territoryId);
  const offers = useRecords((records) => {
    const everyone = records.list('returnVisits');
    return {
      studies: onlyStudies || everyone.some(({ isStudy }) => isStudy),
      territory: territory !== undefined || (everyone.length > 0 && records.list('territories').length > 1),
    };
  });
  const groups = useDueGroups({ onlyStudies, territoryId: territory?.id });
  const now = useNow();
  const rows = useMemo(
    () =>
      sectionsOf(groups, segment, now).flatMap((section) =>
        section.people.map((person) => ({ id: person.id, person, section })),
      ),
    [groups, segment, now],
  );
  const { due, upcoming, no_date, closed } = groups;
  const counts = { due: due.length, upcoming: upcoming.length + no_date.length, closed: closed.length };
  const today = todaysCalls(groups, useToday());
  return { segment, onlyStudies, territory, offers, counts, rows, today, nextAt: upcoming[0]?.nextVisitAt };
}
