import { useRecords } from '@/hooks/records/useRecords';
import { useSave } from '@/hooks/records/useSave';
import { changeSettings } from '@/lib/actions/settings';
import type { Settings } from '@/lib/records/preferences';
import { settingsOf } from '@/lib/records/settings';

export function useSettings(): Settings {
  return useRecords(settingsOf);
}

export function useChangeSettings(): (change: Partial<Settings>) => void {
  const save = useSave();
  return (change) => void save(changeSettings(change), { subject: 'Settings' });
}
