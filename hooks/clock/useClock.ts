import { startOfDay } from 'date-fns/startOfDay';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useRecords } from '@/hooks/records/useRecords';
import { toInstant, type Instant } from '@/lib/basics/instants';
import { groupByDueState } from '@/lib/returnVisits/due';
import { moveClockTo, usePhoneStore } from '@/lib/stores/phone.store';

const MINUTE_MS = 60_000;

/** Whatever words a date must do so again after travel, or a flip of the phone's 24-hour switch. */
function useClockSettings(): void {
  usePhoneStore(({ clockSettings }) => clockSettings);
}

export function useNow(): Instant {
  useClockSettings();
  return usePhoneStore(({ now }) => now);
}

/** Enough to word a date, and changes only at midnight. */
export function useToday(): Instant {
  useClockSettings();
  return usePhoneStore(({ now }) => toInstant(startOfDay(now)));
}

/** Moves the screens' clock on each minute, and the moment that a return visit comes due. */
export function useTickingClock(): void {
  const returnVisits = useRecords((records) => records.list('returnVisits'));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const tick = (): void => {
      const time = Date.now();
      const now = toInstant(time);
      moveClockTo(now);
      const nextDue = groupByDueState(returnVisits, now).upcoming[0]?.nextVisitAt;
      clearTimeout(timer);
      timer = setTimeout(
        tick,
        Math.min(MINUTE_MS - (time % MINUTE_MS), nextDue ? Date.parse(nextDue) - time : Infinity),
      );
    };
    tick();
    const foreground = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [returnVisits]);
}
