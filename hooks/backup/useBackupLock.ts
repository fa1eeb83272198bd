import { useEffect } from 'react';

import { explainSecretsFailure } from '@/hooks/lock/secretsFailure';
import { goTo } from '@/hooks/navigation/go';
import { useServices } from '@/hooks/phone/useServices';
import { newCode } from '@/lib/locks/backupCode';
import { confirmedCode, readBackupLock, writeBackupLock, type BackupLock } from '@/lib/locks/backupLock';
import { noneIfLost } from '@/lib/locks/lostSecrets';
import { noteBackupLock, useBackupStore } from '@/lib/stores/backup.store';

interface BackupLockSetting {
  lock: BackupLock | undefined;
  /** The first time, it makes a code and opens the screen that has it typed back. */
  turn: (on: boolean) => Promise<void>;
  /** Turns the lock on with a code that the user has just typed, and says whether it could. */
  lockWith: (code: string) => Promise<boolean>;
}

export function useBackupLock(): BackupLockSetting {
  const { secrets, cipher } = useServices();

  useEffect(() => {
    // A failure is explained when the lock is next used.
    readBackupLock(secrets).then(noteBackupLock, () => undefined);
  }, [secrets]);

  /** Starts from what is stored, so that a failed read can never put a new code in place of one in use. */
  const change = async (next: (stored?: BackupLock) => BackupLock): Promise<BackupLock | undefined> => {
    try {
      const lock = next(await readBackupLock(secrets).catch(noneIfLost));
      await writeBackupLock(secrets, lock);
      noteBackupLock(lock);
      return lock;
    } catch {
      await explainSecretsFailure();
      return undefined;
    }
  };

  return {
    lock: useBackupStore(({ lock }) => lock),
    async turn(on) {
      const lock = await change((stored = { code: newCode(cipher), state: 'unconfirmed' }) =>
        confirmedCode(stored) ? { ...stored, state: on ? 'on' : 'off' } : stored,
      );
      if (lock?.state === 'unconfirmed') goTo('/backup-code');
    },
    lockWith: async (code) =>
      (await change((stored) => ({ code: confirmedCode(stored) ?? code, state: 'on' }))) !== undefined,
  };
}
