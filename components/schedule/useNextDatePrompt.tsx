import { useRepository } from '@/hooks/records/useRepository';
import { useSave } from '@/hooks/records/useSave';
import { scheduleReturnVisit } from '@/lib/actions/returnVisits';
import type { Instant } from '@/lib/basics/instants';
import { addressOf } from '@/lib/places/address';
import type { ReturnVisit } from '@/lib/records/types';
import type { Receipt } from '@/lib/storage/repository';
import { openSheet } from '@/lib/stores/overlay.store';

import { NextDateSheet } from './NextDateSheet';

/** Asks when to call again. `person` is as they were before the call, which cleared their date. */
export function useNextDatePrompt(): (person: ReturnVisit, call: Receipt) => void {
  const { records } = useRepository();
  const save = useSave();

  return ({ id, houseId, nextVisitAt: cleared }, call) => {
    if (records.get('returnVisits', id)?.state !== 'active') return;
    const address = addressOf(records, houseId);
    const schedule = (next?: Instant): void =>
      void save(scheduleReturnVisit(id, next), {
        subject: `Next visit at ${address}`,
        done: `${address}: call logged`,
        follows: call,
      });
    openSheet({
      title: 'When is the next visit?',
      content: <NextDateSheet keepable={cleared} noDateLabel="Not now" onChoose={schedule} />,
      onDismiss: schedule,
    });
  };
}
