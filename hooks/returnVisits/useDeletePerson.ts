import { useLooseNotes } from '@/hooks/drafts/useLooseNotes';
import { useSave } from '@/hooks/records/useSave';
import { deleteReturnVisit } from '@/lib/actions/returnVisits';
import { lossWarning } from '@/lib/drafts/looseNotes';
import { counted } from '@/lib/format/words';
import { hasNotes } from '@/lib/records/privacy';
import type { ReturnVisit, Visit } from '@/lib/records/types';
import { ask } from '@/lib/stores/overlay.store';

const DELETE = { label: 'Delete', value: { eraseCallText: false }, destructive: true };
const ERASE = { label: 'Delete and erase call notes', value: { eraseCallText: true }, destructive: true };

export function useDeletePerson(
  { id, personLabel }: ReturnVisit,
  calls: readonly Visit[],
  leave: () => void,
): () => Promise<void> {
  const save = useSave();
  const ownNotes = useLooseNotes([id]);
  const callNotes = useLooseNotes(calls.map((call) => call.id));

  return async () => {
    const sentences = [
      'Their details and reminder are deleted.',
      calls.length > 0 && `The house’s history keeps ${counted(calls.length, 'call')}.`,
      lossWarning(ownNotes),
      callNotes.length > 0 && 'Erasing call notes takes the unsaved ones and earlier versions too.',
    ];
    const choice = await ask({
      title: `Delete “${personLabel}”?`,
      message: sentences.filter(Boolean).join(' '),
      answers: calls.some(hasNotes) || callNotes.length > 0 ? [DELETE, ERASE] : [DELETE],
    });
    if (!choice) return;
    leave();
    await save(deleteReturnVisit(id, choice), {
      subject: `Deleting ${personLabel}`,
      done: 'Return visit deleted',
    });
  };
}
