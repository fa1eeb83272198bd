import { useErase } from '@/hooks/privacy/useErase';
import { useRepository } from '@/hooks/records/useRepository';
import { describeCounts } from '@/lib/format/words';

/** Erases a store that is open, whose records the question can therefore count. */
export function useEraseAll(): () => Promise<void> {
  const repository = useRepository();
  const erase = useErase();
  return () =>
    erase(
      describeCounts((collection) => repository.records.list(collection).length),
      () => repository.eraseAll(),
    );
}
