import { aPerson, aVisit, elmStreet } from '@/test/support/fixtures';
import { flatsOf } from '@/test/support/flats';

import { NOW, type App } from '../app';
import type { Scenes } from './stage';

const EARLIER_TODAY = '2027-01-07T09:41:00.000Z';
const SATURDAY = '2027-01-02T15:40:00.000Z';

/** Mill Road has a door of every kind, and a block of flats. */
function millRoad() {
  const { territories, streets, houses } = elmStreet(9);
  const [first] = houses;
  const flagged = { doNotCall: true, doNotCallSince: '2025-03-18T10:00:00.000Z' };
  const changes: Record<string, object> = {
    h4: flagged,
    f105: flagged,
    h3: { notes: 'Dog' },
    f203: { notes: 'Deaf' },
  };
  const doors = [
    ...houses.slice(1),
    { ...first, id: 'unit', number: '10', unit: '2B' },
    { ...first, id: 'high', number: '1204' },
    { ...first, id: 'named', number: 'The Old Blue Farmhouse by the Weir' },
    ...flatsOf('Wharf House', 8, 6),
  ];
  return {
    territories: [
      { ...territories[0], id: 'mill', name: 'Mill End', campaignStartedAt: '2026-12-01T00:00:00.000Z' },
    ],
    streets: [
      { ...streets[0], id: 'road', territoryId: 'mill', name: 'Mill Road', notes: 'Park by the weir.' },
    ],
    houses: doors.map((house) => ({ ...house, streetId: 'road', ...changes[house.id] })),
    returnVisits: ['h5', 'f202'].map((id) => aPerson(id, { nextVisitAt: '2027-01-09T10:00:00.000Z' })),
    visits: [
      ...['h2', 'named', 'f102', 'f201', 'f204'].map((id) => aVisit(id, SATURDAY)),
      ...['h2', 'f201', 'f103', 'f106'].map((id) => aVisit(id, EARLIER_TODAY)),
      ...['h3', 'f101', 'f104', 'f203'].map((id) =>
        aVisit(id, EARLIER_TODAY, { outcome: 'literature_left' }),
      ),
      aVisit('h7', '2026-09-03T10:00:00.000Z'),
    ],
    drafts: [{ id: 'left', ownerId: 'h6', form: 'visit', values: { notes: 'Asked about' }, savedAt: NOW }],
  };
}

const ticking =
  (...names: RegExp[]) =>
  async (app: App) => {
    for (const name of names) await app.page.getByRole('checkbox', { name }).click();
  };

export const doors: Scenes = ({ person, territory, street }) => {
  const extra = millRoad();
  const road = { extra, path: '/street/road' };
  const grid = { extra, path: '/street/road/building?number=Wharf House' };
  const tries = { extra, path: '/territory/mill/not-at-home' };
  return {
    'territory empty': { path: '/territory/bare', shows: 'No streets yet' },
    territory: { path: territory, shows: 'Streets' },
    'territory with a street': { extra, path: '/territory/mill?streetId=road', shows: 'Street note' },
    'not-at-homes': { ...tries, shows: 'Untried now' },
    'not-at-homes filtered to nothing': { ...tries, taps: ['3 tries or more'], shows: /worth a letter/ },
    'not-at-homes empty': { path: '/territory/bare/not-at-home', shows: 'No not-at-homes' },
    'street empty': { path: '/street/unbuilt', shows: 'No houses yet' },
    'street filtered to nothing': { path: '/street/elm', taps: ['Not at home'], shows: 'No doors to show' },
    'street end': { extra, path: '/street/road?resumeAt=named', shows: /^48 doors/ },
    'street after a tap': { ...road, taps: ['Answered, 2', 'Conversation'], shows: 'Add notes' },
    'street menu': { ...road, taps: ['Street options'], shows: 'Delete street' },
    'street note': { ...road, taps: ['Street note'], shows: 'Park by the weir.' },
    'walking order': { path: street, taps: [/^Walking order/], shows: 'Direction' },
    answered: {
      path: `${street}?resumeAt=${person.houseId}`,
      taps: ['Answered, 3'],
      shows: 'Log visit with notes',
    },
    'next door': {
      ...road,
      taps: ['Street options', 'Add as I walk'],
      act: (app) => app.fill({ 'Next door': '17' }),
      shows: 'Next door, not listed yet',
    },
    'next door refused': {
      ...road,
      taps: ['Street options', 'Add as I walk'],
      act: async (app) => {
        await app.fill({ 'Next door': '4' });
        await app.tap('Not at home, 4');
      },
      shows: 'Skip this door',
    },
    select: {
      ...road,
      taps: ['Street options', 'Select'],
      act: ticking(/^House 2:/, /^House 5:/),
      shows: 'All between',
    },
    'select outcome': { ...tries, taps: ['Select', 'All shown', 'Log outcome'], shows: 'Log 7 doors' },
    building: { ...grid, shows: /· History/ },
    'building menu': { ...grid, taps: ['Building options'], shows: 'Delete building' },
    'building select': {
      ...grid,
      taps: ['Building options', 'Select'],
      act: ticking(/^101:/, /^103:/),
      shows: '2 selected',
    },
    'building renaming': {
      ...grid,
      taps: ['Building options', 'Rename building'],
      shows: /for all 48 doors$/,
    },
  };
};
