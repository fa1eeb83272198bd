import { useServices } from '@/hooks/phone/useServices';
import { USUAL_LOCK_DELAY, writeLockDelay, type LockDelay } from '@/lib/locks/appLock';
import { noteLockDelay, useAppLockStore } from '@/lib/stores/appLock.store';
import { tell } from '@/lib/stores/overlay.store';
import { showToast } from '@/lib/stores/toast.store';

import { explainSecretsFailure } from './secretsFailure';
import { useOwnerCheck } from './useOwnerCheck';

interface LockSetting {
  /** Undefined while the lock is off. */
  delay: LockDelay | undefined;
  hasNoPasscode: boolean;
  turn: (on: boolean) => Promise<void>;
  setDelay: (delay: LockDelay) => Promise<void>;
}

export function useLockSetting(): LockSetting {
  const { secrets } = useServices();
  const checkOwner = useOwnerCheck();

  const setDelay = (delay: LockDelay | undefined): Promise<void> =>
    writeLockDelay(secrets, delay).then(() => noteLockDelay(delay), explainSecretsFailure);

  return {
    delay: useAppLockStore(({ delay }) => delay),
    hasNoPasscode: useAppLockStore(({ hasNoPasscode }) => hasNoPasscode),
    setDelay,
    async turn(on) {
      const answer = await checkOwner(`Turn ${on ? 'on' : 'off'} Doorbook’s lock`);
      if (answer === 'refused') showToast(`The lock is still ${on ? 'off' : 'on'}`);
      else if (answer === 'no_passcode' && on) {
        await tell(
          'This phone has no passcode',
          'Doorbook locks with the phone’s own face, fingerprint or passcode. Set one in the phone’s settings first.',
        );
      } else if (answer) await setDelay(on ? USUAL_LOCK_DELAY : undefined);
    },
  };
}
