import { create } from 'zustand';

import { currentInstant } from '@/lib/records/instants';
import type { Instant } from '@/lib/records/types';
import type { ReminderStatus } from '@/lib/reminders/matchReminders';

/** What screens show of the phone's own state. */
interface PhoneState {
  now: Instant;
  reminderStatus?: ReminderStatus;
}

export const usePhoneStore = create<PhoneState>(() => ({ now: currentInstant() }));
