import type { Scenes } from './stage';

export const map: Scenes = ({ returnVisit }) => ({
  'placing a pin': {
    path: `${returnVisit}/edit`,
    taps: ['Move pin'],
    act: (app) => app.part('map').scrollIntoViewIfNeeded(),
  },
  'map empty': { path: '/map', empty: true },
  map: {
    path: '/map',
    act: (app) =>
      app
        .control(/^Pin: /)
        .first()
        .dispatchEvent('click'),
  },
  'map offline': { path: '/map', switches: { offline: true }, taps: [/^Not on map/] },
  'map filter': { path: '/map', taps: ['All territories'] },
});
