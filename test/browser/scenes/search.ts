import type { Scenes } from './stage';

export const search: Scenes = () => ({
  'search without a match': { path: '/', act: (app) => app.fill({ 'Search territories': 'zzzz' }) },
});
