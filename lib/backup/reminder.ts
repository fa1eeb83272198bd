import { differenceInDays } from 'date-fns/differenceInDays';

import type { Instant } from '@/lib/basics/instants';
import type { Change } from '@/lib/changes/changeSet';
import type { Settings } from '@/lib/records/preferences';
import type { Records } from '@/lib/records/records';
import { settingsOf } from '@/lib/records/settings';
import { isTreeCollection } from '@/lib/records/tree';

const DAYS_BEFORE_BACKUP_REMINDER = 30;

export function isBackupOverdue({ changedSince }: Settings, now: Instant): boolean {
  return changedSince !== undefined && differenceInDays(now, changedSince) >= DAYS_BEFORE_BACKUP_REMINDER;
}

/** A save's changes and, if they are the first since a backup, a note of the time. */
export function withBackupNote(
  records: Records,
  changes: readonly Change[],
  now: Instant,
): readonly Change[] {
  const ofSettings = changes.find(({ collection }) => collection === 'settings');
  const settings = (ofSettings?.after as Settings | undefined) ?? settingsOf(records);
  if (settings.changedSince || !changes.some(({ collection }) => isTreeCollection(collection)))
    return changes;
  const { id } = settings;
  return [
    ...changes.filter((change) => change !== ofSettings),
    {
      collection: 'settings',
      id,
      before: records.get('settings', id),
      after: { ...settings, changedSince: now },
    },
  ];
}
