import type { Change } from '@/lib/changes/changeSet';
import { formatDate } from '@/lib/format/dates';
import type { Levels, Match } from '@/lib/merge/matching/Level';
import type { Merging } from '@/lib/merge/request';
import { streetAddress, territoryTitle } from '@/lib/places/address';
import { mustGet } from '@/lib/records/records';
import type { TreeCollection, TreeRecord } from '@/lib/records/tree';
import type { RecordOf } from '@/lib/records/types';

/** A settled merge, as the preview reads it. */
export interface Outcome {
  levels: Levels;
  /** The matches that change, or that the user has a say in, parents first. */
  notable: readonly Match[];
  /** Deleted houses whose do-not-call another house now bears. */
  passedOn: ReadonlySet<Match>;
  changes: readonly Change[];
  merging: Merging;
}

export function afterMerge<C extends TreeCollection>(
  outcome: Outcome,
  collection: C,
  id: string,
): RecordOf[C] {
  const merged = outcome.levels[collection].find(id)?.merged as RecordOf[C] | undefined;
  return merged ?? mustGet(outcome.merging.records, collection, id);
}

/** "North 4", "Elm Street (North 4)", "3 Elm Street (North 4)" or "Tom, 3 Elm Street (North 4)". */
export function nameOf(outcome: Outcome, record: TreeRecord): string {
  if ('houseId' in record) {
    const who =
      'at' in record ? `Visit of ${formatDate(record.at, outcome.merging.now)}` : record.personLabel;
    return `${who}, ${nameOf(outcome, afterMerge(outcome, 'houses', record.houseId))}`;
  }
  if ('archived' in record) return territoryTitle(record);
  const street = 'streetId' in record ? afterMerge(outcome, 'streets', record.streetId) : record;
  const place = 'streetId' in record ? streetAddress({ house: record, street }) : street.name;
  return `${place} (${afterMerge(outcome, 'territories', street.territoryId).name})`;
}
