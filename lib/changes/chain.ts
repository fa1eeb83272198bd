import type { Action } from './changeSet';
import { resolveChanges } from './resolveChanges';
import { StagedRecords } from './StagedRecords';

/** Several actions as one save. Each sees the records as the one before left them. */
export function chain(...actions: (Action | false | undefined)[]): Action {
  return (records, context) => {
    const staged = new StagedRecords(records);
    for (const action of actions)
      if (action) staged.apply(resolveChanges(staged, action(staged, context), context.now));
    return { resolved: staged.changes() };
  };
}
