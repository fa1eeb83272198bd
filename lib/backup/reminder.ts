import { differenceInDays } from 'date-fns/differenceInDays';

import { latestOf, type Instant } from '@/lib/basics/instants';
import type { Change } from '@/lib/changes/changeSet';
import type { Settings } from '@/lib/records/preferences';
import { cachedById, type Derivation, type Records } from '@/lib/records/records';
import { settingsOf } from '@/lib/records/settings';
import type { Visit } from '@/lib/records/types';

import { isEdit } from './isEdit';

const DAYS_BEFORE_BACKUP_REMINDER = 7;

export function isBackupOverdue({ changedSince }: Settings, now: Instant): boolean {
  return changedSince !== undefined && differenceInDays(now, changedSince) >= DAYS_BEFORE_BACKUP_REMINDER;
}

function sumOver(records: Records, places: readonly { id: string }[], count: Derivation<number>): number {
  return places.reduce((sum, { id }) => sum + count(records, id), 0);
}

/** Counts a territory's visits written after a time. After a change, only that street is counted again. */
function counterAfter(time: Instant): Derivation<number> {
  const isNewer = ({ createdAt, editedAt }: Visit): boolean =>
    createdAt > time || (editedAt !== undefined && (latestOf(Object.values(editedAt)) ?? time) > time);
  const atHouse: Derivation<number> = (records, id) =>
    records.childrenOf('visits', id).filter(isNewer).length;
  const onStreet = cachedById((records, id) => sumOver(records, records.childrenOf('houses', id), atHouse));
  return cachedById((records, id) => sumOver(records, records.childrenOf('streets', id), onStreet));
}

let counter: { time: Instant; count: Derivation<number> } | undefined;

/** The visits logged or edited since the last backup, which losing the phone would lose. */
export function visitsAtStake(records: Records): number {
  const time = settingsOf(records).lastBackupAt ?? '';
  if (counter?.time !== time) counter = { time, count: counterAfter(time) };
  return sumOver(records, records.list('territories'), counter.count);
}

/** A save's changes and, if they are the first edits since a backup or a safety copy, a note of that. */
export function withBackupNote(
  records: Records,
  changes: readonly Change[],
  now: Instant,
): readonly Change[] {
  const stored = settingsOf(records);
  const ofSettings = changes.find(({ collection }) => collection === 'settings');
  const { isSafetyCopyFresh, ...settings } = (ofSettings?.after as Settings | undefined) ?? stored;
  // A save that names its own backup is restoring it, so its records are safe already.
  const changedSince =
    settings.changedSince ?? (settings.lastBackupAt === stored.lastBackupAt ? now : undefined);
  if ((changedSince === settings.changedSince && !isSafetyCopyFresh) || !changes.some(isEdit)) return changes;
  const { id } = settings;
  return [
    ...changes.filter((change) => change !== ofSettings),
    { collection: 'settings', id, before: records.get('settings', id), after: { ...settings, changedSince } },
  ];
}
