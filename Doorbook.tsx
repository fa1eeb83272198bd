import { ExpoRoot } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Launch } from '@/components/launch/Launch';
import { underLock } from '@/hooks/lock/underLock';
import { ServicesContext, type Services } from '@/lib/services/services';

import { routes } from './routes';

/** The whole app, over whichever services its entry point hands in. */
export function Doorbook({ services }: { services: Services }): ReactNode {
  const guarded = useMemo(() => underLock(services), [services]);
  return (
    <ServicesContext value={guarded}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <Launch>
              <ExpoRoot context={routes} />
            </Launch>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
