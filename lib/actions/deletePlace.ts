import type { Action } from '@/lib/changes/changeSet';

export type PlaceCollection = 'territories' | 'streets' | 'houses';

/** The repository takes everything beneath it too. */
export function deletePlace(collection: PlaceCollection, id: string): Action {
  return () => ({ remove: { [collection]: [id] } });
}
