import type { Instant } from '@/lib/basics/instants';
import { percentVisited, streetProgress, territoryProgress, type Progress } from '@/lib/doors/progress';
import { houseSummary } from '@/lib/doors/status';
import { triesAt } from '@/lib/doors/tries';
import { formatDate, formatDateTime } from '@/lib/format/dates';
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

const ADDRESS: Columns = { Street: 22, House: 15 };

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

function withCount(title: string, { length }: Cells[]): Markup {
  return markup`${title}${length > 0 && markup` <small>${countedRecords(length, 'houses')}</small>`}`;
}

/** Framed, since it is what the next holder must not miss. */
export function doNotCallTable(records: Records, territoryId: string): Markup {
  const rows = orderedStreets(records, territoryId).flatMap((street) =>
    houseRows(records, street, ({ doNotCall, doNotCallSince }) =>
      doNotCall ? [doNotCallSince ? formatDate(doNotCallSince) : 'No date'] : [],
    ),
  );
  const list = table(withCount('Do not call', rows), { ...ADDRESS, 'Do not call since': 63 }, rows);
  return rows.length > 0 ? markup`<div class="flagged">${list}</div>` : list;
}

export function progressTable(records: Records, territoryId: string): Markup {
  const row = (name: Content, progress: Progress): Cells => [
    name,
    `${formatCount(progress.visited)} of ${formatCount(progress.houses)} (${percentVisited(progress)}%)`,
    bar(progress),
    formatCount(progress.notAtHome),
    formatCount(progress.toDo),
  ];
  const streets = orderedStreets(records, territoryId);
  const rows = streets.map(({ id, name }) => row(name, streetProgress(records, id)));
  if (streets.length > 1)
    rows.push(row(markup`<strong>All streets</strong>`, territoryProgress(records, territoryId)));
  return table('Progress', { Street: 22, Visited: 20, '': 35, 'Not at home': 15, 'To do': 8 }, rows);
}

export function notAtHomeTable(records: Records, territoryId: string): Markup {
  const tryAt = (at: Instant): Markup => markup`<span class="try">${formatDateTime(at)} </span>`;
  const rows = orderedStreets(records, territoryId).flatMap((street) =>
    houseRows(records, street, ({ id }) =>
      houseSummary(records, id).status === 'not_at_home' ? triesAt(records, id).map(tryAt) : [],
    ),
  );
  return table(withCount('Not at home', rows), { ...ADDRESS, 'Not at home on': 63 }, rows);
}

export function notesTable(records: Records, territoryId: string): Markup {
  const asParagraphs = (lines: string[]): Markup[] => lines.map((line) => markup`<p>${line}\n</p>`);
  const rows = orderedStreets(records, territoryId).flatMap((street) => [
    ...privateTexts('streets', street).map((note) => [street.name, '', note]),
    ...houseRows(records, street, (house) => asParagraphs(noteLines(records, house, formatDate))),
  ]);
  return table('Notes', { ...ADDRESS, Notes: 63 }, rows);
}
