import { datesWorked, percentVisited, territoryProgress, type Progress } from '@/lib/doors/progress';
import { formatDate } from '@/lib/format/dates';
import { countedRecords, formatCount } from '@/lib/format/words';
import { numberLabel } from '@/lib/places/address';
import { FIELDS } from '@/lib/records/fields/table';
import type { Records } from '@/lib/records/records';
import { settingsOf } from '@/lib/records/settings';
import type { Territory } from '@/lib/records/types';
import { FIGURES } from '@/lib/territories/figures';
import { HOLDING_DATES } from '@/lib/territories/holding';

import { markup, type Content, type Markup } from './html';

/** Which territory it is, who held it, and between which dates. */
export function heading(records: Records, territory: Territory): Markup {
  const { name, town } = territory;
  const number = numberLabel(territory);
  const fact = (label: string, value: string | undefined): Markup[] =>
    value ? [markup`<div><dt>${label}</dt> <dd>${value}</dd></div>\n`] : [];
  const facts = [
    ...fact('Publisher', settingsOf(records).publisherName),
    ...HOLDING_DATES.flatMap((date) =>
      fact(FIELDS.territories[date].label, territory[date] && formatDate(territory[date])),
    ),
  ];
  return markup`<header>
<div><p class="kind">Territory record</p>
<h1>${name}${town && markup` <small>${town}</small>`}</h1></div>
${number && markup`<p class="number">${number}</p>`}
</header>
${facts.length > 0 && markup`<dl>${facts}</dl>`}`;
}

export function bar(progress: Progress): Markup {
  const parts = FIGURES.filter(({ count }) => progress[count] > 0).map(
    ({ count, tone }) => markup`<span class="${tone}" style="flex: ${progress[count]}"></span>`,
  );
  return markup`<div class="bar">${parts}</div>`;
}

export function summary(records: Records, territory: Territory): Markup {
  const progress = territoryProgress(records, territory.id);
  const worked = datesWorked(records, territory);
  const figure = (value: string, words: Content): Markup =>
    markup`<p><strong>${value}</strong> ${words}</p>\n`;
  const dot = (tone: string): Markup => markup`<span class="dot ${tone}"></span>`;
  const visited = `${formatCount(progress.visited)} of ${countedRecords(progress.houses, 'houses')} visited`;
  return markup`<div class="summary"><div class="figures">
${figure(`${percentVisited(progress)}%`, visited)}
${FIGURES.map(({ count, words, tone }) => figure(formatCount(progress[count]), [dot(tone), words]))}</div>
${bar(progress)}
<p>${worked ? `First worked ${formatDate(worked.first)} · Last worked ${formatDate(worked.last)}` : 'Not worked in this campaign'}</p>
</div>`;
}
