import type { App } from '../app';
import type { Scenes } from './stage';

const chooseFirstStreet = (app: App) => app.page.getByRole('checkbox').first().click();

export const sharing: Scenes = ({ territory, street, returnVisit }) => ({
  'not-at-homes message': {
    path: territory,
    taps: ['Territory options', 'Share not-at-homes'],
    shows: /^Not at home: /,
  },
  'addresses message': {
    path: street,
    taps: ['Street options', 'Select', 'All shown', 'Share addresses'],
    shows: 'Share',
  },
  'return visit message': { path: returnVisit, taps: ['Share return visit'], shows: 'Include call notes' },
  'hand over': { path: returnVisit, taps: ['Return visit options', 'Hand over'], shows: 'Include calls' },
  'close offer': {
    path: returnVisit,
    taps: ['Return visit options', 'Hand over', 'Share'],
    shows: 'Keep open',
  },
  export: { path: territory, taps: ['Export'], shows: 'A spreadsheet, with one row for each house.' },
  'export json': { path: '/settings', taps: ['Export', 'JSON'], shows: 'This file is not a backup' },
  'export territories': { path: territory, taps: ['Export', /^Territory: /], shows: 'All territories' },
  'partner unchosen': { path: `${territory}/partner`, shows: 'Choose a street to see what they will get.' },
  'partner message': {
    path: `${territory}/partner`,
    taps: ['Even'],
    act: chooseFirstStreet,
    shows: /Please fill in and send back/,
  },
  'partner file': {
    path: `${territory}/partner`,
    taps: ['Doorbook file'],
    act: chooseFirstStreet,
    shows: /^1 street/,
  },
  'hand back': { path: territory, taps: ['Hand back'], shows: 'A PDF to hand in' },
  'archive offer': { path: territory, taps: ['Hand back', 'Share'], shows: 'Only mark as returned' },
});
