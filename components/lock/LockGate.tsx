import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Stack';
import { hidesApp, useAppLockStore } from '@/lib/stores/appLock.store';

import { Cover } from './Cover';
import { LockScreen } from './LockScreen';

/**
 * Hides everything while the app is locked or in the app switcher. It all stays mounted beneath, so a form,
 * the place on a street, and wherever a reminder or link has led meanwhile are there after unlocking.
 */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const { isLocked, arrivals } = useAppLockStore();
  const isHidden = useAppLockStore(hidesApp);
  return (
    <Column fill>
      <Column
        fill
        testID="behind-lock"
        collapsable={false}
        aria-hidden={isHidden}
        style={isHidden && styles.hidden}
      >
        {children}
      </Column>
      {isLocked ? <LockScreen key={arrivals} /> : isHidden && <Cover title="Doorbook" />}
    </Column>
  );
}

// Not `display: 'none'`, with which a list would lose its place.
const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
