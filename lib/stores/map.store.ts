import { createErasableStore } from './erasableStore';

export const useMapStore = createErasableStore<{ territoryId?: string }>({});

export function filterMap(territoryId: string | undefined): void {
  useMapStore.setState({ territoryId });
}
