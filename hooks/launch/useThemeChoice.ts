import { useSyncExternalStore } from 'react';

import type { ThemeChoice } from '@/lib/records/preferences';
import { DEFAULT_SETTINGS, settingsOf } from '@/lib/records/settings';
import type { Repository } from '@/lib/storage/repository';

const neverChanges = () => (): void => undefined;

/** Also answers before the records are open, or when they cannot be. */
export function useThemeChoice(repository: Repository | undefined): ThemeChoice {
  return useSyncExternalStore(
    repository?.subscribe ?? neverChanges,
    () => (repository ? settingsOf(repository.records) : DEFAULT_SETTINGS).theme,
  );
}
