import { mapInSteps, type Steps } from '@/lib/basics/steps';
import { houseSummary } from '@/lib/doors/status';
import { localTime } from '@/lib/format/localTime';
import { orderedHouses } from '@/lib/places/order';
import { isPlaceholder, NO_ADDRESS } from '@/lib/places/otherCalls';
import type { Records } from '@/lib/records/records';
import type { House, Street } from '@/lib/records/types';

import { nameCell, textCell } from './cells';
import { distinctName } from './names';
import { noteLines, privateTexts } from './noteLines';
import { includesNotes, streetsIn, type ExportScope } from './scope';

const HEADER = 'territory,street,house,unit,status,lastVisitAt,visit count';
/** Without it, Excel reads the file in the computer's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

/** A street has no row of its own, so its note goes with its first house. */
function notesCell(records: Records, house: House, street: Street | undefined): string {
  const lines = street ? privateTexts('streets', street) : [];
  return textCell(lines.concat(noteLines(records, house, localTime)).join('\n'));
}

export function* writeCsv(records: Records, scope: ExportScope): Steps<string> {
  const withNotes = includesNotes(scope);
  const streets = yield* mapInSteps(streetsIn(records, scope), 1, ({ territory, street }) => {
    const place = `${nameCell(distinctName(records, territory))},${nameCell(street.name)}`;
    const rows = orderedHouses(records, street.id).map((house, index) => {
      const { id, unit = '' } = house;
      const number = isPlaceholder(house) ? NO_ADDRESS : house.number;
      const { status, lastVisitAt } = houseSummary(records, id);
      // The app's own values never need quoting.
      const figures = `${status},${lastVisitAt ? localTime(lastVisitAt) : ''},${records.childrenOf('visits', id).length}`;
      const notes = withNotes ? `,${notesCell(records, house, index === 0 ? street : undefined)}` : '';
      return `${place},${nameCell(number)},${nameCell(unit)},${figures}${notes}\r\n`;
    });
    return rows.join('');
  });
  return [BYTE_ORDER_MARK, HEADER, withNotes ? ',notes\r\n' : '\r\n', ...streets].join('');
}
