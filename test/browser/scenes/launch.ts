import type { Scene, Scenes } from './stage';

const loseStreets: Scene['damage'] = ({ values }) =>
  values.delete([...values.keys()].find((key) => key.startsWith('s:'))!);

export const launch: Scenes = () => ({
  'deleted record': { path: '/house/gone', shows: 'This house has been deleted' },
  'unknown link': { path: '/nowhere', shows: 'This link leads nowhere' },
  recovery: { path: '/', damage: loseStreets, shows: 'Some records could not be read' },
  'recovery question': {
    path: '/',
    damage: loseStreets,
    taps: ['Keep what was read'],
    shows: 'Keep and carry on',
  },
  'newer version': {
    shows: 'Update Doorbook',
    path: '/',
    damage: ({ values }) => values.set('doorbook', '{"version":3}'),
  },
});
