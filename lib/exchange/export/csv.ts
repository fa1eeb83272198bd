import { mapInSteps, type Steps } from '@/lib/basics/steps';
import { houseSummary } from '@/lib/doors/status';
import { localTime } from '@/lib/format/localTime';
import { orderedHouses } from '@/lib/places/order';
import type { Records } from '@/lib/records/records';

import { nameCell, textCell } from './cells';
import { noteLines } from './noteLines';
import { includesNotes, streetsIn, type ExportScope } from './scope';

const HEADER = 'territory,street,house,unit,status,lastVisitAt,visit count';
/** Without it, Excel reads the file in the computer's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

export function* writeCsv(records: Records, scope: ExportScope): Steps<string> {
  const withNotes = includesNotes(scope);
  const streets = yield* mapInSteps(streetsIn(records, scope), 1, ({ territory, street }) => {
    const place = `${nameCell(territory.name)},${nameCell(street.name)}`;
    const rows = orderedHouses(records, street.id).map(({ id, number, unit = '' }) => {
      const { status, lastVisitAt } = houseSummary(records, id);
      // The app's own values never need quoting.
      const figures = `${status},${lastVisitAt ? localTime(lastVisitAt) : ''},${records.childrenOf('visits', id).length}`;
      const notes = withNotes ? `,${textCell(noteLines(records, id, localTime).join('\n'))}` : '';
      return `${place},${nameCell(number)},${nameCell(unit)},${figures}${notes}\r\n`;
    });
    return rows.join('');
  });
  return [BYTE_ORDER_MARK, HEADER, withNotes ? ',notes\r\n' : '\r\n', ...streets].join('');
}
