import { latestOf, strictlyAfter, type Instant } from '@/lib/basics/instants';
import { chain } from '@/lib/changes/chain';
import type { Action } from '@/lib/changes/changeSet';
import { InputError, type FieldProblems } from '@/lib/records/limits';
import { mustGet } from '@/lib/records/records';
import type { Visit } from '@/lib/records/types';

import { clearDoNotCall, dateDoNotCall, setDoNotCall, type FlagChoices } from './doNotCall';
import { overtakeFutureDates } from './futureDates';
import { clearDateForCall } from './returnVisits';
import { storedTexts, textProblems, type TextsOf } from './texts';

/** With no `at`, a new visit is dated now and an edited one keeps its instant. */
export type VisitInput = Partial<Pick<Visit, 'outcome' | 'at' | 'byLetter'> & TextsOf<'visits'>>;

export function visitProblems(input: VisitInput, now: Instant): FieldProblems {
  return {
    outcome: input.outcome ? undefined : 'Choose an outcome',
    at: input.at !== undefined && input.at > now ? 'A visit cannot be in the future' : undefined,
    ...textProblems('visits', input),
  };
}

/** Throws unless the input can be saved. */
export function checkedVisit(
  input: VisitInput,
  now: Instant,
): Pick<Visit, 'outcome' | 'byLetter'> & TextsOf<'visits'> {
  const { outcome } = input;
  const problems = visitProblems(input, now);
  if (!outcome || Object.values(problems).some(Boolean)) throw new InputError(problems);
  const byLetter = (outcome === 'literature_left' && input.byLetter) || undefined;
  return { outcome, byLetter, ...storedTexts('visits', input) };
}

/** With a `returnVisitId` it is a call on that person, which clears their next date. */
export function logVisit(
  houseId: string,
  input: VisitInput & Partial<Pick<Visit, 'id' | 'returnVisitId'>>,
  choices?: FlagChoices,
): Action {
  return (records, context) => {
    const { returnVisitId, at = context.now } = input;
    const sameInstant = records.childrenOf('visits', houseId).filter((visit) => visit.at === at);
    const visit: Visit = {
      id: input.id ?? context.newId(),
      houseId,
      returnVisitId,
      at,
      ...checkedVisit(input, context.now),
      // Of two visits at one instant, the one entered later decides the status.
      createdAt: strictlyAfter(latestOf(sameInstant.map(({ createdAt }) => createdAt)), context.now),
    };
    return chain(
      overtakeFutureDates(houseId, at),
      () => ({ put: { visits: [visit] } }),
      visit.outcome === 'do_not_call' && setDoNotCall(houseId, choices, at),
      returnVisitId !== undefined && clearDateForCall(returnVisitId),
    )(records, context);
  };
}

export function editVisit(id: string, input: VisitInput, choices: FlagChoices = {}): Action {
  return (records, context) => {
    const before = mustGet(records, 'visits', id);
    const movedTo = input.at === before.at ? undefined : input.at;
    const checked = checkedVisit({ ...before, ...input, at: movedTo }, context.now);
    const after: Visit = { ...before, ...checked, at: movedTo ?? before.at };
    const house = mustGet(records, 'houses', before.houseId);

    let flagChange: Action | undefined;
    if (after.outcome !== 'do_not_call')
      flagChange = choices.clearFlag ? clearDoNotCall(house.id) : undefined;
    else if (before.outcome !== 'do_not_call') flagChange = setDoNotCall(house.id, choices, after.at);
    else if (movedTo && house.doNotCallSince === before.at) flagChange = dateDoNotCall(house.id, movedTo);
    return chain(() => ({ put: { visits: [after] } }), flagChange)(records, context);
  };
}

export function deleteVisit(id: string, { clearFlag }: FlagChoices = {}): Action {
  return (records, context) => {
    const { houseId } = mustGet(records, 'visits', id);
    return chain(() => ({ remove: { visits: [id] } }), clearFlag && clearDoNotCall(houseId))(
      records,
      context,
    );
  };
}
