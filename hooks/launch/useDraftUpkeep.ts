import { useEffect } from 'react';

import { useRepository } from '@/hooks/records/useRepository';
import { retryUnstoredDrafts } from '@/lib/drafts/retryUnstored';

export function useDraftUpkeep(): void {
  const repository = useRepository();
  useEffect(() => retryUnstoredDrafts(repository), [repository]);
}
