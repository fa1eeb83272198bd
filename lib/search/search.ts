import type { Records } from '@/lib/records/records';
import type { Draft } from '@/lib/records/types';

import { catalogueOf, type TerritoryListing } from './catalogue';
import { findNotes, NAME_FINDERS } from './finders';
import { BestHits, type Hit } from './hits';
import { respellings } from './respellings';
import { parseQuery, type Query } from './words';

/** Each word is looked for in every note, so a pasted page is refused. */
export const LONGEST_QUERY = 200;

type NameKind = keyof typeof NAME_FINDERS;
export type SectionKind = NameKind | 'notes' | 'near';

export const FIRST_LIMITS: Record<SectionKind, number> = {
  territories: 5,
  streets: 5,
  addresses: 5,
  people: 10,
  notes: 20,
  near: 10,
};

export interface Section {
  kind: SectionKind;
  /** Each with the words that found it, which for a near miss are not quite those typed. */
  found: { hit: Hit; words: Query['words'] }[];
  hasMore: boolean;
}

export interface SearchOptions {
  /** Unsaved notes and earlier versions, to search beside the records. */
  drafts?: readonly Draft[];
  /** Looks only in what is ready, for an answer that need not wait for the rest. */
  isPartial?: boolean;
  limits?: typeof FIRST_LIMITS;
  /** Comes before the others, except for a territory asked for as "No. 7". */
  first?: NameKind;
}

function sectionOf(kind: SectionKind, { hits, hasMore }: BestHits, { words }: Query): Section[] {
  return hits.length > 0 ? [{ kind, found: hits.map((hit) => ({ hit, words })), hasMore }] : [];
}

function findNames(
  catalogue: TerritoryListing[],
  query: Query,
  limitOf: (kind: NameKind) => number,
  first?: NameKind,
): Section[] {
  return (Object.keys(NAME_FINDERS) as NameKind[])
    .map((kind) => {
      const best = new BestHits(limitOf(kind));
      NAME_FINDERS[kind](catalogue, query, best);
      return { kind, best, rank: kind === first && !query.namesNumber ? -Infinity : best.bestRank };
    })
    .filter(({ best }) => best.hits.length > 0)
    .sort((a, b) => a.rank - b.rank)
    .flatMap(({ kind, best }) => sectionOf(kind, best, query));
}

function findNearMisses(
  catalogue: TerritoryListing[],
  query: Query,
  limit: number,
  first?: NameKind,
): Section[] {
  const sections = respellings(catalogue, query).flatMap((respelt) =>
    findNames(catalogue, respelt, () => limit + 1, first),
  );
  const found = [
    ...new Map(sections.flatMap((section) => section.found).map((each) => [each.hit.record, each])).values(),
  ];
  return found.length > 0
    ? [{ kind: 'near', found: found.slice(0, limit), hasMore: found.length > limit }]
    : [];
}

/** Finds names, addresses and notes that have every word. Only when none has does it allow for slips in names. */
export function search(
  records: Records,
  typed: string,
  { drafts = [], isPartial = false, limits = FIRST_LIMITS, first }: SearchOptions = {},
): Section[] {
  const query = typed.length > LONGEST_QUERY ? undefined : parseQuery(typed);
  if (!query?.words.length) return [];

  const catalogue = catalogueOf(records, isPartial);
  const notes = new BestHits(limits.notes);
  findNotes(catalogue, drafts, query, notes);
  const exact = [
    ...findNames(catalogue, query, (kind) => limits[kind], first),
    ...sectionOf('notes', notes, query),
  ];
  return exact.length > 0 || isPartial ? exact : findNearMisses(catalogue, query, limits.near, first);
}
