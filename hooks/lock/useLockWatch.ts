import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/phone/useServices';
import { readLockDelay } from '@/lib/locks/appLock';
import { noteLeaving, noteReturning, startAppLock, useAppLockStore } from '@/lib/stores/appLock.store';

/** Locks at launch and after time away. Nothing may be shown until it says that it has started. */
export function useLockWatch(): boolean {
  const { secrets, hideInSwitcher } = useServices();
  const isOn = useAppLockStore(({ delay }) => delay !== undefined);
  const [hasStarted, setHasStarted] = useState(false);

  useEffect(() => {
    void readLockDelay(secrets).then((delay) => {
      startAppLock(delay);
      setHasStarted(true);
    });
    const watch = AppState.addEventListener('change', (state) =>
      state === 'active' ? noteReturning() : noteLeaving({ isInBackground: state === 'background' }),
    );
    return () => watch.remove();
  }, [secrets]);

  useEffect(() => (isOn ? hideInSwitcher() : undefined), [isOn, hideInSwitcher]);

  return hasStarted;
}
