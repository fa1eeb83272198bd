import { useRepository } from '@/hooks/records/useRepository';
import { useSave } from '@/hooks/records/useSave';
import { closeReturnVisit } from '@/lib/actions/returnVisits';
import { personPart } from '@/lib/exchange/export/parts';
import { ask, closeSheet } from '@/lib/stores/overlay.store';

import { useShare } from './useShare';

/** Shares one person as a file, and then offers to close them here. */
export function useHandOver(id: string): (options: { withCalls: boolean }) => Promise<void> {
  const repository = useRepository();
  const { shareFile } = useShare();
  const save = useSave();

  return async (options) => {
    if (!(await shareFile(personPart(repository.records, id, options), 'json', { contents: 'person' })))
      return;
    closeSheet();
    const person = repository.records.get('returnVisits', id);
    if (person?.state !== 'active') return;
    const closes = await ask({
      title: `Close “${person.personLabel}” here?`,
      message: 'If the file has gone, they can move to Closed, with no more reminders. Their history stays.',
      answers: [{ label: 'Close return visit', value: true }],
      dismissLabel: 'Keep open',
    });
    if (closes)
      await save(closeReturnVisit(id), { subject: person.personLabel, done: 'Return visit closed' });
  };
}
