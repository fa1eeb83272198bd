import { useServices } from '@/hooks/phone/useServices';
import { cachedByIdentity } from '@/lib/basics/cachedByIdentity';
import { Launcher } from '@/lib/launch/Launcher';
import type { Services } from '@/lib/services/services';

/** Kept outside React, so that it outlives a remount. An entry point makes its services once. */
const launcherFor = cachedByIdentity(({ store, newId, safetyCopy }: Services) => {
  const hadRecords = async (): Promise<boolean> => (await safetyCopy?.writtenAt()) !== undefined;
  return new Launcher({ store, newId, hadRecords });
});

export function useLauncher(): Launcher {
  return launcherFor(useServices());
}
