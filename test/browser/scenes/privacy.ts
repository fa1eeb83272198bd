import type { Scenes } from './stage';

export const privacy: Scenes = () => ({
  settings: { path: '/settings' },
  'erase dialog': { path: '/settings', taps: ['Erase all data'] },
});
