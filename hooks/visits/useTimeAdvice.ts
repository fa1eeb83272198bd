import { useNow } from '@/hooks/clock/useClock';
import { useRecords } from '@/hooks/records/useRecords';
import { saveVisit, type VisitEntry } from '@/lib/actions/saveVisit';
import { visitProblems } from '@/lib/actions/visits';
import { currentInstant, type Instant } from '@/lib/basics/instants';
import { placeOf } from '@/lib/places/address';
import { FIELDS } from '@/lib/records/fields/table';
import { momentOf } from '@/lib/records/futureDates';
import { backDatingHint, staleTimeWarning } from '@/lib/visits/forecasts';
import type { VisitTarget } from '@/lib/visits/target';

interface TimeAdvice {
  error: string | undefined;
  hint: string | undefined;
  stale: ReturnType<typeof staleTimeWarning>;
}

/** What there is to say about the time in a visit's form. */
export function useTimeAdvice(
  target: VisitTarget,
  { input, callAgain }: VisitEntry,
  at: Instant,
): TimeAdvice {
  const { houseId, visit } = target;
  const now = useNow();
  const error = visitProblems({ at: input.at }, currentInstant()).at;
  // Without the texts, which may be unfit to save yet and have no say in the status.
  const saving = saveVisit(target, {
    input: { at: input.at, outcome: input.outcome ?? 'conversation' },
    callAgain: callAgain && { personLabel: FIELDS.returnVisits.personLabel.fallback },
  });
  const mayChangeStatus = input.at !== undefined || input.outcome !== visit?.outcome;
  const hint = useRecords((records) =>
    mayChangeStatus && !error && at < momentOf(placeOf(records, houseId).territory)
      ? backDatingHint(records, houseId, saving, currentInstant())
      : undefined,
  );
  const stale = useRecords((records) => (visit ? undefined : staleTimeWarning(records, houseId, at, now)));
  return { error, hint, stale };
}
