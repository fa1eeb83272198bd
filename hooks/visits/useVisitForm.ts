import { useState } from 'react';

import { useForm, type Form } from '@/hooks/forms/useForm';
import { goBack } from '@/hooks/navigation/go';
import { useFlagQuestions } from '@/hooks/places/useFlagQuestions';
import { useRecords } from '@/hooks/records/useRecords';
import { useSave } from '@/hooks/records/useSave';
import { checkedVisit, deleteVisit, editVisit, logVisit } from '@/lib/actions/visits';
import { currentInstant } from '@/lib/basics/instants';
import { loggedMessage } from '@/lib/format/words';
import { addressOf } from '@/lib/places/address';
import { hasNotes } from '@/lib/records/privacy';
import type { Outcome, ReturnVisit, Visit } from '@/lib/records/types';
import type { Receipt } from '@/lib/storage/repository';
import { confirm } from '@/lib/stores/overlay.store';

export interface VisitTarget {
  houseId: string;
  /** The visit to edit. */
  visit?: Visit;
  /** The person whom a new visit is a call on. */
  person?: ReturnVisit;
}

interface VisitValues extends Pick<Visit, 'at' | 'notes' | 'interests' | 'requests'> {
  outcome: Outcome | '';
}

interface VisitFormState {
  form: Form<VisitValues>;
  submit: (after: (receipt: Receipt) => void) => Promise<void>;
  remove: (visit: Visit) => Promise<void>;
}

export function useVisitForm({ houseId, visit, person }: VisitTarget): VisitFormState {
  const address = useRecords((records) => addressOf(records, houseId));
  const { beforeOutcomeChange } = useFlagQuestions();
  const save = useSave();
  const [openedAt] = useState(currentInstant);
  const { outcome = '', at = openedAt, notes = '', interests = '', requests = '' } = visit ?? {};
  const form = useForm<VisitValues>({
    form: 'visit',
    ownerId: visit?.id ?? person?.id ?? houseId,
    initial: { outcome, at, notes, interests, requests },
    picked: ['at'],
    incidental: ['outcome'],
    remembered: visit ? [] : ['at'],
  });

  const submit: VisitFormState['submit'] = (after) =>
    form.submit(async () => {
      const { values } = form;
      const input = {
        ...values,
        outcome: values.outcome || undefined,
        at: values.at === visit?.at ? undefined : values.at,
      };
      const checked = checkedVisit(input, currentInstant());
      const choices = await beforeOutcomeChange(houseId, visit?.outcome, checked.outcome);
      return (
        choices && {
          action: visit
            ? editVisit(visit.id, input, choices)
            : logVisit(houseId, { ...input, returnVisitId: person?.id }, choices),
          subject: address,
          done: visit ? `${address}: visit updated` : loggedMessage(address, checked.outcome),
          after,
        }
      );
    });

  const remove: VisitFormState['remove'] = async (doomed) => {
    const message = 'Its notes are deleted with it.';
    if (
      hasNotes(doomed) &&
      !(await confirm({ title: 'Delete this visit?', message, label: 'Delete', destructive: true }))
    )
      return;
    const choices = await beforeOutcomeChange(houseId, doomed.outcome, undefined);
    if (!choices) return;
    goBack();
    await save(deleteVisit(doomed.id, choices), { subject: address, done: `${address}: visit deleted` });
  };

  return { form, submit, remove };
}
