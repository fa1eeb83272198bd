import { create } from 'zustand';

import type { Merge } from '@/lib/exchange/import/mergeFile';
import type { Draft } from '@/lib/records/types';

export type ReturnVisitSegment = 'due' | 'upcoming' | 'closed';

/** State that outlives one screen, or passes from one to another. */
interface ScreensState {
  segment: ReturnVisitSegment;
  mapTerritoryId?: string;
  /** The import that is waiting for the user's answer. */
  pendingImport?: Merge;
  /** Drafts that the store refused, so that leaving the form still loses nothing. */
  unstoredDrafts: Readonly<Record<string, Pick<Draft, 'values' | 'base'> | undefined>>;
}

export const useScreensStore = create<ScreensState>(() => ({ segment: 'due', unstoredDrafts: {} }));

export function resetScreens(): void {
  useScreensStore.setState(useScreensStore.getInitialState(), true);
}
