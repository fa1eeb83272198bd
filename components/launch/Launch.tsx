import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { LockGate } from '@/components/lock/LockGate';
import { Overlays } from '@/components/overlays/Overlays';
import { NewerVersionScreen } from '@/components/recovery/NewerVersionScreen';
import { RecoveryScreen } from '@/components/recovery/RecoveryScreen';
import { useLaunch } from '@/hooks/launch/useLaunch';
import { useThemeChoice } from '@/hooks/launch/useThemeChoice';
import { useLockWatch } from '@/hooks/lock/useLockWatch';
import { useServices } from '@/hooks/phone/useServices';
import { useLauncher } from '@/hooks/records/useLauncher';
import { RepositoryContext } from '@/hooks/records/useRepository';
import { LookProvider } from '@/lib/theme/LookProvider';

import { CrashBoundary } from './CrashBoundary';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts and records are in, then shows the app or the way to recover. */
export function Launch({ children }: { children: ReactNode }): ReactNode {
  const { useFontScale } = useServices();
  const fontScale = useFontScale();
  const [hasFonts, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
  });
  const launch = useLaunch();
  const launcher = useLauncher();
  const repository = launch?.state === 'ready' ? launch.repository : undefined;
  const themeChoice = useThemeChoice(repository);
  const isLockKnown = useLockWatch();
  const isReady = launch !== undefined && isLockKnown && (hasFonts || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <LookProvider choice={themeChoice} fontScale={fontScale}>
      <RepositoryContext value={repository}>
        <LockGate>
          <CrashBoundary key={launch.state} onCrash={() => void launcher.checkAfterFailure()}>
            <Overlays>
              {launch.state === 'ready' && children}
              {launch.state === 'newer' && <NewerVersionScreen />}
              {launch.state === 'damaged' && <RecoveryScreen recovery={launch.recovery} />}
            </Overlays>
          </CrashBoundary>
        </LockGate>
      </RepositoryContext>
    </LookProvider>
  );
}
