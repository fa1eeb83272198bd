import type { Scenes } from './stage';

export const launch: Scenes = () => ({
  'deleted record': { path: '/house/gone' },
  'unknown link': { path: '/nowhere' },
  recovery: {
    path: '/',
    damage: ({ values }) => values.delete([...values.keys()].find((key) => key.startsWith('s:'))!),
  },
  'newer version': { path: '/', damage: ({ values }) => values.set('doorbook', '{"version":2}') },
});
