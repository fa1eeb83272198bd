import type { Instant } from '@/lib/basics/instants';
import { LEAD_LABELS } from '@/lib/format/words';
import type { ReturnVisit } from '@/lib/records/types';
import { dueStateOf } from '@/lib/returnVisits/due';

import { reminderTime, type ReminderChoice } from './wanted';

export function describeReminder(person: ReturnVisit, now: Instant): string | undefined {
  const at = dueStateOf(person, now) === 'upcoming' ? reminderTime(person) : undefined;
  if (!at) return undefined;
  return at > now
    ? `Reminder: ${LEAD_LABELS[person.reminderLeadMin].toLowerCase()}`
    : 'The reminder’s time has passed';
}

/** Says why a date chosen now would bring no reminder, although one is wanted. */
export function missedReminder(choice: ReminderChoice, now: Instant): string | undefined {
  const at = reminderTime(choice);
  if (!choice.nextVisitAt || !at || at > now) return undefined;
  if (choice.nextVisitAt <= now) return 'That time has passed, so there will be no reminder.';
  return `No reminder, as that is less than ${choice.reminderLeadMin === 60 ? 'an hour' : 'a day'} away.`;
}
