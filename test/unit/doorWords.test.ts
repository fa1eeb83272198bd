import { RecordIndex } from '@/lib/changes/RecordIndex';
import { streetProgress } from '@/lib/doors/progress';
import { houseSummary } from '@/lib/doors/status';
import { formatBrief, formatDate, formatTime } from '@/lib/format/dates';
import { doorLine, leftToDo } from '@/lib/format/doorWords';
import type { Visit } from '@/lib/records/types';
import { aPerson, aVisit, elmStreet } from '@/test/support/fixtures';

const NOW = '2027-01-07T10:30:00.000Z';
const EARLIER = '2027-01-07T10:06:00.000Z';
const LAST_MONDAY = '2027-01-04T13:00:00.000Z';
const NEXT_MONDAY = '2027-01-11T13:00:00.000Z';
const LAST_CAMPAIGN = '2026-09-03T10:00:00.000Z';

function lineFor(visit?: Partial<Visit>, nextVisitAt?: string) {
  const lists = elmStreet(1);
  lists.territories[0].campaignStartedAt = '2026-12-01T00:00:00.000Z';
  if (visit) lists.visits.push(aVisit('h1', EARLIER, { notes: 'Private', ...visit }));
  if (nextVisitAt) lists.returnVisits.push(aPerson('h1', { nextVisitAt }));
  return doorLine(lists.houses[0], houseSummary(new RecordIndex(lists), 'h1'), lists.returnVisits[0], NOW);
}

test.each<[Partial<Visit> | undefined, string]>([
  [undefined, ''],
  [{ outcome: 'not_at_home' }, `Today ${formatTime(EARLIER)}`],
  [{ outcome: 'not_interested' }, `Not interested · ${formatTime(EARLIER)}`],
  [{ outcome: 'literature_left', at: LAST_MONDAY }, `Literature left · ${formatDate(LAST_MONDAY, NOW)}`],
  [{ outcome: 'literature_left', byLetter: true }, `Letter sent · ${formatTime(EARLIER)}`],
  [
    { outcome: 'conversation', at: LAST_CAMPAIGN },
    `Last campaign: ${formatDate(LAST_CAMPAIGN, LAST_CAMPAIGN)}`,
  ],
])('after %j a row says "%s"', (visit, line) => {
  expect(lineFor(visit)).toBe(line);
});

test('a call whose time has come is Due, and one still to come is Next', () => {
  expect([LAST_MONDAY, NOW, NEXT_MONDAY].map((at) => lineFor({}, at))).toEqual([
    `Due ${formatBrief(LAST_MONDAY, NOW)}`,
    `Due today ${formatTime(NOW)}`,
    `Next ${formatBrief(NEXT_MONDAY, NOW)}`,
  ]);
});

test('a street is Finished when only answered doors and do-not-calls are left, but not when it is empty', () => {
  const lists = elmStreet(2);
  lists.houses[1].doNotCall = true;
  const left = (changes: object) =>
    leftToDo(streetProgress(new RecordIndex({ ...lists, ...changes }), 'elm'));
  expect(left({ visits: [aVisit('h1', NOW)] })).toBe('1 to do');
  expect(left({ visits: [aVisit('h1', NOW, { outcome: 'conversation' })] })).toBe('Finished');
  expect(left({ houses: [] })).toBe('0 to do');
});
