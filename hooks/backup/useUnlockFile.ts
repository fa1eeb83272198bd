import { goTo } from '@/hooks/navigation/go';
import { useServices } from '@/hooks/phone/useServices';
import { finishGently } from '@/lib/basics/steps';
import { confirmedCode, readBackupLock } from '@/lib/locks/backupLock';
import { asLockedFile, fitsLock, unlockFile, type LockedFile } from '@/lib/locks/lockedFile';
import { requestCode } from '@/lib/stores/backup.store';
import { showProgress } from '@/lib/stores/overlay.store';
import { withProgress } from '@/lib/stores/progress';

/**
 * Gives what a locked backup holds, and any other text as it is. It asks for the code unless this phone has
 * it, and gives nothing if the user backs out. A damaged file throws a `FileError`.
 */
export function useUnlockFile(): (text: string) => Promise<string | undefined> {
  const { secrets, cipher } = useServices();

  const codeFor = async (file: LockedFile): Promise<string | undefined> => {
    const own = await readBackupLock(secrets).then(confirmedCode, () => undefined);
    if (own && (await fitsLock(file, own, cipher))) return own;
    showProgress(undefined);
    const typed = requestCode(file);
    goTo('/locked-backup');
    return typed;
  };

  return async (text) => {
    const file = asLockedFile(text);
    if (!file) return text;
    const code = await codeFor(file);
    if (!code) return undefined;
    return withProgress('Unlocking the file', async (report) =>
      finishGently(await unlockFile(file, code, cipher), report),
    );
  };
}
