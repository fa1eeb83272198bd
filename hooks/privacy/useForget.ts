import { useRepository } from '@/hooks/records/useRepository';
import { useSave } from '@/hooks/records/useSave';
import { forgetHousehold } from '@/lib/actions/forget';
import { describeCounts } from '@/lib/format/words';
import { addressOf } from '@/lib/places/address';
import { draftTestFor } from '@/lib/places/householdDrafts';
import { isPlaceholder } from '@/lib/places/otherCalls';
import { subtreeOf } from '@/lib/records/descendants';
import { mustGet, type Records } from '@/lib/records/records';
import { forgetUnstoredDrafts } from '@/lib/stores/drafts.store';
import { ask, type Question } from '@/lib/stores/overlay.store';
import { dismissProblems } from '@/lib/stores/problems.store';
import { showToast } from '@/lib/stores/toast.store';

const LIMITS = 'There is no Undo. Files already sent, backups included, are out of Doorbook’s reach.';

function questionFor(records: Records, houseId: string): Question<{ marksDoNotCall: boolean }> {
  const house = mustGet(records, 'houses', houseId);
  const household = subtreeOf(records, 'houses', houseId);
  const counts = describeCounts((level) => (level === 'houses' ? 0 : household[level].length), '');
  const forget = { label: 'Forget', value: { marksDoNotCall: false }, destructive: true };
  const andMark = { ...forget, label: 'Forget and mark do not call', value: { marksDoNotCall: true } };
  const removal = `This removes ${counts && `${counts}, with `}every note, pin, draft and reminder.`;
  if (isPlaceholder(house))
    return { title: 'Forget this household?', message: `${removal}\n\n${LIMITS}`, answers: [forget] };
  return {
    title: `Forget the household at ${addressOf(records, houseId)}?`,
    message: `${removal} Only the number ${house.doNotCall ? 'and its do not call stay' : 'stays'}.\n\n${LIMITS}`,
    answers: house.doNotCall ? [forget] : [forget, andMark],
  };
}

/** Asks, and on a yes forgets. `leave` is for a screen whose own record is about to go. */
export function useForget(): (houseId: string, leave?: () => void) => Promise<void> {
  const { records } = useRepository();
  const save = useSave();

  return async (houseId, leave) => {
    const address = addressOf(records, houseId);
    const choice = await ask(questionFor(records, houseId));
    if (!choice) return;
    leave?.();
    const isTheirs = draftTestFor(records, houseId);
    if (!(await save(forgetHousehold(houseId, choice), { subject: `Forgetting ${address}` }))) return;
    forgetUnstoredDrafts(isTheirs);
    // The report of an earlier failed save may name them.
    dismissProblems();
    showToast('Household forgotten');
  };
}
