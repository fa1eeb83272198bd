import type { Instant } from '@/lib/basics/instants';
import type { Action } from '@/lib/changes/changeSet';
import type { Settings, WalkingOrder } from '@/lib/records/preferences';
import { settingsOf } from '@/lib/records/settings';

export function changeSettings(change: Partial<Omit<Settings, 'id'>>): Action {
  return (records) => ({ put: { settings: [{ ...settingsOf(records), ...change }] } });
}

/** For the Continue card. It writes nothing while the street and order stay the same. */
export function rememberWalk(streetId: string, order: WalkingOrder): Action {
  return (records, context) => {
    const lastWalk = { streetId, order };
    const isKnown = JSON.stringify(settingsOf(records).lastWalk) === JSON.stringify(lastWalk);
    return isKnown ? {} : changeSettings({ lastWalk })(records, context);
  };
}

export function noteExport(_earlierForm?: { isBackup: boolean }): Action {
  return (records, context) => changeSettings({ lastExportAt: context.now })(records, context);
}

/** For a backup that the user says has arrived. */
export function noteBackup(madeAt: Instant): Action {
  return changeSettings({ lastExportAt: madeAt, lastBackupAt: madeAt, changedSince: undefined });
}
