import { groupBy } from '@/lib/basics/groupBy';
import { mapInSteps, within, type Steps } from '@/lib/basics/steps';
import { nameKey } from '@/lib/basics/text';
import { looseHouseKey } from '@/lib/places/identity';

import type { Asker } from '../questions';
import type { LeftOut, Reading } from '../reading';
import { rowText } from '../sheet';
import { mentionsDoNotCall } from '../words/doNotCall';
import { quoted } from '../words/plain';
import { remembering } from '../words/remembering';
import { looksLikeStreet, looseStreetKey } from '../words/streets';
import type { Entry, Findings } from './entry';
import type { Table } from './findTable';
import { gatherTerritory } from './gatherTerritory';
import type { Layout } from './layouts';
import { Marks } from './Marks';
import { Remarks } from './Remarks';
import { TableReader } from './TableReader';

const ROWS_SHARE = 0.8;
const SHEET_ROLES = { territory: 'A territory', part: 'Part of one territory' };
const STOCK_NAME = /^(sheet|hoja|planilha|folha|feuil|tabelle|foglio|page) ?\d*$/i;

/** The first sign that a sheet which is not read holds do-not-calls. */
function unreadDoNotCall({ name, titles, headings, body }: Table): LeftOut[] {
  const rows = [{ at: 1, cells: [name] }, ...titles, { at: 1, cells: headings }, ...body];
  const found = rows.find(({ cells }) => mentionsDoNotCall(rowText(cells)));
  const cause = `The sheet ${quoted(name)} is not read`;
  return found ? [{ at: found.at, sheet: name, text: rowText(found.cells), cause, isDoNotCall: true }] : [];
}

/** Several sheets with no territory column are usually a territory each. */
function namedBySheet(entries: Entry[], asker: Asker): Entry[] {
  const names = [...new Set(entries.filter(({ territory }) => !territory.key).map(({ sheet }) => sheet))];
  if (names.length < 2) return entries;
  const suggested = names.every((name) => STOCK_NAME.test(name) || looksLikeStreet(name))
    ? 'part'
    : 'territory';
  const role = asker.ask({
    id: 'sheets',
    topic: 'layout',
    title: 'Each sheet is',
    options: SHEET_ROLES,
    suggested,
  });
  if (role === 'part') return entries;
  const territoryOf = remembering((name) => ({ key: nameKey(name), name }));
  return entries.map((entry) =>
    entry.territory.key ? entry : { ...entry, territory: territoryOf(entry.sheet) },
  );
}

/** A row from a sheet of do-not-calls goes to each territory with that door, or else with that street. */
function placedAmong(others: readonly Entry[], flags: Entry[], keyOf: (name: string) => string): Entry[] {
  if (flags.length === 0) return flags;
  const doorKey = ({ street, door }: Entry): string => `${keyOf(street)}\n${looseHouseKey(door)}`;
  const byDoor = groupBy(others, doorKey);
  const byStreet = groupBy(others, ({ street }) => keyOf(street));
  const homesOf = (entries: readonly Entry[]): Entry['territory'][] => [
    ...new Map(entries.map(({ territory }) => [territory.key, territory])).values(),
  ];
  const homesOfStreet = remembering((street) => homesOf(byStreet.get(street) ?? []));
  const all = homesOf(others);
  return flags.flatMap((flag) => {
    const ranks = [
      homesOf(byDoor.get(doorKey(flag)) ?? []),
      homesOfStreet(keyOf(flag.street)),
      all.length === 1 ? all : [],
    ];
    const homes = flag.territory.key ? undefined : ranks.find(({ length }) => length > 0);
    return homes?.map((territory) => ({ ...flag, territory })) ?? [flag];
  });
}

export function* readTables(layouts: readonly Layout[], fileName: string, asker: Asker): Steps<Reading> {
  const findings: Findings = {
    fileName,
    asker,
    marks: new Marks(asker),
    remarks: new Remarks(),
    leftOut: [],
  };
  const listed: Entry[][] = [];
  const flags: Entry[][] = [];
  const share = ROWS_SHARE / layouts.length;
  for (const [index, layout] of layouts.entries()) {
    if (!layout.isUsed) {
      findings.leftOut.push(...unreadDoNotCall(layout.table));
      continue;
    }
    const reader = new TableReader(layout, findings);
    const entries = yield* within(index * share, (index + 1) * share, reader.read());
    (reader.listsOnlyDoNotCalls ? flags : listed).push(entries);
  }
  findings.marks.askAll();

  const keyOf = remembering(looseStreetKey);
  const named = namedBySheet(listed.flat(), asker);
  const groups = groupBy(
    [...named, ...placedAmong(named, flags.flat(), keyOf)],
    ({ territory }) => territory.key,
  );
  const gathering = mapInSteps([...groups], 1, ([key, entries]) => ({
    ...(key ? entries[0]?.territory : { name: fileName, isUnnamed: true }),
    key,
    ...gatherTerritory(entries, keyOf, findings),
  }));
  const territories = yield* within(ROWS_SHARE, 1, gathering);
  const leftOut = findings.leftOut
    .map((row) => (layouts.length > 1 ? row : { ...row, sheet: undefined }))
    .sort((a, b) => a.at - b.at);
  return { territories, leftOut, remarks: findings.remarks.sentences };
}
