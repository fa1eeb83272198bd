import { aPerson, aVisit } from '@/test/support/fixtures';
import { at } from '@/test/support/people';

import type { Scenes } from './stage';

export const returnVisits: Scenes = ({ records: { houses }, returnVisit }) => {
  const someone = (index: number, personLabel: string, nextTopic: string, time: string) =>
    aPerson(houses[index].id, {
      id: personLabel,
      personLabel,
      nextTopic,
      nextVisitAt: at(time),
      reminderLeadMin: 60,
    });
  const study = {
    isStudy: true,
    repeatWeeks: 1,
    phone: '020 7946 0018',
    interests: 'Why there is suffering',
    requests: 'Not before ten',
  } as const;
  const call = { returnVisitId: 'Tom', outcome: 'conversation' } as const;
  const extra = {
    returnVisits: [
      { ...someone(0, 'Tom', 'Lesson 11, point 4', '01-07 11:30'), ...study },
      someone(3, 'Grace', 'Why do we grow old?', '01-07 14:30'),
      someone(5, 'Maria', 'Bring it in Portuguese', '01-08 09:30'),
      aPerson(houses[6].id, { id: 'Ana', personLabel: 'Ana', clearedVisitAt: at('02-08 18:00') }),
    ],
    visits: [
      aVisit(houses[0].id, '2026-12-31T11:30:00.000Z', {
        ...call,
        notes: 'Went well. His daughter sat in.',
        scripture: 'John 5:28',
      }),
      aVisit(houses[0].id, '2026-12-24T11:30:00.000Z', { ...call, outcome: 'not_at_home' }),
      aVisit(houses[8].id, at('01-07 09:40'), { outcome: 'conversation' }),
      aVisit(houses[9].id, at('01-07 09:50')),
    ],
  };
  const tom = { path: '/return-visit/Tom', extra };
  const list = { path: '/return-visits', extra };

  return {
    home: { path: '/', extra, shows: 'Due return visits' },
    history: { path: '/history', extra, taps: [/^Today/], shows: 'January 2027' },
    'history empty': { path: '/history', empty: true, shows: /^Nothing yet this month/ },
    'return visits empty': { path: '/return-visits', empty: true, shows: 'Nobody is due' },
    due: { ...list, switches: { denyReminders: true }, shows: 'Due now' },
    'exact timing': { ...list, switches: { lateReminders: true }, shows: 'Allow exact timing' },
    upcoming: { ...list, taps: [/^Upcoming/], shows: 'Needs a date' },
    'date to keep': { ...list, taps: [/^Upcoming/, /^Ana/], shows: 'Keep' },
    study: { ...tom, shows: 'Lesson 11, point 4' },
    'return visit': { path: returnVisit, shows: 'Add what to talk about' },
    'return visit menu': { ...tom, taps: ['Return visit options'], shows: 'Skip once' },
    'delete return visit': {
      path: returnVisit,
      taps: ['Return visit options', 'Delete return visit'],
      shows: /^Their details and reminder/,
    },
    'next date': { ...tom, taps: ['Not at home'], shows: 'Not now' },
    'pick a date': { path: returnVisit, taps: ['Reschedule', 'Pick a date'], shows: 'Next visit' },
    'other calls': {
      path: '/return-visit/new',
      empty: true,
      act: async (app) => {
        await app.fill({ 'Person label': 'Woman on the bus' });
        await app.tap('Save', /^Other calls/, /^No address/);
      },
      shows: 'Return visit',
    },
    'not interested': {
      ...tom,
      taps: ['Log call', 'Not interested', 'Save'],
      shows: 'You can reopen it later',
    },
    'return visit form': { ...tom, path: `${tom.path}/edit`, shows: 'Edit return visit' },
    'return visit from its tab': {
      path: '/return-visit/new',
      taps: ['Save'],
      shows: 'Person label required',
    },
  };
};
