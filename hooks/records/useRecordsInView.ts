import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Records } from '@/lib/records/records';

import { useRepository } from './useRepository';

const ignoreChanges = () => (): void => {};

/** `useRecords` for totals, which every tap changes. Beneath another screen they wait, and catch up on return. */
export function useRecordsInView<T>(select: (records: Records) => T): T {
  const { records, subscribe } = useRepository();
  const selectStable = useShallow(select);
  return useSyncExternalStore(useIsFocused() ? subscribe : ignoreChanges, () => selectStable(records));
}
