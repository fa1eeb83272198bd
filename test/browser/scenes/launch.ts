import type { Scenes } from './stage';

export const launch: Scenes = () => ({
  'deleted record': { path: '/house/gone', shows: 'This house has been deleted' },
  'unknown link': { path: '/nowhere', shows: 'This link leads nowhere' },
  recovery: {
    shows: 'Some records could not be read',
    path: '/',
    damage: ({ values }) => values.delete([...values.keys()].find((key) => key.startsWith('s:'))!),
  },
  'newer version': {
    shows: 'Update Doorbook',
    path: '/',
    damage: ({ values }) => values.set('doorbook', '{"version":2}'),
  },
});
