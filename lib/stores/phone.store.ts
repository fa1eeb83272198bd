import { create } from 'zustand';

import { currentInstant, type Instant } from '@/lib/basics/instants';
import type { ReminderStatus } from '@/lib/reminders/matchReminders';

/** What screens show of the phone's own state. */
interface PhoneState {
  now: Instant;
  reminderStatus?: ReminderStatus;
}

export const usePhoneStore = create<PhoneState>(() => ({ now: currentInstant() }));

export function moveClockTo(now: Instant): void {
  usePhoneStore.setState({ now });
}

export function noteReminderStatus(reminderStatus: ReminderStatus): void {
  usePhoneStore.setState({ reminderStatus });
}
