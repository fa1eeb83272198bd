import { createErasableStore } from './erasableStore';

interface MapFilter {
  territoryId?: string;
  /** A local date such as "2027-01-14". */
  day?: string;
}

export const useMapStore = createErasableStore<MapFilter>({});

export function filterMap(change: MapFilter): void {
  useMapStore.setState(change);
}
