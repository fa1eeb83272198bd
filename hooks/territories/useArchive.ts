import { useSave } from '@/hooks/records/useSave';
import { setArchived } from '@/lib/actions/territories';
import type { Territory } from '@/lib/records/types';

/** Archives a territory in use, and restores an archived one. */
export function useArchive({ id, name, archived }: Territory): () => Promise<unknown> {
  const save = useSave();
  const done = archived ? 'Territory restored' : 'Territory archived';
  return () => save(setArchived(id, !archived), { subject: name, done });
}
