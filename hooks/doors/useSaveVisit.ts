import { goTo } from '@/hooks/navigation/go';
import { useServices } from '@/hooks/phone/useServices';
import { useRepository } from '@/hooks/records/useRepository';
import { useSave } from '@/hooks/records/useSave';
import type { Action } from '@/lib/changes/changeSet';
import { houseSummary } from '@/lib/doors/status';
import { loggedMessage } from '@/lib/format/words';
import { mustGet } from '@/lib/records/records';
import type { Outcome } from '@/lib/records/types';
import { addedIds, type Receipt } from '@/lib/storage/repository';
import { asStepOfRun, type ToastAction } from '@/lib/stores/toast.store';

type SaveVisit = (logging: Action, address: string, outcome: Outcome) => Promise<Receipt | undefined>;

const visitIdOf = (receipt: Receipt): string => addedIds(receipt, 'visits')[0] ?? '';

function addNotes(receipt: Receipt): ToastAction {
  return { label: 'Add notes', onPress: () => goTo('/visit/[id]', { id: visitIdOf(receipt) }) };
}

/** Saves an action that logs one visit, with a tick and a toast whose Undo leads on to the tap before. */
export function useSaveVisit(): SaveVisit {
  const { records } = useRepository();
  const { haptics } = useServices();
  const save = useSave();

  return (logging, address, outcome) => {
    const subject = loggedMessage(address, outcome);
    const withCount = (receipt: Receipt): string => {
      const { houseId } = mustGet(records, 'visits', visitIdOf(receipt));
      const { notAtHomeCount } = houseSummary(records, houseId);
      return notAtHomeCount > 1 ? `${subject} ×${notAtHomeCount}` : subject;
    };
    const toast = outcome === 'not_at_home' ? { done: withCount } : { done: subject, offer: addNotes };
    haptics.tick();
    return asStepOfRun(() => save(logging, { subject, ...toast }));
  };
}
