import type { Action } from '@/lib/changes/changeSet';

export type PlaceCollection = 'territories' | 'streets' | 'houses';

/** The repository takes everything beneath them too. */
export function deletePlace(collection: PlaceCollection, ...ids: string[]): Action {
  return () => ({ remove: { [collection]: ids } });
}
