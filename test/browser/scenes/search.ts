import type { App } from '../app';
import type { Scenes } from './stage';

const find = (text: string) => (app: App) => app.fill({ 'Search territories': text });

export const search: Scenes = () => ({
  'search for an address': { path: '/', act: find('3 Elm'), shows: 'Addresses' },
  'search in notes': { path: '/', act: find('leaflet children'), shows: 'Notes' },
  'search with a slip': { path: '/', act: find('harbuor'), shows: 'Near misses' },
  'search without a match': { path: '/', act: find('zzzz'), shows: 'Nothing found' },
  'search for a person': {
    path: '/return-visits',
    taps: ['Search'],
    act: (app) => app.fill({ 'Search return visits': 'old' }),
    shows: 'People',
  },
});
