import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/phone/useServices';
import { useRepository } from '@/hooks/records/useRepository';
import { watchSafetyCopy } from '@/lib/backup/safetyCopy';

/** Long enough for a mail app to have finished reading a shared file. */
const SHARED_FILE_LIFE_MS = 24 * 60 * 60 * 1000;

/** Clears out old exports at launch, and keeps the safety copy fresh. */
export function useFileUpkeep(): void {
  const repository = useRepository();
  const { files, safetyCopy } = useServices();

  useEffect(() => {
    // The next launch tries again.
    files.removeSharedFiles(Date.now() - SHARED_FILE_LIFE_MS).catch(() => undefined);
  }, [files]);

  useEffect(() => {
    if (!safetyCopy) return undefined;
    const watch = watchSafetyCopy(repository, safetyCopy);
    const leaving = AppState.addEventListener('change', (state) => state === 'background' && watch.catchUp());
    return () => {
      watch.stop();
      leaving.remove();
    };
  }, [repository, safetyCopy]);
}
