import { within, type Steps } from '@/lib/basics/steps';
import type { ActionContext } from '@/lib/changes/changeSet';
import { addFromOthers } from '@/lib/merge/addFromOthers';
import type { Merge } from '@/lib/merge/mergeRecords';
import type { Records } from '@/lib/records/records';

import { likelyTarget } from './adding/findTarget';
import { planList, type ListPlan } from './adding/planList';
import { listsOf, type PlannedTerritory } from './adding/planTerritory';
import { nameTerritories } from './adding/territoryNames';
import { pickedTarget, type ListChoices, type ListRequest } from './choices';
import { answerTo, type Question } from './questions';
import { readList, type ListReading } from './readList';

/** What must be put right before importing, by the part of the preview that it concerns. */
export type ListProblems = Partial<Record<'doors' | 'questions' | 'ticks' | 'name' | 'time', string>>;

export interface ListPreview extends ListRequest, ListPlan {
  reading: ListReading;
  taken: readonly PlannedTerritory[];
  /** Without those that concern only territories which are not taken. */
  questions: readonly Question[];
  problems: ListProblems;
  merge: Merge;
}

const READ_SHARE = 0.5;
const PLANNED_SHARE = 0.7;

/** A message is read once to find its territory, and again in the light of that territory's doors. */
function* read(records: Records, request: ListRequest): Steps<ListReading> {
  const { source, choices } = request;
  const pickedId = pickedTarget(request, '', true);
  const reading = yield* readList(source, choices.answers, records, pickedId);
  const [named] = reading.layouts || pickedId !== undefined ? [] : nameTerritories(reading.territories);
  const found = named && likelyTarget(records, named, source);
  return found ? yield* readList(source, choices.answers, records, found.id) : reading;
}

function bearingOn(taken: readonly PlannedTerritory[], questions: readonly Question[]): Question[] {
  const keys = new Set(taken.map(({ key }) => key));
  return questions.filter(({ topic, suggested, territories }) => {
    if (!territories || [...territories].some((key) => keys.has(key))) return true;
    return topic === 'status' && (suggested !== undefined || taken.length === 0);
  });
}

function problemsOf({
  choices,
  questions,
  territories,
  taken,
  nameProblem,
}: Omit<ListPreview, 'problems' | 'merge'>): ListProblems {
  if (questions.some((question) => answerTo(question, choices.answers) === undefined))
    return { questions: 'Answer this first' };
  if (territories.length === 0) return { doors: 'No addresses were found' };
  return taken.length === 0 ? { ticks: 'Tick the territories to import' } : { name: nameProblem };
}

/**
 * What importing a list would do. It changes nothing, and throws a `FileError` past a limit.
 * A table is long, so whatever of the `earlier` preview still holds is not worked out again.
 */
export function* previewList(
  records: Records,
  request: ListRequest,
  context: ActionContext,
  earlier?: ListPreview,
): Steps<ListPreview> {
  const { source, choices } = request;
  const { now } = context;
  const { loggedAt = now, chosen } = choices;
  const ifSame = (...names: (keyof ListChoices)[]): ListPreview | undefined =>
    earlier?.source === source &&
    earlier.reading.layouts &&
    names.every((name) => earlier.choices[name] === choices[name])
      ? earlier
      : undefined;

  const reading = ifSame('answers')?.reading ?? (yield* within(0, READ_SHARE, read(records, request)));
  const planning = planList(reading.territories, request, { records, now, loggedAt });
  const { territories, nameProblem, warning } =
    ifSame('answers', 'targets', 'name') ?? (yield* within(READ_SHARE, PLANNED_SHARE, planning));

  const ticked = new Set(choices.ticked);
  const taken = territories.length === 1 ? territories : territories.filter(({ key }) => ticked.has(key));
  const questions = bearingOn(taken, reading.questions);
  const found = { source, choices, reading, territories, nameProblem, warning, taken, questions };
  const lists = listsOf(taken);
  const time = lists.visits.length > 0 && loggedAt > now ? 'A visit cannot be in the future' : undefined;
  const merge = yield* within(PLANNED_SHARE, 1, addFromOthers(records, lists, context, { chosen }));
  return { ...found, problems: { ...problemsOf(found), time }, merge };
}
