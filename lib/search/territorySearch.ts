import Fuse from 'fuse.js';

import { groupBy } from '@/lib/basics/groupBy';
import { folded } from '@/lib/basics/text';
import type { Street, Territory } from '@/lib/records/types';

/** No name is longer, and fuzzy matching slows with every character. */
const LONGEST_QUERY = 80;

/** Finds territories by name, number or street. Only when nothing matches as typed does it allow for slips. */
export function territorySearch(
  territories: readonly Territory[],
  allStreets: readonly Street[],
): (query: string) => Territory[] {
  const streetsOf = groupBy(allStreets, ({ territoryId }) => territoryId);
  const entries = territories.map((territory) => ({
    territory,
    title: folded(`${territory.name} ${territory.number ?? ''}`),
    streets: folded((streetsOf.get(territory.id) ?? []).map(({ name }) => name).join('\n')),
  }));
  const fuzzy = new Fuse(entries, {
    keys: [{ name: 'title', weight: 2 }, 'streets'],
    threshold: 0.34,
    ignoreLocation: true,
  });
  return (typed) => {
    const query = folded(typed).trim();
    if (query.length > LONGEST_QUERY) return [];
    const byTitle = entries.filter(({ title }) => title.includes(query));
    const byStreet = entries.filter(
      ({ title, streets }) => !title.includes(query) && streets.includes(query),
    );
    const exact = [...byTitle, ...byStreet];
    return (exact.length > 0 ? exact : fuzzy.search(query).map(({ item }) => item)).map(
      ({ territory }) => territory,
    );
  };
}
