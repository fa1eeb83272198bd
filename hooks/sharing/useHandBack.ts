import { useSave } from '@/hooks/records/useSave';
import { handBack } from '@/lib/actions/territories';
import type { Instant } from '@/lib/basics/instants';
import { formatDate } from '@/lib/format/dates';
import type { Territory } from '@/lib/records/types';
import { ask, closeSheet } from '@/lib/stores/overlay.store';

import { useExport } from './useExport';

/** Shares the page, and changes the territory only on the user's word: the phone cannot tell if it was sent. */
export function useHandBack({ id, name }: Territory): (returnedAt: Instant) => Promise<void> {
  const exportRecords = useExport();
  const save = useSave();

  return async (returnedAt) => {
    if (!(await exportRecords('pdf', { territoryId: id, contents: 'no_notes', returnedAt }))) return;
    closeSheet();
    const choice = await ask({
      title: `Archive ${name}?`,
      message: `It will show as returned on ${formatDate(returnedAt)}. Its history is kept, and its return visits stay in your list.`,
      answers: [
        { label: 'Archive', value: { archive: true } },
        { label: 'Only mark as returned', value: { archive: false } },
      ],
      dismissLabel: 'Not now',
    });
    if (!choice) return;
    const done = choice.archive ? 'Territory archived' : 'Marked as returned';
    await save(handBack(id, returnedAt, choice), { subject: name, done });
  };
}
