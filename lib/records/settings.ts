import type { Settings } from './preferences';
import type { Records } from './records';

export const DEFAULT_SETTINGS: Settings = { id: 'settings', defaultLeadMin: 60, theme: 'system' };

export function settingsOf(records: Records): Settings {
  return records.get('settings', DEFAULT_SETTINGS.id) ?? DEFAULT_SETTINGS;
}
