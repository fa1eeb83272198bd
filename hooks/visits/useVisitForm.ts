import { useState } from 'react';

import { useForm, type Form, type Submission } from '@/hooks/forms/useForm';
import { useFlagQuestions } from '@/hooks/places/useFlagQuestions';
import { useRecords } from '@/hooks/records/useRecords';
import { useRepository } from '@/hooks/records/useRepository';
import { returnVisitProblems } from '@/lib/actions/returnVisits';
import { saveVisit, type VisitEntry } from '@/lib/actions/saveVisit';
import { typedTexts, type TextsOf } from '@/lib/actions/texts';
import { checkedVisit, visitProblems } from '@/lib/actions/visits';
import { currentInstant, type Instant } from '@/lib/basics/instants';
import { loggedMessage } from '@/lib/format/words';
import { addressOf } from '@/lib/places/address';
import { refuseIfAny } from '@/lib/records/limits';
import type { Outcome, ReturnVisit } from '@/lib/records/types';
import { recentValues, type RepeatedField } from '@/lib/visits/recentValues';
import { personCalledOn, type VisitTarget } from '@/lib/visits/target';

export interface VisitValues extends Required<TextsOf<'visits'>> {
  outcome: Outcome | '';
  at: Instant;
  letter: 'on' | 'off';
  callAgain: 'on' | 'off';
  personLabel: string;
  nextTopic: string;
  nextVisitAt: Instant;
}

interface VisitFormState {
  form: Form<VisitValues>;
  entry: VisitEntry;
  address: string;
  /** Whom the visit is a call on. With nobody, the form offers "Call again". */
  calledOn: ReturnVisit | undefined;
  recent: Record<RepeatedField, string[]>;
  submit: (after: Submission['after']) => Promise<void>;
}

function toEntry(values: VisitValues, { visit, person }: VisitTarget, mayCallAgain: boolean): VisitEntry {
  const { outcome, at, letter, callAgain, personLabel, nextTopic, nextVisitAt, ...texts } = values;
  return {
    input: {
      ...texts,
      outcome: outcome || undefined,
      at: at === visit?.at ? undefined : at,
      byLetter: letter === 'on',
    },
    callAgain:
      mayCallAgain && callAgain === 'on'
        ? { personLabel, nextTopic, nextVisitAt: nextVisitAt || undefined }
        : undefined,
    nextTopic: person && nextTopic !== (person.nextTopic ?? '') ? nextTopic : undefined,
  };
}

export function useVisitForm(target: VisitTarget): VisitFormState {
  const { houseId, visit, person } = target;
  const { records } = useRepository();
  const address = useRecords(() => addressOf(records, houseId));
  // Fixed at opening, since saving "Call again" links the visit while the form is still on screen.
  const [calledOn] = useState(() => person ?? personCalledOn(records, visit));
  const [recent] = useState(() => recentValues(records, houseId));
  const [openedAt] = useState(currentInstant);
  const { beforeOutcomeChange, mayProceed } = useFlagQuestions();
  const form = useForm<VisitValues>({
    form: 'visit',
    ownerId: visit?.id ?? person?.id ?? houseId,
    initial: {
      ...typedTexts('visits', visit),
      outcome: visit?.outcome ?? '',
      at: visit?.at ?? openedAt,
      letter: visit?.byLetter ? 'on' : 'off',
      callAgain: 'off',
      personLabel: '',
      nextTopic: person?.nextTopic ?? '',
      nextVisitAt: '',
    },
    picked: ['at', 'nextVisitAt'],
    incidental: ['outcome', 'letter', 'callAgain'],
    remembered: visit ? [] : ['at'],
  });
  const entry = toEntry(form.values, target, !calledOn);

  const prepare = async (after: Submission['after']): Promise<Submission | undefined> => {
    const { input, callAgain } = entry;
    const now = currentInstant();
    refuseIfAny({ ...(callAgain && returnVisitProblems(callAgain)), ...visitProblems(input, now) });
    const { outcome } = checkedVisit(input, now);

    const choices = await beforeOutcomeChange(houseId, visit?.outcome, outcome);
    if (!choices) return undefined;
    const setsFlag = outcome === 'do_not_call' && outcome !== visit?.outcome;
    if (callAgain && !choices.clearFlag && !(await mayProceed(houseId, 'Add anyway', { setsFlag })))
      return undefined;

    const done = visit ? `${address}: visit updated` : loggedMessage(address, outcome);
    return {
      action: saveVisit(target, entry, choices),
      subject: address,
      done: callAgain ? `${done}, return visit added` : done,
      after,
    };
  };

  return { form, entry, address, calledOn, recent, submit: (after) => form.submit(() => prepare(after)) };
}
