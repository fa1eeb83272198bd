import { arrangeTerritory } from '@/lib/actions/territories';
import type { Territory } from '@/lib/records/types';

import { useSave } from './useSave';

/** Archives a territory in use, and restores an archived one. */
export function useArchive({ id, name, archived }: Territory): () => Promise<unknown> {
  const save = useSave();
  const done = archived ? 'Territory restored' : 'Territory archived';
  return () => save(arrangeTerritory(id, { archived: !archived }), { subject: name, done });
}
