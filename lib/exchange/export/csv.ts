import { unparse } from 'papaparse';

import { orderedHouses } from '@/lib/records/order';
import type { Records } from '@/lib/records/records';
import { houseSummary } from '@/lib/records/status';

import { mapInSteps, type Steps } from '../steps';
import { nameCell, textCell } from './cells';
import { localTime } from '@/lib/format/localTime';
import { noteLines } from './noteLines';
import { includesNotes, streetsIn, type ExportScope } from './scope';

const COLUMNS = ['territory', 'street', 'house', 'unit', 'status', 'lastVisitAt', 'visit count'];
/** Without it, Excel reads the file in the computer's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

function csvLines(rows: string[][]): string {
  return rows.length === 0 ? '' : `${unparse(rows, { quotes: (cell: string) => cell[0] === '\t' })}\r\n`;
}

export function* writeCsv(records: Records, scope: ExportScope): Steps<string> {
  const withNotes = includesNotes(scope);
  const streets = yield* mapInSteps(streetsIn(records, scope), 1, ({ territory, street }) => {
    const territoryName = nameCell(territory.name);
    const streetName = nameCell(street.name);
    const rows = orderedHouses(records, street.id).map(({ id, number, unit = '' }) => {
      const { status, lastVisitAt } = houseSummary(records, id);
      const lastVisit = lastVisitAt ? localTime(lastVisitAt) : '';
      const visitCount = String(records.childrenOf('visits', id).length);
      const row = [
        territoryName,
        streetName,
        nameCell(number),
        nameCell(unit),
        status,
        lastVisit,
        visitCount,
      ];
      if (withNotes) row.push(textCell(noteLines(records, id, localTime).join('\n')));
      return row;
    });
    return csvLines(rows);
  });
  return [BYTE_ORDER_MARK, csvLines([withNotes ? [...COLUMNS, 'notes'] : COLUMNS]), ...streets].join('');
}
