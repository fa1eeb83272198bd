import { createErasableStore } from './erasableStore';

export type ReturnVisitSegment = 'due' | 'upcoming' | 'closed';

export const useReturnVisitsStore = createErasableStore<{ segment: ReturnVisitSegment }>({ segment: 'due' });

export function showSegment(segment: ReturnVisitSegment): void {
  useReturnVisitsStore.setState({ segment });
}
