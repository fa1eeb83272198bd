import { chain } from '@/lib/changes/chain';
import type { Action } from '@/lib/changes/changeSet';
import type { VisitTarget } from '@/lib/visits/target';
import { hasRepeatedValue, withRecentVisit } from '@/lib/visits/recentValues';

import type { FlagChoices } from './doNotCall';
import { addReturnVisit, editReturnVisit, type ReturnVisitInput } from './returnVisits';
import { changeSettings } from './settings';
import { editVisit, logVisit, type VisitInput } from './visits';

/** All that the visit form holds. */
export interface VisitEntry {
  input: VisitInput;
  /** Someone met at this visit, to be called on again. */
  callAgain?: Pick<ReturnVisitInput, 'personLabel' | 'nextTopic' | 'nextVisitAt'>;
  /** A new "Next time" for the person called on. */
  nextTopic?: string;
}

/** One save, so that a visit and the return visit that it led to are stored, and undone, together. */
export function saveVisit(
  { houseId, visit, person }: VisitTarget,
  { input, callAgain, nextTopic }: VisitEntry,
  choices?: FlagChoices,
): Action {
  return (records, context) => {
    const id = visit?.id ?? context.newId();
    const { interests, requests } = input;
    return chain(
      visit
        ? editVisit(id, input, choices)
        : logVisit(houseId, { ...input, id, returnVisitId: person?.id }, choices),
      callAgain && addReturnVisit(houseId, { interests, requests, ...callAgain }, id),
      person && nextTopic !== undefined && editReturnVisit(person.id, { nextTopic }),
      hasRepeatedValue(input) && changeSettings({ recentVisitIds: withRecentVisit(records, id) }),
    )(records, context);
  };
}
