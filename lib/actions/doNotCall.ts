import { startOfDay } from 'date-fns/startOfDay';

import { toInstant, type Instant } from '@/lib/basics/instants';
import { chain } from '@/lib/changes/chain';
import type { Action } from '@/lib/changes/changeSet';
import { mustGet } from '@/lib/records/records';
import { activeReturnVisits } from '@/lib/returnVisits/due';

import { closeReturnVisit } from './returnVisits';

/** The user's answers to the questions that setting or losing a do-not-call raises. */
export interface FlagChoices {
  closeReturnVisits?: boolean;
  clearFlag?: boolean;
}

export function setDoNotCall(
  houseId: string,
  { closeReturnVisits }: FlagChoices = {},
  since?: Instant,
): Action {
  return (records, context) => {
    const house = mustGet(records, 'houses', houseId);
    const doNotCallSince = (house.doNotCall ? house.doNotCallSince : undefined) ?? since ?? context.now;
    const toClose = closeReturnVisits ? activeReturnVisits(records, houseId) : [];
    const flagging: Action = () => ({
      put: { houses: [{ ...house, doNotCall: true, doNotCallSince }] },
      // Being asked again must outrank a clearing made meanwhile on another device.
      restated: { [houseId]: ['doNotCall'] },
    });
    return chain(flagging, ...toClose.map(({ id }) => closeReturnVisit(id)))(records, context);
  };
}

export function clearDoNotCall(houseId: string): Action {
  return (records) => ({
    put: {
      houses: [{ ...mustGet(records, 'houses', houseId), doNotCall: false, doNotCallSince: undefined }],
    },
  });
}

export function flagDateProblem(since: Instant, now: Instant): string | undefined {
  return toInstant(startOfDay(since)) > now ? 'That date is in the future' : undefined;
}

export function dateDoNotCall(houseId: string, doNotCallSince: Instant): Action {
  return (records) => ({ put: { houses: [{ ...mustGet(records, 'houses', houseId), doNotCallSince }] } });
}
