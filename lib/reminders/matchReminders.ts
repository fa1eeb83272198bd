import type { Instant } from '@/lib/basics/instants';
import type { Action } from '@/lib/changes/changeSet';
import type { Permission } from '@/lib/services/permission';
import type { Reminder, ReminderService } from '@/lib/services/reminders';
import type { Repository } from '@/lib/storage/repository';

import { reminderFor, wantedReminders } from './wanted';

/** `failed` means that the phone refused some call, so a reminder may be missing. */
export type ReminderStatus = Permission | 'failed';

function noteNotificationIds(scheduled: readonly Reminder[]): Action {
  const idOf = new Map(scheduled.map(({ id, returnVisitId }) => [returnVisitId, id]));
  return (records) => ({
    kind: 'verbatim',
    put: {
      returnVisits: records
        .list('returnVisits')
        .filter((person) => person.notificationId !== idOf.get(person.id))
        .map((person) => ({ ...person, notificationId: idOf.get(person.id) })),
    },
  });
}

/** The one function that schedules or cancels: it makes the phone's reminders match the stored records. */
export async function matchReminders(
  repository: Repository,
  service: ReminderService,
  clock: () => Instant,
  /** After a force stop, Android still lists reminders whose alarms are gone. */
  { trustsList = true } = {},
): Promise<ReminderStatus> {
  const { records } = repository;
  let permission = await service.permission();
  if (permission === 'unasked' && wantedReminders(records, clock()).length > 0) {
    permission = await service.requestPermission();
  }
  const existing = await service.scheduled();
  await repository.settled();

  const now = clock();
  const wanted = permission === 'granted' ? wantedReminders(records, now) : [];
  const wantedIds = new Set(wanted.map(({ id }) => id));
  const scheduledAt = new Map(trustsList ? existing.map(({ id, at }) => [id, at]) : []);
  // Android may deliver late, and a reminder that is merely late should still come.
  const isLate = ({ returnVisitId, at }: Reminder): boolean =>
    at <= now && reminderFor(records.get('returnVisits', returnVisitId))?.at === at;

  const unwanted = existing.filter((reminder) => !wantedIds.has(reminder.id) && !isLate(reminder));
  const cancels = await Promise.allSettled(unwanted.map(({ id }) => service.cancel(id)));
  const schedules = await Promise.allSettled(
    wanted.map((reminder) =>
      scheduledAt.get(reminder.id) === reminder.at ? undefined : service.schedule(reminder),
    ),
  );

  const inPlace = wanted.filter((_, index) => schedules[index]?.status === 'fulfilled');
  // The reminders work without this note, and the next match writes it again.
  await repository.save(noteNotificationIds(inPlace)).stored.catch(() => undefined);
  return [...cancels, ...schedules].some(({ status }) => status === 'rejected') ? 'failed' : permission;
}
