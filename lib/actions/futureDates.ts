import type { Instant } from '@/lib/basics/instants';
import type { Action } from '@/lib/changes/changeSet';
import { placeOf } from '@/lib/places/address';
import { subtreeOf } from '@/lib/records/descendants';
import { countedFrom, momentOf } from '@/lib/records/futureDates';
import type { Territory, Visit } from '@/lib/records/types';

function countBefore(
  time: Instant | undefined,
  territories: readonly Territory[],
  visits: readonly Visit[],
): Action {
  return (_records, { now }) => {
    const isAhead = (record: Territory | Visit): boolean => momentOf(record) > now;
    return {
      // No field is edited, so there is nothing to stamp.
      kind: 'verbatim',
      put: {
        territories: territories
          .filter(isAhead)
          .map((record) => countedFrom('territories', record, time ?? now)),
        visits: visits.filter(isAhead).map((record) => countedFrom('visits', record, time ?? now)),
      },
    };
  };
}

/** For a visit about to be logged at this time, which must count even if the clock was once ahead. */
export function overtakeFutureDates(houseId: string, at: Instant): Action {
  return (records, context) =>
    countBefore(
      at,
      [placeOf(records, houseId).territory],
      records.childrenOf('visits', houseId),
    )(records, context);
}

/** For a campaign about to start, which must leave every visit so far behind. */
export function leaveFutureVisitsBehind(territoryId: string): Action {
  return (records, context) =>
    countBefore(undefined, [], subtreeOf(records, 'territories', territoryId).visits)(records, context);
}
