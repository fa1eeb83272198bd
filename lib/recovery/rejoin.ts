import { within, type Steps } from '@/lib/basics/steps';
import type { ActionContext } from '@/lib/changes/changeSet';
import { RecordIndex } from '@/lib/changes/RecordIndex';
import { readFile } from '@/lib/exchange/import/readFile';
import { mergeRecords } from '@/lib/merge/mergeRecords';
import type { Source } from '@/lib/merge/request';
import type { Settings } from '@/lib/records/preferences';
import type { Records } from '@/lib/records/records';
import { DEFAULT_SETTINGS, settingsOf } from '@/lib/records/settings';
import { fieldsOf } from '@/lib/records/tree';
import type { RecordLists } from '@/lib/records/types';
import type { Part } from '@/lib/storage/layout';
import type { Loss } from '@/lib/storage/readStore';

import { salvage } from './salvage';

// Both merge as the user's own file would. Nobody can be asked about deletions here, so nothing is deleted.

function* merged(
  records: Records,
  source: Source,
  incoming: Partial<RecordLists>,
  context: ActionContext,
): Steps<Records> {
  const result = RecordIndex.copyOf(records);
  const { changes } = yield* mergeRecords(result, { source, incoming, answers: {} }, context);
  result.apply(changes);
  return result;
}

/** Older settings fill in those that have not been chosen since. */
function filledIn(records: Records, older: Partial<Settings> | undefined): Settings[] {
  const chosen = Object.entries(settingsOf(records)).filter(
    ([name, value]) => value !== fieldsOf(DEFAULT_SETTINGS)[name],
  );
  return older ? [{ ...DEFAULT_SETTINGS, ...older, ...Object.fromEntries(chosen) }] : [];
}

/** The records that the user carried on with, and those of parts that can be read again. Nothing is written. */
export function withRevivedParts(
  records: Records,
  parts: readonly Part[],
  context: ActionContext,
): Steps<Records> {
  const { lists } = salvage(parts, context, records);
  return merged(
    records,
    'unreadParts',
    { ...lists, settings: filledIn(records, lists.settings[0]) },
    context,
  );
}

/** What the store still held, which may be newer, and the safety copy. Nothing is written. */
export function* withSafetyCopy(
  { readable, losses }: { readable: Records; losses: readonly Loss[] },
  text: string,
  context: ActionContext,
): Steps<Records> {
  const { lists, settings } = yield* within(0, 0.5, readFile(text));
  // If the store's own drafts were read, any others in the copy have been saved or discarded since.
  const drafts = losses.some(({ collection = 'drafts' }) => collection === 'drafts') ? lists.drafts : [];
  const incoming = { ...lists, drafts, settings: filledIn(readable, settings) };
  return yield* within(0.5, 1, merged(readable, 'copy', incoming, context));
}
