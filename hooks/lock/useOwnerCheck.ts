import { useRef } from 'react';

import { useServices } from '@/hooks/phone/useServices';
import type { OwnerAnswer } from '@/lib/services/locks';
import { noteOwnerAnswer, startErrand } from '@/lib/stores/appLock.store';

/** Has the phone ask for its owner, and unlocks for them. Undefined for a second tap while it is asking. */
export function useOwnerCheck(): (reason: string) => Promise<OwnerAnswer | undefined> {
  const { checkOwner } = useServices();
  const isAsking = useRef(false);

  return async (reason) => {
    if (isAsking.current) return undefined;
    isAsking.current = true;
    // Older Androids ask for the passcode on a screen of their own, which counts as leaving the app.
    const endErrand = startErrand();
    const answer = await checkOwner(reason);
    endErrand();
    isAsking.current = false;
    noteOwnerAnswer(answer);
    return answer;
  };
}
