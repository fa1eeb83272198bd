import type { Scenes } from './stage';

export const territories: Scenes = ({ territory }) => ({
  'home empty': { path: '/', empty: true },
  archived: { path: '/territory/archived' },
  'territory form refused': { path: '/territory/new', taps: ['Save'] },
  'territory form': { path: `${territory}/edit` },
  'territory menu': { path: territory, taps: ['Territory options'] },
  'campaign dialog': { path: '/settings', taps: ['Start a new campaign'] },
});
