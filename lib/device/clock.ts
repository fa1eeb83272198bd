import { getCalendars } from 'expo-localization';

import type { ClockSettings } from '@/lib/format/dates';

export function readClockSettings(): ClockSettings {
  const [{ timeZone, uses24hourClock }] = getCalendars();
  return { timeZone: timeZone ?? undefined, uses24Hours: uses24hourClock ?? undefined };
}
