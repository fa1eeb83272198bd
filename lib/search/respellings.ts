import Fuse from 'fuse.js';

import type { TerritoryListing } from './catalogue';
import type { Query } from './words';

/** One slip in a shorter word makes another word altogether. */
const SHORTEST_WORD = 4;
const MOST_SLIPS = 2;
const MOST_RESPELLINGS = 3;
/** Lets through one wrong letter in four, and two in six. */
const TOLERANCE = { threshold: 0.34, ignoreLocation: true };

/** The query with each unknown word changed to one from a name, nearest first. Every word must be near one. */
export function respellings(catalogue: readonly TerritoryListing[], query: Query): Query[] {
  const known = [...new Set(catalogue.flatMap(({ nameWords }) => nameWords))];
  const slips = query.words.filter((word) => !/\d/.test(word) && !known.some((name) => name.includes(word)));
  if (slips.length === 0 || slips.length > MOST_SLIPS || slips.some(({ length }) => length < SHORTEST_WORD))
    return [];

  let queries = [query];
  for (const slip of slips) {
    // Fuzzy matching is slow, so it gets only the words of about that length that start somewhat alike.
    const alike = known.filter(
      (name) =>
        Math.abs(name.length - slip.length) <= 2 &&
        [name[0], name[1]].some((letter) => letter === slip[0] || letter === slip[1]),
    );
    const nearest = new Fuse(alike, TOLERANCE).search(slip, { limit: MOST_RESPELLINGS });
    queries = queries.flatMap(({ words }) =>
      nearest.map(({ item }) => ({ ...query, words: words.map((word) => (word === slip ? item : word)) })),
    );
  }
  return queries.slice(0, MOST_RESPELLINGS);
}
