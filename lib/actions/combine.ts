import type { Action, ChangeSet } from '@/lib/records/changeSet';

function joinLists<Lists extends Readonly<Record<string, readonly unknown[]>>>(
  all: (Lists | undefined)[],
): Lists {
  const joined: Record<string, readonly unknown[]> = {};
  for (const lists of all) {
    for (const name in lists) joined[name] = (joined[name] ?? []).concat(lists[name] ?? []);
  }
  return joined as Lists;
}

/** If two sets put the same record, the later one is stored. */
export function combine(...sets: (ChangeSet | false | undefined)[]): ChangeSet {
  const present = sets.filter((set) => !!set);
  return {
    put: joinLists(present.map(({ put }) => put)),
    remove: joinLists(present.map(({ remove }) => remove)),
    restated: joinLists(present.map(({ restated }) => restated)),
  };
}

/** Several actions as one save. */
export function together(...actions: Action[]): Action {
  return (records, context) => combine(...actions.map((action) => action(records, context)));
}
