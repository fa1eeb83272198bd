import { editReturnVisit, moveToDay, scheduleReturnVisit } from '@/lib/actions/returnVisits';
import { logVisit } from '@/lib/actions/visits';
import { groupByDueState } from '@/lib/returnVisits/due';
import { sectionsOf, todaysCalls } from '@/lib/returnVisits/lists';
import { awaitsNextDate, ownDates } from '@/lib/returnVisits/nextDate';
import { QUICK_DATES, quickDate } from '@/lib/returnVisits/quickDates';
import { aPerson } from '@/test/support/fixtures';
import { at, withTom } from '@/test/support/people';

const call = logVisit('h3', { outcome: 'conversation', returnVisitId: 'tom' });

async function weeklyStudy(repeatWeeks: 1 | 2 | 4 = 1) {
  const study = await withTom();
  study.save(editReturnVisit('tom', { nextVisitAt: at('01-14 10:00'), repeatWeeks }));
  const callAt = (time: string) => {
    study.save(call, at(time));
    return ownDates(study.tom(), at(time), at(time));
  };
  return { ...study, callAt };
}

test('quick dates count from today and keep the appointment’s time', () => {
  expect(QUICK_DATES.map((choice) => quickDate(choice, at('01-07 11:07'), at('01-02 18:30')))).toEqual(
    ['01-08', '01-09', '01-14', '01-21', '02-07'].map((day) => at(`${day} 18:30`)),
  );
  expect(quickDate('Saturday', at('01-09 09:15'))).toBe(at('01-16 09:15'));
  expect(quickDate('Tomorrow', at('01-09 11:07'))).toBe(at('01-10 11:00'));
  expect(quickDate('In a month', at('01-31 09:15'))).toBe(at('02-28 09:15'));
});

test.each([
  [1, '01-14 11:07', '01-21', '01-28'],
  [2, '01-14 11:07', '01-28', '02-11'],
  [4, '01-14 11:07', '02-11', '03-11'],
  [1, '01-14 09:50', '01-21', '01-28'],
  [1, '01-16 15:00', '01-21', '01-28'],
  [2, '02-03 15:00', '02-11', '02-25'],
] as const)('every %i weeks, a call at %s leads to %s at 10:00', async (weeks, time, turn, skip) => {
  const { callAt } = await weeklyStudy(weeks);
  expect(callAt(time)).toMatchObject({ turn: at(`${turn} 10:00`), skip: at(`${skip} 10:00`) });
});

test('a call on an earlier day leaves the repeat’s visit to come', async () => {
  const { callAt } = await weeklyStudy();
  expect(callAt('01-11 15:00')).toEqual({ keep: at('01-14 10:00'), skip: at('01-21 10:00') });
});

test.each(['01-13', '01-15'])('one visit moved to %s leaves the repeat on its day and time', async (day) => {
  const { save, callAt } = await weeklyStudy();
  save(scheduleReturnVisit('tom', at('01-12 16:30')));
  expect(save(moveToDay(['tom'], `2027-${day}`)).changes[0].after).toMatchObject({
    nextVisitAt: at(`${day} 16:30`),
  });
  expect(callAt(`${day} 17:00`).turn).toBe(at('01-21 10:00'));
});

test('a repeat carries on after one skip, and starts afresh from a date set in the form', async () => {
  const { save, tom, callAt } = await weeklyStudy();
  save(scheduleReturnVisit('tom', ownDates(tom(), at('01-10 12:00')).skip));
  expect(tom().nextVisitAt).toBe(at('01-21 10:00'));
  expect(callAt('01-21 11:00').turn).toBe(at('01-28 10:00'));
  save(editReturnVisit('tom', { nextVisitAt: at('01-26 19:00') }));
  expect(callAt('01-26 20:00').turn).toBe(at('02-02 19:00'));
});

test('a repeat needs a date to start from', async () => {
  const { save } = await withTom();
  expect(() => save(editReturnVisit('tom', { repeatWeeks: 1 }))).toThrow('Choose the date');
});

test('a cleared date is held through further calls and edits, until there is an answer', async () => {
  const { save, tom } = await withTom({ nextVisitAt: at('02-08 10:00') });
  [call, call, editReturnVisit('tom', { nextVisitAt: undefined, nextTopic: 'Psalms' })].forEach((action) =>
    save(action),
  );
  expect(tom().nextVisitAt).toBeUndefined();
  expect(ownDates(tom(), at('01-20 10:00')).keep).toBe(at('02-08 10:00'));
  expect(awaitsNextDate(tom(), at('02-09 10:00'))).toBe(false);
  save(scheduleReturnVisit('tom', undefined));
  expect(ownDates(tom(), at('01-20 10:00')).keep).toBeUndefined();
});

test('Upcoming goes by day, and Today keeps a call whose time has come', () => {
  const now = at('01-07 10:00');
  const times = ['01-06 23:59', '01-07 00:00', '01-07 23:59', '01-08 00:00', '01-08 09:30'];
  const groups = groupByDueState(
    [
      ...times.map((time) => aPerson('h1', { id: time, nextVisitAt: at(time) })),
      aPerson('h1', { id: 'undated' }),
      aPerson('h1', { id: 'unanswered', clearedVisitAt: at('02-01 10:00') }),
    ],
    now,
  );
  expect(sectionsOf(groups, 'upcoming', now).map(({ people }) => people.map(({ id }) => id))).toEqual([
    ['unanswered'],
    ['01-07 23:59'],
    ['01-08 00:00', '01-08 09:30'],
    ['undated'],
  ]);
  expect(todaysCalls(groups, at('01-07 00:00')).map(({ id }) => id)).toEqual(['01-07 00:00', '01-07 23:59']);
});
