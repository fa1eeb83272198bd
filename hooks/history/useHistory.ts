import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useRepository } from '@/hooks/records/useRepository';
import { currentInstant, type Instant } from '@/lib/basics/instants';
import { finishUnnoticed } from '@/lib/basics/steps';
import { countMonth } from '@/lib/history/streetDays';
import { historyMonth, type HistoryDay, type HistoryMonth } from '@/lib/history/tally';
import { newestFirst } from '@/lib/places/order';
import type { Visit } from '@/lib/records/types';

type HistoryRow = { id: string } & (
  | { kind: 'month'; month: HistoryMonth }
  | { kind: 'day'; day: HistoryDay; isOpen: boolean }
  | { kind: 'visit'; visit: Visit }
);

interface History {
  rows: HistoryRow[];
  showEarlier: () => void;
  /** Lists a day's visits under it, or puts them away. */
  toggleDay: (day: Instant) => void;
}

function dayRows(day: HistoryDay, isOpen: boolean): HistoryRow[] {
  const visits = isOpen ? day.streetDays.flatMap((part) => part.visits).sort(newestFirst) : [];
  return [
    { kind: 'day', id: day.day, day, isOpen },
    ...visits.map((visit): HistoryRow => ({ kind: 'visit', id: visit.id, visit })),
  ];
}

/** Starts with this month. Each earlier one is counted when it is scrolled to. */
export function useHistory(): History {
  const { records, subscribe } = useRepository();
  const [months, setMonths] = useState(() => [historyMonth(records, currentInstant())]);
  const [open, setOpen] = useState<Readonly<Record<Instant, boolean>>>({});
  const previousAt = months.at(-1)?.previousAt;

  // Counted again on coming back, rather than for each key typed in a form that was opened from here.
  const isOutdated = useRef(false);
  useEffect(() => subscribe(() => (isOutdated.current = true)), [subscribe]);
  useFocusEffect(
    useCallback(() => {
      const recount = (): void => {
        isOutdated.current = false;
        setMonths((shown) => shown.map(({ month }) => historyMonth(records, month)));
      };
      if (isOutdated.current) recount();
      return subscribe(recount);
    }, [records, subscribe]),
  );

  const addMonth = async (time: Instant): Promise<void> => {
    await finishUnnoticed(countMonth(records, time));
    const month = historyMonth(records, time);
    setMonths((shown) => (shown.at(-1)?.previousAt === time ? [...shown, month] : shown));
  };

  return {
    rows: months.flatMap((month): HistoryRow[] => [
      { kind: 'month', id: `month ${month.month}`, month },
      ...month.days.flatMap((day) => dayRows(day, open[day.day] ?? false)),
    ]),
    showEarlier: () => {
      // A short month asks for the one before as the screen opens, which must not wait for it.
      if (previousAt) setTimeout(() => addMonth(previousAt));
    },
    toggleDay: (day) => setOpen({ ...open, [day]: !open[day] }),
  };
}
