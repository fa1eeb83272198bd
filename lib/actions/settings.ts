import type { Instant } from '@/lib/basics/instants';
import type { Action } from '@/lib/changes/changeSet';
import type { Settings } from '@/lib/records/preferences';
import { settingsOf } from '@/lib/records/settings';

export function changeSettings(change: Partial<Omit<Settings, 'id'>>): Action {
  return (records) => ({ put: { settings: [{ ...settingsOf(records), ...change }] } });
}

export function noteExport(): Action {
  return (records, context) => changeSettings({ lastExportAt: context.now })(records, context);
}

/** For a backup that the user says has arrived. */
export function noteBackup(madeAt: Instant): Action {
  return changeSettings({ lastExportAt: madeAt, lastBackupAt: madeAt, changedSince: undefined });
}
