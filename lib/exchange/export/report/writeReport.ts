import { mapInSteps, type Steps } from '@/lib/basics/steps';
import { formatDate } from '@/lib/format/dates';
import { territoryTitle } from '@/lib/places/address';
import { isOtherCalls } from '@/lib/places/otherCalls';
import type { Records } from '@/lib/records/records';
import type { Territory } from '@/lib/records/types';

import { privateTexts } from '../noteLines';
import { includesNotes, territoriesIn, type ExportOptions } from '../scope';
import { markup, type Markup } from './html';
import { STYLE } from './style';
import { heading, summary } from './summary';
import { doNotCallTable, notAtHomeTable, notesTable, progressTable } from './tables';

function territorySection(records: Records, territory: Territory, options: ExportOptions): Markup {
  const { id } = territory;
  const withNotes = includesNotes(options);
  const isWorkable = !isOtherCalls(territory);
  return markup`<section>
${heading(records, { ...territory, returnedAt: options.returnedAt ?? territory.returnedAt })}
${withNotes && privateTexts('territories', territory).map((note) => markup`<p class="note">${note}</p>`)}
${isWorkable && summary(records, territory)}
${doNotCallTable(records, id)}
${isWorkable && [progressTable(records, id), notAtHomeTable(records, id, options.now)]}
${withNotes && notesTable(records, id)}
<footer>${territoryTitle(territory)} · Made with Doorbook on ${formatDate(options.now)}${withNotes && '. Holds private notes.'}</footer>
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
