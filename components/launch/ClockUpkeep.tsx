import { useLayoutEffect } from 'react';

import { useNow } from '@/hooks/clock/useClock';
import { useServices } from '@/hooks/phone/useServices';
import { noteClockSettings } from '@/lib/stores/phone.store';

/** Reads the phone's zone and 24-hour switch before the first screen is drawn, and at each tick after. */
export function ClockUpkeep(): null {
  const { readClockSettings } = useServices();
  const now = useNow();
  useLayoutEffect(() => noteClockSettings(readClockSettings()), [readClockSettings, now]);
  return null;
}
