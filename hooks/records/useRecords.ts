import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Records } from '@/lib/records/records';

import { useRepository } from './useRepository';

/** Reads from the records, and renders again only when the result, or one of its members, changes. */
export function useRecords<T>(select: (records: Records) => T): T {
  const repository = useRepository();
  const selectStable = useShallow(select);
  return useSyncExternalStore(repository.subscribe, () => selectStable(repository.records));
}
