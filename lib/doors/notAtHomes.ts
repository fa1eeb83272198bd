import type { Instant } from '@/lib/basics/instants';
import { cachedById, type Derivation, type Records } from '@/lib/records/records';
import type { House } from '@/lib/records/types';

import { houseSummary } from './status';
import { timeOfWeek, timesTried, triesAt, type TimeOfWeek } from './tries';

export type TriesFilter = 'all' | 'untried_now' | 'many_tries';

export const MANY_TRIES = 3;

/** Kept for each street, so that a tap looks again at one street only. */
function notAtHomesThat(passes: Derivation<boolean>): Derivation<House[]> {
  return cachedById((records, streetId) =>
    records
      .childrenOf('houses', streetId)
      .filter(({ id }) => houseSummary(records, id).status === 'not_at_home' && passes(records, id)),
  );
}

function untriedAt(time: TimeOfWeek): Derivation<House[]> {
  return notAtHomesThat((records, id) => !timesTried(triesAt(records, id)).includes(time));
}

const OF_A_STREET = {
  all: notAtHomesThat(() => true),
  many_tries: notAtHomesThat((records, id) => houseSummary(records, id).notAtHomeCount >= MANY_TRIES),
  weekday_daytime: untriedAt('weekday_daytime'),
  weekday_evening: untriedAt('weekday_evening'),
  weekend: untriedAt('weekend'),
};

type Query = [records: Records, territoryId: string, filter: TriesFilter, now: Instant];

function byStreet(...[records, territoryId, filter, now]: Query): House[][] {
  const passing = OF_A_STREET[filter === 'untried_now' ? timeOfWeek(now) : filter];
  return records.childrenOf('streets', territoryId).map(({ id }) => passing(records, id));
}

/** In no particular order. */
export function notAtHomesIn(...query: Query): House[] {
  return byStreet(...query).flat();
}

export function countNotAtHomes(...query: Query): number {
  return byStreet(...query).reduce((count, { length }) => count + length, 0);
}
