import { groupBy } from '@/lib/basics/groupBy';
import { counted, countedRecords, describeCounts } from '@/lib/format/words';
import type { Merge } from '@/lib/merge/mergeRecords';
import type { House } from '@/lib/records/types';

import type { PlannedDoor } from './adding/planStreets';
import type { PlannedTerritory } from './adding/planTerritory';
import type { LeftOut } from './reading';
import { namedRows } from './sheet';

const MOST_CAUSES = 3;

export function doorsIn(territories: readonly PlannedTerritory[]): PlannedDoor[] {
  return territories.flatMap(({ streets }) => streets).flatMap(({ doors }) => doors);
}

/** "New · 142 houses" or "Adds 4 houses to Old Town". */
export function effectOf(planned: PlannedTerritory): string {
  const count = doorsIn([planned]).filter(({ isNew }) => isNew).length;
  const { target } = planned;
  if (!target) return `New · ${countedRecords(count, 'houses')}`;
  return `Adds ${count > 0 ? countedRecords(count, 'houses') : 'no houses'} to ${target.name}${target.archived ? ' (archived)' : ''}`;
}

/** "Marked “Eliminar”: rows 14 and 90." */
export function causesOf(leftOut: readonly LeftOut[]): string {
  const causes = [...groupBy(leftOut, ({ cause }) => cause)];
  const told = causes
    .slice(0, MOST_CAUSES)
    .map(([cause, rows]) => `${cause}: ${namedRows(rows.map(({ at }) => at))}.`);
  const untold = causes.length - told.length;
  return [...told, ...(untold > 0 ? [`And ${counted(untold, 'other cause')}.`] : [])].join(' ');
}

/** "Added 1 territory, 6 streets and 142 houses, with 3 do-not-calls". */
export function importedMessage({ changes }: Merge): string {
  const added = groupBy(
    changes.filter(({ before }) => !before),
    ({ collection }) => collection,
  );
  const records = describeCounts((collection) => added.get(collection)?.length ?? 0, '');
  const isFlagged = (record: unknown): boolean => (record as House | undefined)?.doNotCall === true;
  const flags = changes.filter(({ before, after }) => isFlagged(after) && !isFlagged(before)).length;
  const marked = counted(flags, 'do-not-call');
  if (records) return flags > 0 ? `Added ${records}, with ${marked}` : `Added ${records}`;
  return flags > 0 ? `Added ${marked}` : 'Added the list’s details';
}
