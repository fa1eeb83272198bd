import { toInstant, type Instant } from '@/lib/basics/instants';
import { sortedBy } from '@/lib/basics/text';
import type { Records } from '@/lib/records/records';
import type { ReturnVisit } from '@/lib/records/types';
import type { Reminder } from '@/lib/services/reminders';

/** iOS keeps the soonest 64 and silently drops the rest. */
const MOST_SCHEDULED = 60;

export type ReminderChoice = Pick<ReturnVisit, 'nextVisitAt' | 'reminderOn' | 'reminderLeadMin'>;

/** When a reminder would fire, even if that has passed. */
export function reminderTime({
  nextVisitAt,
  reminderOn,
  reminderLeadMin,
}: ReminderChoice): Instant | undefined {
  return reminderOn && nextVisitAt
    ? toInstant(Date.parse(nextVisitAt) - reminderLeadMin * 60_000)
    : undefined;
}

export function reminderFor(person: ReturnVisit | undefined): Reminder | undefined {
  const at = person?.state === 'active' ? reminderTime(person) : undefined;
  return person && at ? { id: `return-visit-${person.id}`, returnVisitId: person.id, at } : undefined;
}

/** The reminders that the records call for. The rest are added as these fire. */
export function wantedReminders(records: Records, now: Instant): Reminder[] {
  const ahead = records
    .list('returnVisits')
    .flatMap((person) => reminderFor(person) ?? [])
    .filter(({ at }) => at > now);
  return sortedBy(ahead, ({ at, id }) => at + id).slice(0, MOST_SCHEDULED);
}
