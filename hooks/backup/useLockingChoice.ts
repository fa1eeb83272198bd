import { useServices } from '@/hooks/phone/useServices';
import { readBackupLock, writeBackupLock } from '@/lib/locks/backupLock';
import { LostSecretError } from '@/lib/locks/lostSecrets';
import { ask } from '@/lib/stores/overlay.store';

import { useBackupLock } from './useBackupLock';

interface LockingChoice {
  code?: string;
}

const CANNOT_LOCK = 'This backup cannot be locked';
const WITHOUT_LOCK = 'Back up without a lock';

/** How to lock the next backup. Undefined if it cannot be, and the user would rather not do without. */
export function useLockingChoice(): () => Promise<LockingChoice | undefined> {
  const { secrets } = useServices();
  const { turn } = useBackupLock();

  const afterLoss = async (): Promise<LockingChoice | undefined> => {
    const answer = await ask<'renew' | 'unlock'>({
      title: CANNOT_LOCK,
      message:
        'The phone has lost its copy of your backup code. Earlier backups still open with your own copy.',
      answers: [
        { label: 'Make a new code', value: 'renew' },
        { label: WITHOUT_LOCK, value: 'unlock' },
      ],
    });
    if (answer === 'renew') await turn(true);
    if (answer !== 'unlock') return undefined;
    // If this fails, the next backup only asks again.
    await writeBackupLock(secrets, undefined).catch(() => undefined);
    return {};
  };

  const afterFailure = (): Promise<LockingChoice | undefined> =>
    ask({
      title: CANNOT_LOCK,
      message:
        'Doorbook could not read the phone’s secure store, where any backup code is kept. Restarting the phone may help.',
      answers: [{ label: WITHOUT_LOCK, value: {} }],
    });

  return () =>
    readBackupLock(secrets).then(
      (lock) => (lock?.state === 'on' ? lock : {}),
      (error: unknown) => (error instanceof LostSecretError ? afterLoss() : afterFailure()),
    );
}
