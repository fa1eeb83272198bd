import { currentInstant } from '@/lib/basics/instants';
import type { Change } from '@/lib/changes/changeSet';
import type { ReturnVisit } from '@/lib/records/types';
import type { ReminderService } from '@/lib/services/reminders';
import type { Repository } from '@/lib/storage/repository';

import { matchReminders, type ReminderStatus } from './matchReminders';
import { reminderFor } from './wanted';

export interface ReminderWatch {
  /** For launch and each return to the foreground. Never rejects. */
  match(): Promise<void>;
  stop(): void;
}

function movesReminder({ collection, before, after }: Change): boolean {
  return (
    collection === 'returnVisits' &&
    reminderFor(before as ReturnVisit)?.at !== reminderFor(after as ReturnVisit)?.at
  );
}

/** Matches the reminders after each stored change that bears on one, and never twice at once. */
export function watchReminders(
  repository: Repository,
  service: ReminderService,
  onStatus: (status: ReminderStatus) => void,
  clock = currentInstant,
): ReminderWatch {
  let latest = Promise.resolve();
  let isQueued = false;
  let trustsList = true;
  const match = (): Promise<void> => {
    if (isQueued) return latest;
    isQueued = true;
    latest = latest.then(async () => {
      const options = { trustsList };
      isQueued = false;
      trustsList = true;
      onStatus(await matchReminders(repository, service, clock, options).catch(() => 'failed' as const));
    });
    return latest;
  };
  const stop = repository.onStored((changes) => {
    if (changes.some(movesReminder)) void match();
  });
  const matchAfresh = (): Promise<void> => {
    trustsList = false;
    return match();
  };
  return { match: matchAfresh, stop };
}
