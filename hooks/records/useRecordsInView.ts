import { useNavigation } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Records } from '@/lib/records/records';

import { useRepository } from './useRepository';

/** `useRecords` for totals, which every tap changes. Beneath another screen they wait, and catch up on return. */
export function useRecordsInView<T>(select: (records: Records) => T): T {
  const { records, subscribe } = useRepository();
  const selectStable = useShallow(select);
  // Not `useIsFocused`, which would draw every card again just as the next screen is opening.
  const screen = useNavigation();
  const subscribeInView = useCallback(
    (onChange: () => void) => {
      const stops = [
        subscribe(() => screen.isFocused() && onChange()),
        screen.addListener('focus', onChange),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [subscribe, screen],
  );
  return useSyncExternalStore(subscribeInView, () => selectStable(records));
}
