import type { Narrowing, Segment } from '@/lib/returnVisits/lists';

import { createErasableStore } from './erasableStore';

interface ListState extends Narrowing {
  segment: Segment;
  /** Absent while the search box is put away. */
  query?: string;
}

export const useReturnVisitsStore = createErasableStore<ListState>({ segment: 'due' });

export function showSegment(segment: Segment): void {
  useReturnVisitsStore.setState({ segment });
}

/** For coming to the list from elsewhere, when a filter or search left in place could hide who is wanted. */
export function showWholeSegment(segment: Segment): void {
  useReturnVisitsStore.setState({ segment }, true);
}

export function narrowReturnVisits(narrowing: Narrowing): void {
  useReturnVisitsStore.setState(narrowing);
}

export function searchReturnVisits(query: string | undefined): void {
  useReturnVisitsStore.setState({ query });
}
