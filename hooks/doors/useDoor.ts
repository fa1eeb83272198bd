import { useNow } from '@/hooks/clock/useClock';
import { useHouseNoteMark } from '@/hooks/drafts/useLooseNotes';
import { useRecords } from '@/hooks/records/useRecords';
import { houseSummary, type HouseSummary } from '@/lib/doors/status';
import { timesTried, triesAt, type TimeOfWeek } from '@/lib/doors/tries';
import type { NoteMark } from '@/lib/drafts/looseNotes';
import { doorLine, triedInWords, triesLine } from '@/lib/format/doorWords';
import type { House, ReturnVisit } from '@/lib/records/types';
import { activeReturnVisits } from '@/lib/returnVisits/due';

export interface Door {
  summary: HouseSummary;
  /** What happened, or the next date. */
  line: string;
  /** That there is a note. A householder can see the screen, so never the note itself. */
  mark: NoteMark | 'Note' | undefined;
  /** Only for a not-at-home, in a list that shows tries. */
  timesTried: readonly TimeOfWeek[] | undefined;
  /** The last three in words, for a screen reader. */
  hint: string;
}

/** Undefined for the moment that a list holds on to a door after its house is deleted. */
export function useSummary(houseId: string): HouseSummary | undefined {
  return useRecords((records) => records.get('houses', houseId) && houseSummary(records, houseId));
}

export function usePeopleAt(houseId = ''): readonly ReturnVisit[] {
  return useRecords((records) => activeReturnVisits(records, houseId));
}

export function useNoteMark({ id, notes }: House): Door['mark'] {
  return useHouseNoteMark([id]) ?? (notes ? 'Note' : undefined);
}

export function useDoor(house: House, showsTries = false): Door | undefined {
  const { id } = house;
  const summary = useSummary(id);
  const [soonest] = usePeopleAt(id);
  const mark = useNoteMark(house);
  const now = useNow();
  const isOut = showsTries && summary?.status === 'not_at_home';
  const tries = useRecords((records) =>
    isOut && records.get('houses', id) ? triesAt(records, id) : undefined,
  );
  if (!summary) return undefined;

  const line = tries ? triesLine(tries, now) : doorLine(house, summary, soonest, now);
  const times = tries && timesTried(tries);
  const hint = [line, times && triedInWords(times), mark].filter(Boolean).join('. ');
  return { summary, line, mark, timesTried: times, hint };
}
