import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/hooks/phone/useServices';
import { openRepository, type Opening } from '@/lib/launch/openRepository';
import type { Repository } from '@/lib/storage/repository';

interface OpeningState {
  /** Undefined until the store has been read. */
  opening: Opening | undefined;
  retry: () => Promise<Opening>;
  adopt: (repository: Repository) => void;
}

export function useOpening(): OpeningState {
  const { store, newId, safetyCopy } = useServices();
  const [opening, setOpening] = useState<Opening>();

  const retry = useCallback(() => {
    const hadRecords = async (): Promise<boolean> => (await safetyCopy?.writtenAt()) !== undefined;
    const opened = openRepository({ store, newId, hadRecords });
    void opened.then(setOpening);
    return opened;
  }, [store, newId, safetyCopy]);
  useEffect(() => void retry(), [retry]);

  return { opening, retry, adopt: (repository) => setOpening({ state: 'ready', repository }) };
}
