import type { Instant } from '@/lib/basics/instants';
import { percentVisited, streetProgress, territoryProgress } from '@/lib/doors/progress';
import { houseSummary } from '@/lib/doors/status';
import { triesAt } from '@/lib/doors/tries';
import { formatDate, formatRecentDate, formatWeekdayTime } from '@/lib/format/dates';
import { countedRecords, formatCount } from '@/lib/format/words';
import { houseLabel } from '@/lib/places/address';
import { orderedHouses, orderedStreets } from '@/lib/places/order';
import type { Records } from '@/lib/records/records';
import type { House, Street } from '@/lib/records/types';

import { noteLines, privateTexts } from '../noteLines';
import { markup, type Content, type Markup } from './html';
import { bar } from './summary';

/** Each heading, with its share of the width in per cent. */
type Columns = Readonly<Record<string, number>>;
type Cells = Content[];

function table(title: Content, columns: Columns, rows: Cells[]): Markup {
  if (rows.length === 0) return markup`<h2>${title}</h2>\n<p class="none">None</p>`;
  const head = Object.entries(columns).map(
    ([name, share]) => markup`<th style="width: ${share}%">${name}</th>`,
  );
  const body = rows.map((cells) => markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>\n`);
  return markup`<h2>${title}</h2>\n<table><thead><tr>${head}</tr></thead><tbody>${body}</tbody></table>`;
}

/** A row for each house of which there is something to say. */
function houseRows(records: Records, street: Street, detailsOf: (house: House) => Content[]): Cells[] {
  return orderedHouses(records, street.id).flatMap((house) => {
    const details = detailsOf(house);
    return details.length > 0 ? [[street.name, markup`<strong>${houseLabel(house)}</strong>`, details]] : [];
  });
}

function withCount(title: string, count: number): Markup {
  return markup`${title}${count > 0 && markup` <small>${countedRecords(count, 'houses')}</small>`}`;
}

/** Framed, since it is what the next holder must not miss. */
export function doNotCallTable(records: Records, territoryId: string): Markup {
  const rows = orderedStreets(records, territoryId).flatMap((street) =>
    houseRows(records, street, ({ doNotCall, doNotCallSince }) =>
      doNotCall ? [doNotCallSince ? formatDate(doNotCallSince) : 'No date'] : [],
    ),
  );
  const list = table(
    withCount('Do not call', rows.length),
    { Street: 42, House: 34, 'Do not call since': 24 },
    rows,
  );
  return rows.length > 0 ? markup`<div class="flagged">${list}</div>` : list;
}

export function progressTable(records: Records, territoryId: string): Markup {
  const rows = orderedStreets(records, territoryId).map(({ id, name }) => {
    const progress = streetProgress(records, id);
    const { visited, houses, notAtHome, toDo } = progress;
    const share = `${formatCount(visited)} of ${formatCount(houses)} (${percentVisited(progress)}%)`;
    return [name, share, bar(progress), formatCount(notAtHome), formatCount(toDo)];
  });
  return table('Progress', { Street: 22, Visited: 20, '': 35, 'Not at home': 15, 'To do': 8 }, rows);
}

/** Several doors to a line, so that a territory of the usual size fits on one page. */
export function notAtHomeTable(records: Records, territoryId: string, now: Instant): Markup {
  const door = (house: House): Markup => {
    const tries = triesAt(records, house.id).map(
      (at) => `${formatRecentDate(at, now)}, ${formatWeekdayTime(at)}`,
    );
    return markup`<li><strong>${houseLabel(house)}</strong> <span>${tries.join('\n')}</span></li>\n`;
  };
  const rows = orderedStreets(records, territoryId).flatMap(({ id, name }) => {
    const houses = orderedHouses(records, id).filter(
      (house) => houseSummary(records, house.id).status === 'not_at_home',
    );
    return houses.length > 0 ? [[name, markup`<ul>${houses.map(door)}</ul>`]] : [];
  });
  const title = withCount('Not at home', territoryProgress(records, territoryId).notAtHome);
  return table(title, { Street: 22, 'Houses, and when each was tried': 78 }, rows);
}

export function notesTable(records: Records, territoryId: string): Markup {
  const asParagraphs = (lines: string[]): Markup[] => lines.map((line) => markup`<p>${line}\n</p>`);
  const rows = orderedStreets(records, territoryId).flatMap((street) => [
    ...privateTexts('streets', street).map((note) => [street.name, '', note]),
    ...houseRows(records, street, (house) => asParagraphs(noteLines(records, house, formatDate))),
  ]);
  return table('Notes', { Street: 22, House: 15, Notes: 63 }, rows);
}
