import { useEffect } from 'react';

import { useRepository } from '@/hooks/records/useRepository';
import { finishUnnoticed } from '@/lib/basics/steps';

const TIME_TO_DRAW_MS = 300;

/** Uses the moment between the first screen and the first tap. */
export function useFinishOpening(): void {
  const repository = useRepository();
  useEffect(() => {
    const timer = setTimeout(() => finishUnnoticed(repository.finishOpening()), TIME_TO_DRAW_MS);
    return () => clearTimeout(timer);
  }, [repository]);
}
