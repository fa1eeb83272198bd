import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { currentInstant, type Instant } from '@/lib/basics/instants';
import { followClock, type ClockSettings } from '@/lib/format/dates';
import type { ReminderStatus } from '@/lib/reminders/matchReminders';

/** What screens show of the phone's own state. */
interface PhoneState {
  now: Instant;
  clockSettings: ClockSettings;
  reminderStatus?: ReminderStatus;
}

export const usePhoneStore = create<PhoneState>(() => ({ now: currentInstant(), clockSettings: {} }));

export function moveClockTo(now: Instant): void {
  usePhoneStore.setState({ now });
}

export function noteClockSettings(clockSettings: ClockSettings): void {
  if (shallow(clockSettings, usePhoneStore.getState().clockSettings)) return;
  followClock(clockSettings);
  usePhoneStore.setState({ clockSettings });
}

export function noteReminderStatus(reminderStatus: ReminderStatus): void {
  usePhoneStore.setState({ reminderStatus });
}
