import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useMemo, useReducer, useState } from 'react';

import { useLooseNotes } from '@/hooks/drafts/useLooseNotes';
import { useRecords } from '@/hooks/records/useRecords';
import { useRepository } from '@/hooks/records/useRepository';
import { UNNOTICED_MS } from '@/lib/basics/steps';
import type { Records } from '@/lib/records/records';
import { prepareCatalogue, territoryMarks } from '@/lib/search/catalogue';
import {
  FIRST_LIMITS,
  search,
  type SearchOptions,
  type Section,
  type SectionKind,
} from '@/lib/search/search';

/** Lets the screen that holds the search box finish opening. */
const HEAD_START_MS = 200;
const MORE_AT_ONCE = 50;

/**
 * Prepares the catalogue between frames. It reports at the end, and each time that the part prepared has
 * grown fourfold, since every report redraws the results. Returns how to stop.
 */
function prepareGently(records: Records, delay: number, onProgress?: () => void): () => void {
  const countPrepared = (): number => territoryMarks(records).filter(({ isListed }) => isListed).length;
  let reported = countPrepared();
  const work = (): void => {
    if (prepareCatalogue(records, UNNOTICED_MS)) return onProgress?.();
    timer = setTimeout(work);
    if (countPrepared() <= reported * 4) return;
    reported = countPrepared();
    onProgress?.();
  };
  let timer = setTimeout(work, delay);
  return () => clearTimeout(timer);
}

/** Reads the notes ahead of the first key, so that it is as quick as the rest. */
export function useSearchWarmUp(): void {
  const { records } = useRepository();
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? prepareGently(records, HEAD_START_MS) : undefined), [records, isFocused]);
}

interface SearchState {
  sections: Section[];
  /** Some territories are still being read. */
  isPartial: boolean;
  showMore: (kind: SectionKind) => void;
}

export function useSearch(query: string, first: SearchOptions['first']): SearchState {
  const { records } = useRepository();
  const isFocused = useIsFocused();
  const drafts = useLooseNotes();
  // Results that lie beneath another screen catch up when they are next seen.
  const version = useRecords(() => (isFocused ? territoryMarks(records) : []));
  const [preparations, notePrepared] = useReducer((count: number) => count + 1, 0);
  const [raised, setRaised] = useState({ query, limits: FIRST_LIMITS });
  const limits = raised.query === query ? raised.limits : FIRST_LIMITS;

  const source = useMemo(() => ({ records, version, preparations }), [records, version, preparations]);
  const { sections, isPartial } = useMemo(() => {
    const options = { drafts, limits, first, isPartial: !prepareCatalogue(source.records, UNNOTICED_MS) };
    return { sections: search(source.records, query, options), isPartial: options.isPartial };
  }, [source, query, drafts, limits, first]);
  useEffect(
    () => (isPartial ? prepareGently(source.records, 0, notePrepared) : undefined),
    [source, isPartial],
  );

  return {
    sections,
    isPartial,
    showMore: useCallback(
      (kind) => setRaised({ query, limits: { ...limits, [kind]: limits[kind] + MORE_AT_ONCE } }),
      [query, limits],
    ),
  };
}
