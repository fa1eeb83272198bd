import { goBack } from '@/hooks/navigation/go';
import { useFlagQuestions } from '@/hooks/places/useFlagQuestions';
import { useRepository } from '@/hooks/records/useRepository';
import { useSave } from '@/hooks/records/useSave';
import { deleteVisit } from '@/lib/actions/visits';
import { deletionMessage } from '@/lib/drafts/deletionMessage';
import { addressOf } from '@/lib/places/address';
import type { Visit } from '@/lib/records/types';
import { useUnstoredDrafts } from '@/lib/stores/drafts.store';
import { confirm } from '@/lib/stores/overlay.store';

/** Leaves the visit's form and deletes it. It asks first only if text or a do-not-call is at stake. */
export function useDeleteVisit(): (visit: Visit) => Promise<void> {
  const { records } = useRepository();
  const { beforeOutcomeChange } = useFlagQuestions();
  const save = useSave();

  return async ({ id, houseId, outcome }) => {
    const message = deletionMessage(records, 'visits', [id], useUnstoredDrafts.getState().drafts);
    if (
      message &&
      !(await confirm({ title: 'Delete this visit?', message, label: 'Delete', destructive: true }))
    )
      return;
    const choices = await beforeOutcomeChange(houseId, outcome, undefined);
    if (!choices) return;
    const address = addressOf(records, houseId);
    goBack();
    await save(deleteVisit(id, choices), {
      subject: `Deleting a visit at ${address}`,
      done: `${address}: visit deleted`,
    });
  };
}
