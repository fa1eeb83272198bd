import { useEffect, useSyncExternalStore } from 'react';

import { useLauncher } from '@/hooks/records/useLauncher';
import type { LaunchResult } from '@/lib/launch/openRepository';

/** Undefined until the store has been read. */
export function useLaunch(): LaunchResult | undefined {
  const launcher = useLauncher();
  useEffect(() => void launcher.open(), [launcher]);
  return useSyncExternalStore(launcher.subscribe, launcher.current);
}
