import type { Instant } from '@/lib/basics/instants';

import type { Answers } from './questions';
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

export interface ListRequest {
  source: ListSource;
  choices: ListChoices;
}

/** The id of the territory that the user is sending a listed one to, if they have said. */
export function pickedTarget(
  { source, choices }: ListRequest,
  key: string,
  isAlone: boolean,
): string | undefined {
  return choices.targets?.[key] ?? (isAlone && 'text' in source ? source.territoryId : undefined);
}
