import { aVisit } from '@/test/support/fixtures';

import { NOW, type App } from '../app';
import type { Scenes } from './stage';

const EARLIER = '2027-01-07T08:01:00.000Z';

const conversations = {
  visits: [
    aVisit('h1', '2027-01-05T10:00:00.000Z', { outcome: 'literature_left', byLetter: true, left: 'Tract' }),
    aVisit('h1', '2027-01-02T10:00:00.000Z', {
      outcome: 'conversation',
      notes: 'Works nights, so mornings are best.',
      scripture: 'Rev 21:4',
      left: 'Brochure',
    }),
    aVisit('h1', '2026-12-19T10:00:00.000Z', {
      outcome: 'conversation',
      scripture: 'Ps 37:29',
      left: 'Card',
    }),
  ],
  drafts: [
    {
      id: 'begun',
      ownerId: 'h1',
      form: 'visit',
      values: { notes: 'Asked about', at: EARLIER },
      savedAt: EARLIER,
    },
  ],
};

const farms = {
  houses: ['Yew Lodge', 'Blue farmhouse past the cattle grid', 'Barn'].map((number) => ({
    id: number.slice(0, 3),
    streetId: 'unbuilt',
    number,
    doNotCall: false,
    notes: 'Dog in the yard. Use the side door.',
    lat: 51.5,
    lng: -0.1,
    createdAt: NOW,
  })),
};

async function scrollDown({ page }: App) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 5000);
}

export const forms: Scenes = ({ territory, street, house, flagged, returnVisit }) => ({
  'delete dialog': { path: `${territory}/edit`, taps: ['Delete territory'], shows: /^This also deletes/ },
  'street order': { path: `${territory}/order`, shows: 'Sort streets' },
  'house order': {
    path: '/street/unbuilt/order',
    extra: farms,
    taps: [/^Blue farm/],
    shows: 'Sort named houses',
  },
  'street form': { path: `${street}/edit`, shows: 'Edit street' },
  'failed saves': {
    path: '/house/h1',
    switches: { failWrites: true },
    taps: ['Not at home', 'House options', 'Do not call', 'Mark do not call'],
    shows: 'Not saved: 1 Elm Street: do not call',
  },
  'failed form': {
    path: '/visit/new?houseId=h1',
    switches: { failWrites: true },
    act: async (app) => {
      await app.fill({ 'Conversation notes': 'A long talk' });
      await app.tap('Conversation', 'Save');
    },
    shows: /^Not saved/,
  },
  'add range': { path: `${street}/add-houses`, taps: ['Add houses'], shows: 'Step' },
  'add list': {
    path: '/street/unbuilt/add-houses',
    act: async (app) => {
      await app.fill({ From: '21', To: '39' });
      await app.tap('List');
      await app.fill({ 'House numbers': '2 4 6 8, 7-15, Barn' });
    },
    shows: 'Also adding, from Range',
  },
  'add flats': {
    path: `${street}/add-houses?method=flats`,
    taps: ['By floors', 'Letters', 'Ground floor'],
    act: (app) => app.fill({ Building: 'Wharf House', Floors: '3', 'Doors per floor': '4' }),
    shows: '16 flats: GA, GB, GC … 3D',
  },
  house: { path: house, shows: 'Add a note' },
  'house with visits': { path: '/house/h1', extra: conversations, shows: 'Letter sent' },
  timeline: { path: house, act: scrollDown, shows: 'Add return visit' },
  'house with a note': { path: '/house/Yew', extra: farms, shows: 'House note' },
  'house menu': { path: house, taps: ['House options'], shows: 'Delete house' },
  'house form': { path: `${house}/edit`, shows: 'Edit house' },
  'do not call dialog': { path: house, taps: ['Do not call'], shows: /as do not call\?$/ },
  'do not call house': { path: flagged, shows: /^Do not call since/ },
  'do not call date': { path: flagged, taps: [/^Do not call since/], shows: /^Copy it from/ },
  'clearing do not call': {
    path: flagged,
    taps: ['House options', 'Clear do not call'],
    shows: 'Clear do not call?',
  },
  'logging at a do not call': { path: flagged, taps: ['Log visit'], shows: 'Log anyway' },
  'changing a do not call visit': {
    path: '/street/elm',
    taps: ['Answered, 1', 'Do not call', 'Mark do not call', 'Add notes', 'Not interested', 'Save'],
    shows: 'Clear do not call as well?',
  },
  'do not call as the next door': {
    path: '/street/unbuilt',
    taps: ['Answered, 1', 'Do not call', 'Mark do not call'],
    act: async (app) => {
      await app.fill({ 'Next door': '1' });
      await app.tap('Not at home, 1');
    },
    shows: 'Skip this door',
  },
  'visit form': { path: '/visit/new?houseId=h1', shows: 'Call again' },
  'call again': {
    path: '/visit/new?houseId=Yew',
    extra: { ...conversations, ...farms },
    taps: ['Conversation', 'Rev 21:4', 'Tract'],
    act: async (app) => {
      await app.fill({
        'Conversation notes': 'Lost his wife last spring. Works nights, so mornings are best.',
      });
      await app.tap('Call again');
      await app.fill({ 'Person label': 'Tom', 'Next time': 'Where are the dead?' });
      await app.tap('Next week');
    },
    shows: 'Person label',
  },
  'call form': { path: `${returnVisit}/call`, shows: 'Log call' },
  'visit form with drafts': { path: '/visit/old', shows: 'Earlier version' },
  'discarding an earlier version': {
    path: '/visit/old',
    taps: ['Discard this version'],
    shows: 'Discard the earlier version?',
  },
  'taking an earlier version': {
    path: '/visit/old',
    taps: ['Use this version'],
    shows: 'Replace what you have typed?',
  },
  'deleting a visit': { path: '/visit/old', taps: ['Delete visit'], shows: 'Delete this visit?' },
  'visit form with an old time': {
    path: '/visit/new?houseId=h1',
    extra: conversations,
    shows: /^This draft is dated/,
  },
  'loose notes': { path: '/', extra: conversations, taps: [/unsaved notes/], shows: 'Notes to look over' },
});
