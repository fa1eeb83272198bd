import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { Overlays } from '@/components/overlays/Overlays';
import { NewerVersionScreen } from '@/components/recovery/NewerVersionScreen';
import { RecoveryScreen } from '@/components/recovery/RecoveryScreen';
import { useOpening } from '@/hooks/launch/useLaunch';
import { useThemeChoice } from '@/hooks/launch/useThemeChoice';
import { useServices } from '@/hooks/phone/useServices';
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
  const { opening, retry, adopt } = useOpening();
  const repository = opening?.state === 'ready' ? opening.repository : undefined;
  const themeChoice = useThemeChoice(repository);
  const isReady = opening !== undefined && (hasFonts || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <LookProvider choice={themeChoice} fontScale={fontScale}>
      <RepositoryContext value={repository}>
        <CrashBoundary>
          <Overlays>
            {opening.state === 'ready' && children}
            {opening.state === 'newer' && <NewerVersionScreen />}
            {opening.state === 'damaged' && (
              <RecoveryScreen recovery={opening.recovery} onRetry={retry} onRecovered={adopt} />
            )}
          </Overlays>
        </CrashBoundary>
      </RepositoryContext>
    </LookProvider>
  );
}
