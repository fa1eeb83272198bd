import { mapInSteps, type Steps } from '@/lib/basics/steps';
import {
  datesWorked,
  percentVisited,
  streetProgress,
  territoryProgress,
  type Progress,
} from '@/lib/doors/progress';
import { houseSummary } from '@/lib/doors/status';
import { triesAt } from '@/lib/doors/tries';
import { formatDate, formatDateTime } from '@/lib/format/dates';
import { houseLabel, territoryTitle } from '@/lib/places/address';
import { orderedHouses, orderedStreets } from '@/lib/places/order';
import type { Records } from '@/lib/records/records';
import type { House, Territory } from '@/lib/records/types';

import { markup, Markup, type Content } from './html';
import { noteLines } from './noteLines';
import { includesNotes, territoriesIn, type ExportOptions } from './scope';

// Black on white with no fixed width, so that it suits A4, Letter and a photocopier.
const STYLE = new Markup(`
@page { margin: 16mm }
body { font: 10.5pt/1.35 -apple-system, Roboto, Arial, sans-serif; color: #000; background: #fff; margin: 0 }
section + section { break-before: page }
h1 { font-size: 20pt; margin: 0 0 2mm }
h2 { font-size: 13pt; margin: 7mm 0 1.5mm; break-after: avoid }
h1, p, td { overflow-wrap: anywhere; white-space: pre-wrap }
p { margin: 0 0 1mm }
table { width: 100%; border-collapse: collapse; table-layout: fixed }
th, td { padding: 1.2mm 3mm 1.2mm 0; text-align: start; vertical-align: top; border-bottom: 0.25pt solid #000 }
th { border-bottom-width: 1pt }
th:first-child { width: 28% }
th:nth-child(2) { width: 22% }
tr { break-inside: avoid }
footer { margin-top: 6mm; font-size: 9pt }`);

function table(title: string, headings: string[], rows: Content[][]): Markup {
  if (rows.length === 0) return markup`<h2>${title}</h2><p>None</p>`;
  const head = headings.map((heading) => markup`<th>${heading}</th>`);
  const body = rows.map((cells) => markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>\n`);
  return markup`<h2>${title}</h2><table><thead><tr>${head}</tr></thead><tbody>${body}</tbody></table>`;
}

function progressCells(progress: Progress): Content[] {
  return [
    `${progress.visited} of ${progress.houses} (${percentVisited(progress)}%)`,
    progress.notAtHome,
    progress.toDo,
  ];
}

function territorySection(records: Records, territory: Territory, options: ExportOptions): Markup {
  const withNotes = includesNotes(options);
  const streets = orderedStreets(records, territory.id);
  const worked = datesWorked(records, territory);
  const houseTable = (title: string, heading: string, detailOf: (house: House) => string): Markup => {
    const rows = streets.flatMap((street) =>
      orderedHouses(records, street.id).flatMap((house) => {
        const detail = detailOf(house);
        return detail ? [[street.name, houseLabel(house), detail]] : [];
      }),
    );
    return table(title, ['Street', 'House', heading], rows);
  };
  const flaggedSince = ({ doNotCall, doNotCallSince }: House): string => {
    if (!doNotCall) return '';
    return doNotCallSince ? formatDate(doNotCallSince) : 'No date';
  };
  const tries = ({ id }: House): string =>
    (houseSummary(records, id).status === 'not_at_home' ? triesAt(records, id) : [])
      .map((at) => formatDateTime(at))
      .join('\n');

  return markup`<section>
<h1>${territoryTitle(territory)}</h1>
${territory.town && markup`<p>${territory.town}</p>`}
<p>${worked ? `First worked ${formatDate(worked.first)} · Last worked ${formatDate(worked.last)}` : 'Not worked in this campaign'}</p>
${withNotes && territory.notes && markup`<p>${territory.notes}</p>`}
${table(
  'Progress',
  ['Street', 'Visited', 'Not at home', 'To do'],
  [
    ...streets.map((street) => [street.name, ...progressCells(streetProgress(records, street.id))]),
    ['All streets', ...progressCells(territoryProgress(records, territory.id))].map(
      (cell) => markup`<strong>${cell}</strong>`,
    ),
  ],
)}
${houseTable('Do not call', 'Do not call since', flaggedSince)}
${houseTable('Not at home', 'Not at home on', tries)}
${withNotes && houseTable('Notes', 'Notes', (house) => noteLines(records, house, formatDate).join('\n'))}
<footer>Made with Doorbook on ${formatDate(options.now)}${withNotes && '. Holds private notes.'}</footer>
</section>`;
}

/** The page to hand back with a territory, as HTML for the phone to print. */
export function* writeReport(records: Records, options: ExportOptions): Steps<string> {
  const sections = yield* mapInSteps(territoriesIn(records, options), 1, (territory) =>
    territorySection(records, territory, options),
  );
  return markup`<!doctype html>
<html lang="en"><head><meta charset="utf-8"><title>Territory record</title><style>${STYLE}</style></head>
<body>${sections}</body></html>`.source;
}
