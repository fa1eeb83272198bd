import type { Instant } from '@/lib/basics/instants';
import type { Action } from '@/lib/changes/changeSet';
import { resolveChanges } from '@/lib/changes/resolveChanges';
import { StagedRecords } from '@/lib/changes/StagedRecords';
import { houseSummary, isToDo, type HouseSummary } from '@/lib/doors/status';
import { formatDateTime } from '@/lib/format/dates';
import { OUTCOME_LABELS, statusLabel } from '@/lib/format/words';
import { addressOf } from '@/lib/places/address';
import { orderedVisits } from '@/lib/places/order';
import { momentOf } from '@/lib/records/futureDates';
import type { Records } from '@/lib/records/records';

// Words about what a save will do. They come from trying it, so they cannot drift from the status rules.

/** Longer than a conversation at a door and the typing after it. */
const STALE_AFTER_MS = 30 * 60_000;

function summaryAfter(records: Records, houseId: string, action: Action, now: Instant): HouseSummary {
  let made = 0;
  const staged = new StagedRecords(records);
  const changes = resolveChanges(records, action(records, { now, newId: () => `trial ${made++}` }), now);
  staged.apply(changes);
  return houseSummary(staged, houseId);
}

export function backDatingHint(records: Records, houseId: string, saving: Action, now: Instant): string {
  const after = statusLabel(summaryAfter(records, houseId, saving, now));
  return after === statusLabel(houseSummary(records, houseId))
    ? 'This is before the campaign began, so it will not change the status.'
    : `This is before the campaign began. The status will become “${after}”.`;
}

export function clearingMessage(records: Records, houseId: string, clearing: Action, now: Instant): string {
  const after = summaryAfter(records, houseId, clearing, now);
  const standing = isToDo(after.status)
    ? 'and be among the doors to do'
    : 'so it will not be among the doors to do';
  return `${addressOf(records, houseId)} will show as “${statusLabel(after)}”, ${standing}.`;
}

/** For a new visit's form that has lain open, or been kept as a draft, while time went on. */
export function staleTimeWarning(
  records: Records,
  houseId: string,
  at: Instant,
  now: Instant,
): { title: string; message: string | undefined } | undefined {
  const [newest] = orderedVisits(records, houseId);
  const since = newest && momentOf(newest) > at ? newest : undefined;
  if (!since && Date.parse(now) - Date.parse(at) < STALE_AFTER_MS) return undefined;
  return {
    title: `This draft is dated ${formatDateTime(at, now)}`,
    message:
      since && `“${OUTCOME_LABELS[since.outcome]}” was logged after that, and would stay the latest visit.`,
  };
}
