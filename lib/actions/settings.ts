import type { Action } from '@/lib/records/changeSet';
import { settingsOf } from '@/lib/records/settings';
import type { Settings, WalkingOrder } from '@/lib/records/types';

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
