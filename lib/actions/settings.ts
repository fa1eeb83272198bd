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

/** A phone cannot tell a finished share from a cancelled one, so this records only that a file was made. */
export function noteExport({ isBackup }: { isBackup: boolean }): Action {
  return (records, context) => {
    const backup = isBackup ? { lastBackupAt: context.now, changedSince: undefined } : {};
    return changeSettings({ lastExportAt: context.now, ...backup })(records, context);
  };
}
