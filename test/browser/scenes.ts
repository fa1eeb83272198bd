import { sampleRecords } from '@/dev/samples/sampleRecords';
import type { SampleShape } from '@/dev/samples/shapes';
import type { Switches } from '@/dev/switches';
import { blankTerritory } from '@/lib/records/blanks';
import { DEFAULT_SETTINGS } from '@/lib/records/settings';
import { EARLIER_VERSION } from '@/lib/records/types';
import { aVisit, CASES_TEXT, elmStreet } from '@/test/support/fixtures';
import { MemoryStore } from '@/test/support/MemoryStore';

import { App, NOW } from './app';

export interface Scene {
  path: string;
  /** The sample records, unless `empty`. `damage` spoils the store before launch. */
  empty?: boolean;
  damage?: (store: MemoryStore) => unknown;
  switches?: Switches;
  taps?: (string | RegExp)[];
  act?: (app: App) => Promise<unknown>;
}

/** Every screen, sheet and dialog, and how to reach it. */
export function scenesFor(shape: SampleShape) {
  const records = sampleRecords(shape, Date.parse(NOW));
  const bare = elmStreet(1);
  records.territories.push(
    { ...blankTerritory('bare', 'Wharf', NOW), archived: true },
    { ...bare.territories[0], name: 'Yew Hill' },
  );
  records.streets.push(bare.streets[0], { ...bare.streets[0], id: 'unbuilt', name: 'New Lane' });
  records.houses.push(...bare.houses);
  const [person] = records.returnVisits;
  records.visits.push(
    aVisit(person.houseId, '2026-07-14T18:20:00.000Z', {
      id: 'old',
      outcome: 'conversation',
      notes: 'Works shifts.',
      requests: 'Large print',
    }),
  );
  const drafts = [
    { id: 'typed', ownerId: 'old', form: 'visit', values: { interests: 'Gardening' }, savedAt: NOW },
    {
      id: 'replaced',
      ownerId: 'old',
      form: EARLIER_VERSION,
      values: { notes: 'Works nights.' },
      savedAt: NOW,
    },
  ];

  const territory = `/territory/${records.territories[0].id}`;
  const street = `/street/${records.streets[0].id}`;
  const house = `/house/${person.houseId}`;
  const flagged = `/house/${records.houses[4].id}`;
  const returnVisit = `/return-visit/${person.id}`;

  const scenes: Record<string, Scene> = {
    'home empty': { path: '/', empty: true },
    home: { path: '/' },
    'search without a match': { path: '/', act: (app) => app.fill({ 'Search territories': 'zzzz' }) },
    archived: { path: '/territory/archived' },
    'territory form refused': { path: '/territory/new', taps: ['Save'] },
    'territory form': { path: `${territory}/edit` },
    'territory empty': { path: '/territory/bare' },
    territory: { path: territory },
    'territory with a street': { path: territory, taps: [/^Elm Street/] },
    'territory menu': { path: territory, taps: ['Territory options'] },
    'delete dialog': { path: `${territory}/edit`, taps: ['Delete territory'] },
    'street order': { path: `${territory}/order` },
    'not-at-homes': { path: `${territory}/not-at-home` },
    'not-at-homes empty': { path: '/territory/bare/not-at-home' },
    'not-at-homes message': { path: `${territory}/not-at-home`, taps: ['Share not-at-homes'] },
    'street form': { path: `${street}/edit` },
    'street empty': { path: '/street/unbuilt' },
    'street filtered to nothing': { path: '/street/elm', taps: ['Not at home'] },
    'street after a tap': { path: street, taps: ['Answered, 1', 'Conversation'] },
    'street menu': { path: street, taps: ['Street options'] },
    'walking order': { path: street, taps: [/^Walking order/] },
    answered: { path: `${street}?resumeAt=${person.houseId}`, taps: ['Answered, 3'] },
    'failed save': { path: street, switches: { failWrites: true }, taps: ['Not at home, 1'] },
    'add range': { path: `${street}/add-houses`, taps: ['Add houses'] },
    'add list': { path: `${street}/add-houses?method=list` },
    'add flats': { path: `${street}/add-houses?method=flats`, taps: ['By floors'] },
    house: { path: house },
    timeline: {
      path: house,
      act: async ({ page }) => {
        await page.mouse.move(160, 300);
        await page.mouse.wheel(0, 5000);
      },
    },
    'house empty': { path: '/house/h1' },
    'house menu': { path: house, taps: ['House options'] },
    'house form': { path: `${house}/edit` },
    'do not call dialog': { path: house, taps: ['Do not call'] },
    'do not call house': { path: flagged },
    'do not call date': { path: flagged, taps: [/^Do not call since/] },
    'visit form': { path: `/visit/new?houseId=${person.houseId}`, taps: ['Conversation'] },
    'visit form with drafts': { path: '/visit/old' },
    'return visits empty': { path: '/return-visits', empty: true },
    'return visits': { path: '/return-visits', switches: { denyReminders: true }, taps: ['Upcoming'] },
    'return visit': { path: returnVisit },
    'return visit menu': { path: returnVisit, taps: ['Return visit options'] },
    'delete return visit': { path: returnVisit, taps: ['Return visit options', 'Delete return visit'] },
    'next date': { path: `/return-visit/${records.returnVisits[1].id}/call`, taps: ['Conversation', 'Save'] },
    'pick a date': { path: returnVisit, taps: ['Reschedule', 'Pick a date'] },
    'return visit message': { path: returnVisit, taps: ['Share return visit'] },
    'return visit form': { path: `${returnVisit}/edit` },
    'return visit from its tab': { path: '/return-visit/new', taps: ['Save'] },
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
    settings: { path: '/settings' },
    'campaign dialog': { path: '/settings', taps: ['Start a new campaign'] },
    'erase dialog': { path: '/settings', taps: ['Erase all data'] },
    export: { path: territory, taps: ['Export'] },
    'export json': { path: '/settings', taps: ['Export', 'JSON'] },
    'import preview': {
      path: '/settings',
      act: async (app) => {
        await app.pick(CASES_TEXT);
        await app.control('Import records').waitFor();
      },
    },
    'import refused': {
      path: '/settings',
      act: async (app) => {
        await app.pick('{}');
        await app.dialog.waitFor();
      },
    },
    'deleted record': { path: '/house/gone' },
    'unknown link': { path: '/nowhere' },
    recovery: {
      path: '/',
      damage: ({ values }) => values.delete([...values.keys()].find((key) => key.startsWith('s:'))!),
    },
    'newer version': { path: '/', damage: ({ values }) => values.set('doorbook', '{"version":2}') },
  };
  return {
    records: {
      ...records,
      drafts,
      settings: [{ ...DEFAULT_SETTINGS, changedSince: '2026-11-01T00:00:00.000Z' }],
    },
    scenes,
  };
}
