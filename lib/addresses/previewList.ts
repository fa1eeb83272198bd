import type { Instant } from '@/lib/basics/instants';
import { within, type Steps } from '@/lib/basics/steps';
import type { ActionContext } from '@/lib/changes/changeSet';
import { addFromOthers } from '@/lib/merge/addFromOthers';
import type { Merge } from '@/lib/merge/mergeRecords';
import { territoryTitle } from '@/lib/places/address';
import { territoryKey } from '@/lib/places/identity';
import { FIELDS } from '@/lib/records/fields/table';
import { textProblem } from '@/lib/records/limits';
import type { Records } from '@/lib/records/records';
import type { Territory } from '@/lib/records/types';

import { findByStreets, findTarget, namesakesOf } from './adding/findTarget';
import { listsOf, planTerritory, type PlannedTerritory } from './adding/planTerritory';
import { nameTerritories, type NamedTerritory } from './adding/territoryNames';
import { answerTo, type Answers, type Question } from './questions';
import { readList, type ListReading } from './readList';
import type { ListSource } from './source';

export const NEW_TERRITORY = '';

/** All that the user has decided in a preview. */
export interface ListChoices {
  answers: Answers;
  /** The keys of the territories to take, where the list has several. */
  ticked?: readonly string[];
  /** By a listed territory's key, the id of the one to add it to, or `NEW_TERRITORY`. */
  targets?: Readonly<Record<string, string>>;
  /** For a list's only territory, if it is new. */
  name?: string;
  loggedAt?: Instant;
  /** The merge's choices that are on. */
  chosen?: readonly string[];
}

/** What must be put right before importing, by the part of the preview that it concerns. */
export type ListProblems = Partial<Record<'doors' | 'questions' | 'ticks' | 'name' | 'time', string>>;

export interface ListPreview {
  source: ListSource;
  choices: ListChoices;
  reading: ListReading;
  territories: readonly PlannedTerritory[];
  taken: readonly PlannedTerritory[];
  /** Without those that concern only territories which are not taken. */
  questions: readonly Question[];
  /** Set where a message names one territory and is going into another. */
  warning?: string;
  problems: ListProblems;
  merge: Merge;
}

const READ_SHARE = 0.5;
const PLANNED_SHARE = 0.7;

function ownTarget(records: Records, named: NamedTerritory, source: ListSource): Territory | undefined {
  const isLoose = 'text' in source && named.listed.isUnnamed;
  return (isLoose ? findByStreets(records, named.listed) : undefined) ?? findTarget(records, named);
}

function targetOf(
  records: Records,
  named: NamedTerritory,
  isAlone: boolean,
  { source, choices }: Request,
): Territory | undefined {
  const picked =
    choices.targets?.[named.listed.key] ?? (isAlone && 'text' in source ? source.territoryId : undefined);
  return picked === undefined ? ownTarget(records, named, source) : records.get('territories', picked);
}

type Request = Pick<ListPreview, 'source' | 'choices'>;

function* read(records: Records, request: Request, earlier: ListPreview | undefined): Steps<ListReading> {
  const { source, choices } = request;
  const isSame = earlier?.source === source && earlier.choices.answers === choices.answers;
  if (isSame && earlier.reading.layouts) return earlier.reading;

  const pickedId = choices.targets?.[''] ?? ('text' in source ? source.territoryId : undefined);
  const reading = yield* readList(source, choices.answers, records, pickedId);
  const [named] = reading.layouts || pickedId !== undefined ? [] : nameTerritories(reading.territories);
  const found = named && ownTarget(records, named, source);
  return found ? yield* readList(source, choices.answers, records, found.id) : reading;
}

function nameProblem(records: Records, named: NamedTerritory): string | undefined {
  const isTaken = namesakesOf(records, named).some((own) => territoryKey(own) === territoryKey(named));
  return isTaken
    ? 'You already have a territory with this name'
    : textProblem(FIELDS.territories.name, named.name);
}

function bearingOn(taken: readonly PlannedTerritory[], questions: readonly Question[]): Question[] {
  return questions.filter(({ topic, suggested, territories }) => {
    if (!territories || taken.some(({ key }) => territories.has(key))) return true;
    return topic === 'status' && (suggested !== undefined || taken.length === 0);
  });
}

/** What importing a list would do. It changes nothing, and throws a `FileError` past a limit. */
export function* previewList(
  records: Records,
  request: Request,
  context: ActionContext,
  earlier?: ListPreview,
): Steps<ListPreview> {
  const { source, choices } = request;
  const { loggedAt = context.now, chosen } = choices;
  const reading = yield* within(0, READ_SHARE, read(records, request, earlier));
  const isAlone = reading.territories.length === 1;
  const problems: ListProblems = {};
  let warning: string | undefined;

  const territories: PlannedTerritory[] = [];
  const share = (PLANNED_SHARE - READ_SHARE) / reading.territories.length;
  for (const listed of nameTerritories(reading.territories)) {
    const target = targetOf(records, listed, isAlone, request);
    const named = isAlone ? { ...listed, name: choices.name?.trim() ?? listed.name } : listed;
    if (isAlone && !target) problems.name = nameProblem(records, named);
    const meant = isAlone && target && !listed.listed.isUnnamed ? findTarget(records, listed) : undefined;
    if (meant && meant !== target) warning = `This list is for ${territoryTitle(meant)}.`;
    const start = READ_SHARE + territories.length * share;
    territories.push(
      yield* within(
        start,
        start + share,
        planTerritory(named, target, { records, now: context.now, loggedAt }),
      ),
    );
  }

  const ticked = new Set(choices.ticked);
  const taken = isAlone ? territories : territories.filter(({ key }) => ticked.has(key));
  const questions = bearingOn(taken, reading.questions);
  const lists = listsOf(taken);
  if (questions.some((question) => answerTo(question, choices.answers) === undefined))
    problems.questions = 'Answer this first';
  else if (territories.length === 0) problems.doors = 'No addresses were found';
  else if (taken.length === 0) problems.ticks = 'Tick the territories to import';
  if (lists.visits.length > 0 && loggedAt > context.now) problems.time = 'A visit cannot be in the future';

  const merge = yield* within(PLANNED_SHARE, 1, addFromOthers(records, lists, context, { chosen }));
  return { source, choices, reading, territories, taken, questions, warning, problems, merge };
}
