import { useServices } from '@/hooks/phone/useServices';
import { writeLockDelay } from '@/lib/locks/appLock';
import { groupsOf, KEEP_THE_CODE } from '@/lib/locks/backupCode';
import { confirmedCode, readBackupLock, writeBackupLock } from '@/lib/locks/backupLock';
import { noteLockDelay } from '@/lib/stores/appLock.store';
import { resetErasableStores } from '@/lib/stores/erasableStore';
import { ask, tell } from '@/lib/stores/overlay.store';
import { showToast } from '@/lib/stores/toast.store';

const CODE_WARNING =
  'It also removes the backup code from this phone. Without your own copy of it, nobody can open your locked backups.';

/** `code` is null if the phone may have one that cannot be read. */
async function agreesToErase(what: string, code: string | undefined | null): Promise<boolean> {
  const loss = `This erases ${what}, with all drafts, reminders and settings. Only a backup file can bring them back.`;
  const answer = await ask<'erase' | 'show'>({
    title: 'Erase all data?',
    message: code === undefined ? loss : `${loss}\n\n${CODE_WARNING}`,
    answers: [
      { label: 'Erase everything', value: 'erase', destructive: true },
      ...(code ? [{ label: 'Show the code first', value: 'show' as const }] : []),
    ],
  });
  if (answer !== 'show' || !code) return answer === 'erase';
  // A dialog, since the recovery screen has no other screens to open.
  await tell(groupsOf(code).join(' '), KEEP_THE_CODE);
  return agreesToErase(what, code);
}

/** Asks, erases the store by the means given, and then removes the locks and every other copy that the app holds. */
export function useErase(): (what: string, eraseStore: () => Promise<void>) => Promise<void> {
  const { files, safetyCopy, secrets } = useServices();

  return async (what, eraseStore) => {
    const code = await readBackupLock(secrets).then(confirmedCode, () => null);
    if (!(await agreesToErase(what, code))) return;
    try {
      await eraseStore();
    } catch {
      return tell('Nothing was erased', 'The phone refused the change. Try again.');
    }
    resetErasableStores();
    showToast('All data erased');
    const removals = await Promise.allSettled([
      safetyCopy?.remove(),
      files.removeSharedFiles(Infinity),
      writeBackupLock(secrets, undefined),
      writeLockDelay(secrets, undefined).then(() => noteLockDelay(undefined)),
    ]);
    if (removals.some(({ status }) => status === 'rejected')) {
      await tell(
        'Not everything was removed',
        'The records are erased, but an exported copy or a lock remains. Erase all data once more.',
      );
    }
  };
}
