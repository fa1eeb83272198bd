import { useState } from 'react';

import { useRepository } from '@/hooks/records/useRepository';
import { currentInstant } from '@/lib/basics/instants';
import { historyMonth, type HistoryDay, type HistoryMonth } from '@/lib/history/tally';

/** A month's totals, or one of its days. */
export interface HistoryRow {
  id: string;
  month: HistoryMonth;
  day?: HistoryDay;
}

/** Starts with this month. Each earlier one is counted when it is scrolled to. */
export function useHistory(): { rows: HistoryRow[]; showEarlier: () => void } {
  const { records } = useRepository();
  const [months, setMonths] = useState(() => [historyMonth(records, currentInstant())]);
  const previousAt = months.at(-1)?.previousAt;
  return {
    rows: months.flatMap((month) => [
      { id: `month ${month.month}`, month },
      ...month.days.map((day) => ({ id: day.day, month, day })),
    ]),
    showEarlier: () => {
      if (previousAt) setMonths([...months, historyMonth(records, previousAt)]);
    },
  };
}
