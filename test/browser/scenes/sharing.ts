import type { Scenes } from './stage';

export const sharing: Scenes = ({ territory, returnVisit }) => ({
  'not-at-homes message': { path: `${territory}/not-at-home`, taps: ['Share not-at-homes'] },
  'return visit message': { path: returnVisit, taps: ['Share return visit'] },
  export: { path: territory, taps: ['Export'] },
  'export json': { path: '/settings', taps: ['Export', 'JSON'] },
});
