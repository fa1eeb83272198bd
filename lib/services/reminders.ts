import type { Instant } from '@/lib/basics/instants';

import type { Permission } from './permission';

export interface Reminder {
  /** Scheduling an id again replaces the earlier one. */
  id: string;
  returnVisitId: string;
  at: Instant;
}

/** Shown on a locked screen, so it names no person or address. */
export const REMINDER_TEXT = { title: 'Return visit reminder', body: 'Open Doorbook to see who and where.' };

export interface ReminderService {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  openSystemSettings(): Promise<void>;
  /** Present where the system may delay reminders unless exact alarms are allowed. */
  openExactAlarmSettings?: () => Promise<void>;
  /** Exact alarms are off until the user allows them. Nothing tells the app whether they have. */
  isLateByDefault?: boolean;
  scheduled(): Promise<Reminder[]>;
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Reports taps on reminders, including one that launched the app. Returns how to stop. */
  onOpened(listener: (returnVisitId: string) => void): () => void;
}
