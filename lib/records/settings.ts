import { differenceInDays } from 'date-fns/differenceInDays';

import type { Records } from './records';
import type { Instant, Settings } from './types';

const DAYS_BEFORE_BACKUP_REMINDER = 30;

export const DEFAULT_SETTINGS: Settings = { id: 'settings', defaultLeadMin: 60, theme: 'system' };

export function settingsOf(records: Records): Settings {
  return records.get('settings', DEFAULT_SETTINGS.id) ?? DEFAULT_SETTINGS;
}

export function isBackupOverdue({ changedSince }: Settings, now: Instant): boolean {
  return changedSince !== undefined && differenceInDays(now, changedSince) >= DAYS_BEFORE_BACKUP_REMINDER;
}
