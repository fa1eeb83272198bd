import { useEffect, useState } from 'react';

import { useRecordsInView } from '@/hooks/records/useRecordsInView';
import { useRepository } from '@/hooks/records/useRepository';
import type { Instant } from '@/lib/basics/instants';
import { finishUnnoticed } from '@/lib/basics/steps';
import { countMonth, type Tally } from '@/lib/history/streetDays';
import { dayTally } from '@/lib/history/tally';

/** The first count is made once the screen shows, so that launch does not wait for it. History then has it too. */
export function useDayTally(day: Instant): Tally | undefined {
  const { records } = useRepository();
  const [countedDay, setCountedDay] = useState<Instant>();
  useEffect(() => {
    const timer = setTimeout(() => finishUnnoticed(countMonth(records, day)).then(() => setCountedDay(day)));
    return () => clearTimeout(timer);
  }, [records, day]);
  return useRecordsInView(() => (countedDay === day ? dayTally(records, day) : undefined));
}
