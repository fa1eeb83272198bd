import { useRepository } from '@/hooks/records/useRepository';
import { addLatePin } from '@/lib/actions/pins';
import { PIN_FAILURES, type PinResult } from '@/lib/map/pinWords';
import type { House, ReturnVisit } from '@/lib/records/types';
import { reportProblem } from '@/lib/stores/problems.store';
import { showToast } from '@/lib/stores/toast.store';

type StoreLatePin = (saved: House | ReturnVisit, result: PinResult) => void;

/** Deals with a search that ended after its form was saved. Success is silent, which leaves any Undo in place. */
export function useLatePin(): StoreLatePin {
  const repository = useRepository();
  return (saved, result) => {
    if (typeof result === 'string') showToast(`No pin was added. ${PIN_FAILURES[result]}`);
    else repository.save(addLatePin(saved, result)).stored.catch(() => reportProblem('The pin just found'));
  };
}
