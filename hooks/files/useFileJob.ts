import { useRef } from 'react';

import { FileError } from '@/lib/exchange/format';
import { ignoreSecondTap, tell } from '@/lib/stores/overlay.store';

/** Runs one file job at a time, and says whether it finished. A failure is explained under this title. */
export function useFileJob(failureTitle: string): (job: () => Promise<void>) => Promise<boolean> {
  const isBusy = useRef(false);

  return async (job) => {
    if (isBusy.current) return false;
    isBusy.current = true;
    ignoreSecondTap();
    try {
      await job();
      return true;
    } catch (error) {
      const cause =
        error instanceof FileError ? error.message : 'Check that the phone has free space, and try again.';
      void tell(failureTitle, `${cause}\n\nYour records are unchanged.`);
      return false;
    } finally {
      isBusy.current = false;
    }
  };
}
