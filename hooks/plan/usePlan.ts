import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { useToday } from '@/hooks/clock/useClock';
import { useMyPosition, type PositionStatus } from '@/hooks/pins/useMyPosition';
import { useRecords } from '@/hooks/records/useRecords';
import { useRepository } from '@/hooks/records/useRepository';
import { callsByDay, dayToPlan } from '@/lib/plan/days';
import { stopsOf, type PlanOrder, type Stop } from '@/lib/plan/stops';
import type { Coordinates } from '@/lib/records/types';
import { groupByDueState } from '@/lib/returnVisits/due';

interface Plan {
  day: string;
  stops: Stop[];
  order: PlanOrder;
  /** Where the user is, once the shortest way has been asked for. */
  start: Coordinates | undefined;
  positionStatus: PositionStatus | undefined;
  chooseOrder: (order: PlanOrder) => void;
}

export function usePlan(askedDay: string | undefined): Plan {
  const { records } = useRepository();
  const people = useRecords(() => records.list('returnVisits'));
  const today = useToday();
  const me = useMyPosition();
  const isFocused = useIsFocused();
  const [order, setOrder] = useState<PlanOrder>('time');
  const day = dayToPlan(askedDay, today);

  const stops = useMemo(() => {
    const calls = callsByDay(groupByDueState(people, today), today).get(day) ?? [];
    return stopsOf(records, calls, order, me.position);
  }, [records, people, today, day, order, me.position]);

  // Back from a call, the way goes on from that door.
  const catchUp = useEffectEvent(() => me.position && me.locate());
  useEffect(() => {
    if (isFocused) void catchUp();
  }, [isFocused]);

  return {
    day,
    stops,
    order,
    start: me.position,
    positionStatus: me.status,
    chooseOrder: (next) => {
      setOrder(next);
      if (next === 'shortest') void me.locate();
      else me.forget();
    },
  };
}
