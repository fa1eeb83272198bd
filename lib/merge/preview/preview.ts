import type { Steps } from '@/lib/basics/steps';
import type { ChoiceKind } from '@/lib/merge/request';

import { choicesOf, deletedRecordsOf, type Choice, type DeletedRecord } from './choices';
import { flagNewsOf } from './flags';
import { noticesOf } from './notices';
import type { Outcome } from './outcome';
import { summaryOf } from './summary';

/** What a merge would do, in the user's words. */
export interface Preview {
  /** "North 4: 12 new visits on Elm Street". */
  summary: string[];
  doNotCalls: string[];
  notices: ReturnType<typeof noticesOf>;
  choices: Record<ChoiceKind, Choice[]>;
  /** Deleted on the other device and still here. The user must say whether to delete or keep them. */
  deletedElsewhere: DeletedRecord[];
}

export function* previewOf(outcome: Outcome): Steps<Preview> {
  const summary = yield* summaryOf(outcome);
  const notices = noticesOf(outcome);
  yield 1;
  const deleted = deletedRecordsOf(outcome);
  return {
    summary,
    notices,
    doNotCalls: flagNewsOf(outcome),
    choices: choicesOf(outcome, deleted),
    deletedElsewhere: deleted.filter(({ isHere }) => isHere),
  };
}
