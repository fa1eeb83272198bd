import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Launch } from '@/components/launch/Launch';
import { underLock } from '@/hooks/lock/underLock';
import { cachedByIdentity } from '@/lib/basics/cachedByIdentity';
import { ServicesContext, type Services } from '@/lib/services/services';

import { routes } from './routes';

/** Kept outside React: the records are opened once for each set of services, and must outlive a remount. */
const guarded = cachedByIdentity(underLock);

/** The whole app, over whichever services its entry point hands in. */
export function Doorbook({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={guarded(services)}>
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
