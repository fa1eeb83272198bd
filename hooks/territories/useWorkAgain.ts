import { useSave } from '@/hooks/records/useSave';
import { workAgain } from '@/lib/actions/territories';
import type { Territory } from '@/lib/records/types';

export function useWorkAgain({ id, name }: Territory): () => Promise<unknown> {
  const save = useSave();
  return () => save(workAgain(id), { subject: name, done: 'New campaign started' });
}
