import { useMemo, useState } from 'react';

import { useRecords } from '@/hooks/records/useRecords';
import { useRepository } from '@/hooks/records/useRepository';
import { useSave } from '@/hooks/records/useSave';
import { rememberWalk } from '@/lib/actions/settings';
import { lastWorkedVisit, streetProgress } from '@/lib/doors/progress';
import { hiddenByFilter, housesToWalk, resumedOrder, WHOLE_STREET } from '@/lib/doors/walking';
import { orderedHouses } from '@/lib/places/order';
import type { WalkingOrder } from '@/lib/records/preferences';
import { settingsOf } from '@/lib/records/settings';
import type { House } from '@/lib/records/types';

interface Walk {
  houses: readonly House[];
  hasHouses: boolean;
  order: WalkingOrder;
  /** Counts the orders chosen since the street was opened. */
  choices: number;
  choose: (change: Partial<WalkingOrder>) => void;
}

/** A street's doors in walking order. A filter applies only when chosen, so no row leaves under the thumb. */
export function useWalk(streetId: string, resumeAtId?: string): Walk {
  const { records } = useRepository();
  const save = useSave();
  const all = useRecords(() => orderedHouses(records, streetId));

  const [{ order, hidden, choices }, setView] = useState(() => {
    const resumeAt = resumeAtId ? records.get('houses', resumeAtId) : undefined;
    const first = resumeAt ? resumedOrder(settingsOf(records), resumeAt) : WHOLE_STREET;
    const filteredOut = hiddenByFilter(records, streetId, first.filter);
    if (resumeAt) filteredOut.delete(resumeAt.id);
    return { order: first, hidden: filteredOut, choices: 0 };
  });

  const choose: Walk['choose'] = (change) => {
    const next = { ...order, ...change };
    setView((view) => ({
      order: next,
      hidden: hiddenByFilter(records, streetId, next.filter),
      choices: view.choices + 1,
    }));
    const { lastWorked } = streetProgress(records, streetId);
    if (lastWorked && lastWorked === lastWorkedVisit(records)) {
      void save(rememberWalk(streetId, next), { subject: 'Walking order' });
    }
  };

  const houses = useMemo(() => housesToWalk(all, order, hidden), [all, order, hidden]);
  return { houses, hasHouses: all.length > 0, order, choices, choose };
}
