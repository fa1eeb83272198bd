import type { Instant } from '@/lib/basics/instants';
import { countedRecords } from '@/lib/format/words';
import { orderedStreets, orderedTerritories } from '@/lib/places/order';
import { isOtherCalls } from '@/lib/places/otherCalls';
import { mustGet, type Records } from '@/lib/records/records';
import type { Street, Territory } from '@/lib/records/types';

export interface ExportOptions {
  /** Left out, every territory goes, archived ones too. */
  territoryId?: string;
  /** Only `backup` adds the settings. `person` is for records narrowed to one person, whose phone number goes too. */
  contents: 'no_notes' | 'with_notes' | 'person' | 'backup';
  /** A word or two for the file's name, such as "partner". */
  purpose?: string;
  /** For the page that hands a territory back, which is made before this date is stored. */
  returnedAt?: Instant;
  now: Instant;
}

export type ExportScope = Omit<ExportOptions, 'now'>;

export function includesNotes({ contents }: ExportScope): boolean {
  return contents !== 'no_notes';
}

/** An address there is no territory's record, and tells only that someone interested lives at it. */
export function leavesOutOtherCalls(records: Records, scope: ExportScope): boolean {
  return (
    scope.territoryId === undefined && !includesNotes(scope) && records.list('territories').some(isOtherCalls)
  );
}

export function territoriesIn(records: Records, scope: ExportScope): readonly Territory[] {
  if (scope.territoryId !== undefined) return [mustGet(records, 'territories', scope.territoryId)];
  const all = orderedTerritories(records);
  return leavesOutOtherCalls(records, scope) ? all.filter((territory) => !isOtherCalls(territory)) : all;
}

export function streetsIn(records: Records, scope: ExportScope): { territory: Territory; street: Street }[] {
  return territoriesIn(records, scope).flatMap((territory) =>
    orderedStreets(records, territory.id).map((street) => ({ territory, street })),
  );
}

/** "1 territory, 84 houses, no notes". */
export function describeScope(records: Records, scope: ExportScope): string {
  const houses = streetsIn(records, scope).reduce(
    (sum, { street }) => sum + records.childrenOf('houses', street.id).length,
    0,
  );
  return [
    countedRecords(territoriesIn(records, scope).length, 'territories'),
    countedRecords(houses, 'houses'),
    includesNotes(scope) ? 'with notes' : 'no notes',
  ].join(', ');
}

export const BACKUP: ExportScope = { contents: 'backup' };
