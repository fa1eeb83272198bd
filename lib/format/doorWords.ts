import { isSameDay } from 'date-fns/isSameDay';

import type { Instant } from '@/lib/basics/instants';
import { doorNamed } from '@/lib/doors/nextDoor';
import { MANY_TRIES, type TriesFilter } from '@/lib/doors/notAtHomes';
import { isFinished, type Progress } from '@/lib/doors/progress';
import { houseSummary, type HouseSummary } from '@/lib/doors/status';
import type { TimeOfWeek } from '@/lib/doors/tries';
import type { Records } from '@/lib/records/records';
import type { House, ReturnVisit, Visit } from '@/lib/records/types';

import { formatBrief, formatMonth, formatRecentDate, formatTime, formatWeekdayDate } from './dates';
import { counted, formatCount, listed, OUTCOME_LABELS, statusLabel } from './words';

export interface Caption {
  text: string;
  isWarning: boolean;
}

const TRIED_AT: Record<TimeOfWeek, string> = {
  weekday_daytime: 'in the daytime on a weekday',
  weekday_evening: 'on a weekday evening',
  weekend: 'at a weekend',
};

/** "13 to do" or "Finished". */
export function leftToDo(progress: Progress): string {
  return isFinished(progress) ? 'Finished' : `${formatCount(progress.toDo)} to do`;
}

/** "5 of 8 visited". */
export function shareVisited({ visited, houses }: Progress): string {
  return `${formatCount(visited)} of ${formatCount(houses)} visited`;
}

/** A door within its building. The one with no unit is the building's own. */
export function unitLabel({ unit }: House): string {
  return unit ?? 'Main';
}

/** "48 doors · 38 to do". */
export function doorsAndLeft(progress: Progress): string {
  return `${counted(progress.houses, 'door')} · ${leftToDo(progress)}`;
}

export function whatHappened({ outcome, byLetter }: Pick<Visit, 'outcome' | 'byLetter'>): string {
  return byLetter && outcome === 'literature_left' ? 'Letter sent' : OUTCOME_LABELS[outcome];
}

/** A row's second line, given the person due soonest there. It holds no name and no note. */
export function doorLine(
  house: House,
  { status, lastVisit, visitedInCampaign }: HouseSummary,
  person: ReturnVisit | undefined,
  now: Instant,
): string {
  if (house.doNotCall) return house.doNotCallSince ? `Since ${formatMonth(house.doNotCallSince)}` : '';
  const next = person?.nextVisitAt;
  if (next) {
    const when = isSameDay(next, now) ? `today ${formatTime(next)}` : formatBrief(next, now);
    return `${next <= now ? 'Due' : 'Next'} ${when}`;
  }
  if (!lastVisit) return '';
  const { at } = lastVisit;
  if (!visitedInCampaign) return `Last campaign: ${formatRecentDate(at, now)}`;
  // The chip already says what happened.
  if (status === 'not_at_home') return formatBrief(at, now);
  return `${whatHappened(lastVisit)} · ${isSameDay(at, now) ? formatTime(at) : formatRecentDate(at, now)}`;
}

/** "×2 · last Sat 2 Jan". */
export function triesLine(tries: readonly Instant[], now: Instant): string {
  const last = tries.at(-1) ?? now;
  return `×${tries.length} · last ${isSameDay(last, now) ? 'today' : formatWeekdayDate(last, now)}`;
}

export function triedInWords(times: readonly TimeOfWeek[]): string {
  return `Tried ${listed(times.map((time) => TRIED_AT[time]))}`;
}

export function notAtHomeTotal(count: number, filter: TriesFilter, time: TimeOfWeek): string {
  const doorsHave = counted(count, 'door has', 'doors have');
  if (filter === 'untried_now') return `${doorsHave} not been tried ${TRIED_AT[time]}`;
  return filter === 'all' ? `${doorsHave} not answered yet` : `${doorsHave} had ${MANY_TRIES} tries or more`;
}

/** What logging this text as the next door would do. */
export function nextDoorCaption(records: Records, streetId: string, text: string): Caption {
  const { house, flats } = doorNamed(records, streetId, text);
  if (house?.doNotCall) return { text: 'Do not call at this door', isWarning: true };
  if (flats) return { text: 'This number has flats', isWarning: false };
  const standing = house && `Listed: ${statusLabel(houseSummary(records, house.id))}`;
  return { text: standing ?? 'Next door, not listed yet', isWarning: false };
}
