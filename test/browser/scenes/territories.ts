import type { Scenes } from './stage';

export const territories: Scenes = ({ territory }) => ({
  'home empty': { path: '/', empty: true, shows: 'No territories yet' },
  archived: { path: '/territory/archived', shows: 'Archived' },
  'nothing archived': { path: '/territory/archived', empty: true, shows: 'Nothing is archived' },
  'territory form refused': { path: '/territory/new', taps: ['Save'], shows: 'Name required' },
  'territory form': {
    path: `${territory}/edit`,
    act: (app) => app.fill({ Received: '2026-11-28' }),
    shows: 'Edit territory',
  },
  'territory with dates': {
    path: territory,
    taps: ['Territory options', 'Edit territory'],
    async act(app) {
      await app.fill({ Received: '2026-09-28', 'Due back': '2027-01-05' });
      await app.tap('Save');
    },
    shows: /^Received .* due back .* overdue$/,
  },
  'territory handed back': {
    path: territory,
    taps: ['Hand back', 'Share', 'Archive'],
    shows: 'Work it again',
  },
  'other calls': {
    path: '/return-visit/new',
    async act(app) {
      await app.fill({ 'Person label': 'Daniel', 'Street name': 'Station Approach', 'House number': '18' });
      await app.tap('Save', /^Other calls/);
    },
    shows: 'Station Approach',
  },
  'territory menu': { path: territory, taps: ['Territory options'], shows: 'Sort streets' },
  'campaign dialog': { path: '/settings', taps: ['Start a new campaign'], shows: 'Start campaign' },
});
