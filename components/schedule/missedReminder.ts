import type { Instant } from '@/lib/basics/instants';
import { reminderTime, type ReminderChoice } from '@/lib/reminders/wanted';

/** Says why a date chosen now would bring no reminder, although one is wanted. */
export function missedReminder(choice: ReminderChoice, now: Instant): string | undefined {
  const at = reminderTime(choice);
  if (!choice.nextVisitAt || !at || at > now) return undefined;
  if (choice.nextVisitAt <= now) return 'That time has passed, so there will be no reminder.';
  return `No reminder, as that is less than ${choice.reminderLeadMin === 60 ? 'an hour' : 'a day'} away.`;
}
