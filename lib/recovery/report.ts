import { groupBy } from '@/lib/basics/groupBy';
import { describeCounts, listed } from '@/lib/format/words';
import { isStandIn } from '@/lib/records/blanks';
import type { Records } from '@/lib/records/records';
import type { Collection } from '@/lib/records/types';
import type { Loss } from '@/lib/storage/readStore';

const KINDS: Record<Collection, string> = {
  territories: 'territories',
  streets: 'streets',
  houses: 'houses',
  returnVisits: 'return visits',
  visits: 'visits',
  settings: 'settings',
  drafts: 'unsaved notes',
  deleted: 'notes of what you deleted',
};

const OF_SOME: Record<Loss['cause'], string> = {
  refused: 'are missing, because the phone failed to read them. That may pass.',
  absent: 'are missing, because they are gone from the phone’s storage.',
  garbled: 'are missing, because their stored text is damaged.',
  field: 'have a damaged detail, which will be blank or guessed. The rest of each is whole.',
};

const OF_ALL: Record<Loss['cause'], string> = {
  refused: 'The phone failed to read the list of your records, so some may be missing. That may pass.',
  absent: 'The list of your records is gone from the phone’s storage, so any others are missing.',
  garbled: 'The list of your records is damaged, so some may be missing.',
  field: 'Some records have a damaged detail.',
};

/** What is missing and why, a sentence or two for each cause. */
export function describeLosses(losses: readonly Loss[]): string[] {
  if (losses.length === 0) return ['The phone would not store them. Check that it has free space.'];
  return [...groupBy(losses, ({ cause }) => cause)].flatMap(([cause, own]) => {
    const kinds = [...new Set(own.flatMap(({ collection }) => (collection ? KINDS[collection] : [])))];
    return [
      ...(own.some(({ collection }) => !collection) ? [OF_ALL[cause]] : []),
      ...(kinds.length > 0 ? [`Some ${listed(kinds)} ${OF_SOME[cause]}`] : []),
    ];
  });
}

/** Leaves out the "Recovered" stand-ins, which were made up and not read. */
export function describeRead(readable: Records): string {
  return describeCounts(
    (collection) => readable.list(collection).filter((record) => !isStandIn(record)).length,
  );
}
