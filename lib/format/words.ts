import type { HouseSummary } from '@/lib/doors/status';
import { TREE_COLLECTIONS, type TreeCollection } from '@/lib/records/tree';
import type { HouseStatus, LeadMinutes, Outcome } from '@/lib/records/types';
import type { WalkingOrder } from '@/lib/records/walk';

export const OUTCOME_LABELS: Record<Outcome, string> = {
  conversation: 'Conversation',
  literature_left: 'Literature left',
  not_at_home: 'Not at home',
  not_interested: 'Not interested',
  do_not_call: 'Do not call',
};

export const STATUS_LABELS: Record<HouseStatus, string> = {
  unvisited: 'Unvisited',
  not_at_home: 'Not at home',
  contacted: 'Contacted',
  return_visit: 'Return visit',
  do_not_call: 'Do not call',
};

export const SIDE_LABELS: Record<WalkingOrder['side'], string> = {
  both: 'Both sides',
  odd: 'Odd',
  even: 'Even',
};

export const LEAD_LABELS: Record<`${LeadMinutes}`, string> = {
  0: 'At the time',
  60: '1 hour before',
  1440: '1 day before',
};

export const RECORD_NOUNS: Record<TreeCollection, [one: string, many?: string]> = {
  territories: ['territory', 'territories'],
  streets: ['street'],
  houses: ['house'],
  returnVisits: ['return visit'],
  visits: ['visit'],
};

const wholeNumbers = new Intl.NumberFormat('en');

export function formatCount(count: number): string {
  return wholeNumbers.format(count);
}

/** "1 house" or "1,200 houses". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

export function countedRecords(count: number, collection: TreeCollection): string {
  return counted(count, ...RECORD_NOUNS[collection]);
}

/** "a, b and c". */
export function listed(items: readonly string[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}

/** With more than `most` items, "a, b and 6 more". */
export function listedInShort(items: readonly (string | number)[], most: number): string {
  const named = items.slice(0, items.length > most ? most - 1 : most).map(String);
  const rest = items.length - named.length;
  return listed(rest > 0 ? [...named, `${formatCount(rest)} more`] : named);
}

/** The chip's text, such as "Not at home ×2". */
export function statusLabel({
  status,
  notAtHomeCount,
}: Pick<HouseSummary, 'status' | 'notAtHomeCount'>): string {
  return status === 'not_at_home' ? `${STATUS_LABELS[status]} ×${notAtHomeCount}` : STATUS_LABELS[status];
}

/** "7 Elm Street: not at home". */
export function loggedMessage(address: string, outcome: Outcome): string {
  return `${address}: ${OUTCOME_LABELS[outcome].toLowerCase()}`;
}

/** A house's number leaves the phone even when notes are off. */
export const HOUSE_NUMBER_HINT = 'Describe the house, not the person';

export const FLAG_WARNING = 'This house is marked do not call';

/** "1 territory, 4 streets and 84 houses", leaving out the kinds that number none. */
export function describeCounts(
  countOf: (collection: TreeCollection) => number,
  ifNone = 'no records',
): string {
  const present = TREE_COLLECTIONS.filter((collection) => countOf(collection) > 0);
  return listed(present.map((collection) => countedRecords(countOf(collection), collection))) || ifNone;
}
