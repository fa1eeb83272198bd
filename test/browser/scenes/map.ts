import { aPerson } from '@/test/support/fixtures';

import { expect, type App } from '../app';
import type { Scenes } from './stage';

const CALLS = [
  ['Maria', 'Bring it in Portuguese', 51.506, -0.094],
  ['Young couple', 'Family life', 51.511, -0.088],
  ['Ana', 'Show the video', 51.511, -0.088],
] as const;

const scrolledTo = (text: string | RegExp) => (app: App) =>
  expect(app.text(text)).toBeInViewport({ ratio: 0.99 });

export const map: Scenes = ({ returnVisit, records }) => {
  const extra = {
    returnVisits: CALLS.map(([personLabel, nextTopic, lat, lng], index) =>
      aPerson(records.houses[index + 5].id, {
        personLabel,
        nextTopic,
        lat,
        lng,
        nextVisitAt: `2027-01-07T1${index + 1}:30:00.000Z`,
      }),
    ),
  };
  const plan = { path: '/plan?day=2027-01-07', extra };
  return {
    'placing a pin': {
      path: `${returnVisit}/edit`,
      taps: ['Move pin'],
      act: scrolledTo(/^Tap the map/),
      shows: /^Tap the map/,
    },
    'a failed lookup with location denied': {
      path: `${returnVisit}/edit`,
      switches: { offline: true, denyLocation: true },
      taps: ['Look up address'],
      act: scrolledTo('Address not found or offline'),
      shows: 'Address not found or offline',
    },
    'map empty': { path: '/map', empty: true, shows: 'No pins yet' },
    'map with my position': { path: '/map', extra, taps: ['My position', 'Show all pins'], shows: 'Any day' },
    'map with a joined pin chosen': {
      path: '/map',
      extra,
      taps: [/^Pin: .*Young couple/],
      shows: /people here$/,
    },
    'map offline': {
      path: '/map',
      switches: { offline: true, denyLocation: true },
      taps: ['My position', /^Not on map/],
      shows: 'Map unavailable offline',
    },
    'map filter': { path: '/map', taps: ['All territories'], shows: 'Filter by territory' },
    'map days': { path: '/map', taps: ['Any day'], shows: 'Filter by day' },
    plan: { ...plan, taps: ['Shortest way'], shows: /in straight lines$/ },
    'plan with location denied': {
      ...plan,
      switches: { denyLocation: true, offline: true },
      taps: ['Shortest way'],
      shows: 'Location is off for Doorbook',
    },
    'plan with two calls at one pin': { ...plan, taps: [/^Pin: .*Ana/], shows: /calls here$/ },
    'plan choosing calls': { ...plan, taps: ['Move'], shows: /^Tick the calls/ },
    'plan moving calls': { ...plan, taps: ['Move', 'Move all'], shows: /^Move \d+ calls to$/ },
    'plan picking a day': { ...plan, taps: ['Move', 'Move all', 'Pick a date'], shows: 'Day' },
    'plan empty': { path: '/plan?day=2027-06-01', shows: 'No calls planned' },
  };
};
