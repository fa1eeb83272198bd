import { useEffect, useMemo } from 'react';

import { useRepository } from '@/hooks/records/useRepository';
import { rememberWalk } from '@/lib/actions/walks';
import type { WalkScope } from '@/lib/doors/walkMemory';
import type { Walk } from '@/lib/records/walk';
import type { Repository } from '@/lib/storage/repository';

const SETTLE_MS = 400;

interface WalkMemory {
  keep: (change?: Partial<Walk>) => void;
  /** For what changes many times a second, as the place does while scrolling. */
  keepSoon: (change: Partial<Walk>) => void;
}

function walkMemory(repository: Repository, scope: WalkScope): WalkMemory {
  let waiting: Partial<Walk> = {};
  let timer: ReturnType<typeof setTimeout> | undefined;

  const keep: WalkMemory['keep'] = (change) => {
    clearTimeout(timer);
    const changes = { ...waiting, ...change };
    waiting = {};
    // Not through `useSave`: this is no record, so it must neither take away an Undo nor raise an alarm.
    if (Object.keys(changes).length > 0) repository.save(rememberWalk(scope, changes)).stored.catch(() => {});
  };
  return {
    keep,
    keepSoon(change) {
      clearTimeout(timer);
      waiting = { ...waiting, ...change };
      timer = setTimeout(() => keep(), SETTLE_MS);
    },
  };
}

export function useWalkMemory({ id, streetId }: WalkScope): WalkMemory {
  const repository = useRepository();
  const memory = useMemo(() => walkMemory(repository, { id, streetId }), [repository, id, streetId]);
  useEffect(() => () => memory.keep(), [memory]);
  return memory;
}
