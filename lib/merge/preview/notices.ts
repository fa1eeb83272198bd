import { groupBy } from '@/lib/basics/groupBy';
import { nameKey } from '@/lib/basics/text';
import { formatDateTime } from '@/lib/format/dates';
import { newlyForgottenAt } from '@/lib/merge/forgetting';
import { placeKey } from '@/lib/merge/matching/byName';
import type { Match } from '@/lib/merge/matching/Level';
import { hasSameValues } from '@/lib/merge/values/rank';
import { DATE_FIELD } from '@/lib/records/futureDates';
import { fieldsOf, parentIdOf, type TreeRecord } from '@/lib/records/tree';
import { EARLIER_VERSION, type Draft } from '@/lib/records/types';

import { afterMerge, nameOf, type Outcome } from './outcome';

export const NOTICES = [
  'forgotten',
  'futureDate',
  'textReplaced',
  'campaignRestarted',
  'archived',
  'sameLabel',
  'sameName',
] as const;
export type NoticeKind = (typeof NOTICES)[number];

/** One record from each set of siblings that the merge leaves with the same name. */
function twinsAmong(
  matches: readonly Match[],
  keyOf: (record: TreeRecord) => string | undefined,
): TreeRecord[] {
  const families = groupBy(
    matches.filter(({ fate }) => fate === 'stays'),
    ({ collection, merged }) => parentIdOf(collection, merged),
  );
  return [...families.values()].flatMap((siblings) => {
    if (siblings.length === 1 || siblings.every(({ local, merged }) => local[0] === merged)) return [];
    const byName = groupBy(siblings, ({ merged }) => keyOf(merged));
    if (byName.size === siblings.length) return [];
    return [...byName].flatMap(([key, twins]) => {
      if (key === undefined || twins.length === 1) return [];
      const wasHere = ({ collection, local, merged }: Match): boolean =>
        local.some(
          (own) => keyOf(own) === key && parentIdOf(collection, own) === parentIdOf(collection, merged),
        );
      return twins.find((twin) => !wasHere(twin))?.merged ?? [];
    });
  });
}

function isNewValue({ local, merged }: Match, field: string): boolean {
  for (const own of local) if (hasSameValues(own, merged, [field])) return false;
  return true;
}

/** For each thing that deserves a second look, the places where it happens. */
export function noticesOf(outcome: Outcome): Partial<Record<NoticeKind, Set<string>>> {
  const { levels, notable, changes, merging } = outcome;
  const notices: ReturnType<typeof noticesOf> = {};
  const note = (kind: NoticeKind, record: TreeRecord, more = ''): void => {
    (notices[kind] ??= new Set()).add(nameOf(outcome, record) + more);
  };
  const placeOf = (record: TreeRecord): TreeRecord =>
    'houseId' in record ? afterMerge(outcome, 'houses', record.houseId) : record;
  const losers = new Set<string>();
  for (const { collection, before, after } of changes)
    if (collection === 'drafts' && !before && (after as Draft).form === EARLIER_VERSION)
      losers.add((after as Draft).ownerId);

  for (const match of notable) {
    const { collection, local, merged, fate } = match;
    if (local.length > 0) {
      if (fate === 'forgotten' || newlyForgottenAt(match)) note('forgotten', placeOf(merged));
      if (losers.has(merged.id)) note('textReplaced', merged);
    }
    const dateField = DATE_FIELD[collection];
    if (fate !== 'stays' || !dateField) continue;
    const date = fieldsOf(merged)[dateField] as string;
    if (date > merging.now && isNewValue(match, dateField))
      note(
        'futureDate',
        placeOf(merged),
        `: ${'at' in merged ? 'visit' : 'campaign'} of ${formatDateTime(date)}`,
      );
    if (!('archived' in merged)) continue;
    if (local.length > 0 && isNewValue(match, dateField)) note('campaignRestarted', merged);
    if (merged.archived && isNewValue(match, 'archived')) note('archived', merged);
  }

  const labelKey = (person: TreeRecord): string => nameKey(fieldsOf(person).personLabel as string);
  for (const person of twinsAmong(levels.returnVisits.matches(), labelKey)) note('sameLabel', person);
  for (const level of [levels.territories, levels.streets, levels.houses])
    for (const place of twinsAmong(level.matches(), placeKey)) note('sameName', place);
  return notices;
}
