import { goTo } from '@/hooks/navigation/go';
import { useServices } from '@/hooks/phone/useServices';
import { useFlagQuestions } from '@/hooks/places/useFlagQuestions';
import { useRepository } from '@/hooks/records/useRepository';
import { useSave } from '@/hooks/records/useSave';
import { rememberWalk } from '@/lib/actions/settings';
import { logVisit } from '@/lib/actions/visits';
import { chain } from '@/lib/changes/chain';
import { loggedMessage } from '@/lib/format/words';
import { placeOf, streetAddress } from '@/lib/places/address';
import type { WalkingOrder } from '@/lib/records/preferences';
import type { Outcome } from '@/lib/records/types';
import { addedIds, type Receipt } from '@/lib/storage/repository';
import type { ToastAction } from '@/lib/stores/toast.store';

export interface QuickLogOptions {
  /** The order in which the street is being walked, for Continue. */
  order?: WalkingOrder;
  returnVisitId?: string;
}

export type QuickLog = (
  houseId: string,
  outcome: Outcome,
  options?: QuickLogOptions,
) => Promise<Receipt | undefined>;

function addNotes(receipt: Receipt): ToastAction {
  return {
    label: 'Add notes',
    onPress: () => goTo('/visit/[id]', { id: addedIds(receipt, 'visits')[0] ?? '' }),
  };
}

/** Logs a visit dated now, with no form. Only Do not call asks first. */
export function useQuickLog(): QuickLog {
  const { records } = useRepository();
  const { haptics } = useServices();
  const questions = useFlagQuestions();
  const save = useSave();

  return async (houseId, outcome, { order, returnVisitId } = {}) => {
    const choices = outcome === 'do_not_call' ? await questions.beforeSetting(houseId) : {};
    if (!choices) return undefined;
    haptics.tick();
    const place = placeOf(records, houseId);
    const message = loggedMessage(streetAddress(place), outcome);
    const logging = logVisit(houseId, { outcome, returnVisitId }, choices);
    return save(order ? chain(logging, rememberWalk(place.street.id, order)) : logging, {
      subject: message,
      done: message,
      offer: outcome === 'not_at_home' ? undefined : addNotes,
    });
  };
}
