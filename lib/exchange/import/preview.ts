import { fieldsOf, type TreeCollection, type TreeRecord } from '@/lib/records/tree';
import type { House, Territory } from '@/lib/records/types';

import { FREE_TEXT_FIELDS, MARKER_LABEL } from '../format';
import type { Match } from './LevelMerge';

export const NOTICES = [
  'flagCleared',
  'textReplaced',
  'textRemoved',
  'campaignRestarted',
  'arrivesArchived',
  'joined',
] as const;
export type NoticeKind = (typeof NOTICES)[number];

export const EFFECTS = ['added', 'updated', 'unchanged'] as const;
export type Effect = (typeof EFFECTS)[number];

/** What an import would do, for the user to confirm. */
export interface Preview {
  counts: Record<TreeCollection, Record<Effect, number>>;
  /** For each thing that deserves a second look, the places where it happens. */
  notices: Partial<Record<NoticeKind, Set<string>>>;
  /** Records left out because they, or something above them, were deleted on this phone. */
  keptOut: number;
}

export function effectOf({ merged, local }: Match): Effect {
  if (local.length === 0) return 'added';
  return local.length === 1 && local[0] === merged ? 'unchanged' : 'updated';
}

/** The phone's free text that gives way, by field: to other text, or to a later erasure. */
export function outgoingText(
  own: TreeRecord,
  merged: TreeRecord,
  how: 'replaced' | 'removed',
): [string, string][] {
  return FREE_TEXT_FIELDS.flatMap((field) => {
    const before = fieldsOf(own)[field] as string | undefined;
    const after = fieldsOf(merged)[field];
    const givesWay = before && before !== after && !(field === 'personLabel' && before === MARKER_LABEL);
    return givesWay && (after === '') === (how === 'removed') ? [[field, before]] : [];
  });
}

export function noticesOf(collection: TreeCollection, { merged, local }: Match): NoticeKind[] {
  const notices: NoticeKind[] = [];
  if ((merged as Territory).archived && !local.some((own) => (own as Territory).archived))
    notices.push('arrivesArchived');
  for (const own of local) {
    if ((own as House).doNotCall && !(merged as House).doNotCall) notices.push('flagCleared');
    if (outgoingText(own, merged, 'replaced').length > 0) notices.push('textReplaced');
    if (outgoingText(own, merged, 'removed').length > 0) notices.push('textRemoved');
    if ((own as Territory).campaignStartedAt !== (merged as Territory).campaignStartedAt)
      notices.push('campaignRestarted');
    if (collection !== 'streets' && own.formerIds !== merged.formerIds) notices.push('joined');
  }
  return notices;
}

export function totalOf({ counts }: Preview, effect: Effect): number {
  return Object.values(counts).reduce((sum, count) => sum + count[effect], 0);
}
