import { groupBy } from '@/lib/basics/groupBy';
import { formatDateTime } from '@/lib/format/dates';
import { shortened } from '@/lib/format/shortened';
import { counted, describeCounts, LEAD_LABELS, listed } from '@/lib/format/words';
import { draftsOf } from '@/lib/merge/drafts';
import type { Match, Offer } from '@/lib/merge/matching/Level';
import { choiceKey, type ChoiceKind } from '@/lib/merge/request';
import { wasCleared } from '@/lib/merge/values/othersCopies';
import { houseLabel } from '@/lib/places/address';
import { fieldOf } from '@/lib/records/fields/table';
import { fieldsOf, PARENT_COLLECTION } from '@/lib/records/tree';
import type { House, ReturnVisit } from '@/lib/records/types';

import { afterMerge, nameOf, type Outcome } from './outcome';

/** A switch in the preview. It is off until its key is among the answers. */
export interface Choice {
  key: string;
  label: string;
  detail?: string;
}

export interface DeletedRecord {
  id: string;
  name: string;
  /** What lies beneath it, if anything does. */
  detail?: string;
  isHere: boolean;
}

/** The topmost of what either side has deleted. What was forgotten is never listed. */
export function deletedRecordsOf(outcome: Outcome): DeletedRecord[] {
  const affected = outcome.notable.filter(({ deletedWith, fate }) => deletedWith && fate !== 'forgotten');
  return [...groupBy(affected, ({ deletedWith }) => deletedWith as Match)].map(([top, all]) => {
    const beneath = groupBy(
      all.filter((match) => match !== top),
      ({ collection }) => collection,
    );
    const counts = describeCounts((collection) => beneath.get(collection)?.length ?? 0, '');
    const people = beneath
      .get('returnVisits')
      ?.map(({ merged }) => `“${(merged as ReturnVisit).personLabel}”`);
    const drafts = all.flatMap((match) => draftsOf(match, outcome.merging.records)).length;
    const sentences = [
      counts && `With ${counts}.`,
      people && `You call on ${listed(people)} there.`,
      drafts > 0 && `Holds ${counted(drafts, 'unsaved note')}.`,
    ];
    return {
      id: top.merged.id,
      name: nameOf(outcome, top.merged),
      detail: sentences.filter(Boolean).join(' ') || undefined,
      isHere: top.local.length > 0,
    };
  });
}

function describeValue(outcome: Outcome, { collection }: Match, { field, theirs }: Offer): string {
  const value = fieldsOf(theirs)[field];
  const above = PARENT_COLLECTION[collection];
  const { kind } = fieldOf(collection, field);
  if (field === 'doNotCall') return 'cleared';
  if (kind === 'flag') return value ? 'yes' : 'no';
  if (value === undefined || value === '') return 'removed';
  if (kind === 'parent' && above) return nameOf(outcome, afterMerge(outcome, above, String(value)));
  if (kind === 'instant') return formatDateTime(String(value), outcome.merging.now);
  if (kind === 'number') return 'moved';
  if (field === 'reminderLeadMin') return LEAD_LABELS[(theirs as ReturnVisit).reminderLeadMin];
  if (kind === 'choice') return String(value).replace(/_/g, ' ');
  return `“${'streetId' in theirs && field === 'number' ? houseLabel(theirs) : shortened(String(value))}”`;
}

function offersOf(outcome: Outcome): Choice[] {
  const offers = new Map<string, Choice>();
  for (const match of outcome.notable.filter(({ offers: made, fate }) => made && fate === 'stays')) {
    const { collection, local, merged, parent } = match;
    for (const offer of match.offers ?? []) {
      const { key, field } = offer;
      const isOrder = field === 'sortIndex';
      const name = nameOf(outcome, (isOrder ? parent?.merged : local[0]) ?? merged);
      offers.set(key, {
        key,
        label: `${name}: ${isOrder ? `Order of ${collection}` : fieldOf(collection, field).label}`,
        detail: `In their file: ${describeValue(outcome, match, offer)}`,
      });
    }
  }
  return [...offers.values()];
}

export function choicesOf(outcome: Outcome, deleted: readonly DeletedRecord[]): Record<ChoiceKind, Choice[]> {
  const { levels, merging } = outcome;
  return {
    decline: (levels.houses.matches() as Match<House>[]).flatMap(({ local, merged }) => {
      if (merging.source !== 'others' || !local.some(wasCleared)) return [];
      const key = choiceKey('decline', merged.id);
      return merged.doNotCall || merging.chosen.has(key)
        ? { key, label: `Decline ${nameOf(outcome, merged)}` }
        : [];
    }),
    separate: levels.territories
      .matches()
      .flatMap(({ hasNamesake, local: [own] }) =>
        hasNamesake && own
          ? { key: choiceKey('separate', own.id), label: `Keep ${nameOf(outcome, own)} separate` }
          : [],
      ),
    take: offersOf(outcome),
    restore: deleted
      .filter(({ isHere }) => !isHere)
      .map(({ id, name, detail }) => ({ key: choiceKey('restore', id), label: `Restore ${name}`, detail })),
  };
}
