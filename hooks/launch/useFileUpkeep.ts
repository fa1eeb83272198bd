import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/phone/useServices';
import { useRepository } from '@/hooks/records/useRepository';
import { watchSafetyCopy } from '@/lib/backup/safetyCopy';
import { watchSharedFiles } from '@/lib/backup/sharedFiles';
import { noteSafetyCopy } from '@/lib/stores/backup.store';
import { tell } from '@/lib/stores/overlay.store';

function explainFilesLeft(): Promise<void> {
  return tell(
    'Some files remain',
    'The household is forgotten, but an exported copy is still on this phone. Forget the household once more.',
  );
}

/** Clears out exports that are old or hold a forgotten household, and keeps the safety copy fresh. */
export function useFileUpkeep(): void {
  const repository = useRepository();
  const { files, safetyCopy } = useServices();

  useEffect(() => watchSharedFiles(repository, files, explainFilesLeft), [repository, files]);

  useEffect(() => {
    if (!safetyCopy) return undefined;
    const watch = watchSafetyCopy(repository, safetyCopy, Date.now, noteSafetyCopy);
    const leaving = AppState.addEventListener('change', (state) => state === 'background' && watch.catchUp());
    return () => {
      watch.stop();
      leaving.remove();
    };
  }, [repository, safetyCopy]);
}
