import { cachedByIdentity } from '@/lib/basics/cachedByIdentity';
import type { Steps } from '@/lib/basics/steps';
import { orderedStreets } from '@/lib/places/order';
import type { Records } from '@/lib/records/records';

import { nameOfFile } from './adding/territoryNames';
import { pastedCells } from './files/pastedCells';
import type { KnownStreet } from './message/KnownPlaces';
import { readMessage } from './message/readMessage';
import { Asker, type Answers, type Question } from './questions';
import type { ListedTerritory, Reading } from './reading';
import type { ListSource } from './source';
import { layoutsOf, type Layout } from './table/layouts';
import { readTables } from './table/readTables';

export interface ListReading extends Reading {
  /** Undefined for a message. */
  layouts: readonly Layout[] | undefined;
  questions: readonly Question[];
}

const tablesIn = cachedByIdentity((source: ListSource) =>
  'tables' in source ? source.tables : pastedCells(source.text),
);

function knownStreets(records: Records, territoryId: string | undefined): KnownStreet[] {
  const streets = territoryId === undefined ? [] : orderedStreets(records, territoryId);
  return streets.map(({ id, name }) => ({ name, doors: records.childrenOf('houses', id) }));
}

function withSuggestedName(territory: ListedTerritory): ListedTerritory {
  const { name, number, streets } = territory;
  return name || number
    ? territory
    : { ...territory, isUnnamed: true, name: `${streets[0]?.name ?? ''} area` };
}

/** A message is read in the light of the territory that it is for. Throws a `FileError` past a limit. */
export function* readList(
  source: ListSource,
  answers: Answers,
  records: Records,
  territoryId?: string,
): Steps<ListReading> {
  const asker = new Asker(answers);
  const tables = tablesIn(source);
  const layouts = tables && layoutsOf(tables, answers);
  const reading =
    'text' in source && !layouts
      ? yield* readMessage(source.text, knownStreets(records, territoryId), asker)
      : yield* readTables(layouts ?? [], 'fileName' in source ? nameOfFile(source.fileName) : '', asker);
  return {
    ...reading,
    territories: reading.territories.map(withSuggestedName),
    layouts,
    questions: asker.questions,
  };
}
